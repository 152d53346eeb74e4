import {buildHtml} from '../markup';
import font from './font.json';
import {
  BODY_HEIGHT,
  BORDER_WIDTH,
  CELL_PADDING,
  GAP,
  PAGE_HEIGHT,
  PAGE_MARGIN_PT,
  PAGE_WIDTH,
  RULE_WIDTH,
  TEXT_STYLES,
  WORD_SPACING_EM,
} from './metrics';

const COLORS = {
  text: '#1a1a1a',
  muted: '#4d4d4d',
  accent: '#065f40',
  tint: '#edf4f0',
  border: '#9fa8a3',
  alert: '#8c1010',
  backdrop: '#777777',
};
const BORDER = `${BORDER_WIDTH}px solid ${COLORS.border}`;

const FONT_FACES = Object.entries(font).map(
  ([weight, {woff2Base64}]) => buildHtml`
@font-face {
  font-family: Report; font-weight: ${weight === 'bold' ? 700 : 400}; font-display: swap;
  src: url(data:font/woff2;base64,${woff2Base64});
}`,
);

const TEXT_RULES = Object.entries(TEXT_STYLES).map(
  ([name, {size, lineHeight, weight}]) => buildHtml`
.${name} {
  height: ${lineHeight}px; line-height: ${lineHeight}px;
  font-size: ${size}px; font-weight: ${weight === 'bold' ? 700 : 400};
}`,
);

/** The width of a sheet and the backdrop beside it, in the on-screen preview. */
export const VIEWPORT_WIDTH = 824;

// Ligatures would change the measured widths, and the text that a reader copies.
export const STYLE_SHEET = buildHtml`<style>${FONT_FACES}${TEXT_RULES}
@page { size: A4; margin: ${PAGE_MARGIN_PT}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html {
  color: ${COLORS.text};
  font-family: Report, "Hiragino Sans", "Noto Sans CJK JP", sans-serif;
  font-variant-ligatures: none;
  -webkit-text-size-adjust: none; text-size-adjust: none;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
p, h2 { white-space: pre; word-spacing: ${WORD_SPACING_EM}em; }
.muted, .note { color: ${COLORS.muted}; }
.section { margin-top: ${GAP}px; color: ${COLORS.accent}; }

.page { width: ${PAGE_WIDTH}px; height: ${PAGE_HEIGHT}px; background: #fff; }
.page + .page { page-break-before: always; }
main { height: ${BODY_HEIGHT}px; }
header { border-bottom: ${RULE_WIDTH}px solid ${COLORS.accent}; }
header .columns { margin-top: 0; align-items: flex-end; }
footer { margin-top: 6px; border-top: ${BORDER}; }
footer .columns { margin-top: 4px; }
.columns { display: flex; justify-content: space-between; margin-top: ${GAP}px; }
.right { text-align: right; }

.grid { width: ${PAGE_WIDTH}px; table-layout: fixed; border-collapse: collapse; }
th, td {
  padding: ${CELL_PADDING.y}px ${CELL_PADDING.x}px; border: ${BORDER};
  text-align: left; vertical-align: top;
}
th { background: ${COLORS.tint}; }
.alert { color: ${COLORS.alert}; }
td.alert { outline: 1.5px solid; outline-offset: -3px; }
.card { padding: 6px ${GAP}px; border: 1px solid ${COLORS.accent}; border-radius: 6px; }
.card.alert { border-color: ${COLORS.alert}; outline: 1px solid; outline-offset: -2px; }

.frame { display: flex; align-items: center; justify-content: center; border: ${BORDER}; }
.frame img { width: 100%; height: 100%; object-fit: contain; }
.seal img { display: block; width: 100%; object-fit: contain; }
.divider { margin: 2px 0 6px; border-top: 2px solid ${COLORS.accent}; }

@media screen {
  html { background: ${COLORS.backdrop}; }
  .page { box-sizing: content-box; margin: 16px auto; padding: ${PAGE_MARGIN_PT}pt; }
}
</style>`;
