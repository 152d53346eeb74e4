import Papa from 'papaparse';

export const CSV_MIME_TYPE = 'text/csv';

const NEWLINE = '\r\n';
// Text that a spreadsheet would evaluate. Leading apostrophes are included so
// that `unescapeFormula` can tell them from the one that escaping adds.
const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠\t\r]/;

/** Returns one CRLF-terminated line for each array of cells. `null` is an empty cell. */
export function formatCsvLines(rows) {
  const options = {newline: NEWLINE, escapeFormulae: FORMULA_PATTERN};
  return rows.length === 0 ? '' : Papa.unparse(rows, options) + NEWLINE;
}

/** Returns the start of a file. Excel needs the byte order mark to read UTF-8. */
export function formatCsvHeader(labels) {
  return Papa.BYTE_ORDER_MARK + formatCsvLines([labels]);
}

/** Removes the apostrophe that `formatCsvLines` puts before a formula. */
export function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA_PATTERN.test(text)
    ? text.slice(1)
    : text;
}
