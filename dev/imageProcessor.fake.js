import sharp from 'sharp';

const ROTATIONS = [0, 90, 180, 270];

// The cache would return stale pixels for a file that was replaced or deleted.
sharp.cache(false);

export function createFakeImageProcessor({storage}) {
  async function writeJpeg(image, quality) {
    const path = storage.createCachePath('.jpg');
    const {width, height} = await image
      .jpeg({quality: Math.max(quality, 1), optimiseCoding: false})
      .toFile(path);
    storage.allocateSpace(path);
    return {path, width, height};
  }

  return {
    async resizeImage({sourcePath, maxEdge, quality, rotation = 0}) {
      if (!ROTATIONS.includes(rotation)) {
        throw new Error(
          `rotation is ${rotation}; expected one of ${ROTATIONS}`,
        );
      }
      const image = sharp(sourcePath, {autoOrient: true})
        .rotate(rotation)
        .resize(maxEdge, maxEdge, {fit: 'inside', withoutEnlargement: true});
      return writeJpeg(image, quality);
    },

    async cropImage({sourcePath, x, y, width, height, quality}) {
      const image = sharp(sourcePath).extract({left: x, top: y, width, height});
      return writeJpeg(image, quality);
    },
  };
}
