import Encoding from 'encoding-japanese';
import Papa from 'papaparse';
import {AppError} from '../AppError';
import {unescapeFormula} from '../csv';
import {MAX_HEADER_INDEX, findHeader} from './columnMapping';

export const MAX_FILE_MEGABYTES = 10;
export const MAX_ROW_COUNT = 20000;

const DELIMITERS = [',', '\t', ';'];
// Older business software ends a file with U+001A.
const EMPTY_ROW_CHARACTERS = new Set([...DELIMITERS, '\r', '\n', '\u001a']);
const CONTROL_CHARACTER_PATTERN = /[^\s -\uffff]/;

const cleanCell = text => unescapeFormula(text.trim());

/** Excel writes a million empty rows for a sheet whose whole columns are formatted. */
function removeTrailingEmptyRows(text) {
  let index = text.length - 1;
  while (index >= 0 && EMPTY_ROW_CHARACTERS.has(text[index])) {
    index -= 1;
  }
  const endIndex = text.indexOf('\n', index);
  return endIndex === -1 ? text : text.slice(0, endIndex + 1);
}

/** Returns up to `maxRowCount` non-empty rows, numbered as a spreadsheet shows them. */
function splitRows(text, delimiter, maxRowCount) {
  const rows = [];
  let rowNumber = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step.
    fastMode: false,
    step({data, errors}, parser) {
      rowNumber += 1;
      const cells = data.map(cleanCell);
      if (cells.some(Boolean)) {
        rows.push({rowNumber, cells, hasInvalidQuotes: errors.length > 0});
      }
      if (rows.length === maxRowCount) {
        parser.abort();
      }
    },
  });
  return rows;
}

/** Title rows mislead Papa's own guess, so this takes the delimiter that gives the best header. */
function findDelimiter(text) {
  const candidates = DELIMITERS.map(delimiter => {
    const rows = splitRows(text, delimiter, MAX_HEADER_INDEX);
    if (rows.length === 0) {
      throw new AppError('import_empty');
    }
    return {delimiter, ...findHeader(rows)};
  });
  candidates.sort(
    (a, b) => b.fieldCount - a.fieldCount || b.cellCount - a.cellCount,
  );
  return candidates[0].delimiter;
}

/** After any of these faults, the other rows cannot be trusted either. */
function assertReadable(rows) {
  for (const {rowNumber, cells, hasInvalidQuotes} of rows) {
    // A control character misleads the decoder about the whole file's encoding.
    if (CONTROL_CHARACTER_PATTERN.test(cells.join(''))) {
      throw new AppError('import_control_character', {rowNumber});
    }
    // Papa reads on to the next quote.
    if (hasInvalidQuotes) {
      throw new AppError('import_invalid_quotes', {rowNumber});
    }
  }
  // Bytes that were wrongly decoded as UTF-16 have no line breaks.
  if (rows.length === 1 && findHeader(rows).fieldCount === 0) {
    throw new AppError('import_not_csv');
  }
}

/** Returns the non-empty rows of a CSV file as `[{rowNumber, cells}]`, or throws an `AppError`. */
export function readSheet(bytes) {
  const decodedText = Encoding.convert(bytes, {
    to: 'UNICODE',
    from: 'AUTO',
    type: 'string',
  });
  const text = removeTrailingEmptyRows(decodedText).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) {
    throw new AppError('import_not_csv');
  }

  const maxRowCount = MAX_ROW_COUNT + MAX_HEADER_INDEX + 1;
  const rows = splitRows(text, findDelimiter(text), maxRowCount);
  assertReadable(rows);
  if (rows.length - findHeader(rows).headerIndex - 1 > MAX_ROW_COUNT) {
    throw new AppError('import_too_many_rows', {maxRowCount: MAX_ROW_COUNT});
  }
  return rows;
}
