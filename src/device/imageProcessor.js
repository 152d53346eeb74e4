import ImageResizer from '@bam.tech/react-native-image-resizer';
import {Images} from 'react-native-nitro-image';

import {convertPathToUri, createCachePath} from './filePaths';

const DEFAULT_OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

export const imageProcessor = {
  async resizeImage({sourcePath, maxEdge, quality, rotation = 0}) {
    // Android reads the EXIF orientation only from a URI, not from a path.
    const {path, width, height} = await ImageResizer.createResizedImage(
      convertPathToUri(sourcePath),
      maxEdge,
      maxEdge,
      'JPEG',
      quality,
      rotation,
      DEFAULT_OUTPUT_DIRECTORY,
      KEEP_METADATA,
      {mode: 'contain', onlyScaleDown: true},
    );
    return {path, width, height};
  },

  async cropImage({sourcePath, x, y, width, height, quality}) {
    const source = await Images.loadFromFileAsync(sourcePath);
    const cropped = await source.cropAsync(x, y, x + width, y + height);
    const path = createCachePath('cropped.jpg');
    await cropped.saveToFileAsync(path, 'jpg', quality);
    return {path, width: cropped.width, height: cropped.height};
  },
};
