import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import {useState} from 'react';
import {Button} from '../../components/Button';
import {filterByStep} from '../../domain/steps';
import {useText} from '../../languages/useText';
import {useMoveStepPhotoMutation} from '../../store/photosApi';
import {PhotoJobView} from './PhotoJobView';
import {StepPicker} from './StepPicker';
import {getStepValues} from './stepText';
import {Filmstrip} from './viewer/Filmstrip';
import {PhotoViewer} from './viewer/PhotoViewer';

function StepPhotos({job, initialStep}) {
  const {t} = useText();
  const navigation = useNavigation();
  const [moveStepPhoto] = useMoveStepPhotoMutation();
  const [isMoving, setIsMoving] = useState(false);
  // Without an `id`, or once that photo is deleted, the step's last photo shows.
  const [selection, setSelection] = useState({step: initialStep});
  const photo =
    job.photos.find(({id}) => id === selection.id) ??
    filterByStep(job.photos, selection.step).at(-1);
  const step = photo?.step ?? selection.step;

  function movePhoto(targetStep) {
    setSelection({id: photo.id, step: targetStep});
    moveStepPhoto({jobId: job.id, photoId: photo.id, step: targetStep});
  }

  function addPhoto() {
    setSelection({step});
    navigation.navigate('Camera', {jobId: job.id, step});
  }

  function leaveEmptyStep() {
    if (filterByStep(job.photos, step).length === 1) {
      navigation.goBack();
    }
  }

  return (
    <PhotoViewer
      job={job}
      owner={{type: 'step', id: photo?.id, jobId: job.id}}
      photo={photo}
      title={t('photos.numberedStep', getStepValues(t, step))}
      primaryAction={
        <Button
          icon={Camera}
          label={t('photos.viewer.addPhoto')}
          onPress={addPhoto}
        />
      }
      onMove={() => setIsMoving(true)}
      onDeleted={leaveEmptyStep}>
      <Filmstrip
        photos={job.photos}
        selectedPhoto={photo}
        onSelect={setSelection}
      />
      {isMoving && (
        <StepPicker
          title={t('photos.viewer.moveTitle')}
          photos={job.photos}
          selectedStep={step}
          onSelect={movePhoto}
          onClose={() => setIsMoving(false)}
        />
      )}
    </PhotoViewer>
  );
}

export function StepPhotosScreen({route}) {
  const {t} = useText();
  const {jobId, step} = route.params;
  return (
    <PhotoJobView jobId={jobId} title={t(`terms.step.${step}`)}>
      {job => <StepPhotos job={job} initialStep={step} />}
    </PhotoJobView>
  );
}
