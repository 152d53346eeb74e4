import {
  selectContentCounts,
  selectJobsOfPhotos,
  selectPhotoFiles,
  selectStoredByteCounts,
} from '../../database/backupQueries';
import {SCHEMA_VERSION, getSchemaVersion} from '../../database/migrations';
import {
  deleteDeviceState,
  isDatabaseIntact,
  runOnSnapshot,
  writeSnapshot,
} from '../../database/snapshots';
import {AppError} from '../../domain/AppError';
import {
  DATABASE_NAME,
  FORMAT,
  MANIFEST_NAME,
  assertArchiveSize,
  assertEntryLimits,
} from '../../domain/backupFormat';
import {getDatePart, getTimePart, toTimestamp} from '../../domain/dates';
import {createUuid} from '../createUuid';
import {writeWithFreeSpace} from '../storageSpace';
import {comparePhotoFiles} from './photoChecks';
import {createProgressReporter} from './progress';

const PHASE_RANGES = {
  records: [0, 0.05],
  photos: [0.05, 0.35],
  archive: [0.35, 1],
};

function createFileName(createdAt) {
  const time = getTimePart(createdAt).replace(':', '');
  return `Tankarte-backup-${getDatePart(createdAt)}-${time}.zip`;
}

export function createBackupService({
  adapters,
  database,
  paths,
  fileLock,
  photoStore,
  exportFiles,
  recovery,
}) {
  const {clock, fileSystem} = adapters;

  async function readSnapshot(snapshot) {
    const isComplete =
      (await isDatabaseIntact(snapshot)) &&
      (await getSchemaVersion(snapshot)) === SCHEMA_VERSION;
    if (!isComplete) {
      throw new AppError('archive_incomplete');
    }
    await deleteDeviceState(snapshot);
    return {
      counts: await selectContentCounts(snapshot),
      photos: await selectPhotoFiles(snapshot),
    };
  }

  async function takeSnapshot(path) {
    await recovery.assertRecordsIntact();
    await writeSnapshot(database, path);
    const contents = await runOnSnapshot(adapters.database, path, readSnapshot);
    const checksum = {
      byteSize: await fileSystem.getFileSize(path),
      sha256: await fileSystem.hashFile(path),
    };
    return {...contents, checksum};
  }

  async function writeManifest(path, manifest) {
    const text = JSON.stringify(manifest, null, 2);
    await fileSystem.writeFile(path, text, 'utf8');
    if ((await fileSystem.readFile(path, 'utf8')) !== text) {
      throw new AppError('archive_incomplete');
    }
  }

  /** Writes the archive at `targetPath`, and resolves its manifest. */
  async function writeArchive(
    {workDirectory, targetPath, createdAt},
    {signal, reportProgress},
  ) {
    const snapshotPath = `${workDirectory}/${DATABASE_NAME}`;
    const manifestPath = `${workDirectory}/${MANIFEST_NAME}`;
    const photoDirectory = `${paths.photosDirectory}/${await photoStore.getGeneration()}`;
    await fileSystem.makeDirectory(workDirectory);
    await fileSystem.makeDirectory(photoDirectory);

    const {counts, photos, checksum} = await takeSnapshot(snapshotPath);
    assertEntryLimits([{path: DATABASE_NAME, ...checksum}, ...photos]);
    const {unlistedPaths, ...photoProblems} = await comparePhotoFiles(
      fileSystem,
      {
        directory: photoDirectory,
        photos,
        signal,
        onProgress: fraction => reportProgress('photos', fraction),
      },
    );
    // The archive takes the directory as a whole, so orphans go first.
    for (const path of unlistedPaths) {
      await fileSystem.deletePath(`${photoDirectory}/${path}`);
    }

    const manifest = {
      ...FORMAT,
      schemaVersion: SCHEMA_VERSION,
      createdAt,
      counts,
      database: checksum,
      ...photoProblems,
    };
    await writeManifest(manifestPath, manifest);
    await exportFiles.writeZip({
      sourcePaths: [manifestPath, snapshotPath, photoDirectory],
      targetPath,
      signal,
      onProgress: fraction => reportProgress('archive', fraction),
    });
    return manifest;
  }

  async function createBackup({signal, onProgress} = {}) {
    const reportProgress = createProgressReporter(PHASE_RANGES, onProgress);
    reportProgress('records');
    const createdAt = toTimestamp(clock.getNow());
    const fileName = createFileName(createdAt);
    const targetPath = `${paths.backupsDirectory}/${fileName}`;
    const workDirectory = `${paths.stagingDirectory}/${createUuid()}`;
    const {databaseByteCount, photoByteCount} =
      await selectStoredByteCounts(database);
    assertArchiveSize(fileName, databaseByteCount + photoByteCount);

    // The previous backup's temporary copy is as large as the new one.
    await fileSystem.deletePath(paths.backupsDirectory);
    const manifest = await writeWithFreeSpace(
      fileSystem,
      2 * databaseByteCount + photoByteCount,
      async () => {
        await fileSystem.makeDirectory(paths.backupsDirectory);
        return writeArchive(
          {workDirectory, targetPath, createdAt},
          {signal, reportProgress},
        ).finally(() => fileSystem.deletePath(workDirectory));
      },
    );
    return {
      manifest,
      file: {path: targetPath, fileName, mimeType: 'application/zip'},
      byteSize: await fileSystem.getFileSize(targetPath),
      affectedJobs: await selectJobsOfPhotos(database, [
        ...manifest.missingPhotos,
        ...manifest.damagedPhotos.map(photo => photo.path),
      ]),
    };
  }

  return {
    /** Resolves a verified archive in the cache directory, with its manifest. */
    createBackup: task => fileLock.runExclusive(() => createBackup(task)),
  };
}
