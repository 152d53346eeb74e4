import {
  selectContentCounts,
  selectPhotoFiles,
} from '../../database/backupQueries';
import {getSchemaVersion, migrateDatabase} from '../../database/migrations';
import {
  hasOnlyPlainTables,
  hasSameTables,
  hasValidValues,
} from '../../database/snapshotChecks';
import {
  hasBrokenReferences,
  isDatabaseIntact,
  runOnSnapshot,
  selectTables,
} from '../../database/snapshots';
import {
  COUNT_NAMES,
  DATABASE_NAME,
  createAlteredError,
} from '../../domain/backupFormat';
import {assertFreeSpace} from '../storageSpace';

function assertUnaltered(isValid) {
  if (!isValid) {
    throw createAlteredError(DATABASE_NAME);
  }
}

async function checkAndMigrate(snapshot, manifest, liveTables) {
  assertUnaltered(await hasOnlyPlainTables(snapshot));
  assertUnaltered(await isDatabaseIntact(snapshot));
  assertUnaltered(
    (await getSchemaVersion(snapshot)) === manifest.schemaVersion,
  );
  await migrateDatabase(snapshot);

  assertUnaltered(await hasSameTables(snapshot, liveTables));
  const counts = await selectContentCounts(snapshot);
  assertUnaltered(
    COUNT_NAMES.every(name => counts[name] === manifest.counts[name]),
  );
  assertUnaltered(!(await hasBrokenReferences(snapshot)));
  assertUnaltered(await hasValidValues(snapshot, liveTables));
  return selectPhotoFiles(snapshot);
}

/** Verifies and migrates a backup's database at `path`, and resolves its photos. */
export async function prepareSnapshot({adapters, database}, path, manifest) {
  const {fileSystem} = adapters;
  // Opening the file changes its bytes on iOS, so the hash comes first.
  assertUnaltered(
    (await fileSystem.getFileSize(path)) === manifest.database.byteSize &&
      (await fileSystem.hashFile(path)) === manifest.database.sha256,
  );
  const liveTables = await selectTables(database);
  try {
    return await runOnSnapshot(adapters.database, path, snapshot =>
      checkAndMigrate(snapshot, manifest, liveTables),
    );
  } catch {
    await assertFreeSpace(fileSystem);
    throw createAlteredError(DATABASE_NAME);
  }
}
