import {AppText} from './AppText';
import {Field} from './Field';
import {InputBox} from './InputBox';

/** `isNumeric` opens the decimal keypad, and `unit` shows inside the field. */
export function TextField({
  label,
  hint,
  error,
  isOptional,
  isNumeric = false,
  unit,
  style,
  ...inputProps
}) {
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      isOptional={isOptional}
      style={style}>
      <InputBox
        aria-label={label}
        hasError={Boolean(error)}
        inputMode={isNumeric ? 'decimal' : undefined}
        trailing={unit ? <AppText color="textMuted">{unit}</AppText> : null}
        {...inputProps}
      />
    </Field>
  );
}
