import {createTextColumn, layOutColumns} from '../layout/columns';
import {GAP, PAGE_WIDTH, RULE_WIDTH} from '../layout/metrics';
import {wrapText} from '../layout/text';
import {buildHtml} from '../markup';

const RULE_MARGIN = 5;
const SEAL_SIZE = 60;
const ADDRESSEE_WIDTH = 330;
const ISSUER_WIDTH = PAGE_WIDTH - ADDRESSEE_WIDTH - SEAL_SIZE - 2 * GAP;

function layOutHeader({title, titleStyle, titleWidth, details}) {
  const detailWidth = PAGE_WIDTH - titleWidth;
  const {height, content} = layOutColumns([
    createTextColumn(wrapText(title, titleStyle, titleWidth), titleWidth),
    createTextColumn(
      details.flatMap(detail => wrapText(detail, 'muted', detailWidth)),
      detailWidth,
      'right',
    ),
  ]);
  // A header starts its page, so it has no gap above it.
  return {
    height: height - GAP + RULE_MARGIN + RULE_WIDTH,
    content: buildHtml`<header style="padding-bottom:${RULE_MARGIN}px">${content}</header>`,
  };
}

export function layOutTitleHeader(title, details) {
  return layOutHeader({title, titleStyle: 'title', titleWidth: 460, details});
}

/** The header of every page after the first. */
export function layOutRunningHeader(title, detail) {
  return layOutHeader({
    title,
    titleStyle: 'heading',
    titleWidth: 280,
    details: [detail],
  });
}

function createSealColumn(sealUri, {t}) {
  return {
    width: SEAL_SIZE,
    height: SEAL_SIZE,
    className: 'seal',
    content: sealUri
      ? buildHtml`<img src="${sealUri}" alt="${t('report.document.seal')}" height="${SEAL_SIZE}">`
      : buildHtml`<div class="frame" style="height:${SEAL_SIZE}px"><p class="note">${t('report.document.seal')}</p></div>`,
  };
}

/** The addressee, and the issuer with its seal or a box to stamp. */
export function layOutParties({client, firm, registration}, images, text) {
  const {t} = text;
  const addresseeLines = [
    ...wrapText(t('report.document.to'), 'muted', ADDRESSEE_WIDTH),
    ...wrapText(
      t('report.document.addressee', {name: client.name}),
      'heading',
      ADDRESSEE_WIDTH,
    ),
  ];
  const issuerLines = [
    ...wrapText(firm?.name, 'strong', ISSUER_WIDTH),
    ...[
      firm?.address,
      firm?.phone && t('report.document.phone', {phone: firm.phone}),
      registration &&
        t('report.document.registration', {number: registration.number}),
    ].flatMap(detail => wrapText(detail, 'body', ISSUER_WIDTH)),
  ];
  return layOutColumns([
    createTextColumn(addresseeLines, ADDRESSEE_WIDTH),
    createTextColumn(issuerLines, ISSUER_WIDTH, 'right'),
    createSealColumn(images.get(firm?.sealPath), text),
  ]);
}
