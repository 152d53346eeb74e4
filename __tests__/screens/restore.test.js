import {screen, waitFor} from '@testing-library/react-native';
import fs from 'node:fs';
import {createPaths} from '../../src/services/paths';
import {
  listFilePaths,
  openSeededPhone,
  readStoredData,
  seedPhotographedJob,
} from '../support/backups';
import {createDevice} from '../support/device';
import {createDraftJob} from '../support/records';
import {mountApp, pressControl, renderApp} from '../support/renderApp';
import {suspendCalls} from '../support/suspendCalls';

async function createBackupFile() {
  const {services} = await openSeededPhone({property: {name: 'Sakura Court'}});
  return (await services.backup.createBackup()).file.path;
}

async function pickInRestoreScreen(archivePath, seed = seedPhotographedJob) {
  const app = await renderApp({seed});
  app.adapters.documents.queueFile(archivePath);
  await pressControl('Settings', 'tab');
  await pressControl(/^Restore/);
  await pressControl('Choose backup file');
  return app;
}

async function confirmRestore() {
  await pressControl('Restore this backup');
  await pressControl('Replace all data');
  await screen.findByText('Restore complete');
}

async function launchWithDamagedRecords() {
  const {device, paths} = await openSeededPhone();
  await device.restart();
  const intactBytes = fs.readFileSync(paths.recordsDatabase);
  fs.writeFileSync(paths.recordsDatabase, 'not a database'.repeat(100));
  mountApp(device);
  await screen.findByText('Your records could not be opened');
  return {paths, intactBytes};
}

test('the backup is compared with the phone', async () => {
  await pickInRestoreScreen(await createBackupFile(), services =>
    createDraftJob(services),
  );

  expect(
    await screen.findByLabelText('Photos: 0 on this phone, 4 in the backup'),
  ).toBeOnTheScreen();
});

test('declining the confirmation keeps the data', async () => {
  const {adapters} = await pickInRestoreScreen(await createBackupFile());
  const initialData = await readStoredData(adapters);

  await pressControl('Restore this backup');
  await pressControl('Cancel');

  await screen.findByRole('button', {name: 'Restore this backup'});
  expect(await readStoredData(adapters)).toEqual(initialData);
});

test('leaving deletes the copy of the picked file', async () => {
  const {adapters} = await pickInRestoreScreen(await createBackupFile());
  const {stagingDirectory} = createPaths(adapters.fileSystem);
  await screen.findByRole('button', {name: 'Restore this backup'});

  await pressControl('Back');

  await waitFor(async () =>
    expect(await listFilePaths(adapters, stagingDirectory)).toEqual([]),
  );
});

test('a truncated file shows its cause', async () => {
  const archivePath = await createBackupFile();
  fs.truncateSync(archivePath, 5000);

  await pickInRestoreScreen(archivePath);

  expect(await screen.findByText(/^This file is incomplete/)).toBeOnTheScreen();
});

test('Back offers no stop once the records are being replaced', async () => {
  const {adapters} = await pickInRestoreScreen(await createBackupFile());
  const {reportsDirectory} = createPaths(adapters.fileSystem);
  const resumeRestore = suspendCalls(
    adapters.fileSystem,
    'deletePath',
    path => path === reportsDirectory,
  );
  await pressControl('Restore this backup');
  await pressControl('Replace all data');
  await screen.findByText('Replacing records');

  await pressControl('Back');

  expect(screen.queryByText('Stop and leave?')).toBeNull();
  resumeRestore();
  await screen.findByText('Restore complete');
});

test('Home shows the restored records and none of the replaced ones', async () => {
  await pickInRestoreScreen(await createBackupFile());

  await confirmRestore();
  await pressControl('Go to Home');

  expect(
    await screen.findByRole('button', {name: /^Sakura Court/}),
  ).toBeOnTheScreen();
  expect(
    screen.queryByText('Aoba Heights', {includeHiddenElements: true}),
  ).toBeNull();
});

test('notifications follow the restored records', async () => {
  const {adapters} = await pickInRestoreScreen(await createBackupFile());
  const {notifications, clock} = adapters;
  await screen.findByRole('button', {name: 'Restore this backup'});
  await notifications.scheduleNotification({
    id: 'timer-replaced',
    title: 'Aoba Heights',
    timestamp: clock.getNow().getTime() + 30 * 60 * 1000,
    channel: {id: 'timers', name: 'Timers'},
  });
  adapters.permissions.setPermission('notifications', 'granted');

  await confirmRestore();

  await waitFor(async () => {
    const text = JSON.stringify(await notifications.listNotifications());
    expect(text).toContain('Sakura Court');
    expect(text).not.toContain('Aoba Heights');
  });
});

test('Retry opens the app once the file can be read', async () => {
  const {paths, intactBytes} = await launchWithDamagedRecords();
  fs.writeFileSync(paths.recordsDatabase, intactBytes);

  await pressControl('Retry');

  expect(
    await screen.findByRole('button', {name: /^Aoba Heights/}),
  ).toBeOnTheScreen();
});

test('declining to set the file aside moves nothing', async () => {
  const {paths} = await launchWithDamagedRecords();

  await pressControl('Set aside and start again');
  await pressControl('Cancel');

  await screen.findByRole('button', {name: 'Retry'});
  expect(fs.existsSync(paths.setAsideDirectory)).toBe(false);
});

test('setting the file aside opens an empty app that offers a restore', async () => {
  await launchWithDamagedRecords();

  await pressControl('Set aside and start again');
  await pressControl('Set aside');

  expect(
    await screen.findByRole('button', {name: /^Restore/}),
  ).toBeOnTheScreen();
});

test('damaged preferences do not stop the launch', async () => {
  const {device, paths} = await openSeededPhone();
  await device.restart();
  fs.writeFileSync(paths.preferencesDatabase, 'not a database'.repeat(100));

  await renderApp({device});

  expect(
    await screen.findByRole('button', {name: /^Aoba Heights/}),
  ).toBeOnTheScreen();
});

test('launch does not wait for the cleanup', async () => {
  const device = createDevice();
  device.adapters.fileSystem.deletePath = () => new Promise(() => {});

  await renderApp({device});

  expect(
    await screen.findByRole('button', {name: /^Restore/}),
  ).toBeOnTheScreen();
});
