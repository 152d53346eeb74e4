import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

function measureTree(entryPath) {
  const stats = fs.statSync(entryPath, {throwIfNoEntry: false});
  if (!stats?.isDirectory()) {
    return stats?.size ?? 0;
  }
  return fs
    .readdirSync(entryPath)
    .reduce((sum, name) => sum + measureTree(path.join(entryPath, name)), 0);
}

/** The simulated phone's directories and free space, shared by the fakes. */
export function createStorage(dataDirectory) {
  const documentsDirectory = path.resolve(dataDirectory, 'documents');
  const cacheDirectory = path.resolve(dataDirectory, 'cache');
  const systemDirectory = path.resolve(dataDirectory, 'system');
  for (const directory of [
    documentsDirectory,
    cacheDirectory,
    systemDirectory,
  ]) {
    fs.mkdirSync(directory, {recursive: true});
  }
  let freeByteCount = null;

  return {
    documentsDirectory,
    cacheDirectory,
    systemDirectory,

    createCachePath(extension) {
      fs.mkdirSync(cacheDirectory, {recursive: true});
      return path.join(cacheDirectory, `${randomUUID()}${extension}`);
    },

    getFreeByteCount() {
      if (freeByteCount !== null) {
        return freeByteCount;
      }
      const {bavail, bsize} = fs.statfsSync(systemDirectory);
      return bavail * bsize;
    },

    setFreeByteCount(byteCount) {
      freeByteCount = byteCount;
    },

    /** Accounts for a written file. If it exceeds the free space, truncates it and throws. */
    allocateSpace(filePath) {
      if (freeByteCount === null) {
        return;
      }
      const {size} = fs.statSync(filePath);
      if (size <= freeByteCount) {
        freeByteCount -= size;
        return;
      }
      fs.truncateSync(filePath, freeByteCount);
      freeByteCount = 0;
      throw new Error(`Write to ${filePath} failed`);
    },

    /** Accounts for a file or directory that is about to be deleted or replaced. */
    releaseSpace(entryPath) {
      if (freeByteCount !== null) {
        freeByteCount += measureTree(entryPath);
      }
    },
  };
}
