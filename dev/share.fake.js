import fs from 'node:fs/promises';
import {assertPathInside} from './support/paths';

export function createFakeShare({storage}) {
  const sharedFiles = [];
  let isCancelled = false;

  return {
    /** `[{path, mimeType, title}]`. No copy is made: a target may read `path` later. */
    sharedFiles,

    setCancelled(value) {
      isCancelled = value;
    },

    async shareFile({path, mimeType, title}) {
      assertPathInside(storage.cacheDirectory, path);
      await fs.access(path);
      if (!isCancelled) {
        sharedFiles.push({path, mimeType, title});
      }
      return !isCancelled;
    },
  };
}
