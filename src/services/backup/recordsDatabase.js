import {
  SCHEMA_VERSION,
  getSchemaVersion,
  migrateDatabase,
} from '../../database/migrations';
import {openDatabase} from '../../database/openDatabase';
import {isDatabaseIntact} from '../../database/snapshots';
import {AppError} from '../../domain/AppError';
import {listFiles} from '../files/fileTree';
import {assertFreeSpace} from '../storageSpace';

/** Photos without a database mean lost records, which an empty database would hide. */
async function assertNoPhotos(fileSystem, paths) {
  if ((await listFiles(fileSystem, paths.photosDirectory)).length > 0) {
    throw new AppError('records_missing');
  }
}

async function isFileEmpty(fileSystem, path) {
  return (
    !(await fileSystem.exists(path)) ||
    (await fileSystem.getFileSize(path)) === 0
  );
}

/**
 * A full check is too slow for every launch, so it runs only after a backup or
 * restore found damage. The marker goes first: Retry opens what is still readable.
 */
async function checkReportedDamage(fileSystem, paths, database) {
  if (await fileSystem.exists(paths.damageMarker)) {
    await fileSystem.deletePath(paths.damageMarker);
    if (!(await isDatabaseIntact(database))) {
      throw new Error(`integrity_check failed for ${paths.recordsDatabase}.`);
    }
  }
}

async function openAndMigrate(adapters, paths) {
  const {fileSystem} = adapters;
  await fileSystem.makeDirectory(paths.dataDirectory);
  if (await isFileEmpty(fileSystem, paths.recordsDatabase)) {
    await assertNoPhotos(fileSystem, paths);
  }
  const database = await openDatabase(adapters.database, paths.recordsDatabase);
  try {
    const schemaVersion = await getSchemaVersion(database);
    if (schemaVersion > SCHEMA_VERSION) {
      throw new AppError('records_newer', {schemaVersion});
    }
    if (schemaVersion === 0) {
      await assertNoPhotos(fileSystem, paths);
    }
    await checkReportedDamage(fileSystem, paths, database);
    await migrateDatabase(database);
    return {database, isNewDatabase: schemaVersion === 0};
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Opens and migrates the records. A failure leaves the file as it is, and closed. */
export async function openRecordsDatabase(adapters, paths) {
  try {
    return await openAndMigrate(adapters, paths);
  } catch (error) {
    if (!(error instanceof AppError)) {
      await assertFreeSpace(adapters.fileSystem);
    }
    throw error;
  }
}
