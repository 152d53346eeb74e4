import {useNavigation} from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {useToday} from '../../hooks/useToday';
import {useText} from '../../languages/useText';
import {
  useCreateJobsMutation,
  useGetJobProposalQuery,
  useListOpenJobsQuery,
} from '../../store/jobsApi';
import {SPACING} from '../../theme/metrics';

function Proposal({proposal, onChange}) {
  const {t, joinDetails, joinList} = useText();
  const lots = proposal.chemicals.map(({name, lot}) =>
    joinDetails(lot && t('common.lot', {lot}), name),
  );
  return (
    <View style={styles.proposal}>
      <View style={styles.texts}>
        <AppText variant="smallLabel" numberOfLines={1}>
          {joinList(proposal.crewNames)}
        </AppText>
        {lots.map(lot => (
          <AppText key={lot} variant="secondary" numberOfLines={1}>
            {lot}
          </AppText>
        ))}
      </View>
      <Button
        variant="text"
        label={t('jobs.start.change')}
        accessibilityLabel={t('jobs.start.changeLabel')}
        onPress={onChange}
        style={styles.change}
      />
    </View>
  );
}

/** A tank's docked action: resume its open job, start today's with the proposal, or open New job. */
export function StartJobAction({tankId}) {
  const {t, formatNearDate} = useText();
  const navigation = useNavigation();
  const today = useToday();
  const openJobs = useListOpenJobsQuery({tankId});
  const {data: proposal, isLoading} = useGetJobProposalQuery(tankId);
  const [createJobs, {isLoading: isCreating}] = useCreateJobsMutation();
  // A job under correction is last time's job, so it does not replace a new one.
  const openJob = openJobs.data?.find(job => job.revision === 0);
  const openWorkspace = jobId => navigation.navigate('JobWorkspace', {jobId});
  const openNewJob = () => navigation.navigate('NewJob', {tankId});

  async function startJob() {
    const {data: jobIds} = await createJobs({
      tankIds: [tankId],
      workDate: today,
      ...proposal.fields,
    });
    if (jobIds) {
      openWorkspace(jobIds[0]);
    }
  }

  if (openJob) {
    return (
      <Button
        icon={Play}
        label={t('jobs.start.resume', {
          date: formatNearDate(openJob.workDate, today),
        })}
        onPress={() => openWorkspace(openJob.id)}
      />
    );
  }
  if (!proposal?.fields.supervisorId || !openJobs.data) {
    return (
      <Button
        icon={Plus}
        label={t('jobs.start.newJob')}
        isDisabled={isLoading || openJobs.isLoading}
        onPress={openNewJob}
      />
    );
  }
  return (
    <>
      <Proposal proposal={proposal} onChange={openNewJob} />
      <Button
        icon={Play}
        label={t('jobs.start.startToday')}
        isBusy={isCreating || openJobs.isFetching}
        onPress={startJob}
      />
    </>
  );
}

const styles = StyleSheet.create({
  proposal: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING.xs,
  },
  texts: {flex: 1},
  change: {marginRight: -SPACING.lg},
});
