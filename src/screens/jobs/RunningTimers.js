import {useNavigation} from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useElapsedSeconds} from '../../hooks/useElapsedSeconds';
import {useText} from '../../languages/useText';
import {useListRunningTimersQuery} from '../../store/jobsApi';
import {RADII, SPACING} from '../../theme/metrics';
import {PALETTES, PHOTO_COLORS} from '../../theme/palettes';
import {describeAlarm, formatElapsedTime, getTimerFraction} from './timerText';

function TimerRow({timer}) {
  const {t, formatJobTank, joinDetails} = useText();
  const navigation = useNavigation();
  const elapsedSeconds = useElapsedSeconds(timer.timerStartedAt);
  const tone = getTimerFraction(elapsedSeconds) === 1 ? 'warning' : 'accent';
  const site = joinDetails(timer.propertyName, formatJobTank(timer));
  return (
    <ListRow
      icon={Timer}
      tone={tone}
      title={t(`terms.stage.${timer.stage}`)}
      subtitle={`${site}\n${describeAlarm(t, timer.timerStartedAt, elapsedSeconds)}`}
      trailing={
        <AppText variant="heading" color={tone} style={styles.digits}>
          {formatElapsedTime(elapsedSeconds)}
        </AppText>
      }
      onPress={() =>
        navigation.navigate('JobWorkspace', {
          jobId: timer.jobId,
          segment: 'chemicals',
        })
      }
    />
  );
}

/** The running disinfection timers of every job. Nothing shows while none runs. */
export function RunningTimers() {
  const {data: timers = []} = useListRunningTimersQuery();
  return (
    timers.length > 0 && (
      <RowGroup>
        {timers.map(timer => (
          <TimerRow key={timer.useId} timer={timer} />
        ))}
      </RowGroup>
    )
  );
}

function TimerChip({timer}) {
  const {t, joinDetails} = useText();
  const elapsedSeconds = useElapsedSeconds(timer.timerStartedAt);
  const {accent, warning} = PALETTES.dark;
  return (
    <View accessible role="timer" style={styles.chip}>
      <Timer
        size={16}
        color={getTimerFraction(elapsedSeconds) === 1 ? warning : accent}
      />
      <AppText variant="smallLabel" style={[styles.digits, styles.chipText]}>
        {joinDetails(
          t(`terms.stage.${timer.stage}`),
          formatElapsedTime(elapsedSeconds),
        )}
      </AppText>
    </View>
  );
}

/** The running timers of one job, drawn to lie over the camera. */
export function RunningTimerChip({jobId}) {
  const {data: timers = []} = useListRunningTimersQuery();
  return timers
    .filter(timer => timer.jobId === jobId)
    .map(timer => <TimerChip key={timer.useId} timer={timer} />);
}

const styles = StyleSheet.create({
  digits: {fontVariant: ['tabular-nums']},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: PHOTO_COLORS.label,
  },
  chipText: {color: PHOTO_COLORS.text},
});
