// A date is `YYYY-MM-DD` text. A timestamp is ISO 8601 text in the local time
// of its event, with the UTC offset where known. Neither passes through UTC, so
// both read the same in every time zone.
import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {formatISO} from 'date-fns/formatISO';
import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const DAY_MS = 24 * 60 * 60 * 1000;

export function isValidDate(text) {
  return DATE_PATTERN.test(text) && isValid(parseISO(text));
}

/** Returns local midnight of `date` as a `Date`. */
export function parseDate(date) {
  // Without an offset this is local time. It is much faster than parseISO.
  return new Date(`${date}T00:00:00`);
}

export function toDate(instant) {
  return formatISO(instant, {representation: 'date'});
}

export function toTimestamp(instant) {
  return formatISO(instant);
}

export function getDatePart(timestamp) {
  return timestamp.slice(0, 10);
}

/** Returns `HH:mm`. */
export function getTimePart(timestamp) {
  return timestamp.slice(11, 16);
}

export function shiftDays(date, dayCount) {
  return toDate(addDays(parseDate(date), dayCount));
}

/** A day that the target month lacks becomes that month's last day. */
export function shiftMonths(date, monthCount) {
  return toDate(addMonths(parseDate(date), monthCount));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDays(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
