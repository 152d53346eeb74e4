import {setUpFakeAdapters} from './setUpFakeAdapters';

const fakes = setUpFakeAdapters();
let connection;

const openDatabase = () => fakes.database.open(fakes.getPath('test.db'));
const selectRows = async (...args) => (await connection.execute(...args)).rows;

beforeEach(async () => {
  connection = await openDatabase();
  await connection.execute('CREATE TABLE items (id TEXT PRIMARY KEY, size)');
});

test('foreign keys start off', async () => {
  expect(await selectRows('PRAGMA foreign_keys')).toEqual([{foreign_keys: 0}]);
});

test('a read binds numbers as text and null as an empty string', async () => {
  const rows = await selectRows('SELECT ? AS a, ? AS b', [3, null]);
  expect(rows).toEqual([{a: '3', b: ''}]);
});

test('a write keeps integers and null', async () => {
  await connection.execute('INSERT INTO items VALUES (?, ?)', [7, null]);
  expect(await selectRows('SELECT * FROM items')).toEqual([
    {id: '7', size: null},
  ]);
});

test.each([
  "INSERT INTO items VALUES ('a', 1) RETURNING id",
  'ALTER TABLE items DROP COLUMN size',
  'SELECT * FROM items ORDER BY size NULLS LAST',
  'CREATE TABLE strict_items (id TEXT) STRICT',
  'SELECT json_group_array(id) FROM items',
  'SELECT iif(size, 1, 0) FROM items',
  'SELECT COUNT(*) FILTER (WHERE size) FROM items',
  'UPDATE items SET size = other.size FROM items AS other',
  "INSERT INTO items VALUES ('a', 1) ON CONFLICT DO UPDATE SET size = 1",
  'SELECT name FROM sqlite_schema',
])('refuses syntax newer than SQLite 3.28: %s', async sql => {
  await expect(connection.execute(sql)).rejects.toThrow('SQLite 3.28 lacks');
});

test.each([
  "SELECT 'RETURNING; ?' AS text",
  "SELECT strftime('%Y', '2026-01-01');",
  'UPDATE items SET size = (SELECT MAX(size) FROM items)',
  "INSERT INTO items VALUES ('a', 1) ON CONFLICT (id) DO UPDATE SET size = 1",
  'WITH sizes AS (SELECT size FROM items) SELECT * FROM sizes',
  'CREATE TRIGGER clear AFTER INSERT ON items BEGIN SELECT 1; SELECT 2; END',
])('accepts a portable statement: %s', async sql => {
  await expect(connection.execute(sql)).resolves.toHaveProperty('rows');
});

test.each([
  ['SELECT 1; SELECT 2', 'one statement'],
  ['BEGIN;', 'without a semicolon'],
  ['SAVEPOINT first', 'Savepoints'],
  ["REPLACE INTO items VALUES ('a', 1)", 'must start with'],
  ['WITH ids AS (SELECT 1) DELETE FROM items', 'must start with'],
  ['SELECT ?', 'Expected 1 parameters, received 0'],
])('refuses what Android mishandles: %s', async (sql, expectedMessage) => {
  await expect(connection.execute(sql)).rejects.toThrow(expectedMessage);
});

test.each([undefined, true, NaN])('refuses the parameter %s', async value => {
  await expect(connection.execute('SELECT ?', [value])).rejects.toThrow(
    'Parameter at index 0',
  );
});

test('refuses 1,000 parameters', async () => {
  const sql = `SELECT 1 IN (${Array(1000).fill('?')})`;
  await expect(connection.execute(sql, Array(1000).fill(1))).rejects.toThrow(
    'exceeds 999',
  );
});

test('a restart rolls back the open transaction and keeps committed rows', async () => {
  await connection.execute("INSERT INTO items VALUES ('committed', 1)");
  await connection.execute('BEGIN');
  await connection.execute("INSERT INTO items VALUES ('uncommitted', 1)");

  await fakes.restartProcess();
  connection = await openDatabase();

  expect(await selectRows('SELECT id FROM items')).toEqual([{id: 'committed'}]);
});

test('opening a file that is no database rejects and leaves it unchanged', async () => {
  const text = 'not a database '.repeat(100);
  const path = await fakes.writeText('damaged.db', text);

  await expect(fakes.database.open(path)).rejects.toThrow('not a database');
  expect(await fakes.fileSystem.readFile(path, 'utf8')).toBe(text);
});
