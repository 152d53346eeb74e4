import {useNavigation} from '@react-navigation/native';
import {findReferencePhoto} from '../../../domain/steps';
import {useCaptureStepPhotoMutation} from '../../../store/photosApi';
import {CameraLayout} from './CameraLayout';
import {StepHeader} from './StepHeader';
import {useCamera} from './useCamera';
import {useShotReview} from './useShotReview';
import {useStepLibrary} from './useStepLibrary';

/** A single shot of `step`, which is then offered for cropping. */
export function StepCamera({job, step}) {
  const navigation = useNavigation();
  const camera = useCamera(step);
  const reviewPhoto = useShotReview();
  const {importPhotos, isPicking} = useStepLibrary(job.id, step);
  const [captureStepPhoto, {isLoading}] = useCaptureStepPhotoMutation();

  async function takeShot() {
    const {data: id} = await captureStepPhoto({
      jobId: job.id,
      step,
      capturePhoto: camera.capturePhoto,
    });
    if (id) {
      reviewPhoto({type: 'step', id, jobId: job.id});
    }
  }

  async function addLibraryPhotos() {
    const ids = await importPhotos();
    if (ids.length === 1) {
      reviewPhoto({type: 'step', id: ids[0], jobId: job.id});
    } else if (ids.length > 1 && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <CameraLayout
      job={job}
      camera={camera}
      header={<StepHeader job={job} step={step} camera={camera} />}
      overlayPhoto={findReferencePhoto(job.photos, step)}
      isPicking={isPicking}
      isSaving={isLoading}
      onLibraryPress={addLibraryPhotos}
      onShutterPress={takeShot}
    />
  );
}
