import {parseISO} from 'date-fns/parseISO';
import {
  countDays,
  getDatePart,
  getTimePart,
  shiftDays,
  toDate,
  toTimestamp,
} from './dates';

/** Returns the timestamp of `time` (`HH:mm`) on `date` in the phone's time zone. */
export function createTimestamp(date, time) {
  return toTimestamp(parseISO(`${date}T${time}`));
}

/** Compares whole minutes, which is all that the user sees and edits. */
export function isEndBeforeStart({startAt, endAt}) {
  const toMinute = timestamp =>
    `${getDatePart(timestamp)} ${getTimePart(timestamp)}`;
  return Boolean(startAt && endAt) && toMinute(endAt) < toMinute(startAt);
}

/** Returns the job's date and times, moved to `workDate` at the same clock times. */
export function moveJobTimes(job, workDate) {
  const dayCount = countDays(job.workDate, workDate);
  const moveTimestamp = timestamp =>
    timestamp &&
    shiftDays(getDatePart(timestamp), dayCount) + timestamp.slice(10);
  return {
    workDate,
    startAt: moveTimestamp(job.startAt),
    endAt: moveTimestamp(job.endAt),
  };
}

/** A blank end becomes `now` only at the first completion of a job dated today. */
export function isNowProposedAsEnd(job, today) {
  return job.endAt === null && job.revision === 0 && job.workDate === today;
}

export function getEndAtCompletion(job, now) {
  return isNowProposedAsEnd(job, toDate(now)) ? toTimestamp(now) : job.endAt;
}
