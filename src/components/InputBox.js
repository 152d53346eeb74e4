import {useContext, useState} from 'react';
import {TextInput, View} from 'react-native';
import {useText} from '../languages/useText';
import {RADII, SPACING, TARGET_SIZE, TYPOGRAPHY} from '../theme/metrics';
import {
  ColorSchemeContext,
  createStylesHook,
  useColors,
} from '../theme/ThemeContext';

/** A bordered text input with elements before and after it. */
export function InputBox({
  leading,
  trailing,
  hasError = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const {t} = useText();
  const colorScheme = useContext(ColorSchemeContext);
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}>
      {leading}
      <TextInput
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={1.6}
        keyboardAppearance={colorScheme}
        // iOS adds this button to the number pads, which have no return key.
        inputAccessoryViewButtonLabel={t('common.done')}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET_SIZE,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
  multiline: {minHeight: 104, textAlignVertical: 'top'},
}));
