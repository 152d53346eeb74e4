import {useText} from '../../../languages/useText';
import {useSetCameraPhotoMutation} from '../../../store/photosApi';
import {useOwnerLibrary} from '../useOwnerLibrary';
import {CameraHeader} from './CameraHeader';
import {CameraLayout} from './CameraLayout';
import {useCamera} from './useCamera';
import {useShotReview} from './useShotReview';

/** Takes or replaces the photo of a defect, which is then offered for cropping. */
export function DefectCamera({job, defectId}) {
  const {t} = useText();
  const owner = {type: 'defect', id: defectId, jobId: job.id};
  const defect = job.defects.find(({id}) => id === defectId);
  const camera = useCamera('defect');
  const reviewPhoto = useShotReview();
  const {pickPhoto, isPicking} = useOwnerLibrary(owner);
  const [setCameraPhoto, {isLoading}] = useSetCameraPhotoMutation();

  async function takeShot() {
    const {error} = await setCameraPhoto({
      owner,
      capturePhoto: camera.capturePhoto,
    });
    if (!error) {
      reviewPhoto(owner);
    }
  }

  async function choosePhoto() {
    if (await pickPhoto()) {
      reviewPhoto(owner);
    }
  }

  return (
    <CameraLayout
      job={job}
      camera={camera}
      header={
        <CameraHeader
          camera={camera}
          overline={t('photos.defectPhoto')}
          title={defect?.description || t('jobs.defects.noDescription')}
        />
      }
      isPicking={isPicking}
      isSaving={isLoading}
      onLibraryPress={choosePhoto}
      onShutterPress={takeShot}
    />
  );
}
