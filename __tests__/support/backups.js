import fs from 'node:fs';
import {createHash} from 'node:crypto';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import sharp from 'sharp';
import yazl from 'yazl';
import {selectRows} from '../../src/database/rows';
import {runOnSnapshot, selectTables} from '../../src/database/snapshots';
import {openDatabase} from '../../src/database/openDatabase';
import {listFiles} from '../../src/services/files/fileTree';
import {createPaths} from '../../src/services/paths';
import {openServices} from './device';
import {createDraftJob} from './records';

let imageCount = 0;

export const hashBytes = bytes =>
  createHash('sha256').update(bytes).digest('hex');

/** Writes a small JPEG that differs from the previous ones, and resolves its path. */
export async function writeSmallImage({fileSystem}) {
  imageCount += 1;
  const imagePath = `${fileSystem.cacheDirectory}/source-${imageCount}.jpg`;
  const size = {width: 32 + (imageCount % 64), height: 32};
  await sharp({create: {...size, channels: 3, background: '#4488cc'}})
    .jpeg()
    .toFile(imagePath);
  return imagePath;
}

/** Seeds a completed job with two step photos, a defect photo and the firm's seal. */
export async function seedPhotographedJob(services, adapters, fields) {
  const ids = await createDraftJob(services, fields);
  const {jobId} = ids;
  const capturePhoto = () => writeSmallImage(adapters);
  await services.firm.saveFirm({name: 'Sample Water Service'});
  await services.photos.setCameraPhoto({
    owner: {type: 'seal', id: 1},
    capturePhoto,
  });
  for (const step of ['before_cleaning', 'after_cleaning']) {
    await services.stepPhotos.captureStepPhoto({jobId, step, capturePhoto});
  }
  const defectId = await services.jobEntries.addDefect({
    jobId,
    fields: {description: '防虫網の破れ', severity: 'repair'},
  });
  await services.photos.setCameraPhoto({
    owner: {type: 'defect', id: defectId, jobId},
    capturePhoto,
  });
  await services.jobs.completeJob(jobId);
  return ids;
}

/** Opens a new phone that holds one photographed job. `photoPaths` are its step photos' files. */
export async function openSeededPhone(fields) {
  const phone = await openServices();
  const {services, adapters} = phone;
  const ids = await seedPhotographedJob(services, adapters, fields);
  const {photos} = await services.jobs.getJob(ids.jobId);
  const photoPaths = await Promise.all(
    photos.map(photo => services.photoStore.getAbsolutePath(photo.filePath)),
  );
  const paths = createPaths(adapters.fileSystem);
  return {...phone, ...ids, paths, photos, photoPaths};
}

/** Shares the app's connection, so the caller does not close it. */
export function connectToRecords(adapters) {
  const {recordsDatabase} = createPaths(adapters.fileSystem);
  return openDatabase(adapters.database, recordsDatabase);
}

/** Resolves every row except the device's state, and the hash of each photo's file. */
export async function readStoredData(adapters) {
  const database = await connectToRecords(adapters);
  const tables = {};
  for (const {name} of await selectTables(database)) {
    tables[name] = await selectRows(database, name);
  }
  const {device_state: deviceState, ...rows} = tables;
  const generation = JSON.parse(
    deviceState.find(row => row.key === 'photoGeneration')?.value ??
      '"initial"',
  );
  const {photosDirectory} = createPaths(adapters.fileSystem);
  const fileHashes = rows.photos.map(({filePath}) => {
    const photoPath = `${photosDirectory}/${generation}/${filePath}`;
    return fs.existsSync(photoPath)
      ? hashBytes(fs.readFileSync(photoPath))
      : null;
  });
  return {rows, fileHashes};
}

export async function listFilePaths({fileSystem}, directory) {
  return (await listFiles(fileSystem, directory)).map(file => file.path).sort();
}

export async function pickBackupFile({adapters, services}, archivePath) {
  adapters.documents.queueFile(archivePath);
  return services.backupPicker.pickBackup();
}

export async function restoreBackupFile(phone, archivePath, task) {
  const candidate = await pickBackupFile(phone, archivePath);
  return phone.services.restore.restoreBackup(candidate, task);
}

/** Resolves the archive's entries as `{path: Buffer}`. */
export async function readArchive({archive, fileSystem}, archivePath) {
  const targetDirectory = fs.mkdtempSync(`${fileSystem.cacheDirectory}/read-`);
  await archive.extractArchive({archivePath, targetDirectory});
  const entryPaths = await listFilePaths({fileSystem}, targetDirectory);
  return Object.fromEntries(
    entryPaths.map(entryPath => [
      entryPath,
      fs.readFileSync(path.join(targetDirectory, entryPath)),
    ]),
  );
}

export async function writeArchive({fileSystem}, entries) {
  const archivePath = `${fs.mkdtempSync(`${fileSystem.cacheDirectory}/edited-`)}/edited.zip`;
  const zip = new yazl.ZipFile();
  for (const [entryPath, bytes] of Object.entries(entries)) {
    zip.addBuffer(Buffer.from(bytes), entryPath, {compress: false});
  }
  zip.end();
  await pipeline(zip.outputStream, fs.createWriteStream(archivePath));
  return archivePath;
}

export function editManifest(entries, changes) {
  const manifest = {...JSON.parse(entries['manifest.json']), ...changes};
  return {...entries, 'manifest.json': JSON.stringify(manifest)};
}

/** Runs `statements` on the archive's database, and updates the manifest's hash to match. */
export async function editDatabase(adapters, entries, statements) {
  const directory = fs.mkdtempSync(
    `${adapters.fileSystem.documentsDirectory}/edit-`,
  );
  const databasePath = `${directory}/records.db`;
  fs.writeFileSync(databasePath, entries['records.db']);
  await runOnSnapshot(adapters.database, databasePath, async snapshot => {
    for (const sql of ['PRAGMA foreign_keys = OFF', ...statements]) {
      await snapshot.execute(sql);
    }
  });
  return replaceDatabase(entries, fs.readFileSync(databasePath));
}

export function replaceDatabase(entries, bytes) {
  return editManifest(
    {...entries, 'records.db': bytes},
    {database: {byteSize: bytes.length, sha256: hashBytes(bytes)}},
  );
}

/** Inverts one byte in the middle, which keeps the size. */
export function flipByte(bytes) {
  const copy = Buffer.from(bytes);
  copy[Math.floor(copy.length / 2)] ^= 0xff;
  return copy;
}

/** Closes the database and erases one page of its photo index. The file still opens. */
export async function damagePhotoIndex({device, adapters, paths}) {
  const database = await connectToRecords(adapters);
  const {pageSize} = await database.selectOne('PRAGMA page_size');
  const {rootpage} = await database.selectOne(
    "SELECT rootpage FROM sqlite_master WHERE name = 'sqlite_autoindex_photos_1'",
  );
  await device.restart();
  const bytes = fs.readFileSync(paths.recordsDatabase);
  // Bytes 3 and 4 of a page hold its cell count.
  bytes.writeUInt16BE(0, (rootpage - 1) * pageSize + 3);
  fs.writeFileSync(paths.recordsDatabase, bytes);
}
