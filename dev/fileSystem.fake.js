import {subtle} from 'node:crypto';
import {constants, existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import {join} from 'node:path';
import {assertPathMissing} from './support/paths';

function assertEncoding(encoding) {
  if (encoding !== 'utf8' && encoding !== 'base64') {
    throw new Error(`encoding is ${encoding}; expected 'utf8' or 'base64'`);
  }
}

async function describeEntry(directory, name) {
  const stats = await fs.stat(join(directory, name));
  return {
    name,
    isDirectory: stats.isDirectory(),
    byteSize: stats.size,
    modifiedAt: Math.floor(stats.mtimeMs),
  };
}

async function readFilePart(path, byteCount, position) {
  const file = await fs.open(path);
  try {
    const buffer = Buffer.alloc(byteCount);
    const {bytesRead} = await file.read({buffer, position});
    return buffer.toString('base64', 0, bytesRead);
  } finally {
    await file.close();
  }
}

export function createFakeFileSystem({storage}) {
  return {
    documentsDirectory: storage.documentsDirectory,
    cacheDirectory: storage.cacheDirectory,
    setFreeByteCount: storage.setFreeByteCount,

    getFreeByteCount: async () => storage.getFreeByteCount(),
    getFileUri: path => `file://${path}`,
    exists: async path => existsSync(path),
    getFileSize: async path => (await fs.stat(path)).size,

    async makeDirectory(path) {
      await fs.mkdir(path, {recursive: true});
    },

    // Web Crypto hashes off the JavaScript thread, as the phones do.
    async hashFile(path) {
      const digest = await subtle.digest('SHA-256', await fs.readFile(path));
      return Buffer.from(digest).toString('hex');
    },

    async listDirectory(path) {
      const names = await fs.readdir(path);
      return Promise.all([...names].map(name => describeEntry(path, name)));
    },

    async moveFile(sourcePath, targetPath) {
      assertPathMissing(targetPath);
      await fs.rename(sourcePath, targetPath);
    },

    async copyFile(sourcePath, targetPath) {
      await fs.copyFile(sourcePath, targetPath, constants.COPYFILE_EXCL);
      storage.allocateSpace(targetPath);
    },

    async deletePath(path) {
      storage.releaseSpace(path);
      await fs.rm(path, {recursive: true, force: true});
    },

    async readFile(path, encoding) {
      assertEncoding(encoding);
      return fs.readFile(path, encoding);
    },

    readFileHead: (path, byteCount) => readFilePart(path, byteCount, 0),

    async readFileTail(path, byteCount) {
      const {size} = await fs.stat(path);
      return readFilePart(path, byteCount, Math.max(size - byteCount, 0));
    },

    async writeFile(path, text, encoding) {
      assertEncoding(encoding);
      storage.releaseSpace(path);
      await fs.writeFile(path, text, encoding);
      storage.allocateSpace(path);
    },
  };
}
