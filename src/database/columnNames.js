const BOOLEAN_COLUMN_PATTERN = /^(is_|has_|contamination_risk$)/;

export function toColumnName(fieldName) {
  return fieldName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

function toFieldName(columnName) {
  return columnName.replace(/_(\w)/g, (match, letter) => letter.toUpperCase());
}

/** Converts snake_case columns to camelCase fields, and flags to booleans. */
export function convertRows(rows) {
  const columns = Object.keys(rows[0] ?? {}).map(name => ({
    name,
    fieldName: toFieldName(name),
    isBoolean: BOOLEAN_COLUMN_PATTERN.test(name),
  }));
  return rows.map(row => {
    const record = {};
    for (const {name, fieldName, isBoolean} of columns) {
      record[fieldName] = isBoolean ? Boolean(row[name]) : (row[name] ?? null);
    }
    return record;
  });
}
