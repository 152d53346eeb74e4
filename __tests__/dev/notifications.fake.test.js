import {setUpFakeAdapters, START_TIME} from './setUpFakeAdapters';

const fakes = setUpFakeAdapters();
const NEXT_DAY = START_TIME.getTime() + 24 * 60 * 60 * 1000;

function scheduleNotification(overrides) {
  return fakes.notifications.scheduleNotification({
    id: 'digest',
    title: 'Title',
    body: 'Body',
    timestamp: NEXT_DAY,
    data: {tankId: 'tank-1'},
    channel: {id: 'deadlines', name: 'Deadlines'},
    ...overrides,
  });
}

test('refuses a past time', async () => {
  await expect(
    scheduleNotification({timestamp: START_TIME.getTime() - 1}),
  ).rejects.toThrow('not in the future');
});

test('refuses data that is no string', async () => {
  await expect(scheduleNotification({data: {count: 2}})).rejects.toThrow(
    'data.count',
  );
});

test('refuses the 51st pending notification', async () => {
  for (let index = 0; index < 50; index += 1) {
    await scheduleNotification({id: `digest-${index}`});
  }
  await expect(scheduleNotification()).rejects.toThrow('50 notifications');
});

test('the same id replaces the pending notification', async () => {
  await scheduleNotification();
  await scheduleNotification({title: 'Replaced'});

  expect(await fakes.notifications.listNotifications()).toMatchObject([
    {title: 'Replaced'},
  ]);
});

test('a notification is delivered once the clock passes it', async () => {
  await scheduleNotification();

  fakes.clock.setNow(new Date(NEXT_DAY + 1));

  expect(await fakes.notifications.listNotifications()).toEqual([]);
  expect(fakes.notifications.deliveredNotifications).toHaveLength(1);
});

test('a tap before launch reaches the first subscriber', async () => {
  await scheduleNotification();
  await fakes.restartProcess();

  fakes.notifications.pressNotification('digest');

  expect(await new Promise(fakes.notifications.subscribeToPress)).toEqual({
    tankId: 'tank-1',
  });
});
