import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {RowGroup} from '../../components/Card';
import {COUNT_NAMES} from '../../domain/backupFormat';
import {useText} from '../../languages/useText';
import {SPACING} from '../../theme/metrics';

function CountRow({name, phoneCount, backupCount}) {
  const {t, language} = useText();
  const label = t(`backup.counts.${name}`);
  const phone = phoneCount.toLocaleString(language);
  const backup = backupCount.toLocaleString(language);
  return (
    <View
      accessible
      aria-label={t('restore.comparison', {label, phone, backup})}
      style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      <AppText color="textMuted" style={styles.count}>
        {phone}
      </AppText>
      <AppText
        variant="button"
        color={backupCount < phoneCount ? 'warning' : 'text'}
        style={styles.count}>
        {backup}
      </AppText>
    </View>
  );
}

/** What the phone holds, beside what a backup holds. */
export function CountComparison({phoneCounts, backupCounts}) {
  const {t} = useText();
  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        <AppText variant="badge" color="textMuted" style={styles.count}>
          {t('restore.columnPhone')}
        </AppText>
        <AppText variant="badge" color="accent" style={styles.count}>
          {t('restore.columnBackup')}
        </AppText>
      </View>
      {COUNT_NAMES.map(name => (
        <CountRow
          key={name}
          name={name}
          phoneCount={phoneCounts[name]}
          backupCount={backupCounts[name]}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: 7,
  },
  label: {flex: 4},
  count: {flex: 3, textAlign: 'right'},
});
