// `job.invalidInputs` holds typed text that failed validation, by input key.
// The owner of an input is a sampling point, the id of a chemical use or of a
// defect, `'oxygen'` or `'notes'`.

export function getInputKey(owner, field) {
  return `${owner}.${field}`;
}

export function listInvalidInputs({invalidInputs}) {
  return Object.entries(invalidInputs).map(([inputKey, text]) => {
    const [owner, field] = inputKey.split('.');
    return {owner, field, text};
  });
}
