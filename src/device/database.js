import {DocumentDirectoryPath} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import SQLite from 'react-native-sqlite-storage';

// The library's promise mode resolves openDatabase before the file is open and
// drops the failure, so this adapter uses its callbacks.
function callWithCallbacks(description, call) {
  return new Promise((resolve, reject) => {
    call(resolve, failure => {
      const reason = failure?.message ?? failure ?? 'no reason given';
      reject(new Error(`SQLite could not ${description}: ${reason}`));
    });
  });
}

// Android takes an absolute name; iOS appends the name to `location`.
function createOpenOptions(path) {
  const prefix = `${DocumentDirectoryPath}/`;
  if (!path.startsWith(prefix)) {
    throw new Error(`path must lie under ${prefix}: ${path}`);
  }
  return Platform.OS === 'ios'
    ? {name: path.slice(prefix.length), location: 'Documents'}
    : {name: path};
}

function createConnection(handle) {
  let isClosed = false;

  return {
    async execute(sql, parameters = []) {
      // The library would hold the statement until the file is opened again.
      if (isClosed) {
        throw new Error(`The connection is closed; cannot execute: ${sql}`);
      }
      const {rows, rowsAffected} = await callWithCallbacks(
        'execute the statement',
        (onSuccess, onError) =>
          handle.executeSql(sql, parameters, onSuccess, onError),
      );
      return {rows: rows.raw(), rowsAffected};
    },

    async close() {
      await callWithCallbacks('close the file', (onSuccess, onError) =>
        handle.close(onSuccess, onError),
      );
      isClosed = true;
    },
  };
}

export const database = {
  async open(path) {
    const options = createOpenOptions(path);
    const handle = await callWithCallbacks(
      `open ${path}`,
      (onSuccess, onError) => SQLite.openDatabase(options, onSuccess, onError),
    );
    const connection = createConnection(handle);
    try {
      // Android may not read the file's header until the first query.
      await connection.execute('SELECT COUNT(*) FROM sqlite_master');
    } catch (error) {
      await connection.close();
      throw error;
    }
    return connection;
  },
};
