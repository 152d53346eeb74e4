import fs from 'node:fs/promises';
import {basename, join} from 'node:path';

async function copyIntoNewDirectory(sourcePath, directoryPrefix, fileName) {
  const directory = await fs.mkdtemp(directoryPrefix);
  const copyPath = join(directory, basename(fileName));
  await fs.copyFile(sourcePath, copyPath);
  return copyPath;
}

export function createFakeDocuments({storage}) {
  const queuedPaths = [];
  const savedFiles = [];
  let isCancelled = false;

  return {
    /** `[{path, fileName, mimeType}]`, where `path` is a copy outside the app's directories. */
    savedFiles,

    /** Sets the result of one `pickFile` call. A call without one is a cancel. */
    queueFile(path) {
      queuedPaths.push(path);
    },

    setCancelled(value) {
      isCancelled = value;
    },

    async pickFile() {
      if (isCancelled || queuedPaths.length === 0) {
        return null;
      }
      const sourcePath = queuedPaths.shift();
      const name = basename(sourcePath);
      const prefix = storage.createCachePath('-');
      const path = await copyIntoNewDirectory(sourcePath, prefix, name);
      return {path, name, byteSize: (await fs.stat(path)).size};
    },

    async saveFile({path, fileName, mimeType}) {
      await fs.access(path);
      if (isCancelled) {
        return false;
      }
      const prefix = join(storage.systemDirectory, 'saved-');
      const savedPath = await copyIntoNewDirectory(path, prefix, fileName);
      savedFiles.push({path: savedPath, fileName, mimeType});
      return true;
    },
  };
}
