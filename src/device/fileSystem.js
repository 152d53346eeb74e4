import * as nativeFs from '@dr.pogodin/react-native-fs';

import {convertPathToUri} from './filePaths';

// Android overwrites an existing target and iOS rejects; both must reject.
async function assertTargetIsAbsent(targetPath) {
  if (await nativeFs.exists(targetPath)) {
    throw new Error(`targetPath already exists: ${targetPath}`);
  }
}

export const fileSystem = {
  documentsDirectory: nativeFs.DocumentDirectoryPath,
  cacheDirectory: nativeFs.CachesDirectoryPath,

  makeDirectory: path =>
    nativeFs.mkdir(path, {NSURLIsExcludedFromBackupKey: true}),
  exists: path => nativeFs.exists(path),
  hashFile: path => nativeFs.hash(path, 'sha256'),
  readFile: (path, encoding) => nativeFs.readFile(path, encoding),
  readFileHead: (path, byteCount) =>
    nativeFs.read(path, byteCount, 0, 'base64'),
  writeFile: (path, text, encoding) => nativeFs.writeFile(path, text, encoding),
  getFileUri: convertPathToUri,

  async getFileSize(path) {
    const {size} = await nativeFs.stat(path);
    return size;
  },

  async readFileTail(path, byteCount) {
    const {size} = await nativeFs.stat(path);
    const position = Math.max(size - byteCount, 0);
    // Android rejects a read that finds no bytes.
    return size === 0 ? '' : nativeFs.read(path, byteCount, position, 'base64');
  },

  async listDirectory(path) {
    const entries = await nativeFs.readDir(path);
    return entries.map(entry => ({
      name: entry.name,
      isDirectory: entry.isDirectory(),
      byteSize: entry.size,
      modifiedAt: entry.mtime?.getTime() ?? 0,
    }));
  },

  async moveFile(sourcePath, targetPath) {
    await assertTargetIsAbsent(targetPath);
    await nativeFs.moveFile(sourcePath, targetPath);
  },

  async copyFile(sourcePath, targetPath) {
    await assertTargetIsAbsent(targetPath);
    await nativeFs.copyFile(sourcePath, targetPath);
  },

  async deletePath(path) {
    if (await nativeFs.exists(path)) {
      await nativeFs.unlink(path);
    }
  },

  async getFreeByteCount() {
    const {freeSpace} = await nativeFs.getFSInfo();
    return freeSpace;
  },
};
