// Single-table statements. Table and field names come from code, never from
// users; every value is a bound parameter.
import {splitIntoGroups} from '../domain/splitIntoGroups';
import {toColumnName} from './columnNames';

const MAX_PARAMETER_COUNT = 999;

/** Splits `items` so that no batch binds more parameters than SQLite allows. */
export function splitIntoBatches(items, parametersPerItem = 1) {
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / parametersPerItem);
  return splitIntoGroups(items, batchSize);
}

export function createPlaceholders(values) {
  return values.map(() => '?').join(', ');
}

function joinEqualities(fields, separator) {
  return Object.keys(fields)
    .map(name => `${toColumnName(name)} = ?`)
    .join(separator);
}

function createWhereClause(where) {
  return `WHERE ${joinEqualities(where, ' AND ') || '1'}`;
}

/** Returns the rows whose fields equal those of `where`, in insertion order. */
export function selectRows(database, table, where = {}) {
  return database.selectAll(
    `SELECT * FROM ${table} ${createWhereClause(where)} ORDER BY rowid`,
    Object.values(where),
  );
}

export async function selectRow(database, table, where) {
  return (await selectRows(database, table, where))[0] ?? null;
}

/** Inserts `rows`, which all have the fields of the first. */
export async function insertRows(
  database,
  table,
  rows,
  {shouldReplace = false} = {},
) {
  const fieldNames = Object.keys(rows[0] ?? {});
  const verb = shouldReplace ? 'INSERT OR REPLACE' : 'INSERT';
  const columnList = fieldNames.map(toColumnName).join(', ');
  const tuple = `(${createPlaceholders(fieldNames)})`;
  for (const batch of splitIntoBatches(rows, fieldNames.length)) {
    await database.execute(
      `${verb} INTO ${table} (${columnList}) VALUES ${batch.map(() => tuple).join(', ')}`,
      batch.flatMap(row => fieldNames.map(name => row[name])),
    );
  }
}

export function updateRows(database, table, where, fields) {
  return database.execute(
    `UPDATE ${table} SET ${joinEqualities(fields, ', ')} ${createWhereClause(where)}`,
    [...Object.values(fields), ...Object.values(where)],
  );
}

export function deleteRows(database, table, where) {
  return database.execute(
    `DELETE FROM ${table} ${createWhereClause(where)}`,
    Object.values(where),
  );
}
