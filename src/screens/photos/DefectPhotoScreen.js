import Camera from 'lucide-react-native/icons/camera';
import {Button} from '../../components/Button';
import {useText} from '../../languages/useText';
import {PhotoJobView} from './PhotoJobView';
import {PhotoViewer} from './viewer/PhotoViewer';

export function DefectPhotoScreen({navigation, route}) {
  const {t} = useText();
  const {jobId, defectId} = route.params;

  function renderViewer(job) {
    const defect = job.defects.find(({id}) => id === defectId);
    return (
      <PhotoViewer
        job={job}
        owner={{type: 'defect', id: defectId, jobId}}
        photo={
          defect?.photoPath && {
            filePath: defect.photoPath,
            takenAt: defect.photoTakenAt,
          }
        }
        title={defect?.description || t('photos.defectPhoto')}
        primaryAction={
          <Button
            icon={Camera}
            label={t('photos.viewer.retake')}
            onPress={() => navigation.navigate('Camera', {jobId, defectId})}
          />
        }
        onDeleted={navigation.goBack}
      />
    );
  }

  return (
    <PhotoJobView jobId={jobId} title={t('photos.defectPhoto')}>
      {renderViewer}
    </PhotoJobView>
  );
}
