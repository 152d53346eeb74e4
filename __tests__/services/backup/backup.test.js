import fs from 'node:fs';
import {SCHEMA_VERSION} from '../../../src/database/migrations';
import {
  flipByte,
  hashBytes,
  listFilePaths,
  openSeededPhone,
  readArchive,
  readStoredData,
  restoreBackupFile,
  writeSmallImage,
} from '../../support/backups';
import {openServices} from '../../support/device';

/** Makes `adapter[methodName]` report success after losing the end of its output. */
function truncateOutput(adapter, methodName, getOutputPath) {
  const writeOutput = adapter[methodName];
  adapter[methodName] = async (...args) => {
    await writeOutput(...args);
    fs.truncateSync(getOutputPath(...args), 100);
  };
}

test('the archive holds the manifest, the database and every image', async () => {
  const {services, adapters} = await openSeededPhone();
  const {rows} = await readStoredData(adapters);

  const {file} = await services.backup.createBackup();

  expect(rows.photos).toHaveLength(4);
  expect(Object.keys(await readArchive(adapters, file.path))).toEqual([
    ...rows.photos.map(photo => photo.filePath).sort(),
    'manifest.json',
    'records.db',
  ]);
});

test('the manifest states the versions, the counts and the hash of the database', async () => {
  const {services, adapters} = await openSeededPhone();

  const {file} = await services.backup.createBackup();

  const entries = await readArchive(adapters, file.path);
  expect(JSON.parse(entries['manifest.json'])).toMatchObject({
    format: 'tankarte-backup',
    formatVersion: 1,
    schemaVersion: SCHEMA_VERSION,
    counts: {
      clients: 1,
      properties: 1,
      tanks: 1,
      jobs: 1,
      photos: 4,
      workers: 2,
    },
    database: {sha256: hashBytes(entries['records.db'])},
  });
});

test('a file that no record references stays out of the archive', async () => {
  const {services, adapters} = await openSeededPhone();
  fs.writeFileSync(
    await services.photoStore.getAbsolutePath('2027-01/orphan.jpg'),
    'x',
  );

  const {file} = await services.backup.createBackup();

  const entries = await readArchive(adapters, file.path);
  expect(Object.keys(entries)).not.toContain('2027-01/orphan.jpg');
});

test('a phone without records makes a restorable backup', async () => {
  const {file} = await (await openServices()).services.backup.createBackup();
  const target = await openSeededPhone();

  await restoreBackupFile(target, file.path);

  expect(await target.services.registers.listRecords('client')).toEqual([]);
});

test('a missing photo is listed with its job', async () => {
  const {services, jobId, photos, photoPaths} = await openSeededPhone();
  fs.rmSync(photoPaths[0]);

  const {manifest, affectedJobs} = await services.backup.createBackup();

  expect(manifest.missingPhotos).toEqual([photos[0].filePath]);
  expect(affectedJobs).toMatchObject([{id: jobId, photoCount: 1}]);
});

test('a photo that changed without changing its size is listed as damaged', async () => {
  const {services, photos, photoPaths} = await openSeededPhone();
  fs.writeFileSync(photoPaths[0], flipByte(fs.readFileSync(photoPaths[0])));

  const {manifest} = await services.backup.createBackup();

  expect(manifest.damagedPhotos).toMatchObject([{path: photos[0].filePath}]);
});

test('a backup with a missing and a damaged photo restores what the phone held', async () => {
  const {services, adapters, photoPaths} = await openSeededPhone();
  fs.rmSync(photoPaths[0]);
  fs.truncateSync(photoPaths[1], 50);
  const {file} = await services.backup.createBackup();
  const target = await openServices();

  await restoreBackupFile(target, file.path);

  expect(await readStoredData(target.adapters)).toEqual(
    await readStoredData(adapters),
  );
});

test('too little space is refused with both amounts', async () => {
  const {services, adapters} = await openSeededPhone();
  adapters.fileSystem.setFreeByteCount(5000);

  await expect(services.backup.createBackup()).rejects.toMatchObject({
    code: 'storage_full',
    details: {freeByteCount: 5000, requiredByteCount: expect.any(Number)},
  });
});

test('a silently truncated archive is not offered', async () => {
  const {services, adapters, paths} = await openSeededPhone();
  truncateOutput(
    adapters.archive,
    'createArchive',
    ({targetPath}) => targetPath,
  );

  await expect(services.backup.createBackup()).rejects.toMatchObject({
    code: 'archive_incomplete',
  });
  expect(await listFilePaths(adapters, paths.backupsDirectory)).toEqual([]);
});

test('a silently truncated manifest is not offered', async () => {
  const {services, adapters} = await openSeededPhone();
  truncateOutput(adapters.fileSystem, 'writeFile', path => path);

  await expect(services.backup.createBackup()).rejects.toMatchObject({
    code: 'archive_incomplete',
  });
});

test.each(['records', 'archive'])(
  'a cancel in the %s phase leaves no file',
  async phase => {
    const {services, adapters, paths} = await openSeededPhone();
    const controller = new AbortController();

    const backup = services.backup.createBackup({
      signal: controller.signal,
      onProgress: progress => progress.phase === phase && controller.abort(),
    });

    await expect(backup).rejects.toBeDefined();
    expect(await listFilePaths(adapters, paths.backupsDirectory)).toEqual([]);
    expect(await listFilePaths(adapters, paths.stagingDirectory)).toEqual([]);
  },
);

test('progress only rises, and ends at 1', async () => {
  const {services} = await openSeededPhone();
  const fractions = [];

  await services.backup.createBackup({
    onProgress: ({fraction}) => fractions.push(fraction),
  });

  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

test('a capture during a backup waits, and is not deleted as an orphan', async () => {
  const {services, adapters, jobId} = await openSeededPhone();
  await services.jobs.reopenJob(jobId);
  const sourcePath = await writeSmallImage(adapters);

  const [{manifest}] = await Promise.all([
    services.backup.createBackup(),
    services.stepPhotos.addStepPhoto({
      jobId,
      step: 'rewash',
      sourcePath,
      takenAt: null,
    }),
  ]);

  const {rows, fileHashes} = await readStoredData(adapters);
  expect(manifest.counts.photos).toBe(4);
  expect(rows.photos).toHaveLength(5);
  expect(fileHashes).not.toContain(null);
});

test('a new backup replaces the temporary copy of the previous one', async () => {
  const {services, adapters, paths} = await openSeededPhone();
  await services.backup.createBackup();
  adapters.clock.setNow(new Date('2027-01-11T09:30:00'));

  await services.backup.createBackup();

  expect(await listFilePaths(adapters, paths.backupsDirectory)).toEqual([
    'Tankarte-backup-2027-01-11-0930.zip',
  ]);
});

test('a job completed after the delivered backup counts as unsaved', async () => {
  const {services} = await openSeededPhone();

  await services.backupStatus.recordDelivery('2027-01-08T10:00:00+09:00');

  expect(await services.backupStatus.getStatus()).toMatchObject({
    unsavedJobCount: 1,
  });
});
