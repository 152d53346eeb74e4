import Check from 'lucide-react-native/icons/check';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import {useRef, useState} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ChoiceButton} from '../../../components/ChoiceButton';
import {IconButton} from '../../../components/IconButton';
import {InputBox} from '../../../components/InputBox';
import {formatDecimal} from '../../../domain/numbers';
import {useText} from '../../../languages/useText';
import {SPACING} from '../../../theme/metrics';
import {useValidatedText} from './useValidatedText';

// Six 48 pt buttons fit in a card from this window width.
const SIX_COLUMN_WIDTH = 390;
// A longer typed value takes a row of its own, because it is never shortened.
const MAX_BUTTON_LENGTH = 4;

/**
 * A number with a button for each of `presets` and one for the keypad. A second
 * tap clears a value. `onChange(value, {isTyped})` receives valid values only.
 */
export function ValueField({
  label,
  caption = label,
  unit,
  presets,
  schema,
  value,
  invalidText,
  isUnfinished,
  action,
  onChange,
  onInvalidText,
  style,
}) {
  const {t} = useText();
  const {width, fontScale} = useWindowDimensions();
  const [isTyping, setIsTyping] = useState(false);
  // Holds `{value}` as it was when the typing began.
  const typingStartRef = useRef(null);
  const input = useValidatedText({
    schema,
    value,
    invalidText,
    isUnfinished,
    onValue: typedValue => onChange(typedValue, {isTyped: true}),
    onInvalidText: keepInvalidText,
  });
  const isCustom = value !== null && !presets.includes(value);
  const customLabel = isCustom && !isTyping ? formatDecimal(value) : undefined;
  const isLongValue = customLabel?.length * fontScale > MAX_BUTTON_LENGTH;
  const isInputShown = isTyping || invalidText !== undefined;
  const buttonStyle =
    presets.length > 4 && width < SIX_COLUMN_WIDTH
      ? styles.wrappedButton
      : styles.button;

  // The "1" saved on the way to an invalid "15" was never a reading.
  function keepInvalidText(text) {
    if (typingStartRef.current && typingStartRef.current.value !== value) {
      onChange(typingStartRef.current.value, {isTyped: true});
    }
    onInvalidText(text);
  }

  function selectPreset(preset) {
    const isSecondTap = preset === value && invalidText === undefined;
    input.resetText('');
    typingStartRef.current = null;
    setIsTyping(false);
    onChange(isSecondTap ? null : preset, {isTyped: false});
  }

  function openKeypad() {
    if (!isInputShown) {
      input.resetText(formatDecimal(value));
    }
    setIsTyping(true);
  }

  function startTyping() {
    typingStartRef.current ??= {value};
    setIsTyping(true);
  }

  function changeText(text) {
    startTyping();
    input.changeText(text);
  }

  // A blur leaves the input in place, so that the buttons do not move under the next tap.
  function saveTyping() {
    input.flushText();
    typingStartRef.current = null;
  }

  function finishTyping() {
    saveTyping();
    setIsTyping(false);
  }

  return (
    <View style={[styles.field, style]}>
      <View style={styles.caption}>
        <AppText variant="secondary" style={styles.captionText}>
          {caption}
        </AppText>
        {action}
      </View>
      <View role="radiogroup" aria-label={label} style={styles.buttons}>
        {presets.map(preset => (
          <ChoiceButton
            key={preset}
            label={formatDecimal(preset)}
            accessibilityLabel={`${label} ${preset}`}
            isSelected={preset === value}
            onPress={() => selectPreset(preset)}
            style={buttonStyle}
          />
        ))}
        <ChoiceButton
          role="button"
          icon={KeyboardIcon}
          label={customLabel}
          accessibilityLabel={t('jobs.value.type', {label})}
          aria-valuetext={customLabel}
          isSelected={isCustom}
          onPress={openKeypad}
          style={[buttonStyle, isLongValue && styles.longButton]}
        />
      </View>
      {isInputShown && (
        <InputBox
          aria-label={t('jobs.value.typed', {label})}
          autoFocus={isTyping}
          selectTextOnFocus
          inputMode="decimal"
          returnKeyType="done"
          hasError={Boolean(input.error)}
          value={input.text}
          trailing={
            <>
              {unit ? <AppText color="textMuted">{unit}</AppText> : null}
              <IconButton
                icon={Check}
                color={input.error ? 'textMuted' : 'accent'}
                label={t('jobs.value.record', {label})}
                onPress={finishTyping}
                style={styles.record}
              />
            </>
          }
          onChangeText={changeText}
          onFocus={startTyping}
          onBlur={saveTyping}
          onSubmitEditing={finishTyping}
        />
      )}
      {input.error && (
        <AppText role="alert" variant="secondary" color="danger">
          {input.error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  caption: {flexDirection: 'row', alignItems: 'center'},
  captionText: {flex: 1},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1, flexBasis: 0},
  wrappedButton: {flexGrow: 1, flexBasis: '30%'},
  record: {marginRight: -SPACING.md},
  longButton: {flexBasis: '100%'},
});
