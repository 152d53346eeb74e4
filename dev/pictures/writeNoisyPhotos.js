import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const CAMERA_SIZE = {width: 4032, height: 3024};
// Grain this coarse survives the resize to report size, as a wet, rusty wall does.
const GRAIN_SIZE = {width: 672, height: 504};

/**
 * Writes `photoCount` JPEGs of coloured noise into `directory`, and resolves their
 * paths. They have 12 megapixels, and no two are equal.
 */
export async function writeNoisyPhotos(directory, photoCount) {
  const noise = {type: 'gaussian', mean: 128, sigma: 45};
  const grain = await sharp({
    create: {
      width: GRAIN_SIZE.width + photoCount,
      height: GRAIN_SIZE.height,
      channels: 3,
      background: 'gray',
      noise,
    },
  })
    .png()
    .toBuffer();
  fs.mkdirSync(directory, {recursive: true});
  return Promise.all(
    Array.from({length: photoCount}, async (_, index) => {
      const photoPath = path.join(
        directory,
        `${String(index).padStart(3, '0')}.jpg`,
      );
      await sharp(grain)
        .extract({left: index, top: 0, ...GRAIN_SIZE})
        .resize(CAMERA_SIZE)
        .jpeg({quality: 92, optimiseCoding: false})
        .toFile(photoPath);
      return photoPath;
    }),
  );
}
