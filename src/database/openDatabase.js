import {Mutex} from 'async-mutex';
import {convertRows} from './columnNames';

function toParameter(value) {
  return typeof value === 'boolean' ? Number(value) : value;
}

function createExecutor(runStatement) {
  const execute = (sql, parameters = []) =>
    runStatement(sql, parameters.map(toParameter));
  const selectAll = async (sql, parameters) =>
    convertRows((await execute(sql, parameters)).rows);
  const selectOne = async (sql, parameters) =>
    (await selectAll(sql, parameters))[0] ?? null;
  return {execute, selectAll, selectOne};
}

/** Runs `work(executor)` between BEGIN and COMMIT, and rolls back on a throw. */
export async function runInTransaction(executor, work) {
  await executor.execute('BEGIN');
  try {
    const result = await work(executor);
    await executor.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk; ROLLBACK then fails harmlessly.
    await executor.execute('ROLLBACK').catch(() => {});
    throw error;
  }
}

/**
 * Opens the SQLite file at `path`. Statements and transactions share one queue,
 * so `work` must use the executor that it receives, never the database.
 */
export async function openDatabase(databaseAdapter, path) {
  const connection = await databaseAdapter.open(path);
  const queue = new Mutex();
  const runStatement = (sql, parameters) => connection.execute(sql, parameters);
  const executor = createExecutor(runStatement);
  const runExclusive = work => queue.runExclusive(() => work(executor));

  await executor.execute('PRAGMA foreign_keys = ON');
  return {
    ...createExecutor((sql, parameters) =>
      runExclusive(() => runStatement(sql, parameters)),
    ),
    runExclusive,
    runTransaction: work =>
      runExclusive(() => runInTransaction(executor, work)),
    close: () => runExclusive(() => connection.close()),
  };
}
