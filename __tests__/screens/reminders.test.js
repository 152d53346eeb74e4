import fs from 'node:fs';
import {act, screen, waitFor} from '@testing-library/react-native';
import {createDevice, openServices} from '../support/device';
import {expectFireTimes} from '../support/expectFireTimes';
import {createDraftJob} from '../support/records';
import {createExpiringChemical} from '../support/reminders';
import {
  changeAppState,
  mountApp,
  pressControl,
  renderApp,
  typeText,
  waitUntilGone,
} from '../support/renderApp';

const CHEMICAL_NOTE = /warns that the lot has expired/;
const DEFAULT_FIRE_TIMES = ['2027-01-20T09:00', '2027-02-12T09:00'];

const seedChemical = services => createExpiringChemical(services, 40);

async function renderWithReminders(seed = seedChemical) {
  const app = await renderApp({seed});
  await waitFor(async () =>
    expect(await app.adapters.notifications.listNotifications()).toHaveLength(
      2,
    ),
  );
  return app;
}

function renderWithRefusal() {
  const device = createDevice();
  device.adapters.permissions.setPermission('notifications', 'blocked');
  return renderApp({device, seed: seedChemical});
}

async function openReminderSettings() {
  await pressControl('Settings', 'tab');
  await pressControl(/^Reminders,/);
}

async function openChemicalStages() {
  await openReminderSettings();
  await pressControl(/^Chemical expiry,/);
}

test('a fresh install asks for no permission', async () => {
  const {adapters} = await renderApp();

  await openReminderSettings();
  await screen.findByText('Nothing is scheduled');

  expect(await adapters.permissions.checkPermission('notifications')).toBe(
    'denied',
  );
});

test('after a refusal Home links to the phone’s settings', async () => {
  const {adapters} = await renderWithRefusal();

  await pressControl('Open settings');

  expect(adapters.permissions.settingsOpenCount).toBe(1);
});

test('a permission granted in the phone’s settings replaces the banner with reminders', async () => {
  const {adapters} = await renderWithRefusal();
  await screen.findByText('Reminders are off');

  adapters.permissions.setPermission('notifications', 'granted');
  changeAppState('active');

  await waitUntilGone('Reminders are off');
  await expectFireTimes(adapters, DEFAULT_FIRE_TIMES);
});

test('a scheduling failure shows on Home, and Retry schedules', async () => {
  const device = createDevice();
  const schedule = jest
    .spyOn(device.adapters.notifications, 'scheduleNotification')
    .mockRejectedValue(new Error('Alarm service unavailable'));
  await renderApp({device, seed: seedChemical});
  await screen.findByText('Alarm service unavailable');
  schedule.mockRestore();

  await pressControl('Retry');

  await waitUntilGone('Reminders could not be scheduled');
  await expectFireTimes(device.adapters, DEFAULT_FIRE_TIMES);
});

test('archiving a record cancels its reminders', async () => {
  const {adapters} = await renderWithReminders();

  await pressControl(/^DPD reagent/);
  await pressControl(/^Archive/);

  await expectFireTimes(adapters, []);
});

test('a restore schedules the reminders of the backup', async () => {
  const {services} = await openServices();
  await seedChemical(services);
  const backup = await services.backup.createBackup();
  const {adapters} = await renderApp();
  adapters.documents.queueFile(backup.file.path);

  await pressControl(/^Restore a backup/);
  await pressControl('Choose backup file');
  await pressControl('Restore this backup');
  await pressControl('Replace all data');

  await expectFireTimes(adapters, DEFAULT_FIRE_TIMES);
});

test('a CSV import schedules the reminders of its tanks', async () => {
  const {device, adapters} = await renderApp();
  const csvPath = `${device.dataDirectory}/tanks.csv`;
  fs.writeFileSync(
    csvPath,
    'Client,Property,Kind,Last cleaned\nAoba,North Tower,Receiving,2026/2/20\n',
  );
  adapters.documents.queueFile(csvPath);

  await pressControl(/^Import from a spreadsheet/);
  await pressControl('Choose file');
  await pressControl('Import 1 row');

  await expectFireTimes(adapters, DEFAULT_FIRE_TIMES);
});

test('a language change translates the pending reminders', async () => {
  const {adapters} = await renderWithReminders();

  await pressControl('Settings', 'tab');
  await pressControl(/^Language,/);
  await pressControl('日本語', 'radio');

  await waitFor(async () =>
    expect(await adapters.notifications.listNotifications()).toMatchObject([
      {title: '薬品の使用期限は2027年2月19日です'},
      {title: '薬品の使用期限は2027年2月19日です'},
    ]),
  );
});

test('Settings lists what is scheduled', async () => {
  await renderWithReminders();

  await openReminderSettings();

  expect(await screen.findByText('20 Jan 2027, 09:00')).toBeOnTheScreen();
  expect(screen.getByText('12 Feb 2027, 09:00')).toBeOnTheScreen();
});

test('edited stages replace the scheduled reminders', async () => {
  const {adapters} = await renderWithReminders();
  await openChemicalStages();

  await pressControl('30 days before', 'checkbox');
  await pressControl('On the due date', 'checkbox');
  await typeText('Another number of days', '２１');
  await pressControl('Save');

  await expectFireTimes(adapters, [
    '2027-01-29T09:00',
    '2027-02-12T09:00',
    '2027-02-19T09:00',
  ]);
});

test('a stage out of range is refused beside its field', async () => {
  await renderApp();
  await openChemicalStages();

  await typeText('Another number of days', '400');
  await pressControl('Save');

  expect(
    await screen.findByText('Enter a whole number from 0 to 365.'),
  ).toBeOnTheScreen();
});

test('a ninth stage is refused with the limit', async () => {
  await renderApp({
    seed: ({reminders}) =>
      reminders.saveOffsets('chemical', [2, 3, 4, 5, 6, 7, 8, 9]),
  });
  await openChemicalStages();

  await pressControl('90 days before', 'checkbox');
  await pressControl('Save');

  expect(await screen.findByText('Choose at most 8 stages.')).toBeOnTheScreen();
});

test('the default stages can be put back', async () => {
  const {adapters} = await renderApp({
    async seed(services) {
      await seedChemical(services);
      await services.reminders.saveOffsets('chemical', []);
    },
  });
  await openChemicalStages();

  await pressControl('Use the defaults');
  await pressControl('Save');

  await expectFireTimes(adapters, DEFAULT_FIRE_TIMES);
});

test('a tap on one deadline’s reminder opens its record', async () => {
  const {adapters} = await renderWithReminders();

  act(() => adapters.notifications.pressNotification('reminder-2027-01-20'));

  expect(await screen.findByText(CHEMICAL_NOTE)).toBeOnTheScreen();
});

test('a tap on a reminder closes an open sheet', async () => {
  const {adapters} = await renderWithReminders();
  await pressControl('Settings', 'tab');
  await pressControl(/^Language, /);
  await screen.findAllByRole('radio');

  act(() => adapters.notifications.pressNotification('reminder-2027-01-20'));
  await screen.findByText(CHEMICAL_NOTE);

  expect(
    screen.queryAllByRole('radio', {includeHiddenElements: true}),
  ).toHaveLength(0);
});

test('a tap on a reminder of several deadlines returns to Home', async () => {
  const {adapters} = await renderWithReminders(async services => {
    await seedChemical(services);
    await seedChemical(services);
  });
  await openReminderSettings();

  act(() => adapters.notifications.pressNotification('reminder-2027-01-20'));

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeSelected();
});

test('a tap that launches the app opens the record', async () => {
  const {device} = await renderWithReminders();
  screen.unmount();

  device.adapters.notifications.pressNotification('reminder-2027-01-20');
  mountApp(device);

  expect(await screen.findByText(CHEMICAL_NOTE)).toBeOnTheScreen();
});

test('a launching tap that arrives during the first render opens its job', async () => {
  const {device, services} = await openServices();
  const {jobId} = await createDraftJob(services);
  device.adapters.notifications.subscribeToPress = listener => {
    listener({route: 'JobWorkspace', params: JSON.stringify({jobId})});
    return () => {};
  };

  mountApp(device);

  expect(await screen.findByText('Ventilation running')).toBeOnTheScreen();
});
