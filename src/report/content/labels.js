import {getDatePart, getTimePart} from '../../domain/dates';
import {formatDecimal} from '../../domain/numbers';

/** The report number, and the revision of a corrected report. */
export function formatReportNumber({reportNumber, revision}, {t}) {
  return revision > 1
    ? t('report.document.revisedNumber', {reportNumber, revision})
    : t('report.document.number', {reportNumber});
}

export function formatIssueDate(completedAt, {t, formatDate}) {
  return t('report.document.issued', {
    date: formatDate(getDatePart(completedAt), 'document'),
  });
}

export function formatDateTime(timestamp, {t, formatDate}) {
  return timestamp
    ? `${formatDate(getDatePart(timestamp), 'document')} ${getTimePart(timestamp)}`
    : t('terms.timeUnknown');
}

/** The time alone on the work date, and with its date on any other day. */
export function formatWorkTime(timestamp, workDate, text) {
  return getDatePart(timestamp) === workDate
    ? getTimePart(timestamp)
    : formatDateTime(timestamp, text);
}

/** A blank stays blank, without its unit. */
export function formatQuantity(value, unit) {
  return value === null ? '' : `${formatDecimal(value)} ${unit}`;
}

export function formatSpecification(tank, {joinList}) {
  const capacity = formatQuantity(tank.capacityM3, 'm³');
  return joinList([tank.material, capacity, tank.dimensions].filter(Boolean));
}
