import {readPdfText} from '../support/previewPdf';

/** The PDF's lines that hold text, with ` | ` between the cells of a row. */
export function readReportLines(pdfPath) {
  return readPdfText(pdfPath)
    .split(/[\n\f]/)
    .map(line => line.trim().replace(/ {2,}/g, ' | '))
    .filter(Boolean);
}

/** The `lineCount` lines from the first that starts with `prefix`. */
export function findLines(lines, prefix, lineCount) {
  const index = lines.findIndex(line => line.startsWith(prefix));
  return index < 0 ? [] : lines.slice(index, index + lineCount);
}
