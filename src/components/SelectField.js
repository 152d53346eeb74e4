import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import {Pressable, View} from 'react-native';
import {useText} from '../languages/useText';
import {RADII, SPACING, TARGET_SIZE} from '../theme/metrics';
import {createStylesHook, useColors} from '../theme/ThemeContext';
import {AppText} from './AppText';
import {Field} from './Field';
import {IconButton} from './IconButton';

/** A field that opens a picker. `onClear` adds a button that empties it. */
export function SelectField({
  valueText,
  placeholder,
  icon: Icon = ChevronDown,
  onPress,
  onClear,
  ...fieldProps
}) {
  const {t} = useText();
  const styles = useStyles();
  const colors = useColors();
  const {label, error} = fieldProps;
  const shownText = valueText || (placeholder ?? t('common.select'));
  const isClearable = Boolean(onClear && valueText);
  return (
    <Field {...fieldProps}>
      <View style={[styles.box, Boolean(error) && styles.invalid]}>
        <Pressable
          role="button"
          aria-label={`${label}, ${shownText}`}
          onPress={() => onPress()}
          style={({pressed}) => [styles.button, pressed && styles.pressed]}>
          <AppText
            color={valueText ? 'text' : 'textMuted'}
            style={styles.value}>
            {shownText}
          </AppText>
          {!isClearable && <Icon size={20} color={colors.textMuted} />}
        </Pressable>
        {isClearable && (
          <IconButton
            icon={X}
            label={t('common.clearField', {label})}
            color="textMuted"
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const useStyles = createStylesHook(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  invalid: {borderColor: colors.danger},
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TARGET_SIZE,
    padding: SPACING.md,
  },
  pressed: {backgroundColor: colors.surfacePressed},
  value: {flex: 1},
}));
