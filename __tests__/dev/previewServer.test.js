import {once} from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import WebSocket from 'ws';
import {startPreviewServer} from '../../dev/preview/server/startPreviewServer';

const OTHER_ORIGIN = 'http://other.invalid';
let rootDirectory;
let outsidePath;
let server;

beforeEach(async () => {
  rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tankarte-'));
  outsidePath = path.join(rootDirectory, 'outside.txt');
  fs.writeFileSync(outsidePath, 'outside');
  const dataDirectory = path.join(rootDirectory, '.preview');
  server = await startPreviewServer({port: 0, dataDirectory});
});

afterEach(async () => {
  await server.close();
  fs.rmSync(rootDirectory, {recursive: true});
});

const getDocumentPath = name => `${server.phone.directory}/documents/${name}`;

async function requestStatus(route, options) {
  const request = http.request(server.url + route, options).end();
  const [response] = await once(request, 'response');
  return response.resume().statusCode;
}

/** Connects as a page load does, and resolves a function that makes one remote call. */
async function connectPage(origin = server.url) {
  const socket = new WebSocket(server.url, {origin});
  await once(socket, 'message');
  return async function callMethod(method, ...args) {
    socket.send(JSON.stringify({id: 1, method, args}));
    const [text] = await once(socket, 'message');
    const {type, result, message} = JSON.parse(text);
    if (type === 'error') {
      throw new Error(message);
    }
    return result;
  };
}

async function connectDatabase() {
  const callMethod = await connectPage();
  const connectionId = await callMethod(
    'database.open',
    getDocumentPath('test.db'),
  );
  return (sql, parameters = []) =>
    callMethod('database.execute', connectionId, sql, parameters);
}

test.each([
  ['another Host', {headers: {host: 'other.invalid'}}],
  ['another Origin', {headers: {origin: OTHER_ORIGIN}}],
  ['a POST without an Origin', {method: 'POST'}],
])('refuses a request with %s', async (_, options) => {
  expect(await requestStatus('/api/state', options)).toBe(403);
});

test('refuses a socket from another origin', async () => {
  await expect(connectPage(OTHER_ORIGIN)).rejects.toThrow('403');
});

test('serves a file inside the data directory', async () => {
  fs.writeFileSync(getDocumentPath('a.txt'), 'inside');
  expect(await requestStatus(`/file?path=${getDocumentPath('a.txt')}`)).toBe(
    200,
  );
});

test('serves no file outside the data directory', async () => {
  expect(await requestStatus(`/file?path=${outsidePath}`)).toBe(400);
});

test('refuses an upload name that leaves the upload directory', async () => {
  const options = {method: 'POST', headers: {origin: server.url}};
  expect(
    await requestStatus('/uploads?name=../../../../outside.txt', options),
  ).toBe(400);
});

test.each([
  ['fileSystem.deletePath', () => [outsidePath]],
  [
    'fileSystem.readFile',
    () => [getDocumentPath('../../../outside.txt'), 'utf8'],
  ],
  ['fileSystem.exists', () => [`${server.phone.directory}-sibling/a.txt`]],
  ['fileSystem.copyFile', () => [outsidePath, getDocumentPath('copy.txt')]],
  [
    'archive.createArchive',
    () => [{sourcePaths: [outsidePath], targetPath: getDocumentPath('a.zip')}],
  ],
  ['photoLibrary.queuePhotos', () => [[{path: outsidePath}]]],
])(
  '%s refuses a path outside the data directory',
  async (method, createArgs) => {
    const callMethod = await connectPage();
    await expect(callMethod(method, ...createArgs())).rejects.toThrow(
      'is outside',
    );
  },
);

test.each(['VACUUM INTO ?', 'ATTACH DATABASE ? AS other'])(
  '%s refuses a path outside the data directory',
  async sql => {
    const executeSql = await connectDatabase();
    await expect(executeSql(sql, [outsidePath])).rejects.toThrow('is outside');
  },
);

test('a page cannot call a test control', async () => {
  const callMethod = await connectPage();
  await expect(callMethod('fileSystem.setFreeByteCount', 0)).rejects.toThrow(
    'Unknown method',
  );
});

test('a page load rolls back the transaction of the previous page', async () => {
  const executeOnFirstPage = await connectDatabase();
  await executeOnFirstPage('CREATE TABLE items (id)');
  await executeOnFirstPage('BEGIN');
  await executeOnFirstPage('INSERT INTO items VALUES (1)');

  const executeOnSecondPage = await connectDatabase();

  expect((await executeOnSecondPage('SELECT * FROM items')).rows).toEqual([]);
});

test('the failing storage fault rejects reads', async () => {
  server.phone.setControls({storageFault: 'failing'});
  const executeSql = await connectDatabase();

  await expect(executeSql('SELECT 1')).rejects.toThrow('disk I/O error');
});
