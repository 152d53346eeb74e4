import {nativeFs} from './support/nativeModules';

import {fileSystem} from '../../src/device/fileSystem';

function stubFileSize(size) {
  nativeFs.stat.mockResolvedValue({size, ctime: 0, mtime: 0});
}

test('readFileTail reads the last byteCount bytes as base64', async () => {
  stubFileSize(1000);
  nativeFs.read.mockResolvedValue('/9k=');

  expect(await fileSystem.readFileTail('/a.jpg', 2)).toBe('/9k=');
  expect(nativeFs.read).toHaveBeenCalledWith('/a.jpg', 2, 998);
});

test('readFileTail of an empty file avoids the read that Android rejects', async () => {
  stubFileSize(0);
  nativeFs.read.mockRejectedValue(new Error('End of file'));

  expect(await fileSystem.readFileTail('/a.jpg', 2)).toBe('');
});
