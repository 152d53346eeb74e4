import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {toTimestamp} from '../../../domain/dates';
import {useNow} from '../../../hooks/useNow';
import {useText} from '../../../languages/useText';
import {RADII, SPACING} from '../../../theme/metrics';
import {PHOTO_COLORS} from '../../../theme/palettes';

/** The tank and the time that the next photo is filed under. */
export function SiteLabel({job}) {
  const {formatTank, formatTimestamp} = useText();
  const now = useNow();
  return (
    <View style={styles.label}>
      <View style={styles.names}>
        {[job.property.name, formatTank(job.tank)].map((name, index) => (
          <AppText
            key={index}
            variant="smallLabel"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.text}>
            {name}
          </AppText>
        ))}
      </View>
      <AppText
        variant="secondary"
        maxFontSizeMultiplier={1.2}
        style={styles.text}>
        {formatTimestamp(toTimestamp(now))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: PHOTO_COLORS.label,
    pointerEvents: 'none',
  },
  // A long property name is cut short, and the tank moves to its own line.
  names: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
  text: {maxWidth: '100%', color: PHOTO_COLORS.text},
});
