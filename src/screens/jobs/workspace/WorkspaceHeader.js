import Check from 'lucide-react-native/icons/check';
import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Chip, ChipRow} from '../../../components/Chips';
import {Header} from '../../../components/Header';
import {useToday} from '../../../hooks/useToday';
import {useText} from '../../../languages/useText';
import {SPACING} from '../../../theme/metrics';

// Keeps part of the previous tank's chip in view beside the selected one.
const SCROLL_MARGIN = 96;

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

function VisitSwitcher({jobId, visitJobs, onSelectJob}) {
  const {t, formatJobTank} = useText();
  const rowRef = useRef(null);
  const scrollToChip = ({nativeEvent: {layout}}) =>
    rowRef.current?.scrollTo({
      x: Math.max(layout.x - SCROLL_MARGIN, 0),
      animated: false,
    });
  return (
    <View
      role="radiogroup"
      aria-label={t('jobs.visitTanks')}
      style={styles.visit}>
      <ChipRow ref={rowRef}>
        {visitJobs.map(job => (
          <View
            key={job.id}
            onLayout={job.id === jobId ? scrollToChip : undefined}>
            <Chip
              label={formatJobTank(job)}
              icon={job.status === 'completed' ? Check : undefined}
              isSelected={job.id === jobId}
              onPress={() => onSelectJob(job.id)}
            />
          </View>
        ))}
      </ChipRow>
    </View>
  );
}

/** Names the job, and switches between the tanks of its visit. */
export function WorkspaceHeader({job, visitJobs, onSelectJob}) {
  const {formatNearDate, formatTank, joinDetails, preventWrap} = useText();
  const today = useToday();
  return (
    <>
      <Header
        title={job.property.name}
        subtitle={joinDetails(
          formatTank(job.tank),
          preventWrap(formatNearDate(job.workDate, today)),
        )}>
        <StatusBadge job={job} />
      </Header>
      {visitJobs.length > 1 && (
        <VisitSwitcher
          jobId={job.id}
          visitJobs={visitJobs}
          onSelectJob={onSelectJob}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {marginRight: SPACING.md},
  visit: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs},
});
