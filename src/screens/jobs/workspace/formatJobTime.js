import {getDatePart, getTimePart} from '../../../domain/dates';

/** Returns the time of `timestamp`, with its date when that is not `workDate`. */
export function formatJobTime(timestamp, workDate, {t, formatNearDate}) {
  const date = getDatePart(timestamp);
  const time = getTimePart(timestamp);
  return date === workDate
    ? time
    : t('common.dateTime', {date: formatNearDate(date, workDate), time});
}
