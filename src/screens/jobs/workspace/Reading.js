import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {SPACING} from '../../../theme/metrics';

/** A recorded number in large type. A blank shows as a dash. */
export function Reading({label, value, unit}) {
  return (
    <View accessible style={styles.reading}>
      <AppText variant="secondary">{label}</AppText>
      <View style={styles.value}>
        <AppText variant="reading">{value ?? '–'}</AppText>
        <AppText variant="secondary">{unit}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  reading: {flexGrow: 1, flexShrink: 1},
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
