import {deleteRows, insertRows, selectRow} from './rows';

export async function getDeviceState(database, key) {
  const row = await selectRow(database, 'device_state', {key});
  return row && JSON.parse(row.value);
}

export function setDeviceState(database, key, value) {
  const row = {key, value: JSON.stringify(value)};
  return insertRows(database, 'device_state', [row], {shouldReplace: true});
}

/** Returns a redux-persist storage engine that keeps its items in `database`. */
export async function createPersistStorage(database) {
  await database.execute(
    'CREATE TABLE IF NOT EXISTS items (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
  );
  return {
    getItem: async key => (await selectRow(database, 'items', {key}))?.value,
    setItem: (key, value) =>
      insertRows(database, 'items', [{key, value}], {shouldReplace: true}),
    close: database.close,
    removeItem: key => deleteRows(database, 'items', {key}),
  };
}
