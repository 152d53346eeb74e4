import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {DoubleTapGuard} from '../../../components/DoubleTapGuard';
import {Notice} from '../../../components/Notice';
import {
  DISINFECTION_STANDARDS,
  isBelowStandard,
  isLotExpired,
} from '../../../domain/disinfection';
import {useText} from '../../../languages/useText';
import {SPACING, TARGET_SIZE} from '../../../theme/metrics';
import {useColors} from '../../../theme/ThemeContext';
import {Reading} from '../workspace/Reading';
import {describeChemical, describeDose} from './chemicalText';
import {ChemicalUseFields} from './ChemicalUseFields';
import {TimerPanel} from './TimerPanel';

function CardHeader({use, isOpen, onPress}) {
  const text = useText();
  const colors = useColors();
  const {t, joinDetails} = text;
  const Chevron = isOpen ? ChevronUp : ChevronRight;
  const title = t(`terms.stage.${use.stage}`);
  const subtitle =
    use.timerStartedAt && use.concentrationMgL !== null
      ? joinDetails(use.chemicalName, `${use.concentrationMgL} mg/L`)
      : describeChemical(use, text);
  return (
    <Pressable
      role={onPress ? 'button' : 'heading'}
      aria-expanded={onPress ? isOpen : undefined}
      disabled={!onPress}
      onPress={onPress}
      style={({pressed}) => [
        styles.header,
        isOpen && styles.openHeader,
        pressed && styles.pressed,
      ]}>
      <View style={styles.texts}>
        <AppText variant="heading">{title}</AppText>
        {!isOpen && (
          <AppText variant="secondary">
            {subtitle || t('jobs.chemicals.noChemical')}
          </AppText>
        )}
      </View>
      {onPress && <Chevron size={20} color={colors.textMuted} />}
    </Pressable>
  );
}

export function ChemicalUseCard({job, use, isReadOnly, isInitiallyOpen}) {
  const text = useText();
  const {t, formatDate} = text;
  const isRunning = use.timerStartedAt !== null;
  const [isExpanded, setIsExpanded] = useState(
    isInitiallyOpen && !(isRunning && use.concentrationMgL !== null),
  );
  const isOpen = isExpanded && !isReadOnly;
  return (
    <Card borderColor={isRunning ? 'accent' : 'divider'}>
      <CardHeader
        use={use}
        isOpen={isOpen}
        onPress={isReadOnly ? undefined : () => setIsExpanded(!isOpen)}
      />
      <DoubleTapGuard contentKey={`${isOpen}.${isRunning}`}>
        {isOpen && <ChemicalUseFields job={job} use={use} />}
        {isRunning && (
          <TimerPanel jobId={job.id} use={use} isCancellable={isOpen} />
        )}
      </DoubleTapGuard>
      {!isOpen && !isRunning && (
        <View style={styles.readings}>
          <Reading
            label={t('jobs.field.concentrationMgL')}
            value={use.concentrationMgL}
            unit="mg/L"
          />
          <Reading
            label={t('jobs.field.standingMin')}
            value={use.standingMin}
            unit={t('jobs.chemicals.minuteUnit')}
          />
        </View>
      )}
      {isBelowStandard(use) && (
        <Notice
          tone="warning"
          message={t('jobs.chemicals.belowStandard', {
            dose: describeDose(DISINFECTION_STANDARDS[use.stage], text),
          })}
        />
      )}
      {isLotExpired(use, job.workDate) && (
        <Notice
          tone="warning"
          message={t('jobs.chemicals.lotExpired', {
            date: formatDate(use.chemicalExpiresOn),
          })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET_SIZE,
    marginVertical: -2,
  },
  openHeader: {marginVertical: -SPACING.md},
  pressed: {opacity: 0.6},
  texts: {flex: 1},
  readings: {flexDirection: 'row', gap: SPACING.md},
});
