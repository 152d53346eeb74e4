import {StyleSheet, View} from 'react-native';
import {RowGroup} from '../../../components/Card';
import {FactGrid} from '../../../components/FactGrid';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {isPassBelowNationalStandard} from '../../../domain/chlorine';
import {
  isReadingBlank,
  listAbnormalFields,
} from '../../../domain/waterReadings';
import {useIsNarrow} from '../../../hooks/useIsNarrow';
import {useText} from '../../../languages/useText';
import {SPACING} from '../../../theme/metrics';
import {
  POINT_ICONS,
  describeChlorine,
  getVerdictBadge,
  listWaterFacts,
} from './waterText';

const TWO_COLUMN_WIDTH = 120;

/** A collapsed sampling point. Without `onPress` it is read-only, and shows every value. */
export function PointSummary({reading, onPress}) {
  const text = useText();
  const {t, joinDetails, joinList} = text;
  const isNarrow = useIsNarrow();
  const badge = getVerdictBadge(reading, text);
  const abnormalLabels = listAbnormalFields(reading).map(field =>
    t(`terms.waterField.${field}`),
  );
  const isAbnormal = abnormalLabels.length > 0;
  const hasFacts = !onPress && !isReadingBlank(reading);
  const hasNote = isPassBelowNationalStandard(reading);
  const summary = joinDetails(
    describeChlorine(reading, text),
    isAbnormal && t('jobs.water.abnormal', {fields: joinList(abnormalLabels)}),
  );
  return (
    <RowGroup>
      <ListRow
        icon={isNarrow ? undefined : POINT_ICONS[reading.point]}
        tone={isAbnormal ? 'danger' : badge.tone}
        title={t(`terms.point.${reading.point}`)}
        subtitle={
          summary ||
          (onPress && !reading.isNotApplicable && t('jobs.water.tapToRecord'))
        }
        badge={{tone: badge.tone, label: badge.label, style: styles.badge}}
        onPress={onPress}
      />
      {(hasFacts || hasNote) && (
        <View style={styles.details}>
          {hasFacts && (
            <FactGrid
              facts={listWaterFacts(reading, text)}
              columnWidth={isNarrow ? TWO_COLUMN_WIDTH : undefined}
            />
          )}
          {hasNote && <Notice message={t('terms.nationalStandardNote')} />}
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  badge: {maxWidth: '56%'},
  details: {gap: SPACING.md, padding: 14},
});
