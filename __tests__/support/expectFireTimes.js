import {waitFor} from '@testing-library/react-native';
import {listFireTimes} from './reminders';

/** Waits until the pending notifications fire at exactly `expectedTimes`. */
export function expectFireTimes({notifications}, expectedTimes) {
  return waitFor(async () =>
    expect(listFireTimes(await notifications.listNotifications())).toEqual(
      expectedTimes,
    ),
  );
}
