import fs from 'node:fs';
import {createPaths} from '../../../src/services/paths';

const pressButton = ({page, t}, key) =>
  page
    .getByRole('button', {name: t(key)})
    .last()
    .click();

const waitForText = ({page, t}, key) => page.getByText(t(key)).last().waitFor();

async function openFromSettings(scene, key) {
  await scene.page.getByRole('tab', {name: scene.t('tabs.Settings')}).click();
  await scene.page
    .getByRole('button', {name: new RegExp(`^${scene.t(key)},`)})
    .click();
}

async function startBackup(scene) {
  await openFromSettings(scene, 'backup.title');
  await pressButton(scene, 'backup.create');
}

async function saveBackup(scene) {
  await startBackup(scene);
  const {path} = await scene.captureDownload(() =>
    pressButton(scene, 'common.save'),
  );
  await waitForText(scene, 'backup.deliveredTitle');
  return path;
}

async function pickOwnBackup(scene, editFile) {
  const path = await saveBackup(scene);
  editFile?.(path);
  await scene.restartApp();
  await openFromSettings(scene, 'settings.restore');
  await scene.chooseFiles([path], () => pressButton(scene, 'restore.choose'));
}

async function startRestore(scene) {
  await pressButton(scene, 'restore.start');
  await pressButton(scene, 'restore.confirm');
}

/** Makes an archive call report some progress and never finish. */
function stallArchive({getAdapters}, methodName) {
  getAdapters().archive[methodName] = ({onProgress}) => {
    onProgress(0.4);
    return new Promise(() => {});
  };
}

async function damagePhotos({services}) {
  const [first, second] = await services.jobs.listJobs({status: 'completed'});
  fs.rmSync(await services.photoStore.getAbsolutePath(first.coverPath));
  fs.truncateSync(
    await services.photoStore.getAbsolutePath(second.coverPath),
    900,
  );
}

async function damageRecords({services, adapters}) {
  await services.close();
  const {recordsDatabase} = createPaths(adapters.fileSystem);
  fs.writeFileSync(recordsDatabase, 'not a database'.repeat(100));
}

function createOverviewScene(name, storageFault) {
  return {
    name: `backup-${name}`,
    async openScene(scene) {
      await scene.page
        .getByRole('tab', {name: scene.t('tabs.Settings')})
        .click();
      await scene.waitUntilIdle();
      await scene.setControls({storageFault});
      await openFromSettings(scene, 'backup.title');
    },
  };
}

export const scenes = [
  createOverviewScene('loading', 'stalled'),
  createOverviewScene('error', 'failing'),
  {name: 'backup', openScene: scene => openFromSettings(scene, 'backup.title')},
  {
    name: 'backup-running',
    async openScene(scene) {
      stallArchive(scene, 'createArchive');
      await startBackup(scene);
      await waitForText(scene, 'backup.phase.archive');
    },
  },
  {
    name: 'backup-no-space',
    options: {isStorageFull: true},
    async openScene(scene) {
      await startBackup(scene);
      await waitForText(scene, 'backup.failed');
    },
  },
  {
    name: 'backup-ready-with-damage',
    options: {data: 'longNames', prepareData: damagePhotos},
    async openScene(scene) {
      await startBackup(scene);
      await waitForText(scene, 'backup.readyTitle');
    },
  },
  {
    name: 'backup-leave-unsaved',
    async openScene(scene) {
      await startBackup(scene);
      await waitForText(scene, 'backup.readyTitle');
      await pressButton(scene, 'common.back');
    },
  },
  {name: 'backup-saved', openScene: saveBackup},
  {
    name: 'restore',
    openScene: scene => openFromSettings(scene, 'settings.restore'),
  },
  {
    name: 'restore-refused',
    async openScene(scene) {
      await pickOwnBackup(scene, path => fs.truncateSync(path, 5000));
      await waitForText(scene, 'restore.failed');
    },
  },
  {
    name: 'restore-preview',
    async openScene(scene) {
      await pickOwnBackup(scene);
      await waitForText(scene, 'restore.start');
    },
  },
  {
    name: 'restore-confirm',
    async openScene(scene) {
      await pickOwnBackup(scene);
      await pressButton(scene, 'restore.start');
    },
  },
  {
    name: 'restore-running',
    async openScene(scene) {
      await pickOwnBackup(scene);
      await waitForText(scene, 'restore.start');
      stallArchive(scene, 'extractArchive');
      await startRestore(scene);
      await waitForText(scene, 'restore.phase.extracting');
    },
  },
  {
    name: 'restore-done',
    async openScene(scene) {
      await pickOwnBackup(scene);
      await startRestore(scene);
      await waitForText(scene, 'restore.doneTitle');
    },
  },
  {name: 'recovery', options: {prepareData: damageRecords}},
  {
    name: 'recovery-set-aside',
    options: {prepareData: damageRecords},
    async openScene(scene) {
      await pressButton(scene, 'recovery.setAside');
      await pressButton(scene, 'recovery.confirm');
      await openFromSettings(scene, 'backup.title');
    },
  },
];
