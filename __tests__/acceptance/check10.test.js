import {screen} from '@testing-library/react-native';
import fs from 'node:fs';
import {readStoredData, seedPhotographedJob} from '../support/backups';
import {pressControl, renderApp, restartApp} from '../support/renderApp';

function reinstallApp(device) {
  const {documentsDirectory, cacheDirectory} = device.adapters.fileSystem;
  for (const directory of [documentsDirectory, cacheDirectory]) {
    fs.rmSync(directory, {recursive: true, maxRetries: 5});
  }
  return restartApp(device);
}

test('acceptance check 10: a backup brings back all records and photos after a reinstall', async () => {
  const {device} = await renderApp({seed: seedPhotographedJob});
  await pressControl('Settings', 'tab');
  await pressControl(/^Backup, /);
  await pressControl('Create backup');
  await pressControl('Save');
  await screen.findByText('Backup complete');
  const [savedFile] = device.adapters.documents.savedFiles;
  const expectedData = await readStoredData(device.adapters);

  const {adapters} = await reinstallApp(device);
  expect((await readStoredData(adapters)).rows.jobs).toEqual([]);
  adapters.documents.queueFile(savedFile.path);
  await pressControl(/^Restore/);
  await pressControl('Choose backup file');
  await pressControl('Restore this backup');
  await pressControl('Replace all data');
  await pressControl('Go to Home');

  expect(
    await screen.findByRole('button', {name: /^Aoba Heights/}),
  ).toBeOnTheScreen();
  expect(expectedData.fileHashes).toHaveLength(4);
  expect(await readStoredData(adapters)).toEqual(expectedData);
});
