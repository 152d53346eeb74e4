import {buildHtml} from '../markup';
import {GAP, sumHeights} from './metrics';
import {renderLines} from './text';

/** A column of text lines for `layOutColumns`. */
export function createTextColumn(lines, width, className) {
  return {
    width,
    className,
    height: sumHeights(lines),
    content: renderLines(lines),
  };
}

/**
 * Returns a block that sets `columns` (`{width, height, content, className}`)
 * side by side, a gap below the previous block. Spare width goes between them.
 */
export function layOutColumns(columns) {
  const height = Math.max(...columns.map(column => column.height));
  const boxes = columns.map(
    ({width, content, className}) =>
      buildHtml`<div class="${className}" style="width:${width}px">${content}</div>`,
  );
  return {
    height: GAP + height,
    content: buildHtml`<div class="columns" style="height:${height}px">${boxes}</div>`,
  };
}
