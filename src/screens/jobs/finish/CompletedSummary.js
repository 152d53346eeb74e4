import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Pencil from 'lucide-react-native/icons/pencil';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useConfirm} from '../../../components/ConfirmProvider';
import {FactGrid} from '../../../components/FactGrid';
import {IconTile} from '../../../components/IconTile';
import {useText} from '../../../languages/useText';
import {useReopenJobMutation} from '../../../store/jobsApi';
import {SPACING} from '../../../theme/metrics';
import {formatJobTime} from '../workspace/formatJobTime';

export function CompletedSummary({job}) {
  const text = useText();
  const {t, formatDate, joinDetails, joinList} = text;
  const confirm = useConfirm();
  const [reopenJob, {isLoading}] = useReopenJobMutation();
  const {reportNumber, revision} = job;
  const facts = [
    {label: t('jobs.completed.client'), value: job.client.name, isWide: true},
    {
      label: t('jobs.details.workDate'),
      value: formatDate(job.workDate),
      isWide: true,
    },
    ...['startAt', 'endAt'].map(field => ({
      label: t(`jobs.details.${field}`),
      value: job[field] && formatJobTime(job[field], job.workDate, text),
    })),
    {
      label: t('terms.role.supervisor'),
      value: job.supervisor.name,
      isWide: true,
    },
    {
      label: t('jobs.details.workers'),
      value: joinList(job.workers.map(({name}) => name)),
      isWide: true,
    },
  ];

  async function correctJob() {
    const isConfirmed = await confirm({
      title: t('jobs.completed.correctTitle'),
      message: t('jobs.finish.correctionNotice', {
        reportNumber,
        revision: revision + 1,
      }),
      confirmLabel: t('jobs.completed.reopen'),
    });
    if (isConfirmed) {
      reopenJob(job.id);
    }
  }

  return (
    <>
      <Card borderColor="accent">
        <View style={styles.heading}>
          <IconTile icon={BadgeCheck} />
          <View style={styles.texts}>
            <AppText role="heading" variant="heading">
              {t('jobs.completed.title')}
            </AppText>
            <AppText variant="secondary">
              {joinDetails(
                t('jobs.completed.reportNumber', {reportNumber}),
                revision > 1 && t('jobs.completed.revision', {revision}),
              )}
            </AppText>
          </View>
        </View>
        <View>
          <AppText variant="secondary">{t('jobs.completed.nextDue')}</AppText>
          <AppText variant="title">{formatDate(job.nextDueOn)}</AppText>
        </View>
      </Card>
      <Card>
        <FactGrid facts={facts} />
      </Card>
      <Button
        variant="outline"
        icon={Pencil}
        label={t('jobs.completed.correct')}
        isBusy={isLoading}
        onPress={correctJob}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  texts: {flex: 1},
});
