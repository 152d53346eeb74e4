import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Chip, ChipRow} from '../../../components/Chips';
import {Header} from '../../../components/Header';
import {useToday} from '../../../hooks/useToday';
import {useText} from '../../../languages/useText';
import {SPACING} from '../../../theme/metrics';

function StatusBadge({job: {status, revision}}) {
  const {t} = useText();
  const isCompleted = status === 'completed';
  if (revision > 0 && !isCompleted) {
    return (
      <Badge label={t('jobs.correcting')} tone="warning" style={styles.badge} />
    );
  }
  return (
    <Badge
      label={t(`terms.jobStatus.${status}`)}
      tone={status === 'draft' ? 'neutral' : 'accent'}
      style={styles.badge}
    />
  );
}

/** Names the job, and switches between the tanks of its visit. */
export function WorkspaceHeader({job, visitJobs, onSelectJob}) {
  const {t, formatNearDate, formatTank, joinDetails} = useText();
  const today = useToday();
  return (
    <>
      <Header
        title={job.property.name}
        subtitle={joinDetails(
          formatTank(job.tank),
          formatNearDate(job.workDate, today),
        )}>
        <StatusBadge job={job} />
      </Header>
      {visitJobs.length > 1 && (
        <View
          role="radiogroup"
          aria-label={t('jobs.visitTanks')}
          style={styles.visit}>
          <ChipRow>
            {visitJobs.map(({id, status, tankKind, tankName}) => (
              <Chip
                key={id}
                label={formatTank({kind: tankKind, name: tankName})}
                icon={status === 'completed' ? Check : undefined}
                isSelected={id === job.id}
                onPress={() => onSelectJob(id)}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {marginRight: SPACING.md},
  visit: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs},
});
