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
import {
  mountApp,
  pressControl,
  renderApp,
  waitUntilGone,
} from '../support/renderApp';

async function openBackupScreen(seed = seedPhotographedJob) {
  const app = await renderApp({seed});
  await pressControl('Settings', 'tab');
  await pressControl(/^Backup, /);
  return app;
}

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

/** Makes the archive adapter run until it is cancelled. */
function stallArchive({archive}) {
  archive.createArchive = () =>
    new Promise((resolve, reject) => {
      archive.cancel = async () => reject(new Error('Cancelled'));
    });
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

describe('backup', () => {
  test('Settings shows the date of a shared backup', async () => {
    await openBackupScreen();
    await pressControl('Create backup');
    await pressControl('Share');
    await screen.findByText('Backup complete');

    await pressControl('Back');

    expect(
      await screen.findByText('Last backup 10 Jan 2027'),
    ).toBeOnTheScreen();
  });

  test.each(['Save', 'Share'])(
    'a cancelled %s is not a backup',
    async action => {
      const {adapters} = await openBackupScreen();
      adapters.documents.setCancelled(true);
      adapters.share.setCancelled(true);
      await pressControl('Create backup');
      await pressControl(action);
      await screen.findByRole('button', {name: action, disabled: false});

      await pressControl('Back');
      await pressControl('Leave');

      await waitUntilGone('Checked and ready to save');
      expect(
        await screen.findByRole('button', {name: 'Backup, No backup yet'}),
      ).toBeOnTheScreen();
    },
  );

  test('a failed save names its cause and is not a backup', async () => {
    const {adapters} = await openBackupScreen();
    adapters.documents.saveFile = () =>
      Promise.reject(new Error('Drive removed'));
    await pressControl('Create backup');

    await pressControl('Save');

    expect(
      await screen.findByText(/not saved.*Drive removed/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Backup complete')).toBeNull();
  });

  test('too little space names both amounts', async () => {
    const {adapters} = await openBackupScreen();
    adapters.fileSystem.setFreeByteCount(2e6);

    await pressControl('Create backup');

    expect(
      await screen.findByText(
        /needs 1\d\.\d MB of free space, and the phone has 2\.0 MB/,
      ),
    ).toBeOnTheScreen();
  });

  test('Cancel stops a running backup without an error', async () => {
    stallArchive((await openBackupScreen()).adapters);
    await pressControl('Create backup');
    await screen.findByText('Keep Tankarte open until this finishes.');

    await pressControl('Cancel');

    expect(
      await screen.findByRole('button', {name: 'Create backup'}),
    ).toBeOnTheScreen();
    expect(screen.queryByText('No backup was made')).toBeNull();
  });

  test('a missing photo is reported with its job', async () => {
    await openBackupScreen(async (services, adapters) => {
      const {jobId} = await seedPhotographedJob(services, adapters);
      const [{filePath}] = (await services.jobs.getJob(jobId)).photos;
      fs.rmSync(await services.photoStore.getAbsolutePath(filePath));
    });

    await pressControl('Create backup');

    expect(
      await screen.findByText('1 photo file is missing'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: /^Aoba Heights, .*1 photo$/}),
    ).toBeOnTheScreen();
  });

  test('Home prompts a week after a job was completed, until a backup is saved', async () => {
    await renderApp({
      async seed(services, adapters) {
        await seedPhotographedJob(services, adapters);
        adapters.clock.setNow(new Date('2027-01-17T08:00:00'));
      },
    });

    await pressControl(
      'Back up your records, 1 completed job is only on this phone',
    );
    await pressControl('Create backup');
    await pressControl('Save');
    await screen.findByText('Backup complete');
    await pressControl('Back');

    await screen.findAllByRole('tab');
    expect(screen.queryByText('Back up your records')).toBeNull();
  });
});

describe('restore', () => {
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

    expect(
      await screen.findByText(/^This file is incomplete/),
    ).toBeOnTheScreen();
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
});

describe('recovery', () => {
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
});
