import {toColumnName} from './columnNames';

// Every other table has the snake_case form of its name.
const TABLE_NAMES = {
  inspections: 'equipment_inspections',
  firm: 'firm_profile',
};

/** Returns the number of rows for each of `names`, such as `'waterReadings'`. */
export function selectRowCounts(database, names) {
  const counts = names.map(name => {
    const columnName = toColumnName(name);
    const tableName = TABLE_NAMES[name] ?? columnName;
    return `(SELECT COUNT(*) FROM ${tableName}) AS ${columnName}`;
  });
  return database.selectOne(`SELECT ${counts.join(', ')}`);
}
