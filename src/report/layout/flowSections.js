import {buildHtml} from '../markup';
import {
  BODY_HEIGHT,
  BORDER_WIDTH,
  GAP,
  TEXT_STYLES,
  sumHeights,
} from './metrics';
import {
  createLabelCell,
  layOutNotes,
  layOutRow,
  renderTable,
  splitRow,
} from './tables';

const TITLE_HEIGHT = GAP + TEXT_STYLES.section.lineHeight;
// Rows up to this height stay whole, and a split leaves no less on its page.
const MIN_SPLIT_HEIGHT = 100;
// A section up to this height moves to the next page whole.
const MAX_UNSPLIT_SECTION_HEIGHT = 220;

/** Returns the leading rows that fit in `maxHeight`, and the rest. */
function takeRows(rows, maxHeight) {
  const fittingRows = [];
  let freeHeight = maxHeight;
  for (const [index, row] of rows.entries()) {
    if (row.height > freeHeight) {
      if (freeHeight < MIN_SPLIT_HEIGHT) {
        return [fittingRows, rows.slice(index)];
      }
      const [head, tail] = splitRow(row, freeHeight);
      return [
        [...fittingRows, head],
        [tail, ...rows.slice(index + 1)],
      ];
    }
    fittingRows.push(row);
    freeHeight -= row.height;
  }
  return [fittingRows, []];
}

/**
 * Returns the blocks of `section`: one for the `firstHeight` left on the current
 * page (null when the section starts on the next), then one for each further page.
 */
function splitSection(section, {firstHeight, pageHeight, t}) {
  const {title, columnWidths, headings, notes = []} = section;
  const headingRows = headings
    ? [layOutRow(headings.map(createLabelCell), columnWidths)]
    : [];
  const notesBlock = layOutNotes(notes);
  const fixedHeight =
    TITLE_HEIGHT + BORDER_WIDTH + sumHeights(headingRows) + notesBlock.height;
  const createBlock = (rows, {isContinued, isLast}) => ({
    height: fixedHeight + sumHeights(rows),
    content: buildHtml`<h2 class="section">${isContinued ? t('report.document.continued', {title}) : title}</h2>${renderTable([...headingRows, ...rows], columnWidths)}${isLast ? notesBlock.content : null}`,
  });

  let remainingRows = section.rows.map(cells => layOutRow(cells, columnWidths));
  const height = fixedHeight + sumHeights(remainingRows);
  const blocks =
    height > firstHeight && height <= MAX_UNSPLIT_SECTION_HEIGHT ? [null] : [];
  while (remainingRows.length > 0) {
    const freeHeight = blocks.length === 0 ? firstHeight : pageHeight;
    const [rows, rest] = takeRows(remainingRows, freeHeight - fixedHeight);
    const position = {
      isContinued: blocks.some(Boolean),
      isLast: rest.length === 0,
    };
    blocks.push(rows.length > 0 ? createBlock(rows, position) : null);
    remainingRows = rest;
  }
  return blocks;
}

/**
 * Returns pages, each an array of blocks. The first starts with `firstBlocks`, and
 * the others with `header`. A table that continues repeats its title and headings.
 */
export function flowSections(sections, {firstBlocks, header, t}) {
  const pages = [[...firstBlocks]];
  for (const section of sections) {
    const currentPage = pages[pages.length - 1];
    const [firstBlock, ...laterBlocks] = splitSection(section, {
      firstHeight: BODY_HEIGHT - sumHeights(currentPage),
      pageHeight: BODY_HEIGHT - header.height,
      t,
    });
    if (firstBlock) {
      currentPage.push(firstBlock);
    }
    pages.push(...laterBlocks.map(block => [header, block]));
  }
  return pages;
}
