import {AppError} from '../AppError';
import {findKindInName, parseCell} from './cellValues';
import {IMPORT_FIELDS, describeColumns, getHeaderCells} from './columnMapping';

/**
 * Returns `parseRows(batch)` for the data rows of `sheetRows`. It
 * gives `{rows, errors}`; a row with an error is not among `rows`. An error is
 * `{rowNumber, column, text, code, details}`.
 */
export function createRowParser(sheetRows, {headerIndex, columns}, today) {
  const headerCells = getHeaderCells(sheetRows, headerIndex);
  const describedColumns = describeColumns(sheetRows, headerIndex);
  const columnCount = headerCells.length || describedColumns.length;

  function createError({rowNumber, cells}, index, {code, details}) {
    const {header, letters} = describedColumns[index];
    const text = cells[index] ?? '';
    return {rowNumber, column: header || letters, text, code, details};
  }

  function parseRow(sheetRow) {
    const {rowNumber, cells} = sheetRow;
    // An unquoted delimiter in a cell shifts every later cell into the wrong column.
    const extraIndex = cells.findIndex(
      (cell, index) => index >= columnCount && cell !== '',
    );
    if (extraIndex >= 0) {
      return {
        errors: [createError(sheetRow, extraIndex, {code: 'extra_cell'})],
      };
    }
    const row = {rowNumber};
    const errors = [];
    for (const field of IMPORT_FIELDS) {
      const index = columns[field];
      const context = {header: headerCells[index] ?? '', today};
      try {
        row[field] = parseCell(field, cells[index] ?? '', context);
      } catch (error) {
        if (!(error instanceof AppError)) {
          throw error;
        }
        errors.push(createError(sheetRow, index, error));
      }
    }
    row.clientName ??= row.propertyName;
    row.kind ??= findKindInName(row.tankName);
    return {row, errors};
  }

  return function parseRows(batch) {
    const results = batch.map(parseRow);
    return {
      rows: results.flatMap(({row, errors}) => (errors.length > 0 ? [] : row)),
      errors: results.flatMap(({errors}) => errors),
    };
  };
}
