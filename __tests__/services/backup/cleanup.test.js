import fs from 'node:fs';
import path from 'node:path';
import {createPaths} from '../../../src/services/paths';
import {
  damagePhotoIndex,
  openSeededPhone,
  readStoredData,
  restoreBackupFile,
  writeSmallImage,
} from '../../support/backups';
import {openServices} from '../../support/device';

const HOUR_MS = 60 * 60 * 1000;

function writeFile(filePath) {
  fs.mkdirSync(path.dirname(filePath), {recursive: true});
  fs.writeFileSync(filePath, 'x');
  return filePath;
}

function writeAgedFile(filePath, ageHours) {
  const modifiedAt = new Date(Date.now() - ageHours * HOUR_MS);
  writeFile(filePath);
  fs.utimesSync(filePath, modifiedAt, modifiedAt);
  return filePath;
}

async function restartAndCleanUp({device}) {
  await device.restart();
  const phone = await openServices(device);
  await phone.services.cleanup.deleteUnusedFiles();
  return phone;
}

test('an orphan is deleted, and every referenced photo stays', async () => {
  const phone = await openSeededPhone();
  const initialData = await readStoredData(phone.adapters);
  const orphanPath = writeFile(
    `${phone.paths.photosDirectory}/initial/2027-01/orphan.jpg`,
  );

  const {adapters} = await restartAndCleanUp(phone);

  expect(fs.existsSync(orphanPath)).toBe(false);
  expect(await readStoredData(adapters)).toEqual(initialData);
});

test('the previous generation stays until the next launch', async () => {
  const phone = await restartAndCleanUp(await openSeededPhone());
  const {photosDirectory} = createPaths(phone.adapters.fileSystem);
  await restoreBackupFile(
    phone,
    (await phone.services.backup.createBackup()).file.path,
  );

  await phone.services.cleanup.deleteUnusedFiles();
  expect(fs.readdirSync(photosDirectory)).toHaveLength(2);

  const {services} = await restartAndCleanUp(phone);
  expect(fs.readdirSync(photosDirectory)).toEqual([
    await services.photoStore.getGeneration(),
  ]);
});

test('no photo is deleted against a database that was just created', async () => {
  const {services, adapters} = await openServices();
  const {photosDirectory} = createPaths(adapters.fileSystem);
  const photoPath = writeFile(`${photosDirectory}/initial/2027-01/photo.jpg`);

  await services.cleanup.deleteUnusedFiles();

  expect(fs.existsSync(photoPath)).toBe(true);
});

test('no photo is deleted against a damaged database that omits rows', async () => {
  const phone = await openSeededPhone();
  await damagePhotoIndex(phone);

  await restartAndCleanUp(phone);

  expect(phone.photoPaths.map(fs.existsSync)).toEqual([true, true]);
});

test('a cleanup that starts between a photo’s file and its row keeps the photo', async () => {
  const {device, jobId} = await openSeededPhone();
  await device.restart();
  const {services, adapters} = await openServices(device);
  await services.jobs.reopenJob(jobId);
  const {hashFile} = adapters.fileSystem;
  adapters.fileSystem.hashFile = filePath => {
    services.cleanup.deleteUnusedFiles();
    return hashFile(filePath);
  };

  await services.stepPhotos.captureStepPhoto({
    jobId,
    step: 'rewash',
    capturePhoto: () => writeSmallImage(adapters),
  });
  await services.cleanup.deleteUnusedFiles();

  expect((await readStoredData(adapters)).fileHashes).not.toContain(null);
});

test.each([
  ['backups/Tankarte-backup.zip', 25, false],
  ['exports/clients.csv', 25, false],
  ['reports/report.pdf', 25, false],
  ['1736-k3x-cropped.jpg', 25, false],
  ['1736-k3x-document.pdf', 25, false],
  ['1736-k3x-export', 25, false],
  ['VisionCamera_123jpg', 25, false],
  ['rn_image_picker_lib_temp_1.bmp', 25, false],
  ['0F8FAD5B-D9CB-469F-A165-70867728950E', 25, false],
  ['backups/Tankarte-backup.zip', 23, true],
  ['1736-k3x-cropped.jpg', 23, true],
  ['resized/thumbnail/photo.jpg', 25, true],
  ['WebView', 25, true],
])(
  'cache entry %s, %i hours old: kept is %s',
  async (name, ageHours, isKept) => {
    const {services, adapters} = await openServices();
    const filePath = writeAgedFile(
      `${adapters.fileSystem.cacheDirectory}/${name}`,
      ageHours,
    );

    await services.cleanup.deleteUnusedFiles();

    expect(fs.existsSync(filePath)).toBe(isKept);
  },
);

test('a step that fails does not stop the later steps', async () => {
  const phone = await openSeededPhone();
  const orphanPath = writeFile(
    `${phone.paths.photosDirectory}/initial/2027-01/orphan.jpg`,
  );
  writeFile(phone.paths.exportsDirectory);

  await restartAndCleanUp(phone);

  expect(fs.existsSync(orphanPath)).toBe(false);
});
