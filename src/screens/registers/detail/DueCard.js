import Clock from 'lucide-react-native/icons/clock';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {ProgressBar} from '../../../components/ProgressBar';
import {countDays} from '../../../domain/dates';
import {useToday} from '../../../hooks/useToday';
import {useText} from '../../../languages/useText';
import {SPACING} from '../../../theme/metrics';
import {getDueBadge, getDueTone} from '../dueStatus';

/**
 * The large card of a deadline. It shows the due date, and a bar of the time
 * since `startOn`, unless `value` and `fraction` replace them.
 */
export function DueCard({deadline, label, note, startOn, value, fraction}) {
  const text = useText();
  const today = useToday();
  const {dueOn, urgency} = deadline;
  const dueText = dueOn ? text.formatDate(dueOn) : text.t('common.notSet');
  const shownFraction =
    startOn && dueOn
      ? countDays(startOn, today) / countDays(startOn, dueOn)
      : fraction;
  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.texts}>
          <AppText variant="secondary">{label}</AppText>
          <AppText variant="reading" maxFontSizeMultiplier={1.2}>
            {value ?? dueText}
          </AppText>
        </View>
        {urgency !== 'unset' && (
          <Badge icon={Clock} {...getDueBadge(deadline, today, text)} />
        )}
      </View>
      {shownFraction !== undefined && (
        <ProgressBar
          fraction={shownFraction}
          color={getDueTone(deadline)}
          label={label}
        />
      )}
      {note ? <AppText variant="secondary">{note}</AppText> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    marginBottom: -SPACING.xs,
  },
  texts: {maxWidth: '100%'},
});
