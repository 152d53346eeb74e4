// A section is `{title, columnWidths, headings, rows, notes}`; `headings` and
// `notes` are optional. A row is an array of cells, and a cell is
// `{text, style, span, isLabel, isAlert}`, all optional. An alert is bold and
// boxed as well as red, so that it stands out in monochrome.
import {buildHtml} from '../markup';
import {BORDER_WIDTH, CELL_PADDING, PAGE_WIDTH, sumHeights} from './metrics';
import {renderLines, wrapParagraphs, wrapText} from './text';

const ROW_INSET = 2 * CELL_PADDING.y + BORDER_WIDTH;
const CELL_INSET = 2 * CELL_PADDING.x + BORDER_WIDTH;
const MIN_CONTENT_HEIGHT = 17;
const NOTE_MARGIN = 3;

export function createLabelCell(text) {
  return {text, style: 'strong', isLabel: true};
}

function createRow(cells) {
  const heights = cells.map(cell => sumHeights(cell.lines));
  return {cells, height: Math.max(MIN_CONTENT_HEIGHT, ...heights) + ROW_INSET};
}

/** Breaks the text of each cell into `lines`, and adds the row's height. */
export function layOutRow(cells, columnWidths) {
  const unusedWidths = [...columnWidths];
  return createRow(
    cells.map(({text, style = 'body', span = 1, isLabel, isAlert}) => {
      const width = unusedWidths.splice(0, span).reduce((a, b) => a + b);
      const lines = wrapParagraphs(
        text,
        isAlert ? 'strong' : style,
        width - CELL_INSET,
      );
      return {lines, span, isLabel, isAlert};
    }),
  );
}

/** Returns the part of `row` that fits in `maxHeight`, and the rest. Labels repeat. */
export function splitRow(row, maxHeight) {
  const countFittingLines = ({lines}) =>
    lines.length && Math.floor((maxHeight - ROW_INSET) / lines[0].height);
  const mapLines = getLines =>
    createRow(
      row.cells.map(cell =>
        cell.isLabel ? cell : {...cell, lines: getLines(cell)},
      ),
    );
  return [
    mapLines(cell => cell.lines.slice(0, countFittingLines(cell))),
    mapLines(cell => cell.lines.slice(countFittingLines(cell))),
  ];
}

export function layOutNotes(notes) {
  const lines = notes.flatMap(note => wrapText(note, 'note', PAGE_WIDTH));
  return lines.length === 0
    ? {height: 0, content: null}
    : {
        height: NOTE_MARGIN + sumHeights(lines),
        content: buildHtml`<div style="padding-top:${NOTE_MARGIN}px">${renderLines(lines)}</div>`,
      };
}

function renderCell({lines, span, isLabel, isAlert}) {
  return isLabel
    ? buildHtml`<th colspan="${span}">${renderLines(lines)}</th>`
    : buildHtml`<td colspan="${span}" class="${isAlert && lines.length > 0 ? 'alert' : ''}">${renderLines(lines)}</td>`;
}

export function renderTable(rows, columnWidths) {
  const columns = columnWidths.map(
    width => buildHtml`<col style="width:${width}px">`,
  );
  const tableRows = rows.map(
    ({cells, height}) =>
      buildHtml`<tr style="height:${height}px">${cells.map(renderCell)}</tr>`,
  );
  return buildHtml`<table class="grid">${columns}${tableRows}</table>`;
}
