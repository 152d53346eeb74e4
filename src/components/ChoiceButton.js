import {Pressable, View} from 'react-native';
import {RADII, SPACING, TARGET_SIZE} from '../theme/metrics';
import {createStylesHook, useColors, useTone} from '../theme/ThemeContext';
import {AppText} from './AppText';
import {useIsTapBlocked} from './DoubleTapGuard';

/** One of several values. It shows `icon` in place of an absent `label`. */
export function ChoiceButton({
  label,
  icon: Icon,
  isSelected = false,
  tone = 'accent',
  accessibilityLabel = label,
  role = 'radio',
  onPress,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const isTapBlocked = useIsTapBlocked();
  // A selection in grey would look disabled.
  const {color, backgroundColor} = useTone(
    tone === 'neutral' ? 'accent' : tone,
  );
  const contentColor = isSelected ? color : colors.text;
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isTapBlocked}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.button,
        isSelected && [styles.selected, {borderColor: color, backgroundColor}],
        pressed && styles.pressed,
        style,
      ]}
      {...pressableProps}>
      {label ? (
        <AppText variant="label" style={[styles.label, {color: contentColor}]}>
          {label}
        </AppText>
      ) : (
        <Icon size={20} color={contentColor} />
      )}
    </Pressable>
  );
}

/** A wrapping row of `options`: `[{value, label, tone}]`. */
export function ChoiceGroup({label, options, value, onChange}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <ChoiceButton
          key={option.value}
          label={option.label}
          tone={option.tone}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.option}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TARGET_SIZE,
    minHeight: TARGET_SIZE,
    padding: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  selected: {borderWidth: 2, padding: SPACING.xs - 1},
  pressed: {backgroundColor: colors.surfacePressed},
  label: {textAlign: 'center'},
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  option: {flexGrow: 1, paddingHorizontal: SPACING.md},
}));
