import {Semaphore} from 'async-mutex';
import {fromByteArray} from 'base64-js';
import {AppError} from '../../domain/AppError';
import {getParentDirectory} from '../paths';
import {assertFreeSpace, writeWithFreeSpace} from '../storageSpace';

// A decoded 12-megapixel image takes 48 MB.
const MAX_CONCURRENT_DECODE_COUNT = 2;
const MAX_CONCURRENT_DELETE_COUNT = 16;
const MAX_IMAGE_BYTE_COUNT = 2 * 1024 * 1024;
const JPEG_NAME_PATTERN = /\.jpe?g$/i;
// This marker cannot occur inside compressed data, so a truncated file lacks it.
const END_OF_IMAGE_MARKER = [0xff, 0xd9];

/** Writes verified JPEG files, and deletes files. Image bytes stay in native code. */
export function createImageFiles({adapters}) {
  const {fileSystem, imageProcessor} = adapters;
  const decodeSemaphore = new Semaphore(MAX_CONCURRENT_DECODE_COUNT);
  const deleteSemaphore = new Semaphore(MAX_CONCURRENT_DELETE_COUNT);

  /** Only for files that `imageProcessor` wrote: a camera may append other data. */
  async function isCompleteJpeg(path) {
    if (!(await fileSystem.exists(path))) {
      return false;
    }
    const tail = await fileSystem.readFileTail(
      path,
      END_OF_IMAGE_MARKER.length,
    );
    return tail === fromByteArray(END_OF_IMAGE_MARKER);
  }

  /** Never rejects: orphan cleanup retries a file that cannot be deleted. */
  async function deleteFiles(paths) {
    await Promise.allSettled(
      paths.map(path =>
        deleteSemaphore.runExclusive(() => fileSystem.deletePath(path)),
      ),
    );
  }

  /** A failed `imageProcessor` call does not name the file that it began. */
  async function deletePartialImages() {
    const {cacheDirectory} = fileSystem;
    for (const {name} of await fileSystem.listDirectory(cacheDirectory)) {
      const path = `${cacheDirectory}/${name}`;
      if (JPEG_NAME_PATTERN.test(name) && !(await isCompleteJpeg(path))) {
        await fileSystem.deletePath(path);
      }
    }
  }

  /** Throws `storage_full` in place of `code` when the space has run out. */
  async function throwImageError(code, details) {
    await assertFreeSpace(fileSystem, MAX_IMAGE_BYTE_COUNT).catch(
      async error => {
        // No other image can be stored now, so none of these files is still needed.
        await deletePartialImages().catch(() => {});
        throw error;
      },
    );
    throw new AppError(code, details);
  }

  /** Leaves a complete file at `targetPath`, or no file at all. */
  function writeImage(createImage, {targetPath, priority = 0}) {
    return writeWithFreeSpace(fileSystem, MAX_IMAGE_BYTE_COUNT, async () => {
      const image = await decodeSemaphore
        .runExclusive(createImage, {priority})
        .catch(({message}) => throwImageError('photo_unreadable', {message}));
      const path = targetPath ?? image.path;
      try {
        if (targetPath) {
          await fileSystem.makeDirectory(getParentDirectory(targetPath));
          await fileSystem.moveFile(image.path, targetPath);
        }
        if (!(await isCompleteJpeg(path))) {
          await throwImageError('photo_incomplete', {path});
        }
        return {...image, path};
      } catch (error) {
        await deleteFiles([image.path, path]);
        throw error;
      }
    });
  }

  return {
    isCompleteJpeg,
    deleteFiles,

    /** A call with a higher `priority` passes the calls that wait to decode. */
    writeResizedImage: (options, {targetPath, priority}) =>
      writeImage(() => imageProcessor.resizeImage(options), {
        targetPath,
        priority,
      }),

    /** Resolves `{path}` of a temporary file, which the caller deletes. */
    writeCroppedImage: options =>
      writeImage(() => imageProcessor.cropImage(options), {}),
  };
}
