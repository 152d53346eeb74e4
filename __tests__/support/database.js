import {migrateDatabase} from '../../src/database/migrations';
import {openDatabase} from '../../src/database/openDatabase';
import {createDevice} from './device';

/** Opens a database without tables on a new device. */
export function openEmptyDatabase() {
  const {database, fileSystem} = createDevice().adapters;
  return openDatabase(database, `${fileSystem.documentsDirectory}/test.db`);
}

export async function openMigratedDatabase() {
  const database = await openEmptyDatabase();
  await migrateDatabase(database);
  return database;
}
