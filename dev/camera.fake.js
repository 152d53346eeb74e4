import fs from 'node:fs/promises';
import {renderTankPicture} from './pictures/renderTankPicture';

export function createFakeCamera({storage}) {
  return {
    async capturePhoto({subject}) {
      const path = storage.createCachePath('.jpg');
      await fs.copyFile(await renderTankPicture(subject), path);
      return path;
    },
  };
}
