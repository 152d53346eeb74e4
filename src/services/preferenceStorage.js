import {createPersistStorage} from '../database/keyValues';
import {openDatabase} from '../database/openDatabase';
import {createPaths} from './paths';
import {assertFreeSpace} from './storageSpace';

const SQLITE_FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

// The defaults apply until the next launch, which tries the file again.
const DISCARDING_STORAGE = {
  getItem: async () => undefined,
  setItem: async () => {},
  removeItem: async () => {},
  close: async () => {},
};

async function openStorage(adapters, paths) {
  await adapters.fileSystem.makeDirectory(paths.dataDirectory);
  const database = await openDatabase(
    adapters.database,
    paths.preferencesDatabase,
  );
  try {
    const storage = await createPersistStorage(database);
    await storage.getItem('persist:root');
    return storage;
  } catch (error) {
    await database.close();
    throw error;
  }
}

async function recreateStorage(adapters, paths) {
  // A full disk also stops an undamaged file from opening.
  await assertFreeSpace(adapters.fileSystem);
  for (const suffix of SQLITE_FILE_SUFFIXES) {
    await adapters.fileSystem.deletePath(paths.preferencesDatabase + suffix);
  }
  return openStorage(adapters, paths);
}

/**
 * Preferences and the entitlement have their own file, which no backup contains.
 * Both can be set again, so a damaged file is replaced and never blocks launch.
 */
export function openPreferenceStorage(adapters) {
  const paths = createPaths(adapters.fileSystem);
  return openStorage(adapters, paths)
    .catch(() => recreateStorage(adapters, paths))
    .catch(() => DISCARDING_STORAGE);
}
