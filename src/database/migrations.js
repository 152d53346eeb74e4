import {JOB_STATEMENTS} from './schema/jobTables';
import {REGISTER_STATEMENTS} from './schema/registerTables';
import {SYSTEM_STATEMENTS} from './schema/systemTables';

// The entry at index N moves a database from schema version N to N + 1.
// A released migration never changes.
const MIGRATIONS = [
  [...SYSTEM_STATEMENTS, ...REGISTER_STATEMENTS, ...JOB_STATEMENTS],
];

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function getSchemaVersion(database) {
  const {userVersion} = await database.selectOne('PRAGMA user_version');
  return userVersion;
}

/** Runs each pending migration in its own transaction. */
export async function migrateDatabase(database) {
  const initialVersion = await getSchemaVersion(database);
  if (initialVersion > SCHEMA_VERSION) {
    throw new Error(
      `Schema version ${initialVersion} is newer than the supported version ${SCHEMA_VERSION}.`,
    );
  }
  for (let version = initialVersion; version < SCHEMA_VERSION; version++) {
    await database.runTransaction(async transaction => {
      for (const statement of MIGRATIONS[version]) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
