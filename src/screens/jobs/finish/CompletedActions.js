import {useNavigation} from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import FileText from 'lucide-react-native/icons/file-text';
import {Button} from '../../../components/Button';
import {useText} from '../../../languages/useText';

/** Leads to the visit's next open tank, and to the report. */
export function CompletedActions({job, visitJobs, onSelectJob}) {
  const {t, formatJobTank} = useText();
  const navigation = useNavigation();
  const nextJob = visitJobs.find(
    ({id, status}) => id !== job.id && status !== 'completed',
  );
  return (
    <>
      <Button
        variant={nextJob ? 'secondary' : 'primary'}
        icon={FileText}
        label={t('jobs.completed.generatePdf')}
        onPress={() => navigation.navigate('ReportPreview', {jobId: job.id})}
      />
      {nextJob && (
        <Button
          label={t('jobs.completed.nextTank', {
            tank: formatJobTank(nextJob),
          })}
          trailingIcon={ArrowRight}
          onPress={() => onSelectJob(nextJob.id, 'safety')}
        />
      )}
    </>
  );
}
