import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {COUNT_NAMES} from '../../domain/backupFormat';
import {useText} from '../../languages/useText';
import {SPACING} from '../../theme/metrics';

export function ContentCounts({counts}) {
  const {t, language} = useText();
  return (
    <View style={styles.grid}>
      {COUNT_NAMES.map(name => (
        <View key={name} accessible style={styles.cell}>
          <AppText variant="heading">
            {counts[name].toLocaleString(language)}
          </AppText>
          <AppText variant="secondary">{t(`backup.counts.${name}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md},
  cell: {width: '33.3%', paddingRight: SPACING.xs},
});
