import fs from 'node:fs';
import {seedSampleFirm} from '../../../dev/sample/seedSampleFirm';
import {getDeviceState, setDeviceState} from '../../../src/database/keyValues';
import {createServices} from '../../../src/services/createServices';
import {
  connectToRecords,
  editDatabase,
  editManifest,
  listFilePaths,
  openSeededPhone,
  pickBackupFile,
  readArchive,
  readStoredData,
  restoreBackupFile,
  writeArchive,
  writeSmallImage,
} from '../../support/backups';
import {createDevice, openServices} from '../../support/device';

async function createSourceBackup() {
  const source = await openSeededPhone({property: {name: '髙橋ビル①'}});
  const {file} = await source.services.backup.createBackup();
  return {...source, archivePath: file.path};
}

test('the sample firm returns whole on a free phone with another documents root', async () => {
  const source = await openServices();
  await seedSampleFirm(source.services, source.adapters, {language: 'ja'});
  const {file} = await source.services.backup.createBackup();
  const {adapters} = createDevice();
  const services = await createServices(adapters);

  await restoreBackupFile({adapters, services}, file.path);

  expect(adapters.fileSystem.documentsDirectory).not.toBe(
    source.adapters.fileSystem.documentsDirectory,
  );
  expect(await services.limits.isAtLimit('property')).toBe(true);
  expect(await readStoredData(adapters)).toEqual(
    await readStoredData(source.adapters),
  );
});

test('a restore replaces existing records and does not merge them', async () => {
  const source = await createSourceBackup();
  const target = await openSeededPhone();

  await restoreBackupFile(target, source.archivePath);

  expect(await readStoredData(target.adapters)).toEqual(
    await readStoredData(source.adapters),
  );
});

test('a restored phone takes new photos and makes a restorable backup', async () => {
  const {archivePath, jobId} = await createSourceBackup();
  const target = await openServices();
  await restoreBackupFile(target, archivePath);
  await target.services.jobs.reopenJob(jobId);
  const capturePhoto = () => writeSmallImage(target.adapters);
  await target.services.stepPhotos.captureStepPhoto({
    jobId,
    step: 'rewash',
    capturePhoto,
  });
  const expectedData = await readStoredData(target.adapters);

  await restoreBackupFile(
    target,
    (await target.services.backup.createBackup()).file.path,
  );

  expect(await readStoredData(target.adapters)).toEqual(expectedData);
});

test('picking a file compares it with the phone and changes nothing', async () => {
  const {archivePath} = await createSourceBackup();
  const target = await openServices();

  const candidate = await pickBackupFile(target, archivePath);

  expect(candidate).toMatchObject({
    manifest: {counts: {jobs: 1, photos: 4}},
    phoneCounts: {jobs: 0, photos: 0},
  });
  expect(await target.services.registers.listRecords('client')).toEqual([]);
});

test('the comparison counts the jobs that changed after the backup', async () => {
  const {archivePath} = await createSourceBackup();
  const target = await openSeededPhone();
  target.adapters.clock.setNow(new Date('2027-01-12T10:00:00'));
  await target.services.jobs.reopenJob(target.jobId);

  expect(await pickBackupFile(target, archivePath)).toMatchObject({
    newerJobCount: 1,
  });
});

test('a cancelled picker gives no candidate', async () => {
  const {services} = await openServices();

  expect(await services.backupPicker.pickBackup()).toBeNull();
});

test('the state of the device is not taken from a backup', async () => {
  const {adapters, archivePath} = await createSourceBackup();
  const entries = await editDatabase(
    adapters,
    await readArchive(adapters, archivePath),
    [
      `INSERT INTO device_state VALUES ('photoGeneration', '"../other"'), ('note', '"theirs"')`,
    ],
  );
  const target = await openServices();
  const database = await connectToRecords(target.adapters);
  await setDeviceState(database, 'note', 'ours');

  await restoreBackupFile(target, await writeArchive(adapters, entries));

  expect(await getDeviceState(database, 'note')).toBe('ours');
  expect(await target.services.photoStore.getGeneration()).not.toContain(
    'other',
  );
});

test('restored jobs count as backed up', async () => {
  const source = await createSourceBackup();
  const target = await openServices();
  target.adapters.clock.setNow(new Date('2027-03-01T10:00:00'));

  await restoreBackupFile(target, source.archivePath);

  expect(await target.services.backupStatus.getStatus()).toMatchObject({
    lastBackupAt: expect.stringContaining('2027-01-10'),
    unsavedJobCount: 0,
  });
});

test('a backup dated in the future does not date the last backup in the future', async () => {
  const {adapters, archivePath} = await createSourceBackup();
  const entries = editManifest(await readArchive(adapters, archivePath), {
    createdAt: '2040-01-01T00:00:00Z',
  });
  const target = await openServices();

  await restoreBackupFile(target, await writeArchive(adapters, entries));

  const {lastBackupAt} = await target.services.backupStatus.getStatus();
  expect(lastBackupAt).toContain('2027-01-10');
});

test('a restore clears cached reports, resized copies and the picked copy', async () => {
  const {archivePath} = await createSourceBackup();
  const target = await openSeededPhone();
  const {reportsDirectory, resizedPhotosDirectory, stagingDirectory} =
    target.paths;
  await target.services.photoStore.getResizedPath(
    target.photos[0].filePath,
    'thumbnail',
  );
  fs.mkdirSync(reportsDirectory, {recursive: true});
  fs.writeFileSync(`${reportsDirectory}/report.pdf`, 'x');

  await restoreBackupFile(target, archivePath);

  for (const directory of [
    reportsDirectory,
    resizedPhotosDirectory,
    stagingDirectory,
  ]) {
    expect(await listFilePaths(target.adapters, directory)).toEqual([]);
  }
});

test.each(['extracting', 'photos'])(
  'a cancel in the %s phase leaves the data unchanged and no new photos',
  async phase => {
    const {archivePath} = await createSourceBackup();
    const target = await openSeededPhone();
    const initialData = await readStoredData(target.adapters);
    const controller = new AbortController();

    const restore = restoreBackupFile(target, archivePath, {
      signal: controller.signal,
      onProgress: progress => progress.phase === phase && controller.abort(),
    });

    await expect(restore).rejects.toThrow('cancelled');
    expect(await readStoredData(target.adapters)).toEqual(initialData);
    expect(fs.readdirSync(target.paths.photosDirectory)).toEqual(['initial']);
  },
);
