import {isValidDate, toTimestamp} from './dates';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d:[0-5]\d$/;
const OFFSET_PATTERN = /^([+-]\d{2}):?(\d{2})$/;
const PICKER_PATTERN = /^(.{10})T(.{8})(?:\.\d+)?(.*)$/;

/** Returns null for an invalid `date` or `time`, and omits an invalid `offset`. */
function joinTimestamp(date, time, offset = '') {
  if (!isValidDate(date) || !TIME_PATTERN.test(time)) {
    return null;
  }
  const offsetParts = offset.match(OFFSET_PATTERN)?.slice(1) ?? [];
  return `${date}T${time}${offsetParts.join(':')}`;
}

/** Converts EXIF's `2027:01:10 09:30:00` and `+09:00` to a timestamp, or null. */
export function parseExifTime(dateTime = '', offset) {
  const [date, time] = dateTime.split(' ');
  return joinTimestamp(date.replaceAll(':', '-'), time, offset);
}

/** Converts the picker's `2027-01-10T09:30:00.000+0900` to a timestamp, or null. */
export function parsePickerTime(text) {
  const [, date, time, offset] = text?.match(PICKER_PATTERN) ?? [];
  const timestamp = joinTimestamp(date, time, offset);
  // UTC is not the local time of the event; the phone's zone is the best estimate.
  return timestamp && offset === 'Z' ? toTimestamp(new Date(text)) : timestamp;
}
