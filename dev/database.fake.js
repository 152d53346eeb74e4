import Database from 'libsql';
import {
  assertPortableStatement,
  isWriteStatement,
} from './support/assertPortableStatement';
import {assertPathInside} from './support/paths';

// libsql binds every number as REAL and only a BigInt as INTEGER.
function convertWriteParameter(value) {
  return Number.isSafeInteger(value) ? BigInt(value) : value;
}

function runStatement(handle, sql, parameters) {
  const statement = handle.prepare(sql);
  if (isWriteStatement(sql)) {
    const {changes} = statement.run(parameters.map(convertWriteParameter));
    const isInsert = /^\s*INSERT/i.test(sql);
    return {rows: [], rowsAffected: isInsert ? Math.min(changes, 1) : changes};
  }
  const textParameters = parameters.map(value => String(value ?? ''));
  if (!statement.reader) {
    statement.run(textParameters);
    return {rows: [], rowsAffected: 0};
  }
  const rows = statement.all(textParameters).map(row => ({...row}));
  return {rows, rowsAffected: 0};
}

function openHandle(path) {
  const handle = new Database(path);
  try {
    handle.exec(
      'PRAGMA foreign_keys = OFF; PRAGMA synchronous = OFF; PRAGMA journal_mode = WAL',
    );
  } catch (error) {
    handle.close();
    throw error;
  }
  return handle;
}

// libsql keeps the file open until its statements are garbage collected, so
// the rollback and the WAL checkpoint of a real close are explicit here.
function closeHandle(handle) {
  if (handle.inTransaction) {
    handle.exec('ROLLBACK');
  }
  try {
    handle.exec('PRAGMA journal_mode = DELETE');
  } catch {
    // The file was deleted or damaged, or another process has it open.
  }
  handle.close();
}

export function createFakeDatabase({storage}) {
  const connectionsByPath = new Map();

  function createConnection(path) {
    const handle = openHandle(path);
    return {
      async execute(sql, parameters = []) {
        if (!handle.open) {
          throw new Error(`Connection to ${path} is closed`);
        }
        assertPortableStatement(sql, parameters);
        database.executedStatementCount += 1;
        return runStatement(handle, sql, parameters);
      },

      async close() {
        if (handle.open) {
          connectionsByPath.delete(path);
          closeHandle(handle);
        }
      },
    };
  }

  const database = {
    executedStatementCount: 0,

    async open(path) {
      assertPathInside(storage.documentsDirectory, path);
      if (!connectionsByPath.has(path)) {
        connectionsByPath.set(path, createConnection(path));
      }
      return connectionsByPath.get(path);
    },

    async dispose() {
      const connections = [...connectionsByPath.values()];
      await Promise.all(connections.map(connection => connection.close()));
    },
  };
  return database;
}
