import {layOutJobPages} from './jobPages';
import {createTextColumn, layOutColumns} from './layout/columns';
import {PAGE_WIDTH} from './layout/metrics';
import {STYLE_SHEET, VIEWPORT_WIDTH} from './layout/styleSheet';
import {wrapParagraphs, wrapText} from './layout/text';
import {buildHtml} from './markup';
import {layOutVisitPages} from './visitPages';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";
const PAGE_NUMBER_WIDTH = 70;
const DISCLAIMER_WIDTH = PAGE_WIDTH - PAGE_NUMBER_WIDTH;

function renderPage(blocks, pageLabel, {t}) {
  const footer = layOutColumns([
    createTextColumn(
      wrapParagraphs(t('report.document.disclaimer'), 'note', DISCLAIMER_WIDTH),
      DISCLAIMER_WIDTH,
    ),
    createTextColumn(
      wrapText(pageLabel, 'note', PAGE_NUMBER_WIDTH),
      PAGE_NUMBER_WIDTH,
      'right',
    ),
  ]);
  return buildHtml`<section class="page"><main>${blocks.map(block => block.content)}</main><footer>${footer.content}</footer></section>`;
}

/** Returns the paths of the stored images that the report of `jobs` prints. */
export function listImagePaths(jobs) {
  const paths = jobs.flatMap(({firm, photos, defects}) => [
    firm?.sealPath,
    ...photos.map(photo => photo.filePath),
    ...defects.map(defect => defect.photoPath),
  ]);
  return [...new Set(paths.filter(Boolean))];
}

/**
 * Returns `{html, pageCount}` for one completed job, or for the jobs of a visit.
 * `images` maps image paths to data URIs; a path without one prints a placeholder.
 * `text` holds `t`, `language` and the functions of `createFormats`.
 */
export function renderReport({jobs, images, text}) {
  const context = {images, text};
  const pages =
    jobs.length === 1
      ? layOutJobPages(jobs[0], context)
      : layOutVisitPages(jobs, context);
  const {html} = buildHtml`<!DOCTYPE html>
<html lang="${text.language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=${VIEWPORT_WIDTH}">
<title>${text.joinDetails(text.t('report.document.title'), jobs[0].property.name)}</title>
${STYLE_SHEET}
</head>
<body>${pages.map((blocks, index) => renderPage(blocks, `${index + 1} / ${pages.length}`, text))}</body>
</html>`;
  return {html, pageCount: pages.length};
}
