import {useText} from '../../languages/useText';
import {DefectCamera} from './camera/DefectCamera';
import {GuidedCamera} from './camera/GuidedCamera';
import {StepCamera} from './camera/StepCamera';
import {PhotoJobView} from './PhotoJobView';

export function CameraScreen({route}) {
  const {t} = useText();
  const {jobId, step, defectId} = route.params;

  function renderCamera(job) {
    if (defectId) {
      return <DefectCamera job={job} defectId={defectId} />;
    }
    return step ? (
      <StepCamera job={job} step={step} />
    ) : (
      <GuidedCamera job={job} />
    );
  }

  return (
    <PhotoJobView jobId={jobId} title={t('photos.takePhoto')}>
      {renderCamera}
    </PhotoJobView>
  );
}
