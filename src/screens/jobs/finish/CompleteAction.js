import Check from 'lucide-react-native/icons/check';
import {Button} from '../../../components/Button';
import {useConfirm} from '../../../components/ConfirmProvider';
import {countFindingsToConfirm} from '../../../domain/jobReview';
import {useToday} from '../../../hooks/useToday';
import {useText} from '../../../languages/useText';
import {useCompleteJobMutation} from '../../../store/jobsApi';
import {useShots} from '../../photos/useShots';

/** Completes the job, after one confirmation when photos are missing or checks failed. */
export function CompleteAction({job, findings}) {
  const {t} = useText();
  const confirm = useConfirm();
  const today = useToday();
  const {pendingShots} = useShots(job);
  const [completeJob, {isLoading, isSuccess}] = useCompleteJobMutation();

  async function confirmAndComplete() {
    const lines = countFindingsToConfirm(findings).map(({group, count}) =>
      t(`jobs.finish.confirm.${group}`, {count}),
    );
    const isConfirmed =
      lines.length === 0 ||
      (await confirm({
        title: t('jobs.finish.confirmTitle'),
        message: lines.join('\n\n'),
        confirmLabel: t('jobs.finish.completeAnyway'),
        cancelLabel: t('jobs.finish.goBack'),
      }));
    if (isConfirmed) {
      completeJob(job.id);
    }
  }

  return (
    <Button
      icon={Check}
      label={t('jobs.finish.complete')}
      isDisabled={job.workDate > today}
      isBusy={isLoading || isSuccess || pendingShots.length > 0}
      onPress={confirmAndComplete}
    />
  );
}
