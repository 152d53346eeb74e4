import {Pressable, ScrollView, View} from 'react-native';
import {RADII, SPACING, TARGET_SIZE} from '../theme/metrics';
import {createStylesHook, useColors} from '../theme/ThemeContext';
import {AppText} from './AppText';

/** A filter when `isSelected` is given, otherwise a one-tap action. */
export function Chip({
  label,
  icon: Icon,
  isSelected,
  accessibilityLabel = label,
  onPress,
}) {
  const styles = useStyles();
  const colors = useColors();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}>
      {({pressed}) => (
        <View
          style={[
            styles.chip,
            isSelected && styles.selected,
            pressed && styles.pressed,
          ]}>
          {Icon && <Icon size={16} color={colors[color]} />}
          <AppText variant="smallLabel" color={color}>
            {label}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}

/** Scrolls its chips sideways, past the gutter of `bleed` points on each side. */
export function ChipRow({bleed = SPACING.lg, ref, children}) {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, {marginHorizontal: -bleed}]}
      contentContainerStyle={[styles.content, {paddingHorizontal: bleed}]}>
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {flexGrow: 0, marginVertical: -SPACING.xs},
  content: {gap: SPACING.sm},
  target: {
    justifyContent: 'center',
    minWidth: TARGET_SIZE,
    minHeight: TARGET_SIZE,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentSurface},
  pressed: {backgroundColor: colors.surfacePressed},
}));
