// Lengths are CSS pixels. A block is `{height, content}`: markup and the height
// that it takes, which pagination adds up.

/** A4 inside the 34 pt margin that `@page` sets, and the PDF adapter on iOS. */
export const PAGE_MARGIN_PT = 34;
export const PAGE_WIDTH = 702;
// 8 less than the printable height, so that rounding never adds a blank sheet.
export const PAGE_HEIGHT = 1023;
const FOOTER_HEIGHT = 40;
export const BODY_HEIGHT = PAGE_HEIGHT - FOOTER_HEIGHT;

export const GAP = 10;
export const RULE_WIDTH = 3;
export const BORDER_WIDTH = 1;
export const CELL_PADDING = {x: 8, y: 3};

// The font's own space is too narrow at the report's sizes.
export const WORD_SPACING_EM = 0.12;

export const TEXT_STYLES = {
  title: {size: 25, lineHeight: 36, weight: 'bold'},
  heading: {size: 17, lineHeight: 24, weight: 'bold'},
  figure: {size: 14, lineHeight: 20, weight: 'bold'},
  section: {size: 13, lineHeight: 22, weight: 'bold'},
  strong: {size: 12, lineHeight: 17, weight: 'bold'},
  body: {size: 12, lineHeight: 17, weight: 'regular'},
  muted: {size: 12, lineHeight: 17, weight: 'regular'},
  note: {size: 10, lineHeight: 14, weight: 'regular'},
};

/** Takes blocks, rows or lines. */
export function sumHeights(items) {
  return items.reduce((total, item) => total + item.height, 0);
}
