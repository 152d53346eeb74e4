import {splitIntoGroups} from '../../domain/splitIntoGroups';
import {throwIfAborted} from '../cancellation';
import {indexByteSizes} from '../files/fileTree';

// Reading one file overlaps with hashing another.
const HASH_BATCH_SIZE = 16;

/** Returns the paths of the `files` that are not among `listedFiles`. */
export function findUnlistedPaths(files, listedFiles) {
  const listedPaths = new Set(listedFiles.map(file => file.path));
  return files.map(file => file.path).filter(path => !listedPaths.has(path));
}

/**
 * Resolves those of the `files` under `directory` that differ from `photos`
 * (`[{path, byteSize, sha256}]`), each with the size and hash that it has now.
 */
export async function findDamagedPhotos(
  fileSystem,
  {directory, files, photos, signal, onProgress},
) {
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

  const batches = splitIntoGroups(presentPhotos, HASH_BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    throwIfAborted(signal);
    onProgress?.(index / batches.length);
    await Promise.all(batch.map(checkPhoto));
  }
  return damagedPhotos;
}
