import {selectPhotoFiles} from '../../database/backupQueries';
import {isDatabaseIntact} from '../../database/snapshots';
import {indexByteSizes, listChildren, listFiles} from '../files/fileTree';
import {findUnlistedPaths} from './photoChecks';
import {deleteExpiredCacheFiles} from './temporaryFiles';

/** Deletes the files that no record needs, in the background after launch. */
export function createCleanupService({
  adapters: {fileSystem},
  database,
  isNewDatabase,
  paths,
  fileLock,
  photoStore,
}) {
  let cleanup = null;
  let integrityCheck = null;

  /** A damaged database can omit rows, and their photos would look like orphans. */
  async function deleteIfDatabaseIntact(directory, relativePaths) {
    for (const path of relativePaths) {
      integrityCheck ??= isDatabaseIntact(database);
      if (await integrityCheck) {
        await fileSystem.deletePath(`${directory}/${path}`);
      }
    }
  }

  async function listNames(directory) {
    return (await listChildren(fileSystem, directory)).map(({name}) => name);
  }

  async function getActiveDirectory() {
    return `${paths.photosDirectory}/${await photoStore.getGeneration()}`;
  }

  async function deleteOldGenerations() {
    // A restore never reuses a name, so only the listing needs the lock.
    const oldNames = await fileLock.runExclusive(async () => {
      const activeName = await photoStore.getGeneration();
      const names = await listNames(paths.photosDirectory);
      return names.filter(name => name !== activeName);
    });
    await deleteIfDatabaseIntact(paths.photosDirectory, oldNames);
  }

  async function deleteOrphansOfMonth(month) {
    const directory = await getActiveDirectory();
    const files = await listFiles(
      fileSystem,
      `${directory}/${month}`,
      `${month}/`,
    );
    const photos = await selectPhotoFiles(database, `${month}/`);
    await deleteIfDatabaseIntact(directory, findUnlistedPaths(files, photos));
  }

  async function deleteOrphans() {
    const children = await listChildren(fileSystem, await getActiveDirectory());
    // The lock is released between months, so that a capture never waits long.
    for (const {name} of children.filter(child => child.isDirectory)) {
      await fileLock.runExclusive(() => deleteOrphansOfMonth(name));
    }
  }

  /** A set-aside photo goes only when a restore has brought back an intact copy. */
  async function deleteRestoredCopies(setAsideGeneration) {
    const activeDirectory = await getActiveDirectory();
    const byteSizes = indexByteSizes(
      await listFiles(fileSystem, setAsideGeneration),
    );
    for (const {path, sha256} of await selectPhotoFiles(database)) {
      const restoredPath = `${activeDirectory}/${path}`;
      const isRestored =
        byteSizes.has(path) &&
        (await fileSystem.exists(restoredPath)) &&
        (await fileSystem.hashFile(restoredPath)) === sha256;
      if (isRestored) {
        await fileSystem.deletePath(`${setAsideGeneration}/${path}`);
      }
    }
  }

  async function deleteRestoredSetAsidePhotos() {
    for (const name of await listNames(paths.setAsideDirectory)) {
      const photosDirectory = `${paths.setAsideDirectory}/${name}/photos`;
      for (const generation of await listNames(photosDirectory)) {
        await deleteRestoredCopies(`${photosDirectory}/${generation}`);
      }
    }
  }

  async function runCleanup() {
    const temporarySteps = [
      () =>
        fileLock.runExclusive(() =>
          fileSystem.deletePath(paths.stagingDirectory),
        ),
      () => deleteExpiredCacheFiles(fileSystem, paths),
    ];
    const photoSteps = isNewDatabase
      ? []
      : [deleteOldGenerations, deleteOrphans, deleteRestoredSetAsidePhotos];
    for (const runStep of [...temporarySteps, ...photoSteps]) {
      // Whatever a failed step leaves is found again at the next launch.
      await runStep().catch(() => {});
    }
  }

  return {
    /** Runs once in each process, and never rejects. */
    deleteUnusedFiles() {
      cleanup ??= runCleanup();
      return cleanup;
    },
  };
}
