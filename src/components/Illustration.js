import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {RADII} from '../theme/metrics';
import {useColors, useTone} from '../theme/ThemeContext';

/** A panel tank with its ladder, and `icon` in a disc that names the subject. */
export function Illustration({icon: Icon, tone = 'accent'}) {
  const colors = useColors();
  const {color, backgroundColor} = useTone(tone);
  return (
    <View aria-hidden>
      <Svg width={176} height={132} viewBox="0 0 176 132" fill="none">
        <Circle cx={88} cy={66} r={64} fill={colors.surfacePressed} />
        <Rect
          x={34}
          y={36}
          width={96}
          height={66}
          rx={6}
          fill={colors.surface}
        />
        <Path
          d="M34 64q12-7 24 0t24 0 24 0 24 0v32a6 6 0 0 1-6 6H40a6 6 0 0 1-6-6z"
          fill={backgroundColor}
        />
        <Path d="M66 36v66M98 36v66" stroke={colors.divider} strokeWidth={2} />
        <Path
          d="M34 64q12-7 24 0t24 0 24 0 24 0"
          stroke={color}
          strokeWidth={2}
        />
        <Rect
          x={34}
          y={36}
          width={96}
          height={66}
          rx={6}
          stroke={colors.border}
          strokeWidth={2}
        />
        <Path
          d="M70 36v-6h24v6M114 36V24h8M46 102v10M118 102v10M10 112h156M16 112V32M26 112V32M16 44h10M16 58h10M16 72h10M16 86h10M16 100h10"
          stroke={colors.border}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[styles.disc, {backgroundColor, borderColor: color}]}>
        <Icon size={24} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    right: 12,
    bottom: 6,
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
});
