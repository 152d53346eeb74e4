import {Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {RADII, SPACING} from '../../theme/metrics';
import {useColors} from '../../theme/ThemeContext';

/** An icon above its label, sized for a gloved thumb. `color` is a palette token. */
export function ToolButton({
  icon: Icon,
  label,
  color = 'text',
  isDisabled = false,
  onPress,
}) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.button,
        pressed && {backgroundColor: colors.surfacePressed},
        isDisabled && styles.disabled,
      ]}>
      <Icon size={26} color={colors[color]} />
      <AppText variant="badge" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Pressable>
  );
}

export function ToolRow({children}) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', marginTop: -SPACING.xs},
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: 72,
    minHeight: 64,
    borderRadius: RADII.card,
  },
  disabled: {opacity: 0.4},
});
