// Copies of the whole database: writing one, and replacing the live rows with one.
import {openDatabase, runInTransaction} from './openDatabase';

const DEVICE_TABLE = 'device_state';

/** Returns `[{name, columns}]` in creation order, so parents precede their children. */
export async function selectTables(database) {
  const rows = await database.selectAll(
    `SELECT tables.name AS table_name, columns.name AS column_name
    FROM main.sqlite_master AS tables, pragma_table_info(tables.name, 'main') AS columns
    WHERE tables.type = 'table' AND tables.name NOT GLOB 'sqlite_*'
    ORDER BY tables.rowid, columns.name`,
  );
  return [...new Set(rows.map(row => row.tableName))].map(name => ({
    name,
    columns: rows
      .filter(row => row.tableName === name)
      .map(row => row.columnName),
  }));
}

/** False when SQLite finds damage, whether it reports it as a row or as an error. */
export async function isDatabaseIntact(database) {
  try {
    const result = await database.selectOne('PRAGMA main.integrity_check(1)');
    return result.integrityCheck === 'ok';
  } catch (error) {
    if (/malformed|not a database|corrupt/i.test(error.message)) {
      return false;
    }
    throw error;
  }
}

export function writeSnapshot(database, path) {
  return database.execute('VACUUM INTO ?', [path]);
}

export function deleteDeviceState(snapshot) {
  return snapshot.execute(`DELETE FROM ${DEVICE_TABLE}`);
}

/** Runs `work(snapshot)` on the file at `path`, and leaves it as one closed file. */
export async function runOnSnapshot(databaseAdapter, path, work) {
  const snapshot = await openDatabase(databaseAdapter, path);
  try {
    const result = await work(snapshot);
    // iOS opens every file in WAL mode, which keeps changes in a second file.
    await snapshot.execute('PRAGMA journal_mode = DELETE');
    return result;
  } finally {
    await snapshot.close();
  }
}

export async function hasBrokenReferences(database) {
  return (await database.selectOne('PRAGMA main.foreign_key_check')) !== null;
}

async function copyAttachedRows(transaction) {
  const tables = (await selectTables(transaction)).filter(
    ({name}) => name !== DEVICE_TABLE,
  );
  await transaction.execute('PRAGMA defer_foreign_keys = ON');
  for (const {name} of [...tables].reverse()) {
    await transaction.execute(`DELETE FROM main.${name}`);
  }
  for (const {name, columns} of tables) {
    // Lists rely on insertion order.
    await transaction.execute(
      `INSERT INTO main.${name} (${columns.join(', ')})
      SELECT ${columns.join(', ')} FROM snapshot.${name} ORDER BY rowid`,
    );
  }
  // Android cannot roll back after a COMMIT that a deferred key refuses.
  if (await hasBrokenReferences(transaction)) {
    throw new Error('A foreign key constraint fails in the snapshot.');
  }
}

/**
 * Replaces every row except the device's state with those of the snapshot at
 * `path`, and runs `finish(transaction)` in the same transaction. Only names from
 * the live schema enter the SQL, and the live constraints apply to every row.
 */
export function replaceRowsFromSnapshot(database, path, finish) {
  return database.runExclusive(async executor => {
    await executor.execute('ATTACH ? AS snapshot', [path]);
    try {
      await runInTransaction(executor, async transaction => {
        await copyAttachedRows(transaction);
        await finish(transaction);
      });
    } finally {
      await executor.execute('DETACH snapshot');
    }
  });
}
