import {nativeNotifee, setPlatform} from './support/nativeModules';

import {waitFor} from '@testing-library/react-native';
import {AppRegistry, DeviceEventEmitter} from 'react-native';

// notifee reads the platform once, while it loads.
setPlatform('android');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const {AlarmType, EventType} = require('@notifee/react-native');
const {createNotifications} = require('../../src/device/notifications');

const EVENT_NAME = 'app.notifee.notification-event';
const runBackgroundTask = registerHeadlessTask.mock.calls.find(
  ([name]) => name === EVENT_NAME,
)[1]();

const notification = {
  id: 'day-1',
  title: 'Due',
  body: 'Tank A',
  data: {tankId: 'a'},
};
const pressEvent = {type: EventType.PRESS, detail: {notification}};

function scheduleAt(timestamp) {
  const channel = {id: 'deadlines', name: 'Deadlines'};
  return createNotifications().scheduleNotification({
    ...notification,
    timestamp,
    channel,
  });
}

function subscribeListener(notifications = createNotifications()) {
  const listener = jest.fn();
  return {listener, unsubscribe: notifications.subscribeToPress(listener)};
}

beforeEach(() => {
  setPlatform('android');
  nativeNotifee.createChannel.mockResolvedValue();
  nativeNotifee.createTriggerNotification.mockResolvedValue();
  nativeNotifee.getInitialNotification.mockResolvedValue(null);
});

test('a notification uses an alarm that needs no exact-alarm permission', async () => {
  const timestamp = Date.now() + 60000;
  await scheduleAt(timestamp);
  expect(
    nativeNotifee.createTriggerNotification.mock.lastCall[1],
  ).toMatchObject({
    timestamp,
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
});

test('a notification is posted to its channel and opens the app', async () => {
  await scheduleAt(Date.now() + 60000);
  expect(nativeNotifee.createChannel.mock.lastCall[0]).toMatchObject({
    id: 'deadlines',
    name: 'Deadlines',
  });
  expect(
    nativeNotifee.createTriggerNotification.mock.lastCall[0],
  ).toMatchObject({
    ...notification,
    android: {
      channelId: 'deadlines',
      pressAction: {id: 'default', launchActivity: 'default'},
    },
  });
});

test('a past timestamp rejects', async () => {
  await expect(scheduleAt(Date.now() - 1)).rejects.toThrow('future');
});

test('listNotifications flattens the trigger time', async () => {
  nativeNotifee.getTriggerNotifications.mockResolvedValue([
    {notification, trigger: {timestamp: '1800000000000'}},
  ]);
  expect(await createNotifications().listNotifications()).toEqual([
    {...notification, timestamp: 1800000000000},
  ]);
});

test('cancelNotifications cancels only the given ids', async () => {
  await createNotifications().cancelNotifications(['day-1']);
  expect(nativeNotifee.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual([
    'day-1',
  ]);
});

test('a foreground press delivers the data', () => {
  const {listener} = subscribeListener();
  DeviceEventEmitter.emit(EVENT_NAME, pressEvent);
  expect(listener.mock.calls).toEqual([[{tankId: 'a'}]]);
});

test('a delivery event is not a press', () => {
  const {listener} = subscribeListener();
  DeviceEventEmitter.emit(EVENT_NAME, {
    ...pressEvent,
    type: EventType.DELIVERED,
  });
  expect(listener).not.toHaveBeenCalled();
});

test('an unsubscribed listener receives nothing', () => {
  const {listener, unsubscribe} = subscribeListener();
  unsubscribe();
  DeviceEventEmitter.emit(EVENT_NAME, pressEvent);
  expect(listener).not.toHaveBeenCalled();
});

test('a background press waits for the first listener only', async () => {
  const notifications = createNotifications();
  await runBackgroundTask(pressEvent);
  const first = subscribeListener(notifications);
  const second = subscribeListener(notifications);
  expect(first.listener.mock.calls).toEqual([[{tankId: 'a'}]]);
  expect(second.listener).not.toHaveBeenCalled();
});

test('the press that launched the app is delivered', async () => {
  nativeNotifee.getInitialNotification.mockResolvedValue({notification});
  const {listener} = subscribeListener();
  await waitFor(() => expect(listener).toHaveBeenCalledWith({tankId: 'a'}));
});

test('a press reported both at launch and as an event is delivered once', async () => {
  nativeNotifee.getInitialNotification.mockResolvedValue({notification});
  const {listener} = subscribeListener();
  await waitFor(() => expect(listener).toHaveBeenCalled());
  await runBackgroundTask(pressEvent);
  expect(listener).toHaveBeenCalledTimes(1);
});
