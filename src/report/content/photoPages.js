import {layOutColumns} from '../layout/columns';
import {BODY_HEIGHT, GAP, PAGE_WIDTH, sumHeights} from '../layout/metrics';
import {splitIntoGroups} from '../../domain/splitIntoGroups';
import {renderLines, wrapText} from '../layout/text';
import {buildHtml} from '../markup';
import {formatDateTime} from './labels';
import {
  findComparisonEntries,
  listDefectEntries,
  listStepEntries,
} from './photoEntries';

const ROWS_PER_PAGE = 3;
const FRAME_WIDTH = 408;
const CAPTION_WIDTH = PAGE_WIDTH - FRAME_WIDTH - 18;
const COMPARISON_WIDTH = (PAGE_WIDTH - GAP) / 2;
// The line and margins of `.divider`.
const DIVIDER_HEIGHT = 10;
// Holds the longest tank name. A longer defect is in full in the Defects table.
const MAX_DESCRIPTION_LINE_COUNT = 10;

function renderFrame({title, photo}, height, {images, text: {t}}) {
  const uri = photo && images.get(photo.filePath);
  const placeholder = photo
    ? t('common.photoMissing')
    : t('report.document.noPhoto');
  const content = uri
    ? buildHtml`<img src="${uri}" alt="${title}">`
    : buildHtml`<p class="muted">${placeholder}</p>`;
  return buildHtml`<div class="frame" style="height:${height}px">${content}</div>`;
}

function wrapDescription(description, {t}) {
  const lines = wrapText(description, 'body', CAPTION_WIDTH);
  return lines.length <= MAX_DESCRIPTION_LINE_COUNT
    ? lines
    : [
        ...lines.slice(0, MAX_DESCRIPTION_LINE_COUNT - 1),
        ...wrapText(t('report.document.seeFullText'), 'muted', CAPTION_WIDTH),
      ];
}

function formatPhotoNumber({number}, {t}) {
  return t('report.document.photoNumber', {number});
}

function renderCaption({overline, title, description, photo}, text) {
  const headingLines = [
    ...wrapText(
      text.joinDetails(overline, photo && formatPhotoNumber(photo, text)),
      'muted',
      CAPTION_WIDTH,
    ),
    ...wrapText(title, 'heading', CAPTION_WIDTH),
  ];
  const detailLines = [
    ...wrapDescription(description, text),
    ...wrapText(
      photo && formatDateTime(photo.takenAt, text),
      'body',
      CAPTION_WIDTH,
    ),
  ];
  return buildHtml`${renderLines(headingLines)}<div class="divider"></div>${renderLines(detailLines)}`;
}

function layOutPhotoRow(entry, height, context) {
  return layOutColumns([
    {width: FRAME_WIDTH, height, content: renderFrame(entry, height, context)},
    {width: CAPTION_WIDTH, height, content: renderCaption(entry, context.text)},
  ]);
}

function layOutComparisonRow(entries, height, context) {
  const {text} = context;
  return layOutColumns(
    entries.map(entry => {
      const {title, photo} = entry;
      const details = text.joinDetails(
        formatPhotoNumber(photo, text),
        formatDateTime(photo.takenAt, text),
      );
      const lines = [
        ...wrapText(title, 'figure', COMPARISON_WIDTH),
        ...wrapText(details, 'muted', COMPARISON_WIDTH),
      ];
      const frameHeight = height - sumHeights(lines) - DIVIDER_HEIGHT;
      return {
        width: COMPARISON_WIDTH,
        height,
        content: buildHtml`${renderLines(lines)}<div class="divider"></div>${renderFrame(entry, frameHeight, context)}`,
      };
    }),
  );
}

/** Three rows a page: before and after side by side, each step, then the defects. */
export function layOutPhotoPages(job, header, context) {
  const {text} = context;
  const rowHeight =
    Math.floor((BODY_HEIGHT - header.height) / ROWS_PER_PAGE) - GAP;
  const comparison = findComparisonEntries(job, text);
  const rows = [
    ...(comparison
      ? [layOutComparisonRow(comparison, rowHeight, context)]
      : []),
    ...[...listStepEntries(job, text), ...listDefectEntries(job, text)].map(
      entry => layOutPhotoRow(entry, rowHeight, context),
    ),
  ];
  return splitIntoGroups(rows, ROWS_PER_PAGE).map(pageRows => [
    header,
    ...pageRows,
  ]);
}
