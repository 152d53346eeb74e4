import {
  deleteRows,
  insertRows,
  selectRow,
  selectRows,
  updateRows,
} from '../../src/database/rows';
import {openEmptyDatabase} from '../support/database';

let database;

beforeEach(async () => {
  database = await openEmptyDatabase();
  await database.execute(
    'CREATE TABLE items (id TEXT PRIMARY KEY, lot_number TEXT, is_open INTEGER)',
  );
});

const insertItem = (executor, id) => insertRows(executor, 'items', [{id}]);
const listIds = async () =>
  (await selectRows(database, 'items')).map(item => item.id);

async function insertAndFail(transaction) {
  await insertItem(transaction, 'first');
  await insertItem(transaction, 'second');
  throw new Error('work failed');
}

describe('transactions', () => {
  test('a transaction resolves the result of its work', async () => {
    expect(await database.runTransaction(async () => 'result')).toBe('result');
  });

  test('a throw rolls back every statement', async () => {
    await expect(database.runTransaction(insertAndFail)).rejects.toThrow(
      'work failed',
    );

    expect(await listIds()).toEqual([]);
  });

  test('a statement sent during a failing transaction is kept', async () => {
    await Promise.allSettled([
      database.runTransaction(insertAndFail),
      insertItem(database, 'outside'),
    ]);

    expect(await listIds()).toEqual(['outside']);
  });

  test('concurrent transactions run one after the other', async () => {
    const insertPair = name =>
      database.runTransaction(async transaction => {
        await insertItem(transaction, `${name}1`);
        await insertItem(transaction, `${name}2`);
      });

    await Promise.all([insertPair('b'), insertPair('a')]);

    expect(await listIds()).toEqual(['b1', 'b2', 'a1', 'a2']);
  });
});

describe('row helpers', () => {
  test('a row keeps its field names, booleans and nulls', async () => {
    const item = {id: 'a', lotNumber: null, isOpen: true};

    await insertRows(database, 'items', [item]);

    expect(await selectRow(database, 'items', {id: 'a'})).toEqual(item);
  });

  test('a missing row is null', async () => {
    expect(await selectRow(database, 'items', {id: 'a'})).toBeNull();
  });

  test('rows beyond the parameter limit are inserted in order', async () => {
    const ids = Array.from({length: 1200}, (value, index) => `${-index}`);

    await insertRows(
      database,
      'items',
      ids.map(id => ({id, lotNumber: id})),
    );

    expect(await listIds()).toEqual(ids);
  });

  test('inserting no rows changes nothing', async () => {
    await insertRows(database, 'items', []);

    expect(await listIds()).toEqual([]);
  });

  test('an update changes only the matching rows', async () => {
    await insertRows(database, 'items', [{id: 'a'}, {id: 'b'}]);

    await updateRows(database, 'items', {id: 'b'}, {lotNumber: '2611'});

    expect(await selectRows(database, 'items')).toMatchObject([
      {lotNumber: null},
      {lotNumber: '2611'},
    ]);
  });

  test('a delete removes only the matching rows', async () => {
    await insertRows(database, 'items', [{id: 'a'}, {id: 'b'}]);

    await deleteRows(database, 'items', {id: 'a'});

    expect(await listIds()).toEqual(['b']);
  });
});
