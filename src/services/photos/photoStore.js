import {getDeviceState} from '../../database/keyValues';
import {deleteUnreferencedPhotos} from '../../database/photos';
import {insertRows} from '../../database/rows';
import {toDate} from '../../domain/dates';
import {createUuid} from '../createUuid';
import {getParentDirectory} from '../paths';
import {writeWithFreeSpace} from '../storageSpace';

export const PHOTO_GENERATION_KEY = 'photoGeneration';
const INITIAL_GENERATION = 'initial';
const STORED_SIZE = {maxEdge: 1600, quality: 80};
const MAX_PHOTO_BYTE_COUNT = 2 * 1024 * 1024;

/** The sizes of the cached copies. */
const COPY_SIZES = {
  thumbnail: {maxEdge: 400, quality: 70},
  report: {maxEdge: 900, quality: 62},
};

/** Owns the image files: a file is written before its row and deleted after it. */
export function createPhotoStore({adapters, database, paths, fileLock}) {
  const {clock, fileSystem, imageProcessor} = adapters;

  async function getGeneration() {
    return (
      (await getDeviceState(database, PHOTO_GENERATION_KEY)) ??
      INITIAL_GENERATION
    );
  }

  async function getAbsolutePath(filePath) {
    return `${paths.photosDirectory}/${await getGeneration()}/${filePath}`;
  }

  function getCopyPath(filePath, sizeName) {
    return `${paths.resizedPhotosDirectory}/${sizeName}/${filePath}`;
  }

  async function writeResizedImage(options, targetPath) {
    const image = await imageProcessor.resizeImage(options);
    await fileSystem.makeDirectory(getParentDirectory(targetPath));
    await fileSystem.moveFile(image.path, targetPath);
    return image;
  }

  async function deleteFiles(filePaths) {
    for (const filePath of filePaths) {
      await fileSystem.deletePath(await getAbsolutePath(filePath));
      for (const sizeName of Object.keys(COPY_SIZES)) {
        await fileSystem.deletePath(getCopyPath(filePath, sizeName));
      }
    }
  }

  /**
   * Runs `update(transaction)`, which returns the paths of the photos that it
   * may have released, then deletes those that no record uses.
   */
  async function commitAndRelease(update) {
    const releasedPaths = await database.runTransaction(async transaction => {
      const candidatePaths = (await update(transaction)) ?? [];
      return deleteUnreferencedPhotos(
        transaction,
        candidatePaths.filter(Boolean),
      );
    });
    // The commit stands if a file cannot be deleted; orphan cleanup retries it.
    await deleteFiles(releasedPaths).catch(() => {});
  }

  /**
   * Stores the image at `sourcePath`, and calls `attach(transaction, filePath)`
   * to reference it. `attach` returns the paths of the photos that it replaced.
   */
  async function storePhoto({sourcePath, takenAt, rotation = 0}, attach) {
    const filePath = `${toDate(clock.getNow()).slice(0, 7)}/${createUuid()}.jpg`;
    const absolutePath = await getAbsolutePath(filePath);
    try {
      await writeWithFreeSpace(fileSystem, MAX_PHOTO_BYTE_COUNT, async () => {
        const {width, height} = await writeResizedImage(
          {sourcePath, rotation, ...STORED_SIZE},
          absolutePath,
        );
        const byteSize = await fileSystem.getFileSize(absolutePath);
        const sha256 = await fileSystem.hashFile(absolutePath);
        await commitAndRelease(async transaction => {
          await insertRows(transaction, 'photos', [
            {filePath, byteSize, sha256, width, height, takenAt},
          ]);
          return attach(transaction, filePath);
        });
      });
    } catch (error) {
      await fileSystem.deletePath(absolutePath);
      throw error;
    }
    return filePath;
  }

  /** Returns the path of a cached smaller copy, or null when the photo's file is missing. */
  async function getResizedPath(filePath, sizeName) {
    const sourcePath = await getAbsolutePath(filePath);
    if (!(await fileSystem.exists(sourcePath))) {
      return null;
    }
    const copyPath = getCopyPath(filePath, sizeName);
    if (!(await fileSystem.exists(copyPath))) {
      await writeResizedImage({sourcePath, ...COPY_SIZES[sizeName]}, copyPath);
    }
    return copyPath;
  }

  return {
    getGeneration,
    getAbsolutePath,
    getResizedPath,
    storePhoto: (source, attach) =>
      fileLock.runExclusive(() => storePhoto(source, attach)),
    releasePhotos: update =>
      fileLock.runExclusive(() => commitAndRelease(update)),
  };
}
