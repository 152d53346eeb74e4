import {countDays, shiftDays, toDate} from '../../../src/domain/dates';
import {createI18n} from '../../../src/languages/createI18n';
import {createFormats} from '../../../src/languages/formats';
import {TODAY, openServices} from '../../support/device';
import {createSite} from '../../support/records';
import {
  createExpiringChemical,
  createTanks,
  listFireTimes,
} from '../../support/reminders';

const {t} = createI18n('en');
const text = {t, ...createFormats(t, 'en')};

let device;
let adapters;
let services;

beforeEach(async () => {
  ({device, adapters, services} = await openServices());
});

async function replanReminders() {
  const today = toDate(adapters.clock.getNow());
  await services.reminders.replanReminders({
    deadlines: await services.deadlines.listDeadlines(today),
    offsetsByType: await services.reminders.getOffsetsByType(),
    text,
  });
  return adapters.notifications.listNotifications();
}

test('one deadline’s notification gives its due date and opens its record', async () => {
  const id = await createExpiringChemical(services, 20, {lot: '2506'});

  expect(await replanReminders()).toMatchObject([
    {
      title: 'Chemical expires on 30 Jan 2027',
      body: 'DPD reagent · Lot 2506',
      data: {
        route: 'RecordDetail',
        params: JSON.stringify({
          type: 'chemical',
          id,
          deadlineType: 'chemical',
        }),
      },
    },
  ]);
});

test('a digest lists the registration first and counts what does not fit', async () => {
  await services.reminders.saveOffsets('registration', [90]);
  await services.registers.createRecord('registration', {
    number: '1',
    registeredOn: '2021-04-23',
    expiresOn: shiftDays(TODAY, 103),
  });
  for (const name of ['A', 'B', 'C', 'D', 'E']) {
    await createExpiringChemical(services, 20, {name});
  }

  const [{title, body}] = await replanReminders();

  expect([title, ...body.split('\n')]).toEqual([
    '6 deadlines are coming up',
    '23 Apr 2027: Firm registration · Renewal',
    '30 Jan 2027: A · Expiry',
    '30 Jan 2027: B · Expiry',
    'and 3 more, due from 30 Jan 2027',
  ]);
});

test('ten replans schedule each notification once', async () => {
  const schedule = jest.spyOn(adapters.notifications, 'scheduleNotification');
  await createExpiringChemical(services, 30);

  for (let count = 0; count < 10; count++) {
    await replanReminders();
  }

  expect(schedule).toHaveBeenCalledTimes(2);
});

test('ten concurrent replans schedule each notification once', async () => {
  const schedule = jest.spyOn(adapters.notifications, 'scheduleNotification');
  await createExpiringChemical(services, 30);

  await Promise.all(Array.from({length: 10}, replanReminders));

  expect(schedule).toHaveBeenCalledTimes(2);
});

test('ten replans through one day deliver its stage once', async () => {
  await createExpiringChemical(services, 30);

  for (let hour = 10; hour < 20; hour++) {
    adapters.clock.setNow(new Date(`${TODAY}T${hour}:00`));
    await replanReminders();
  }

  expect(listFireTimes(adapters.notifications.deliveredNotifications)).toEqual([
    '2027-01-10T10:01',
  ]);
});

test('a delivered stage is remembered after a restart', async () => {
  await createExpiringChemical(services, 7);
  await replanReminders();
  adapters.clock.setNow(new Date(`${TODAY}T12:00`));

  await device.restart();
  ({adapters, services} = await openServices(device));

  expect(await replanReminders()).toEqual([]);
});

test('1,000 tanks give at most 48 notifications over at least 300 days', async () => {
  const {propertyId} = await createSite(services);
  await createTanks(services, propertyId, 1000);

  const fireTimes = listFireTimes(await replanReminders());

  expect(fireTimes.length).toBeLessThanOrEqual(48);
  expect(countDays(TODAY, fireTimes.at(-1).slice(0, 10))).toBeGreaterThan(300);
});

test('archiving a record cancels its reminders and leaves a job timer', async () => {
  const id = await createExpiringChemical(services, 40);
  await replanReminders();
  await adapters.notifications.scheduleNotification({
    id: 'timer-1',
    timestamp: new Date(`${TODAY}T10:30`).getTime(),
    channel: {id: 'timers', name: 'Timers'},
  });

  await services.registers.setArchived('chemical', id, true);

  expect(await replanReminders()).toMatchObject([{id: 'timer-1'}]);
});

test('a notification that the phone has not yet delivered after its time is kept', async () => {
  await createExpiringChemical(services, 7);
  const pending = await replanReminders();
  const cancel = jest.spyOn(adapters.notifications, 'cancelNotifications');
  adapters.notifications.listNotifications = async () => pending;
  adapters.clock.setNow(new Date(`${TODAY}T10:20`));

  await replanReminders();

  expect(cancel).not.toHaveBeenCalled();
});

test('a notification that the phone has lost is scheduled again', async () => {
  await createExpiringChemical(services, 20);
  const pending = await replanReminders();
  await adapters.notifications.cancelNotifications([pending[0].id]);

  expect(await replanReminders()).toEqual(pending);
});

test('a stage that failed to be scheduled still fires later that day', async () => {
  await createExpiringChemical(services, 7);
  jest
    .spyOn(adapters.notifications, 'scheduleNotification')
    .mockRejectedValueOnce(new Error('Alarm service unavailable'));
  await replanReminders();
  adapters.clock.setNow(new Date(`${TODAY}T14:00`));

  expect(listFireTimes(await replanReminders())).toEqual(['2027-01-10T14:01']);
});

test('permission is not requested while no deadline has a date', async () => {
  const request = jest.spyOn(adapters.permissions, 'requestPermission');
  await createSite(services);

  await replanReminders();

  expect(request).not.toHaveBeenCalled();
});

test('a refused permission is not requested again', async () => {
  const request = jest.spyOn(adapters.permissions, 'requestPermission');
  adapters.permissions.setPermission('notifications', 'blocked');
  await createExpiringChemical(services, 20);

  await replanReminders();
  await replanReminders();

  expect(request).toHaveBeenCalledTimes(1);
});

test('offsets are stored in descending order without duplicates', async () => {
  await services.reminders.saveOffsets('chemical', [7, 45, 0, 7]);

  expect((await services.reminders.getOffsetsByType()).chemical).toEqual([
    45, 7, 0,
  ]);
});

test.each([
  [[366], 'integer_range'],
  [[1.5], 'integer_range'],
  [[1, 2, 3, 4, 5, 6, 7, 8, 9], 'too_many_stages'],
])('the offsets %j are refused as %s', async (offsets, code) => {
  await expect(
    services.reminders.saveOffsets('chemical', offsets),
  ).rejects.toMatchObject({code});
});
