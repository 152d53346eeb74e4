import fs from 'node:fs';
import {setRecordsAside} from '../../../src/services/backup/recoveryService';
import {createServices} from '../../../src/services/createServices';
import {openPreferenceStorage} from '../../../src/services/preferenceStorage';
import {
  connectToRecords,
  damagePhotoIndex,
  listFilePaths,
  openSeededPhone,
  readArchive,
  restoreBackupFile,
  writeSmallImage,
} from '../../support/backups';
import {openServices} from '../../support/device';

const DAMAGED_TEXT = 'not a database'.repeat(100);

async function openStoppedPhone() {
  const phone = await openSeededPhone();
  await phone.device.restart();
  return {...phone, adapters: phone.device.adapters};
}

async function launchAndCleanUp(device) {
  await device.restart();
  const phone = await openServices(device);
  await phone.services.cleanup.deleteUnusedFiles();
  return phone;
}

async function listSetAsidePhotos({adapters, paths}) {
  const filePaths = await listFilePaths(adapters, paths.setAsideDirectory);
  return filePaths.filter(filePath => filePath.endsWith('.jpg'));
}

test('a damaged file fails to open and stays as it is', async () => {
  const {adapters, paths} = await openStoppedPhone();
  fs.writeFileSync(paths.recordsDatabase, DAMAGED_TEXT);

  await expect(createServices(adapters)).rejects.toMatchObject({
    message: expect.stringContaining('not a database'),
  });

  expect(fs.readFileSync(paths.recordsDatabase, 'utf8')).toBe(DAMAGED_TEXT);
});

test.each([
  ['missing', fs.rmSync],
  ['empty', fs.truncateSync],
])(
  'a database that is %s while photos exist is never replaced',
  async (title, loseFile) => {
    const {adapters, paths} = await openStoppedPhone();
    loseFile(paths.recordsDatabase);

    await expect(createServices(adapters)).rejects.toMatchObject({
      code: 'records_missing',
    });
    await expect(createServices(adapters)).rejects.toMatchObject({
      code: 'records_missing',
    });
  },
);

test('a database without a schema is not initialized while photos exist', async () => {
  const {adapters, paths} = await openStoppedPhone();
  fs.rmSync(paths.recordsDatabase);
  await (await connectToRecords(adapters)).close();

  await expect(createServices(adapters)).rejects.toMatchObject({
    code: 'records_missing',
  });
});

test('a database of a newer app version is refused', async () => {
  const {adapters} = await openStoppedPhone();
  await (await connectToRecords(adapters)).execute('PRAGMA user_version = 99');

  await expect(createServices(adapters)).rejects.toMatchObject({
    code: 'records_newer',
  });
});

test('damage that a backup finds stops the next launch once', async () => {
  const phone = await openSeededPhone();
  await damagePhotoIndex(phone);
  const {services, adapters} = await openServices(phone.device);

  await expect(services.backup.createBackup()).rejects.toMatchObject({
    code: 'records_damaged',
  });

  await expect(createServices(adapters)).rejects.toThrow('integrity_check');
  await expect(createServices(adapters)).resolves.toBeDefined();
});

test('the file and photos that were set aside survive later launches', async () => {
  const phone = await openStoppedPhone();
  const {setAsideDirectory, recordsDatabase} = phone.paths;
  fs.writeFileSync(recordsDatabase, DAMAGED_TEXT);

  await setRecordsAside(phone.adapters);
  await launchAndCleanUp(phone.device);
  await launchAndCleanUp(phone.device);

  const [name] = fs.readdirSync(setAsideDirectory);
  expect(
    fs.readFileSync(`${setAsideDirectory}/${name}/records.db`, 'utf8'),
  ).toBe(DAMAGED_TEXT);
  expect(await listSetAsidePhotos(phone)).toHaveLength(4);
});

test('after a restore, only the set-aside photos that it lacks are kept', async () => {
  const phone = await openSeededPhone();
  const {services, adapters, device, jobId} = phone;
  const {file} = await services.backup.createBackup();
  await services.jobs.reopenJob(jobId);
  const capturePhoto = () => writeSmallImage(adapters);
  await services.stepPhotos.captureStepPhoto({
    jobId,
    step: 'rewash',
    capturePhoto,
  });
  const {photos} = await services.jobs.getJob(jobId);
  await device.restart();
  await setRecordsAside(device.adapters);

  await restoreBackupFile(await launchAndCleanUp(device), file.path);
  await launchAndCleanUp(device);

  expect(await listSetAsidePhotos(phone)).toEqual([
    expect.stringContaining(
      photos.find(photo => photo.step === 'rewash').filePath,
    ),
  ]);
});

test('the files that were set aside can be exported', async () => {
  const phone = await openStoppedPhone();
  await setRecordsAside(phone.adapters);
  const {services, adapters} = await launchAndCleanUp(phone.device);

  const {file} = await services.recovery.exportSetAsideFiles();

  expect(Object.keys(await readArchive(adapters, file.path))).toEqual(
    await listFilePaths(adapters, phone.paths.setAsideDirectory),
  );
});

test('setting the records aside keeps the preferences', async () => {
  const {adapters} = await openStoppedPhone();
  const storage = await openPreferenceStorage(adapters);
  await storage.setItem('theme', 'light');
  await storage.close();

  await setRecordsAside(adapters);

  expect(await (await openPreferenceStorage(adapters)).getItem('theme')).toBe(
    'light',
  );
});

test('a damaged preferences file is replaced by one that works', async () => {
  const {adapters, paths} = await openStoppedPhone();
  fs.writeFileSync(paths.preferencesDatabase, DAMAGED_TEXT);

  const storage = await openPreferenceStorage(adapters);
  await storage.setItem('theme', 'light');

  expect(await storage.getItem('theme')).toBe('light');
});

test('preferences that fail to open on a full disk are kept and skipped', async () => {
  const {adapters, paths} = await openStoppedPhone();
  fs.writeFileSync(paths.preferencesDatabase, DAMAGED_TEXT);
  adapters.fileSystem.setFreeByteCount(0);

  const storage = await openPreferenceStorage(adapters);

  expect(await storage.getItem('theme')).toBeUndefined();
  expect(fs.readFileSync(paths.preferencesDatabase, 'utf8')).toBe(DAMAGED_TEXT);
});
