import {StyleSheet, View} from 'react-native';
import {RowGroup} from '../../../components/Card';
import {CheckRow} from '../../../components/CheckRow';
import {Chip} from '../../../components/Chips';
import {ChoiceGroup} from '../../../components/ChoiceButton';
import {Field} from '../../../components/Field';
import {useText} from '../../../languages/useText';
import {SPACING} from '../../../theme/metrics';
import {DateField} from '../../shared/DateField';
import {FormField} from '../../shared/FormField';
import {RecordField} from '../../shared/RecordPicker';
import {isTypedField} from './formFields';

function ChoiceField({options, value, onChange, ...fieldProps}) {
  return (
    <Field {...fieldProps}>
      <ChoiceGroup
        label={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

function CheckField({label, hint, value, onChange}) {
  return (
    <RowGroup>
      <CheckRow
        title={label}
        subtitle={hint}
        isChecked={value}
        onChange={onChange}
      />
    </RowGroup>
  );
}

/** The props of `FormField` for each kind of input. */
const INPUTS = {
  text: {},
  notes: {multiline: true},
  number: {isNumeric: true},
  phone: {inputMode: 'tel'},
  date: {component: DateField},
  choice: {component: ChoiceField},
  check: {component: CheckField},
  client: {component: RecordField, type: 'client'},
  property: {component: RecordField, type: 'property'},
};

function PresetChips({presets, onSelect}) {
  const {t} = useText();
  return (
    <View style={styles.presets}>
      {presets.map(preset => {
        const label = t(`registers.presets.${preset}`);
        return (
          <Chip
            key={preset}
            label={label}
            onPress={() => onSelect(label, preset)}
          />
        );
      })}
    </View>
  );
}

function getReturnKeyProps(form, nextField) {
  if (!nextField || !isTypedField(nextField)) {
    return {returnKeyType: 'done'};
  }
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextField.name),
  };
}

/** Draws one entry of `FORM_FIELDS` for `form`, the result of `useForm`. */
export function RegisterField({form, field, nextField}) {
  const {t} = useText();
  const {name, label = name, input = 'text', hint, unit, presets} = field;

  // A picked value has no blur event, so it is validated as it is set.
  function pickValue(value, preset) {
    const derivedValues = field.deriveValues?.({
      value,
      preset,
      previousValues: form.getValues(),
    });
    const changes = Object.entries({[name]: value, ...derivedValues});
    for (const [changedName, changedValue] of changes) {
      form.setValue(changedName, changedValue, {shouldDirty: true});
    }
    form.trigger(changes.map(([changedName]) => changedName));
  }

  const options = field.options?.map(value => ({
    value,
    label: t(`terms.${field.terms}.${value}`),
  }));
  const inputProps = isTypedField(field)
    ? {
        unit: unit && t(`registers.units.${unit}`),
        ...(input === 'text' && getReturnKeyProps(form, nextField)),
      }
    : {onChange: pickValue, options};

  return (
    <View style={styles.field}>
      <FormField
        control={form.control}
        name={name}
        label={t(`registers.fields.${label}`)}
        hint={hint && t(`registers.hints.${hint}`)}
        isOptional={field.isOptional}
        {...INPUTS[input]}
        {...inputProps}
      />
      {presets && <PresetChips presets={presets} onSelect={pickValue} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.xs},
  presets: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
});
