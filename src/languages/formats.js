import {format} from 'date-fns/format';
import {ja} from 'date-fns/locale/ja';
import {countDays, getDatePart, getTimePart, parseDate} from '../domain/dates';
import {decodeIssue} from '../domain/validation';

const DATE_LOCALES = {ja};
const BYTE_UNITS = ['KB', 'MB', 'GB'];

/** Returns the functions that turn values into text in `language`. */
export function createFormats(t, language) {
  /** `style` is `'full'`, `'compact'`, `'short'`, `'weekday'` or `'month'`. */
  function formatDate(date, style = 'full') {
    return format(parseDate(date), t(`dateFormats.${style}`), {
      locale: DATE_LOCALES[language],
    });
  }

  function formatTank({kind, name}) {
    const kindLabel = t(`terms.tankKind.${kind}`);
    const hasKindInName = name?.toLowerCase().includes(kindLabel.toLowerCase());
    return hasKindInName ? name : [kindLabel, name].filter(Boolean).join(' ');
  }

  return {
    formatDate,

    /** Omits the year when it is that of `today`. */
    formatNearDate: (date, today) =>
      formatDate(
        date,
        date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'full',
      ),

    formatTimestamp: timestamp =>
      timestamp
        ? t('common.dateTime', {
            date: formatDate(getDatePart(timestamp)),
            time: getTimePart(timestamp),
          })
        : t('terms.timeUnknown'),

    formatTimeLeft(dueOn, today) {
      const count = countDays(today, dueOn);
      if (count === 0) {
        return t('common.dueToday');
      }
      return count > 0
        ? t('common.daysLeft', {count})
        : t('common.daysLate', {count: -count});
    },

    formatTank,

    /** Takes a row that names its tank, such as a job summary. */
    formatJobTank: ({tankKind, tankName}) =>
      formatTank({kind: tankKind, name: tankName}),

    formatCapacity: capacityM3 => capacityM3 && `${capacityM3} m³`,

    formatByteCount(byteCount) {
      const index = BYTE_UNITS.findLastIndex(
        (unit, power) => power === 0 || byteCount >= 1000 ** (power + 1),
      );
      const amount = byteCount / 1000 ** (index + 1);
      return `${amount.toFixed(index === 0 ? 0 : 1)} ${BYTE_UNITS[index]}`;
    },

    /** Takes an `AppError` or any other error. */
    formatError: error =>
      error.name === 'AppError'
        ? t(`errors.${error.code}`, {replace: error.details})
        : t('errors.unexpected', {message: error.message}),

    /** Takes the message of a schema issue. */
    formatIssue(message) {
      const {code, details} = decodeIssue(message);
      return t(`errors.${code}`, {replace: details});
    },

    /** Joins the parts of a subtitle, leaving out blanks. */
    joinDetails: (...parts) =>
      parts.filter(Boolean).join(t('common.separator')),

    /** Keeps a short phrase, such as a date, on one line. */
    preventWrap: phrase => phrase.replaceAll(' ', '\u00A0'),

    joinList: items => items.join(t('common.listSeparator')),
  };
}
