import {insertStepPhoto} from '../../database/photos';
import {updateRows} from '../../database/rows';
import {AppError} from '../../domain/AppError';
import {STEPS} from '../../domain/enums';
import {createUuid} from '../createUuid';
import {markJobEdited} from '../jobs/jobEditing';

function assertStep(step) {
  if (!STEPS.includes(step)) {
    throw new AppError('invalid_value', {step});
  }
}

export function createStepPhotoService({
  adapters,
  database,
  photoStore,
  photoSources,
}) {
  const {clock} = adapters;

  /** Resolves the id of the new photo. The file at `sourcePath` stays. */
  async function addStepPhoto({jobId, step, sourcePath, takenAt}) {
    assertStep(step);
    const id = createUuid();
    await photoStore.storePhoto(
      {sourcePath, takenAt},
      async (transaction, filePath) => {
        await markJobEdited(transaction, jobId, clock.getNow());
        await insertStepPhoto(transaction, {id, jobId, step, filePath});
      },
    );
    return id;
  }

  /** Adds the photo whose temporary path `capturePhoto()` resolves. */
  function captureStepPhoto({jobId, step, capturePhoto}) {
    return photoSources.saveCameraPhoto(capturePhoto, source =>
      addStepPhoto({jobId, step, ...source}),
    );
  }

  /**
   * Adds `photos` (`[{path, timestamp}]`) in order, and resolves their ids. Their
   * files stay. A photo that fails is reported after the others are saved.
   */
  async function importLibraryPhotos({jobId, step, photos}) {
    const ids = [];
    let lastError = null;
    for (const photo of photos) {
      try {
        const source = await photoSources.readLibrarySource(photo);
        ids.push(await addStepPhoto({jobId, step, ...source}));
      } catch (error) {
        lastError = error;
        if (error.code === 'storage_full') {
          break;
        }
      }
    }
    if (lastError && ids.length > 0) {
      throw new AppError(
        lastError.code === 'storage_full'
          ? 'import_storage_full'
          : 'import_incomplete',
        {savedCount: ids.length, photoCount: photos.length},
      );
    }
    if (lastError) {
      throw lastError;
    }
    return ids;
  }

  async function moveStepPhoto({jobId, photoId, step}) {
    assertStep(step);
    await database.runTransaction(async transaction => {
      await markJobEdited(transaction, jobId, clock.getNow());
      await updateRows(
        transaction,
        'step_photos',
        {id: photoId, jobId},
        {step},
      );
    });
  }

  return {addStepPhoto, captureStepPhoto, importLibraryPhotos, moveStepPhoto};
}
