import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {useText} from '../../languages/useText';
import {SPACING} from '../../theme/metrics';
import {RECORD_ICONS} from '../../theme/recordIcons';
import {useColors} from '../../theme/ThemeContext';

const TYPES = ['client', 'property', 'tank'];

/** The number of clients, properties and tanks that an import adds. */
export function RecordCounts({title, counts}) {
  const {t} = useText();
  const colors = useColors();

  function renderCount(type) {
    const Icon = RECORD_ICONS[type];
    const count = counts[type];
    const color = count > 0 ? 'accent' : 'textMuted';
    return (
      <View
        key={type}
        accessible
        aria-label={t(`csvImport.counts.${type}`, {count})}
        style={styles.count}>
        <AppText variant="title" color={color}>
          {count}
        </AppText>
        <View style={styles.label}>
          <Icon size={16} color={colors.textMuted} />
          <AppText variant="secondary">{t(`search.groups.${type}`)}</AppText>
        </View>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <AppText variant="smallLabel">{title}</AppText>
      <View style={styles.row}>{TYPES.map(renderCount)}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  count: {flexGrow: 1},
  label: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});
