import {selectOwnedPhoto, updateOwnedPhoto} from '../../database/photos';
import {deleteRows} from '../../database/rows';
import {AppError} from '../../domain/AppError';
import {toPixelRectangle} from '../../domain/crop';
import {markJobEdited} from '../jobs/jobEditing';

// The cropped image is compressed again when it is stored.
const INTERMEDIATE_QUALITY = 95;

/**
 * Changes the photo of one `owner`: `{type: 'step' | 'defect', id, jobId}` for a
 * step photo or a defect, or `{type: 'seal', id}` for the firm.
 */
export function createPhotoService({
  adapters,
  database,
  imageFiles,
  photoStore,
  photoSources,
}) {
  /** Points `owner` at `filePath`, which may be null, and returns the released paths. */
  async function replaceReference(transaction, owner, filePath) {
    if (owner.jobId) {
      await markJobEdited(transaction, owner.jobId, adapters.clock.getNow());
    }
    const previousPhoto = await selectOwnedPhoto(transaction, owner);
    if (owner.type === 'step' && filePath === null) {
      await deleteRows(transaction, 'step_photos', {id: owner.id});
    } else if (!(await updateOwnedPhoto(transaction, owner, filePath))) {
      throw new AppError('not_found', owner);
    }
    return [previousPhoto?.filePath];
  }

  function setPhoto(owner, source) {
    return photoStore.storePhoto(source, (transaction, filePath) =>
      replaceReference(transaction, owner, filePath),
    );
  }

  /** `crop` is in the coordinates of the photo after `rotation`. `takenAt` is kept. */
  async function editPhoto({owner, crop, rotation}) {
    const photo = await selectOwnedPhoto(database, owner);
    const sourcePath =
      photo && (await photoStore.getIntactPath(photo.filePath));
    if (!sourcePath) {
      throw new AppError('photo_missing', owner);
    }
    const {path} = await imageFiles.writeCroppedImage({
      sourcePath,
      quality: INTERMEDIATE_QUALITY,
      ...toPixelRectangle({crop, rotation}, photo),
    });
    try {
      return await setPhoto(owner, {
        sourcePath: path,
        takenAt: photo.takenAt,
        rotation,
      });
    } finally {
      await imageFiles.deleteFiles([path]);
    }
  }

  return {
    editPhoto,

    getPhoto: owner => selectOwnedPhoto(database, owner),

    setCameraPhoto: ({owner, capturePhoto}) =>
      photoSources.saveCameraPhoto(capturePhoto, source =>
        setPhoto(owner, source),
      ),

    setLibraryPhoto: async ({owner, photo}) =>
      setPhoto(owner, await photoSources.readLibrarySource(photo)),

    deletePhoto: ({owner}) =>
      photoStore.releasePhotos(transaction =>
        replaceReference(transaction, owner, null),
      ),
  };
}
