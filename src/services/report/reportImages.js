import {splitIntoGroups} from '../../domain/splitIntoGroups';
import {throwIfAborted} from '../cancellation';

// Enough to keep the image decoder busy, and few enough that a cancel is prompt.
const BATCH_SIZE = 6;

/** Returns null for a missing or undecodable file, so that the rest still prints. */
async function readImageUri({fileSystem, photoStore}, filePath) {
  const path = await photoStore
    .getResizedPath(filePath, 'report')
    .catch(error => {
      if (error.code === 'photo_unreadable') {
        return null;
      }
      throw error;
    });
  return (
    path &&
    `data:image/jpeg;base64,${await fileSystem.readFile(path, 'base64')}`
  );
}

/** Resolves a map from each of `filePaths` to its data URI, or to null. */
export async function loadReportImages(
  stores,
  filePaths,
  {signal, onProgress},
) {
  const images = new Map();
  for (const batch of splitIntoGroups(filePaths, BATCH_SIZE)) {
    const uris = await Promise.all(
      batch.map(filePath => readImageUri(stores, filePath)),
    );
    throwIfAborted(signal);
    batch.forEach((filePath, index) => images.set(filePath, uris[index]));
    onProgress(images.size / filePaths.length);
  }
  return images;
}
