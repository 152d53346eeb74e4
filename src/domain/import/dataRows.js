import {getHeaderCells} from './columnMapping';
import {toMatchKey} from './matchKeys';

const TOTAL_PATTERN = /^((grand|sub)?totals?|[合小総]?計|総合計):?$/;
const SUM_PATTERN = /^[\d.,]+(m3|件|基|棟)?$/;
const FOOTNOTE_PATTERN = /^(※|以上$|以下余白$)/;
const DITTO_MARKS = new Set(['〃', '″', '”', '々', '同上', '↑', 'ditto']);

function isTotalOrFootnote(cells) {
  const [label, ...rest] = cells.filter(Boolean);
  return (
    (rest.length === 0 && FOOTNOTE_PATTERN.test(label)) ||
    (TOTAL_PATTERN.test(toMatchKey(label)) &&
      rest.every(cell => SUM_PATTERN.test(toMatchKey(cell))))
  );
}

/**
 * Returns the rows under the header that describe a property or a tank. A ditto
 * mark such as 〃 or 同上 is replaced by the cell above it.
 */
export function listDataRows(sheetRows, {headerIndex, columns}) {
  const headerCells = getHeaderCells(sheetRows, headerIndex);
  const mappedIndexes = Object.values(columns);

  // A ruled form numbers its unused rows, and repeats its header on each page.
  const isLayoutRow = cells =>
    mappedIndexes.every(index => !cells[index]) ||
    cells.every((cell, index) => cell === (headerCells[index] ?? '')) ||
    isTotalOrFootnote(cells);

  const dataRows = [];
  for (const {rowNumber, cells} of sheetRows.slice(headerIndex + 1)) {
    if (!isLayoutRow(cells)) {
      const cellsAbove = dataRows[dataRows.length - 1]?.cells ?? [];
      const resolveDitto = (cell, index) =>
        DITTO_MARKS.has(cell) ? (cellsAbove[index] ?? '') : cell;
      dataRows.push({rowNumber, cells: cells.map(resolveDitto)});
    }
  }
  return dataRows;
}
