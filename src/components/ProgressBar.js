import {View} from 'react-native';
import {RADII, SPACING} from '../theme/metrics';
import {createStylesHook, useColors} from '../theme/ThemeContext';

/** `fraction` is 0 to 1, and `color` a palette token. */
export function ProgressBar({fraction, color = 'accent', label}) {
  const styles = useStyles();
  const colors = useColors();
  const percentage = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}>
      <View
        style={[
          styles.fill,
          {width: `${percentage}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

/** One segment for each of `segmentColors`, which are palette tokens. */
export function SegmentBar({segmentColors}) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.segments}>
      {segmentColors.map((color, index) => (
        <View
          key={index}
          style={[styles.segment, {backgroundColor: colors[color]}]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.divider,
  },
  fill: {height: '100%'},
  segments: {flexDirection: 'row', gap: SPACING.xs - 1},
  segment: {flex: 1, height: 6, borderRadius: RADII.pill},
}));
