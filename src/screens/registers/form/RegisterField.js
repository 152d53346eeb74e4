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
import {PropertyField} from './PropertyField';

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
  property: {component: PropertyField},
};

function PresetChips({presets, onSelect}) {
  const {t} = useText();
  return (
    <View style={styles.presets}>
      {presets.map(preset => {
        const label = t(`registers.presets.${preset}`);
        return (
          <Chip key={preset} label={label} onPress={() => onSelect(label)} />
        );
      })}
    </View>
  );
}

/** Draws one entry of `FORM_FIELDS` for `form`, the result of `useForm`. */
export function RegisterField({form, field}) {
  const {t} = useText();
  const {name, label = name, input = 'text', hint, unit, presets} = field;

  // A picked value has no blur event, so it is validated as it is set.
  function pickValue(value) {
    const derivedValues = field.deriveValues?.(value, form.getValues());
    const changes = Object.entries({[name]: value, ...derivedValues});
    for (const [changedName, changedValue] of changes) {
      form.setValue(changedName, changedValue, {shouldDirty: true});
    }
    form.trigger(changes.map(([changedName]) => changedName));
  }

  return (
    <View style={styles.field}>
      <FormField
        control={form.control}
        name={name}
        label={t(`registers.fields.${label}`)}
        hint={hint && t(`registers.hints.${hint}`)}
        isOptional={field.isOptional}
        {...INPUTS[input]}
        {...(INPUTS[input].component && {onChange: pickValue})}
        {...(unit && {unit: t(`registers.units.${unit}`)})}
        {...(field.options && {
          options: field.options.map(value => ({
            value,
            label: t(`terms.${field.terms}.${value}`),
          })),
        })}
      />
      {presets && <PresetChips presets={presets} onSelect={pickValue} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.xs},
  presets: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
});
