import {evaluateChlorine} from '../../domain/chlorine';
import {DEFECT_SEVERITIES} from '../../domain/enums';
import {createTextColumn, layOutColumns} from '../layout/columns';
import {GAP, PAGE_WIDTH} from '../layout/metrics';
import {wrapText} from '../layout/text';

const VERDICTS = ['fail', 'pass', 'unjudged', 'not_measured'];
const CARD_WIDTH = (PAGE_WIDTH - 2 * GAP) / 3;
// The padding and border of `.card`.
const CARD_INSET = {x: 2 * GAP + 2, y: 14};
const CARD_TEXT_WIDTH = CARD_WIDTH - CARD_INSET.x;

function listVerdicts({waterReadings, property: {contaminationRisk}}) {
  return waterReadings
    .filter(reading => !reading.isNotApplicable)
    .map(reading =>
      reading.chlorineMgL !== null && reading.chlorineType === null
        ? 'unjudged'
        : evaluateChlorine({...reading, contaminationRisk}),
    );
}

/** Returns a text such as "2 pass" for each of `kinds` that occurs in `values`. */
function formatCounts(values, kinds, formatCount) {
  return kinds
    .filter(kind => values.includes(kind))
    .map(kind =>
      formatCount(kind, values.filter(each => each === kind).length),
    );
}

export function summarizeChlorine(jobs, {t}) {
  const verdicts = jobs.flatMap(listVerdicts);
  const counts = formatCounts(verdicts, VERDICTS, (verdict, total) =>
    t(`report.verdictTotal.${verdict}`, {total}),
  );
  return {
    phrases: counts.length > 0 ? counts : [t('terms.verdict.not_applicable')],
    isAlert: verdicts.includes('fail'),
  };
}

export function summarizeDefects(jobs, {t}) {
  const severities = jobs
    .flatMap(job => job.defects)
    .map(each => each.severity);
  const counts = formatCounts(
    severities,
    DEFECT_SEVERITIES,
    (severity, count) => t(`report.severityCount.${severity}`, {count}),
  );
  return {
    phrases: counts.length > 0 ? counts : [t('report.document.noDefects')],
    isAlert: severities.includes('urgent'),
  };
}

/** The phrases share a line when they fit, and otherwise take one each. */
function createCard(label, {phrases, isAlert}, {joinList}) {
  const wrapFigure = figure => wrapText(figure, 'figure', CARD_TEXT_WIDTH);
  const joinedLines = wrapFigure(joinList(phrases));
  const column = createTextColumn(
    [
      ...wrapText(label, 'muted', CARD_TEXT_WIDTH),
      ...(joinedLines.length === 1 ? joinedLines : phrases.flatMap(wrapFigure)),
    ],
    CARD_WIDTH,
    isAlert ? 'card alert' : 'card',
  );
  return {...column, height: column.height + CARD_INSET.y};
}

/** The three results that an owner looks for first. `jobs` share a work date. */
export function layOutSummaryCards(jobs, text) {
  const {t, formatDate} = text;
  const nextDue = {phrases: [formatDate(jobs[0].nextDueOn, 'document')]};
  return layOutColumns([
    createCard(
      t('terms.waterField.chlorineMgL'),
      summarizeChlorine(jobs, text),
      text,
    ),
    createCard(
      t('report.document.defects'),
      summarizeDefects(jobs, text),
      text,
    ),
    createCard(t('report.document.nextDue'), nextDue, text),
  ]);
}
