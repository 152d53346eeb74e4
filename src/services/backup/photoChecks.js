import {throwIfAborted} from '../cancellation';
import {indexByteSizes, listFiles} from '../files/fileTree';

// Reading one file overlaps with hashing another.
const HASH_BATCH_SIZE = 16;

/** Returns the paths of the `files` that are not among `photos`. */
export function findUnlistedPaths(files, photos) {
  const listedPaths = new Set(photos.map(photo => photo.path));
  return files.map(file => file.path).filter(path => !listedPaths.has(path));
}

/**
 * Compares the files under `directory` with `photos` (`[{path, byteSize, sha256}]`).
 * Each of `damagedPhotos` carries the size and hash that its file has now.
 */
export async function comparePhotoFiles(
  fileSystem,
  {directory, photos, signal, onProgress},
) {
  const files = await listFiles(fileSystem, directory);
  const byteSizes = indexByteSizes(files);
  const presentPhotos = photos.filter(photo => byteSizes.has(photo.path));
  const damagedPhotos = [];

  async function checkPhoto(photo) {
    const {path} = photo;
    const byteSize = byteSizes.get(path);
    const sha256 = await fileSystem.hashFile(`${directory}/${path}`);
    if (byteSize !== photo.byteSize || sha256 !== photo.sha256) {
      damagedPhotos.push({path, byteSize, sha256});
    }
  }

  for (let index = 0; index < presentPhotos.length; index += HASH_BATCH_SIZE) {
    throwIfAborted(signal);
    onProgress(index / presentPhotos.length);
    await Promise.all(
      presentPhotos.slice(index, index + HASH_BATCH_SIZE).map(checkPhoto),
    );
  }
  return {
    damagedPhotos,
    missingPhotos: findUnlistedPaths(photos, files),
    unlistedPaths: findUnlistedPaths(files, photos),
  };
}
