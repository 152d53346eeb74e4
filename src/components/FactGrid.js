import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/metrics';
import {AppText} from './AppText';

/** Lays out `facts` (`[{label, value, isWide}]`) in columns. A blank shows as a dash. */
export function FactGrid({facts, columnWidth}) {
  return (
    <View style={styles.grid}>
      {facts.map(({label, value, isWide}) => (
        <View
          key={label}
          style={[
            styles.fact,
            {flexBasis: columnWidth},
            isWide && styles.wide,
          ]}>
          <AppText variant="secondary">{label}</AppText>
          <AppText variant="label" selectable>
            {value === '' ? '–' : (value ?? '–')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  fact: {flexGrow: 1, flexShrink: 1, minWidth: 72},
  wide: {flexBasis: '100%'},
});
