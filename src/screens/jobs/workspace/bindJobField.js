import {getInputKey} from '../../../domain/invalidInputs';

/**
 * Returns the props that connect a `ValueField` or a `PhraseField` to `field`
 * of `record`. `saveChanges(changes, details)` saves a valid value.
 */
export function bindJobField(
  {job, entries, owner, record, schema, saveChanges},
  field,
) {
  const inputKey = getInputKey(owner, field);
  return {
    schema: schema.entries[field],
    value: record[field],
    invalidText: job.invalidInputs[inputKey],
    onChange: (value, details) => saveChanges({[field]: value}, details),
    onInvalidText: text => entries.setInvalidInput({inputKey, text}),
  };
}
