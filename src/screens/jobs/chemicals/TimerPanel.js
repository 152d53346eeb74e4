import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {useConfirm} from '../../../components/ConfirmProvider';
import {getTimePart} from '../../../domain/dates';
import {useElapsedSeconds} from '../../../hooks/useElapsedSeconds';
import {useJobEntries} from '../../../hooks/useJobEntries';
import {useText} from '../../../languages/useText';
import {SPACING} from '../../../theme/metrics';
import {useColors} from '../../../theme/ThemeContext';
import {describeAlarm, formatElapsedTime, getTimerFraction} from '../timerText';
import {AlarmNotice} from './AlarmNotice';

const RING_SIZE = 108;
const RING_WIDTH = 8;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - RING_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

function TimerRing({elapsedSeconds}) {
  const colors = useColors();
  const circleProps = {
    cx: CENTER,
    cy: CENTER,
    r: RADIUS,
    fill: 'none',
    strokeWidth: RING_WIDTH,
  };
  return (
    <View accessible role="timer" style={styles.ring}>
      <View style={styles.track}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...circleProps} stroke={colors.divider} />
          <Circle
            {...circleProps}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[
              CIRCUMFERENCE * getTimerFraction(elapsedSeconds),
              CIRCUMFERENCE,
            ]}
          />
        </Svg>
      </View>
      <AppText
        variant="heading"
        maxFontSizeMultiplier={1}
        style={styles.digits}>
        {formatElapsedTime(elapsedSeconds)}
      </AppText>
    </View>
  );
}

export function TimerPanel({jobId, use, isCancellable}) {
  const {t} = useText();
  const entries = useJobEntries(jobId);
  const confirm = useConfirm();
  const elapsedSeconds = useElapsedSeconds(use.timerStartedAt);

  async function discardTimer() {
    const isConfirmed = await confirm({
      title: t('jobs.timer.cancelTitle'),
      message: t('jobs.timer.cancelMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('jobs.timer.keepRunning'),
      isDestructive: true,
    });
    if (isConfirmed) {
      entries.cancelTimer({useId: use.id});
    }
  }

  return (
    <>
      <View style={styles.panel}>
        <TimerRing elapsedSeconds={elapsedSeconds} />
        <View style={styles.details}>
          <AppText variant="secondary">
            {t('jobs.timer.startedAt', {time: getTimePart(use.timerStartedAt)})}
          </AppText>
          <AppText variant="secondary">
            {describeAlarm(t, use.timerStartedAt, elapsedSeconds)}
          </AppText>
          <Button
            variant="secondary"
            label={t('jobs.timer.stop')}
            onPress={() => entries.stopTimer({useId: use.id})}
            style={styles.stop}
          />
        </View>
      </View>
      <AlarmNotice />
      {isCancellable && (
        <Button
          variant="text"
          label={t('jobs.timer.cancel')}
          onPress={discardTimer}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: {flexDirection: 'row', alignItems: 'center', gap: SPACING.lg},
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: {position: 'absolute', transform: [{rotate: '-90deg'}]},
  digits: {fontSize: 22, lineHeight: 28, fontVariant: ['tabular-nums']},
  details: {flex: 1},
  stop: {marginTop: SPACING.sm, paddingHorizontal: SPACING.sm},
});
