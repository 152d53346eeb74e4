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

/** True when completing a started job `today` would leave its start or end blank. */
export function hasBlankTime(job, today) {
  return (
    job.status !== 'draft' &&
    job.workDate <= today &&
    !(job.startAt && (job.endAt || isNowProposedAsEnd(job, today)))
  );
}

/**
 * A blank start becomes `now` at the first entry on the work date. An earlier entry,
 * such as the outage notice, does not start the work.
 */
export function getStartAtEntry(job, now) {
  const startAt = toTimestamp(now);
  const isFirstEntry =
    job.status === 'draft' || getDatePart(job.updatedAt) < job.workDate;
  const isStartingNow =
    isFirstEntry &&
    job.workDate === toDate(now) &&
    !isEndBeforeStart({startAt, endAt: job.endAt});
  return job.startAt ?? (isStartingNow ? startAt : null);
}

export function getEndAtCompletion(job, now) {
  return isNowProposedAsEnd(job, toDate(now)) ? toTimestamp(now) : job.endAt;
}
