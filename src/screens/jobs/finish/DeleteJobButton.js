import {useNavigation} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import {Button} from '../../../components/Button';
import {useConfirm} from '../../../components/ConfirmProvider';
import {useText} from '../../../languages/useText';
import {useDeleteJobMutation} from '../../../store/jobsApi';

export function DeleteJobButton({job}) {
  const {t} = useText();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const [deleteJob, {isLoading}] = useDeleteJobMutation();

  async function confirmAndDelete() {
    const count =
      job.photos.length + job.defects.filter(defect => defect.photoPath).length;
    const sentences = [
      t('jobs.delete.message', {photos: t('common.photoCount', {count})}),
      job.reportNumber &&
        t('jobs.delete.retention', {reportNumber: job.reportNumber}),
    ];
    const isConfirmed = await confirm({
      title: t('jobs.delete.title'),
      message: sentences.filter(Boolean).join('\n\n'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && !(await deleteJob(job.id)).error) {
      navigation.goBack();
    }
  }

  return (
    <Button
      variant="dangerText"
      icon={Trash}
      label={t('jobs.delete.action')}
      isBusy={isLoading}
      onPress={confirmAndDelete}
    />
  );
}
