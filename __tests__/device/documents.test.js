import {
  createNativeError,
  nativeDocumentPicker,
  nativeFs,
  setPlatform,
} from './support/nativeModules';

import {documents} from '../../src/device/documents';

const FILE = {
  path: '/cache/a.zip',
  fileName: 'backup.zip',
  mimeType: 'application/zip',
};

beforeEach(() => {
  nativeDocumentPicker.pick.mockResolvedValue([
    {uri: 'content://documents/1', name: '台帳.csv'},
  ]);
  nativeDocumentPicker.writeDocuments.mockResolvedValue([
    {uri: 'content://documents/2', error: null},
  ]);
  nativeFs.exists.mockImplementation(async path => path.endsWith('-export'));
});

test('pickFile resolves the local copy with the original name', async () => {
  nativeDocumentPicker.keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///cache/1/picked-file'},
  ]);
  nativeFs.stat.mockResolvedValue({size: 42});
  expect(await documents.pickFile()).toEqual({
    path: '/cache/1/picked-file',
    name: '台帳.csv',
    byteSize: 42,
  });
});

test('pickFile resolves null on cancel', async () => {
  nativeDocumentPicker.pick.mockRejectedValue(
    createNativeError('OPERATION_CANCELED'),
  );
  expect(await documents.pickFile()).toBeNull();
});

test('pickFile rejects when the copy fails', async () => {
  nativeDocumentPicker.keepLocalCopy.mockResolvedValue([
    {status: 'error', copyError: 'ENOSPC'},
  ]);
  await expect(documents.pickFile()).rejects.toThrow('ENOSPC');
});

test('saveFile on Android proposes fileName without copying the source', async () => {
  setPlatform('android');
  expect(await documents.saveFile(FILE)).toBe(true);
  expect(nativeDocumentPicker.saveDocument.mock.lastCall[0]).toMatchObject({
    sourceUris: ['file:///cache/a.zip'],
    fileName: 'backup.zip',
  });
  expect(nativeFs.copyFile).not.toHaveBeenCalled();
});

test('saveFile on iOS exports a copy named fileName', async () => {
  await documents.saveFile(FILE);
  const [, copyPath] = nativeFs.copyFile.mock.lastCall;
  expect(copyPath).toMatch(/\/backup\.zip$/);
  expect(nativeDocumentPicker.writeDocuments.mock.lastCall[0]).toMatchObject({
    sourceUris: [`file://${copyPath}`],
    copy: true,
  });
});

test('a cancelled save resolves false and deletes the temporary copy', async () => {
  nativeDocumentPicker.writeDocuments.mockRejectedValue(
    createNativeError('OPERATION_CANCELED'),
  );
  expect(await documents.saveFile(FILE)).toBe(false);
  expect(nativeFs.unlink).toHaveBeenCalledWith(nativeFs.mkdir.mock.lastCall[0]);
});

test('saveFile rejects when the provider reports a write error', async () => {
  nativeDocumentPicker.writeDocuments.mockResolvedValue([
    {error: 'No data was copied'},
  ]);
  await expect(documents.saveFile(FILE)).rejects.toThrow('No data was copied');
});
