import {
  selectContentCounts,
  selectPhotoFiles,
} from '../../database/backupQueries';
import {getSchemaVersion, migrateDatabase} from '../../database/migrations';
import {
  hasOnlyPlainTables,
  hasValidValues,
  selectSchemaOutline,
} from '../../database/snapshotChecks';
import {
  hasBrokenReferences,
  isDatabaseIntact,
  runOnSnapshot,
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

async function checkAndMigrate(snapshot, manifest, liveOutline) {
  assertUnaltered(await hasOnlyPlainTables(snapshot));
  assertUnaltered(await isDatabaseIntact(snapshot));
  assertUnaltered(
    (await getSchemaVersion(snapshot)) === manifest.schemaVersion,
  );
  await migrateDatabase(snapshot);

  const outline = await selectSchemaOutline(snapshot);
  assertUnaltered(JSON.stringify(outline) === JSON.stringify(liveOutline));
  const counts = await selectContentCounts(snapshot);
  assertUnaltered(
    COUNT_NAMES.every(name => counts[name] === manifest.counts[name]),
  );
  assertUnaltered(!(await hasBrokenReferences(snapshot)));
  assertUnaltered(await hasValidValues(snapshot, liveOutline));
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
  const liveOutline = await selectSchemaOutline(database);
  try {
    return await runOnSnapshot(adapters.database, path, snapshot =>
      checkAndMigrate(snapshot, manifest, liveOutline),
    );
  } catch {
    await assertFreeSpace(fileSystem);
    throw createAlteredError(DATABASE_NAME);
  }
}
