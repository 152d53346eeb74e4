import {useNavigation} from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Camera from 'lucide-react-native/icons/camera';
import {Button} from '../../../components/Button';
import {useText} from '../../../languages/useText';
import {getStepValues} from '../../photos/stepText';
import {CompleteAction} from '../finish/CompleteAction';
import {SEGMENTS} from './segments';

/** The docked button of an open job: the next missing photo, the next segment, or Complete. */
export function WorkspaceAction({job, findings, segment, onSelectSegment}) {
  const {t} = useText();
  const navigation = useNavigation();
  const nextSegment = SEGMENTS[SEGMENTS.indexOf(segment) + 1];
  const missingPhoto = findings.find(({type}) => type === 'missing_photo');
  if (!nextSegment) {
    return <CompleteAction job={job} findings={findings} />;
  }
  if (segment === 'steps' && missingPhoto) {
    return (
      <Button
        icon={Camera}
        label={t('photos.shootStep', getStepValues(t, missingPhoto.owner))}
        onPress={() => navigation.navigate('Camera', {jobId: job.id})}
      />
    );
  }
  return (
    <Button
      label={t(`jobs.next.${nextSegment}`)}
      trailingIcon={ArrowRight}
      onPress={() => onSelectSegment(nextSegment)}
    />
  );
}
