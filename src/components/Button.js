import {ActivityIndicator, Pressable, StyleSheet} from 'react-native';
import {LARGE_TARGET_SIZE, RADII, SPACING, TARGET_SIZE} from '../theme/metrics';
import {useColors} from '../theme/ThemeContext';
import {AppText} from './AppText';
import {useIsTapBlocked} from './DoubleTapGuard';

const VARIANTS = {
  primary: {fill: 'accent', content: 'onAccent', minHeight: LARGE_TARGET_SIZE},
  danger: {
    fill: 'dangerFill',
    content: 'onDangerFill',
    minHeight: LARGE_TARGET_SIZE,
  },
  secondary: {fill: 'accentSurface', border: 'accent', content: 'accent'},
  outline: {border: 'border', content: 'text'},
  text: {content: 'accent'},
  dangerText: {content: 'danger'},
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  trailingIcon: TrailingIcon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}) {
  const colors = useColors();
  const isTapBlocked = useIsTapBlocked();
  const {fill, border, content, minHeight = TARGET_SIZE} = VARIANTS[variant];
  const contentColor = colors[content];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy || isTapBlocked}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.button,
        {minHeight, backgroundColor: colors[fill]},
        border && {borderWidth: 1, borderColor: colors[border]},
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}>
      {isBusy ? (
        <ActivityIndicator color={contentColor} />
      ) : (
        Icon && <Icon size={20} color={contentColor} />
      )}
      <AppText variant="button" color={content} style={styles.label}>
        {label}
      </AppText>
      {TrailingIcon && <TrailingIcon size={20} color={contentColor} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  label: {flexShrink: 1, textAlign: 'center'},
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.4},
});
