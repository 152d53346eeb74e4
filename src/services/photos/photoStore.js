import {getDeviceState} from '../../database/keyValues';
import {deleteUnreferencedPhotos} from '../../database/photos';
import {insertRows, selectRow} from '../../database/rows';
import {toDate} from '../../domain/dates';
import {createUuid} from '../createUuid';
import {writeWithFreeSpace} from '../storageSpace';

export const PHOTO_GENERATION_KEY = 'photoGeneration';
const INITIAL_GENERATION = 'initial';
const STORED_SIZE = {maxEdge: 1600, quality: 80};
// A new photo never waits behind the thumbnails of a list.
const STORE_PRIORITY = 1;

/** The sizes of the cached copies. */
const COPY_SIZES = {
  thumbnail: {maxEdge: 400, quality: 70},
  report: {maxEdge: 820, quality: 60},
};

/** Owns the image files: a file is written before its row and deleted after it. */
export function createPhotoStore({
  adapters,
  database,
  paths,
  fileLock,
  imageFiles,
}) {
  const {clock, fileSystem} = adapters;
  const copyRequestsByPath = new Map();

  async function getGeneration() {
    return (
      (await getDeviceState(database, PHOTO_GENERATION_KEY)) ??
      INITIAL_GENERATION
    );
  }

  async function getGenerationDirectory() {
    return `${paths.photosDirectory}/${await getGeneration()}`;
  }

  async function getAbsolutePath(filePath) {
    return `${await getGenerationDirectory()}/${filePath}`;
  }

  function getCopyPath(filePath, sizeName) {
    return `${paths.resizedPhotosDirectory}/${sizeName}/${filePath}`;
  }

  /**
   * Runs `update(transaction)`, which returns the paths of the photos that it
   * may have released, then deletes those that no record uses.
   */
  async function commitAndRelease(update) {
    const directory = await getGenerationDirectory();
    const releasedPaths = await database.runTransaction(async transaction => {
      const candidatePaths = (await update(transaction)) ?? [];
      return deleteUnreferencedPhotos(
        transaction,
        candidatePaths.filter(Boolean),
      );
    });
    await imageFiles.deleteFiles(
      releasedPaths.flatMap(filePath => [
        `${directory}/${filePath}`,
        ...Object.keys(COPY_SIZES).map(name => getCopyPath(filePath, name)),
      ]),
    );
  }

  /**
   * Stores the image at `sourcePath`, and calls `attach(transaction, filePath)`
   * to reference it. `attach` returns the paths of the photos that it replaced.
   */
  async function storePhoto({sourcePath, takenAt, rotation = 0}, attach) {
    const filePath = `${toDate(clock.getNow()).slice(0, 7)}/${createUuid()}.jpg`;
    const targetPath = await getAbsolutePath(filePath);
    const {width, height} = await imageFiles.writeResizedImage(
      {sourcePath, rotation, ...STORED_SIZE},
      {targetPath, priority: STORE_PRIORITY},
    );
    try {
      await writeWithFreeSpace(fileSystem, 0, async () => {
        const byteSize = await fileSystem.getFileSize(targetPath);
        const sha256 = await fileSystem.hashFile(targetPath);
        await commitAndRelease(async transaction => {
          await insertRows(transaction, 'photos', [
            {filePath, byteSize, sha256, width, height, takenAt},
          ]);
          return attach(transaction, filePath);
        });
      });
    } catch (error) {
      // COMMIT can report a failure after it took effect, and a row needs its file.
      if (!(await selectRow(database, 'photos', {filePath}))) {
        await imageFiles.deleteFiles([targetPath]);
      }
      throw error;
    }
    return filePath;
  }

  /** Returns the path of a stored photo, or null when its file is missing or truncated. */
  async function getIntactPath(filePath) {
    const path = await getAbsolutePath(filePath);
    return (await imageFiles.isCompleteJpeg(path)) ? path : null;
  }

  async function prepareCopy(filePath, sizeName) {
    const sourcePath = await getIntactPath(filePath);
    if (!sourcePath) {
      return null;
    }
    const targetPath = getCopyPath(filePath, sizeName);
    if (!(await imageFiles.isCompleteJpeg(targetPath))) {
      await fileSystem.deletePath(targetPath);
      await imageFiles.writeResizedImage(
        {sourcePath, ...COPY_SIZES[sizeName]},
        {targetPath},
      );
      // The photo may have been deleted while its copy was being written.
      if (!(await fileSystem.exists(sourcePath))) {
        await imageFiles.deleteFiles([targetPath]);
        return null;
      }
    }
    return targetPath;
  }

  /** Like `getIntactPath`, for a cached smaller copy. Concurrent calls share one resize. */
  function getResizedPath(filePath, sizeName) {
    const copyPath = getCopyPath(filePath, sizeName);
    if (!copyRequestsByPath.has(copyPath)) {
      copyRequestsByPath.set(
        copyPath,
        prepareCopy(filePath, sizeName).finally(() =>
          copyRequestsByPath.delete(copyPath),
        ),
      );
    }
    return copyRequestsByPath.get(copyPath);
  }

  return {
    getGeneration,
    getAbsolutePath,
    getIntactPath,
    getResizedPath,
    storePhoto: (source, attach) =>
      fileLock.runExclusive(() => storePhoto(source, attach)),
    releasePhotos: update =>
      fileLock.runExclusive(() => commitAndRelease(update)),
  };
}
