import fs from 'node:fs/promises';
import {extname} from 'node:path';

export function createFakePhotoLibrary({storage}) {
  const selections = [];

  async function copyPhoto({path, timestamp = null}) {
    const copyPath = storage.createCachePath(extname(path));
    await fs.copyFile(path, copyPath);
    return {path: copyPath, timestamp};
  }

  return {
    /** Sets the selection of one `pickPhotos` call. A call without one is a cancel. */
    queuePhotos(photos) {
      selections.push(photos);
    },

    async pickPhotos({limit}) {
      const photos = selections.shift() ?? [];
      return Promise.all(photos.slice(0, limit || undefined).map(copyPhoto));
    },
  };
}
