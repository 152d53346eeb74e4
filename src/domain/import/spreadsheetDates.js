import {AppError} from '../AppError';
import {isValidDate, shiftDays} from '../dates';

const ERAS = [
  {names: ['令和', '令', 'r'], firstDate: '2019-05-01', lastDate: '9999-12-31'},
  {names: ['平成', '平', 'h'], firstDate: '1989-01-08', lastDate: '2019-04-30'},
  {names: ['昭和', '昭', 's'], firstDate: '1926-12-25', lastDate: '1989-01-07'},
];
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const EXCEL_EPOCH = '1899-12-30';
// Excel shows an empty date formula as a day in 1899 or 1900.
const EARLIEST_DATE = '1926-12-25';

const TIME_PATTERN =
  /[ t]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)? ?([ap]m|z|[+-]\d{2}:?\d{2})?$/;
const WEEKDAY_PATTERN =
  /\((.|.曜日?|[a-z]{3})\)|[月火水木金土日]曜日?|^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ERA_PATTERN = /^([令和平成昭rhs]{1,2})\.? ?(元|\d{1,2})(.+)$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const SERIAL_PATTERN = /^[2-6]\d{4}(\.\d+)?$/;
const ORDINAL_PATTERN = /(\d)(st|nd|rd|th)/;
const SEPARATOR_PATTERN = /[\s,./年月日‐−ー-]+/;

function createDate(year, month, day) {
  const padNumber = number => String(number).padStart(2, '0');
  const date = `${year}-${padNumber(month)}-${padNumber(day)}`;
  if (!isValidDate(date) || date < EARLIEST_DATE) {
    throw new AppError('invalid_date');
  }
  return date;
}

const splitParts = text => text.split(SEPARATOR_PATTERN).filter(Boolean);
const isNumeric = text => /^\d+$/.test(text);

function parseEraDate([, eraName, yearText, monthDayText]) {
  const parts = splitParts(monthDayText);
  const era = ERAS.find(({names}) => names.includes(eraName));
  if (!era || parts.length !== 2 || !parts.every(isNumeric)) {
    throw new AppError('unreadable_date');
  }
  const eraYear = yearText === '元' ? 1 : Number(yearText);
  const firstYear = Number(era.firstDate.slice(0, 4));
  const date = createDate(firstYear + eraYear - 1, ...parts);
  if (date < era.firstDate || date > era.lastDate) {
    throw new AppError('invalid_date');
  }
  return date;
}

/** Returns 1 to 12, or 0 for text that is no month name or abbreviation. */
function findMonthNumber(text) {
  const isNamed = name => text.length >= 3 && name.startsWith(text);
  return MONTH_NAMES.findIndex(isNamed) + 1;
}

function parseDateParts(parts) {
  const numbers = parts.filter(isNumeric);
  const namedMonth = parts.map(findMonthNumber).find(Boolean);
  if (parts.length !== 3 || numbers.length !== (namedMonth ? 2 : 3)) {
    throw new AppError('unreadable_date');
  }
  const isYearFirst = numbers[0].length === 4;
  const year = isYearFirst ? numbers.shift() : numbers.pop();
  const [first, second] = numbers.map(Number);
  // A two-digit year may count from 2000 or from an era, and may come first or last.
  if (year.length !== 4) {
    throw new AppError('ambiguous_date');
  }
  if (namedMonth) {
    return createDate(year, namedMonth, first);
  }
  if (isYearFirst || first === second || second > 12) {
    return createDate(year, first, second);
  }
  if (first > 12) {
    return createDate(year, second, first);
  }
  throw new AppError('ambiguous_date');
}

/** Returns the date that `text` (in NFKC and lower case) names, or throws an `AppError`. */
export function parseSpreadsheetDate(text) {
  const dateText = text
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1')
    .trim();
  if (SERIAL_PATTERN.test(dateText)) {
    return shiftDays(EXCEL_EPOCH, Math.floor(Number(dateText)));
  }
  const eraMatch = ERA_PATTERN.exec(dateText);
  if (eraMatch) {
    return parseEraDate(eraMatch);
  }
  return parseDateParts(
    COMPACT_PATTERN.exec(dateText)?.slice(1) ?? splitParts(dateText),
  );
}
