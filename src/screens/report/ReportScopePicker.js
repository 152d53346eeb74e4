import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Chip, ChipRow} from '../../components/Chips';
import {useText} from '../../languages/useText';
import {SPACING} from '../../theme/metrics';

/** Offers the combined report once two jobs of the visit are completed. */
export function ReportScopePicker({visitJobs, isVisit, onChange}) {
  const {t} = useText();
  const completedCount = visitJobs.filter(
    job => job.status === 'completed',
  ).length;
  const openCount = visitJobs.length - completedCount;
  if (completedCount < 2) {
    return null;
  }
  return (
    <View style={styles.container}>
      <ChipRow>
        <Chip
          label={t('report.preview.thisTank')}
          isSelected={!isVisit}
          onPress={() => onChange(false)}
        />
        <Chip
          label={t('report.preview.wholeVisit', {
            tanks: t('report.tankCount', {count: completedCount}),
          })}
          isSelected={isVisit}
          onPress={() => onChange(true)}
        />
      </ChipRow>
      {isVisit && openCount > 0 && (
        <AppText variant="secondary">
          {t('report.preview.openJobs', {count: openCount})}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
