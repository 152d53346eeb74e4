import {setLastBackupAt} from '../../database/backupQueries';
import {setDeviceState} from '../../database/keyValues';
import {replaceRowsFromSnapshot} from '../../database/snapshots';
import {
  DATABASE_NAME,
  MANIFEST_NAME,
  createAlteredError,
} from '../../domain/backupFormat';
import {toTimestamp} from '../../domain/dates';
import {throwIfAborted} from '../cancellation';
import {createUuid} from '../createUuid';
import {listFiles} from '../files/fileTree';
import {PHOTO_GENERATION_KEY} from '../photos/photoStore';
import {assertFreeSpace} from '../storageSpace';
import {findDamagedPhotos, findUnlistedPaths} from './photoChecks';
import {createProgressReporter} from './progress';
import {prepareSnapshot} from './snapshotVerification';

const PHASE_RANGES = {
  extracting: [0, 0.6],
  photos: [0.6, 0.95],
  replacing: [0.95, 1],
};

/** The files that the archive must hold: the snapshot's photos, as the manifest amends them. */
function listExpectedPhotos(photos, {missingPhotos, damagedPhotos}) {
  const missingPaths = new Set(missingPhotos);
  const damagedByPath = new Map(damagedPhotos.map(each => [each.path, each]));
  return photos
    .filter(photo => !missingPaths.has(photo.path))
    .map(photo => damagedByPath.get(photo.path) ?? photo);
}

/** Builds a new photo generation beside the active one, then switches in one transaction. */
export function createRestoreService(context) {
  const {adapters, database, paths, fileLock, archiveQueue, photoStore} =
    context;
  const {clock, fileSystem} = adapters;

  async function extractArchive(
    {archivePath, fileName},
    targetDirectory,
    task,
  ) {
    await fileSystem.makeDirectory(targetDirectory);
    try {
      await archiveQueue.extractArchive({
        archivePath,
        targetDirectory,
        signal: task.signal,
        onProgress: fraction => task.reportProgress('extracting', fraction),
      });
    } catch {
      throwIfAborted(task.signal);
      await assertFreeSpace(fileSystem);
      throw createAlteredError(fileName);
    }
  }

  async function verifyPhotos(directory, photos, {signal, reportProgress}) {
    const files = await listFiles(fileSystem, directory);
    const damagedPhotos = await findDamagedPhotos(fileSystem, {
      directory,
      files,
      photos,
      signal,
      onProgress: fraction => reportProgress('photos', fraction),
    });
    const [path] = [
      ...findUnlistedPaths(photos, files),
      ...findUnlistedPaths(files, photos),
      ...damagedPhotos.map(photo => photo.path),
    ];
    if (path) {
      throw createAlteredError(path);
    }
  }

  async function switchGeneration(snapshotPath, generation, {createdAt}) {
    // A wrong clock on the other phone must not silence the backup prompt.
    const now = clock.getNow();
    const backupAt = new Date(createdAt) > now ? toTimestamp(now) : createdAt;
    await fileSystem.deletePath(paths.reportsDirectory);
    await replaceRowsFromSnapshot(database, snapshotPath, async transaction => {
      await setDeviceState(transaction, PHOTO_GENERATION_KEY, generation);
      await setLastBackupAt(transaction, backupAt);
    });
  }

  async function installGeneration(candidate, generation, task) {
    const {manifest} = candidate;
    const directory = `${paths.photosDirectory}/${generation}`;
    const snapshotPath = `${candidate.directory}/${generation}.db`;

    await extractArchive(candidate, directory, task);
    await fileSystem.deletePath(`${directory}/${MANIFEST_NAME}`);
    await fileSystem.moveFile(`${directory}/${DATABASE_NAME}`, snapshotPath);
    const photos = await prepareSnapshot(context, snapshotPath, manifest);
    await verifyPhotos(directory, listExpectedPhotos(photos, manifest), task);
    throwIfAborted(task.signal);
    task.reportProgress('replacing');
    await switchGeneration(snapshotPath, generation, manifest);
  }

  async function restoreBackup(candidate, {signal, onProgress} = {}) {
    const reportProgress = createProgressReporter(PHASE_RANGES, onProgress);
    const generation = createUuid();
    reportProgress('extracting');
    await assertFreeSpace(fileSystem, candidate.requiredByteCount);
    try {
      await installGeneration(candidate, generation, {signal, reportProgress});
    } catch (error) {
      // A step after COMMIT can fail too, and then the restore stands.
      if ((await photoStore.getGeneration()) !== generation) {
        await fileSystem.deletePath(`${paths.photosDirectory}/${generation}`);
        await assertFreeSpace(fileSystem, candidate.requiredByteCount);
        throw error;
      }
    }
    // The data is replaced, so a failure here is not a failure of the restore.
    await Promise.allSettled([
      fileSystem.deletePath(paths.resizedPhotosDirectory),
      fileSystem.deletePath(candidate.directory),
    ]);
  }

  return {
    /** Replaces all data with a candidate from `pickBackup`, or changes nothing. */
    restoreBackup: (candidate, task) =>
      fileLock.runExclusive(() => restoreBackup(candidate, task)),
  };
}
