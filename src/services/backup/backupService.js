import {
  selectJobsOfPhotos,
  selectStoredByteCounts,
} from '../../database/backupQueries';
import {assertArchiveSize} from '../../domain/backupFormat';
import {getDatePart, getTimePart, toTimestamp} from '../../domain/dates';
import {createUuid} from '../createUuid';
import {writeWithFreeSpace} from '../storageSpace';
import {writeBackupArchive} from './archiveWriter';
import {createProgressReporter} from './progress';

const PHASE_RANGES = {records: [0, 0.05], archive: [0.05, 1], rewrite: [0, 1]};

function createFileName(createdAt) {
  const time = getTimePart(createdAt).replace(':', '');
  return `Tankarte-backup-${getDatePart(createdAt)}-${time}.zip`;
}

export function createBackupService(context) {
  const {adapters, database, paths, fileLock, photoStore, recovery} = context;
  const {clock, fileSystem} = adapters;

  /** Leaves a verified archive at `targetPath`, or no file at all. */
  async function writeArchive({targetPath, createdAt}, task) {
    const workDirectory = `${paths.stagingDirectory}/${createUuid()}`;
    const photoDirectory = `${paths.photosDirectory}/${await photoStore.getGeneration()}`;
    try {
      await fileSystem.makeDirectory(paths.backupsDirectory);
      await fileSystem.makeDirectory(workDirectory);
      await fileSystem.makeDirectory(photoDirectory);
      return await writeBackupArchive(
        context,
        {workDirectory, photoDirectory, targetPath, createdAt},
        task,
      );
    } catch (error) {
      await fileSystem.deletePath(targetPath);
      throw error;
    } finally {
      await fileSystem.deletePath(workDirectory);
    }
  }

  async function createBackup({signal, onProgress} = {}) {
    const reportProgress = createProgressReporter(PHASE_RANGES, onProgress);
    reportProgress('records');
    await recovery.assertRecordsIntact();
    const createdAt = toTimestamp(clock.getNow());
    const fileName = createFileName(createdAt);
    const targetPath = `${paths.backupsDirectory}/${fileName}`;
    const {databaseByteCount, photoByteCount} =
      await selectStoredByteCounts(database);
    assertArchiveSize(fileName, databaseByteCount + photoByteCount);

    // The previous backup's temporary copy is as large as the new one.
    await fileSystem.deletePath(paths.backupsDirectory);
    const backup = await writeWithFreeSpace(
      fileSystem,
      2 * databaseByteCount + photoByteCount,
      () => writeArchive({targetPath, createdAt}, {signal, reportProgress}),
    );
    const {missingPhotos, damagedPhotos} = backup.manifest;
    return {
      ...backup,
      affectedJobs: await selectJobsOfPhotos(database, [
        ...missingPhotos,
        ...damagedPhotos.map(photo => photo.path),
      ]),
    };
  }

  return {
    /** Resolves a verified archive in the cache directory, with its manifest. */
    createBackup: task => fileLock.runExclusive(() => createBackup(task)),
  };
}
