import {
  DOCUMENTS_DIRECTORY,
  nativeSqlite,
  setPlatform,
} from './support/nativeModules';

import {database} from '../../src/device/database';

let fileCount = 0;

// The library remembers open files by name, so each test uses a new one.
function createDatabasePath() {
  fileCount += 1;
  return `${DOCUMENTS_DIRECTORY}/tankarte/${fileCount}.db`;
}

function setStatementResults(resultsBySql) {
  nativeSqlite.backgroundExecuteSqlBatch.mockImplementation(
    ({executes}, onSuccess) =>
      onSuccess(
        executes.map(
          ({sql}) => resultsBySql[sql] ?? {type: 'success', result: {}},
        ),
      ),
  );
}

beforeEach(() => {
  nativeSqlite.open.mockImplementation((options, onSuccess) => onSuccess());
  nativeSqlite.close.mockImplementation((options, onSuccess) => onSuccess());
  setStatementResults({});
});

test('iOS opens the path relative to the documents directory', async () => {
  await database.open(`${DOCUMENTS_DIRECTORY}/tankarte/records.db`);
  expect(nativeSqlite.open.mock.lastCall[0]).toMatchObject({
    name: 'tankarte/records.db',
    dblocation: 'docs',
  });
});

test('Android opens the absolute path', async () => {
  setPlatform('android');
  const path = createDatabasePath();
  await database.open(path);
  expect(nativeSqlite.open.mock.lastCall[0].name).toBe(path);
});

test('a path outside the documents directory is rejected', async () => {
  await expect(database.open('/elsewhere/a.db')).rejects.toThrow(
    'must lie under',
  );
});

test('a failed native open rejects', async () => {
  nativeSqlite.open.mockImplementation((options, onSuccess, onError) =>
    onError('Unable to open DB'),
  );
  await expect(database.open(createDatabasePath())).rejects.toThrow(
    'could not open',
  );
});

test('a file that opens but is no database is closed and rejected', async () => {
  setStatementResults({
    'SELECT COUNT(*) FROM sqlite_master': {
      type: 'error',
      result: {message: 'file is not a database'},
    },
  });
  await expect(database.open(createDatabasePath())).rejects.toThrow(
    'file is not a database',
  );
  expect(nativeSqlite.close).toHaveBeenCalledTimes(1);
});

test('execute resolves plain rows', async () => {
  setStatementResults({
    'SELECT id FROM tanks': {type: 'success', result: {rows: [{id: 'a'}]}},
  });
  const connection = await database.open(createDatabasePath());
  expect(await connection.execute('SELECT id FROM tanks')).toEqual({
    rows: [{id: 'a'}],
    rowsAffected: 0,
  });
});

test('execute sends the parameters without opening a transaction', async () => {
  const sql = 'INSERT INTO tanks VALUES (?, ?, ?)';
  const connection = await database.open(createDatabasePath());
  await connection.execute(sql, ['a', 1.5, null]);
  expect(
    nativeSqlite.backgroundExecuteSqlBatch.mock.lastCall[0].executes,
  ).toMatchObject([{sql: 'SELECT 1'}, {sql, params: ['a', 1.5, null]}]);
});

test('the connection stays usable after a failed statement', async () => {
  setStatementResults({
    COMMIT: {type: 'error', result: {message: 'database or disk is full'}},
    'DELETE FROM tanks': {type: 'success', result: {rowsAffected: 2}},
  });
  const connection = await database.open(createDatabasePath());
  await expect(connection.execute('COMMIT')).rejects.toThrow('disk is full');
  expect(await connection.execute('DELETE FROM tanks')).toEqual({
    rows: [],
    rowsAffected: 2,
  });
});

test('a file can be reopened right after a statement and a close', async () => {
  const path = createDatabasePath();
  const connection = await database.open(path);
  await connection.execute('DELETE FROM tanks');
  await connection.close();
  await database.open(path);
  expect(nativeSqlite.open).toHaveBeenCalledTimes(2);
});

test('execute rejects on a closed connection', async () => {
  const connection = await database.open(createDatabasePath());
  await connection.close();
  await expect(connection.execute('SELECT 2')).rejects.toThrow('closed');
});
