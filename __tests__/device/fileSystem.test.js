import {nativeFs} from './support/nativeModules';

import {fileSystem} from '../../src/device/fileSystem';

test('makeDirectory excludes the directory from cloud backup', async () => {
  await fileSystem.makeDirectory('/data');
  expect(nativeFs.mkdir).toHaveBeenCalledWith('/data', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

describe.each(['moveFile', 'copyFile'])('%s', method => {
  test('rejects an existing target without touching it', async () => {
    nativeFs.exists.mockResolvedValue(true);
    await expect(fileSystem[method]('/a', '/b')).rejects.toThrow(
      'already exists: /b',
    );
    expect(nativeFs[method]).not.toHaveBeenCalled();
  });

  test('writes to a new target', async () => {
    nativeFs.exists.mockResolvedValue(false);
    await fileSystem[method]('/a', '/b');
    expect(nativeFs[method]).toHaveBeenCalledWith('/a', '/b', {});
  });
});

test('deletePath ignores a missing path', async () => {
  nativeFs.exists.mockResolvedValue(false);
  await fileSystem.deletePath('/a');
  expect(nativeFs.unlink).not.toHaveBeenCalled();
});

test('deletePath unlinks an existing path', async () => {
  nativeFs.exists.mockResolvedValue(true);
  await fileSystem.deletePath('/a');
  expect(nativeFs.unlink).toHaveBeenCalledWith('/a');
});

test('listDirectory reports types, sizes and epoch milliseconds', async () => {
  nativeFs.readDir.mockResolvedValue([
    {name: 'a.jpg', type: '0', size: 12, mtime: 1700000000.5},
    {name: '2026-01', type: '1', size: 64, mtime: 0},
  ]);
  expect(await fileSystem.listDirectory('/photos')).toEqual([
    {
      name: 'a.jpg',
      isDirectory: false,
      byteSize: 12,
      modifiedAt: 1700000000500,
    },
    {name: '2026-01', isDirectory: true, byteSize: 64, modifiedAt: 0},
  ]);
});

test('readFileHead reads byteCount bytes from the start as base64', async () => {
  nativeFs.read.mockResolvedValue('/9j/');
  expect(await fileSystem.readFileHead('/a.jpg', 3)).toBe('/9j/');
  expect(nativeFs.read).toHaveBeenCalledWith('/a.jpg', 3, 0);
});

test('UTF-8 text survives a write and a read', async () => {
  await fileSystem.writeFile('/a.csv', '貯水槽', 'utf8');
  nativeFs.readFile.mockResolvedValue(nativeFs.writeFile.mock.lastCall[1]);
  expect(await fileSystem.readFile('/a.csv', 'utf8')).toBe('貯水槽');
});

test('hashFile requests SHA-256', async () => {
  await fileSystem.hashFile('/a.jpg');
  expect(nativeFs.hash).toHaveBeenCalledWith('/a.jpg', 'sha256');
});

test('getFreeByteCount reports internal storage', async () => {
  nativeFs.getFSInfo.mockResolvedValue({freeSpace: 5, freeSpaceEx: 9});
  expect(await fileSystem.getFreeByteCount()).toBe(5);
});

test('getFileUri escapes reserved characters', () => {
  expect(fileSystem.getFileUri('/a b/#1?.jpg')).toBe(
    'file:///a%20b/%231%3F.jpg',
  );
});
