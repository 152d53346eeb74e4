// A source is `{sourcePath, takenAt}`: an image that is not stored yet.
import {toByteArray} from 'base64-js';
import {load} from 'exifreader/src/exif-reader.js';
import {AppError} from '../../domain/AppError';
import {toTimestamp} from '../../domain/dates';
import {parseExifTime, parsePickerTime} from '../../domain/photoTime';
import {assertFreeSpace} from '../storageSpace';

// A JPEG's EXIF segment holds at most 64 KB, and comes first or second.
const HEADER_BYTE_COUNT = 128 * 1024;
const EXIF_OPTIONS = {
  includeTags: {exif: ['DateTimeOriginal', 'OffsetTimeOriginal']},
};

function findExifTime(header) {
  try {
    const tags = load(toByteArray(header).buffer, EXIF_OPTIONS);
    return parseExifTime(
      tags.DateTimeOriginal?.description,
      tags.OffsetTimeOriginal?.description,
    );
  } catch {
    // exifreader throws for a file without metadata and for an unknown format.
    return null;
  }
}

/** Obtains images from the camera and the library, and deletes their temporary files. */
export function createPhotoSources({adapters, imageFiles}) {
  const {clock, fileSystem, photoLibrary} = adapters;

  /** Converts a picker's `{path, timestamp}`. The time is never that of the import. */
  async function readLibrarySource({path, timestamp}) {
    const header = await fileSystem.readFileHead(path, HEADER_BYTE_COUNT);
    return {
      sourcePath: path,
      takenAt: findExifTime(header) ?? parsePickerTime(timestamp),
    };
  }

  /** Resolves `save(source)` for the photo whose path `capturePhoto()` resolves. */
  async function saveCameraPhoto(capturePhoto, save) {
    const takenAt = toTimestamp(clock.getNow());
    const sourcePath = await capturePhoto().catch(async ({message}) => {
      await assertFreeSpace(fileSystem);
      throw new AppError('capture_failed', {message});
    });
    try {
      return await save({sourcePath, takenAt});
    } finally {
      await imageFiles.deleteFiles([sourcePath]);
    }
  }

  /** Resolves `save(photos)` for the photos that the user picks, or null on cancel. */
  async function saveLibraryPhotos({limit}, save) {
    const photos = await photoLibrary
      .pickPhotos({limit})
      .catch(async ({message}) => {
        await assertFreeSpace(fileSystem);
        throw new AppError('library_failed', {message});
      });
    try {
      return photos.length > 0 ? await save(photos) : null;
    } finally {
      await imageFiles.deleteFiles(photos.map(photo => photo.path));
    }
  }

  return {readLibrarySource, saveCameraPhoto, saveLibraryPhotos};
}
