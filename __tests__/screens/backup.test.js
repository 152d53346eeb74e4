import {screen} from '@testing-library/react-native';
import fs from 'node:fs';
import {seedPhotographedJob} from '../support/backups';
import {pressControl, renderApp, waitUntilGone} from '../support/renderApp';
import {suspendCalls} from '../support/suspendCalls';

async function openBackupScreen(seed = seedPhotographedJob) {
  const app = await renderApp({seed});
  await pressControl('Settings', 'tab');
  await pressControl(/^Backup, /);
  return app;
}

/** Makes the archive adapter run until it is cancelled. */
function stallArchive({archive}) {
  archive.createArchive = () =>
    new Promise((resolve, reject) => {
      archive.cancel = async () => reject(new Error('Cancelled'));
    });
}

test('Settings shows the date of a shared backup', async () => {
  await openBackupScreen();
  await pressControl('Create backup');
  await pressControl('Share');
  await screen.findByText('Backup complete');

  await pressControl('Back');

  expect(await screen.findByText('Last backup 10 Jan 2027')).toBeOnTheScreen();
});

test.each(['Save', 'Share'])('a cancelled %s is not a backup', async action => {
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
});

test('a failed save names its cause and is not a backup', async () => {
  const {adapters} = await openBackupScreen();
  adapters.documents.saveFile = () =>
    Promise.reject(new Error('Drive removed'));
  await pressControl('Create backup');

  await pressControl('Save');

  expect(await screen.findByText(/not saved.*Drive removed/)).toBeOnTheScreen();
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
  await screen.findByText('Keep Tankarte open and the screen on.');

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

  expect(await screen.findByText('1 photo file is missing')).toBeOnTheScreen();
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

test('the question about stopping closes when the backup finishes', async () => {
  const {adapters} = await openBackupScreen();
  const resumeArchive = suspendCalls(adapters.archive, 'createArchive');
  await pressControl('Create backup');
  await pressControl('Back');
  await screen.findByText('Stop and leave?');

  resumeArchive();

  await screen.findByText('Checked and ready to save');
  expect(screen.queryByText('Stop and leave?')).toBeNull();
});
