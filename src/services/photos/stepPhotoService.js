import {insertStepPhoto} from '../../database/photos';
import {createUuid} from '../createUuid';
import {markJobEdited} from '../jobs/jobEditing';

export function createStepPhotoService({adapters, photoStore}) {
  /** Resolves the id of the new photo. */
  async function addStepPhoto({jobId, step, sourcePath, takenAt}) {
    const id = createUuid();
    await photoStore.storePhoto(
      {sourcePath, takenAt},
      async (transaction, filePath) => {
        await markJobEdited(transaction, jobId, adapters.clock.getNow());
        await insertStepPhoto(transaction, {id, jobId, step, filePath});
      },
    );
    return id;
  }

  return {addStepPhoto};
}
