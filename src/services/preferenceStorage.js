import {createPersistStorage} from '../database/keyValues';
import {openDatabase} from '../database/openDatabase';
import {createPaths} from './paths';

/** Preferences and the entitlement have their own file, which no backup contains. */
export async function openPreferenceStorage(adapters) {
  const paths = createPaths(adapters.fileSystem);
  await adapters.fileSystem.makeDirectory(paths.dataDirectory);
  return createPersistStorage(
    await openDatabase(adapters.database, paths.preferencesDatabase),
  );
}
