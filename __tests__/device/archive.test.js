import {createNativeError, nativeZip} from './support/nativeModules';

import {DeviceEventEmitter} from 'react-native';

import {archive} from '../../src/device/archive';

const PROGRESS_EVENT = 'zipArchiveProgressEvent';
const PATHS = {sourcePaths: ['/records.db', '/photos'], targetPath: '/a.zip'};

async function recordProgress(nativeValues) {
  nativeZip.zipFiles.mockImplementationOnce(async () =>
    nativeValues.forEach(progress =>
      DeviceEventEmitter.emit(PROGRESS_EVENT, {progress}),
    ),
  );
  const reportedValues = [];
  await archive.createArchive({
    ...PATHS,
    onProgress: value => reportedValues.push(value),
  });
  return reportedValues;
}

test('createArchive uses the array form without compression', async () => {
  await archive.createArchive(PATHS);
  expect(nativeZip.zipFiles).toHaveBeenCalledWith(
    ['/records.db', '/photos'],
    '/a.zip',
    0,
  );
});

test('progress never decreases and reaches 1 only at the end', async () => {
  expect(await recordProgress([0, 1, 0.5, 0.25, 0.75, 1])).toEqual([
    0.5, 0.75, 1,
  ]);
});

test('progress is throttled to about a hundred calls', async () => {
  const nativeValues = Array.from({length: 20000}, (_, index) => index / 20000);
  expect((await recordProgress(nativeValues)).length).toBeLessThanOrEqual(101);
});

test('a failed extraction rejects and removes its progress listener', async () => {
  nativeZip.unzip.mockRejectedValue(createNativeError('ERR_CANCELLED'));
  await expect(
    archive.extractArchive({archivePath: '/a.zip', targetDirectory: '/b'}),
  ).rejects.toMatchObject({code: 'ERR_CANCELLED'});
  expect(DeviceEventEmitter.listenerCount(PROGRESS_EVENT)).toBe(0);
});

test('listEntries reports uncompressed sizes', async () => {
  nativeZip.listContents.mockResolvedValue([
    {path: 'a.jpg', size: 10, compressedSize: 15, isDirectory: false},
  ]);
  expect(await archive.listEntries('/a.zip')).toEqual([
    {path: 'a.jpg', byteSize: 10, isDirectory: false},
  ]);
});

test('cancel reaches the native module', async () => {
  await archive.cancel();
  expect(nativeZip.cancel).toHaveBeenCalledTimes(1);
});

test('entryPaths reaches the native module', async () => {
  nativeZip.unzip.mockResolvedValueOnce('/b');
  await archive.extractArchive({
    archivePath: '/a.zip',
    targetDirectory: '/b',
    entryPaths: ['manifest.json'],
  });
  expect(nativeZip.unzip).toHaveBeenLastCalledWith('/a.zip', '/b', 'UTF-8', [
    'manifest.json',
  ]);
});
