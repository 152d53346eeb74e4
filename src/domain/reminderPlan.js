// A stage is one reminder of one deadline. A digest is one notification, which
// carries the stages of one day or, when merged, of one or four weeks.
import {countDays, shiftDays, toDate} from './dates';
import {groupBy} from './groupBy';

export const DIGEST_ID_PREFIX = 'reminder-';

// Android keeps 50 pending notifications, and the job timers use two.
const MAX_DIGEST_COUNT = 48;
const EXACT_DAY_COUNT = 21;
const REMINDER_TIME = '09:00:00';
const MIN_DELAY_MS = 60 * 1000;
// Days are numbered from a fixed Monday, so merged periods stay put between plans.
const EPOCH_DATE = '2001-01-01';

const toDayNumber = date => countDays(EPOCH_DATE, date);
const fromDayNumber = dayNumber => shiftDays(EPOCH_DATE, dayNumber);

/** Returns `[{dayNumber, stages}]` from `today` on, in order. */
function listReminderDays({deadlines, offsetsByType, deliveredKeys, today}) {
  const todayNumber = toDayNumber(today);
  const stages = [];
  for (const deadline of deadlines.filter(({dueOn}) => dueOn !== null)) {
    const dueDayNumber = toDayNumber(deadline.dueOn);
    for (const offset of offsetsByType[deadline.deadlineType]) {
      const key = `${deadline.id}/${deadline.dueOn}/${offset}`;
      const dayNumber = dueDayNumber - offset;
      if (dayNumber >= todayNumber && !deliveredKeys.has(key)) {
        stages.push({key, dayNumber, deadline});
      }
    }
  }
  return [...groupBy(stages, stage => stage.dayNumber)]
    .map(([dayNumber, dayStages]) => ({dayNumber, stages: dayStages}))
    .sort((a, b) => a.dayNumber - b.dayNumber);
}

function groupByPeriod(days, periodDayCount) {
  const getPeriodIndex = day => Math.floor(day.dayNumber / periodDayCount);
  return [...groupBy(days, getPeriodIndex).values()];
}

/**
 * Splits `days` into at most `slotCount` groups: weeks for as long as the slots
 * last, then four-week periods. Days beyond the last slot wait for a later plan.
 */
function mergeDays(days, slotCount) {
  const periods = groupByPeriod(days, 28).slice(0, slotCount);
  const groups = [];
  for (const [index, period] of periods.entries()) {
    const weeks = groupByPeriod(period, 7);
    const laterPeriodCount = periods.length - index - 1;
    if (groups.length + weeks.length + laterPeriodCount > slotCount) {
      return [...groups, ...periods.slice(index)];
    }
    groups.push(...weeks);
  }
  return groups;
}

/** Returns the days of each digest. A digest fires on its first day, so never late. */
function groupDaysIntoDigests(days) {
  const isExact = (day, index) =>
    days.length <= MAX_DIGEST_COUNT ||
    index < EXACT_DAY_COUNT ||
    day.stages.some(stage => stage.deadline.deadlineType === 'registration');
  const exactDays = days.filter(isExact);
  const otherDays = days.filter((day, index) => !isExact(day, index));
  return [
    ...exactDays.map(day => [day]),
    ...mergeDays(otherDays, MAX_DIGEST_COUNT - exactDays.length),
  ].sort((a, b) => a[0].dayNumber - b[0].dayNumber);
}

/** A second digest on one day gets its own id, so that it does not replace the first. */
function createDigestId(date, deliveredDigests) {
  const id = `${DIGEST_ID_PREFIX}${date}`;
  const {length} = deliveredDigests.filter(digest => digest.id.startsWith(id));
  return length === 0 ? id : `${id}-${length + 1}`;
}

/** An unchanged digest that is about to fire keeps its time, or each plan would postpone it. */
function chooseTimestamp({date, stageKeys, previousDigest, now}) {
  const reminderMs = new Date(`${date}T${REMINDER_TIME}`).getTime();
  const earliestMs = now.getTime() + MIN_DELAY_MS;
  if (reminderMs >= earliestMs) {
    return reminderMs;
  }
  const isAboutToFire =
    previousDigest?.timestamp <= earliestMs &&
    previousDigest.stageKeys.join() === stageKeys.join();
  return isAboutToFire ? previousDigest.timestamp : earliestMs;
}

/**
 * Returns the digests to have pending at `now`, in order:
 * `[{id, timestamp, lastDate, stageKeys, deadlines}]`. `lastDate` is the day of
 * a digest's last stage. The stages of those `previousDigests` whose time has
 * passed count as delivered, and are not planned again.
 */
export function planReminders({
  deadlines,
  offsetsByType,
  previousDigests,
  now,
}) {
  const deliveredDigests = previousDigests.filter(
    digest => digest.timestamp <= now.getTime(),
  );
  const days = listReminderDays({
    deadlines,
    offsetsByType,
    deliveredKeys: new Set(
      deliveredDigests.flatMap(digest => digest.stageKeys),
    ),
    today: toDate(now),
  });

  return groupDaysIntoDigests(days).map(digestDays => {
    const date = fromDayNumber(digestDays[0].dayNumber);
    const stages = digestDays.flatMap(day => day.stages);
    const stageKeys = stages.map(stage => stage.key);
    const id = createDigestId(date, deliveredDigests);
    const previousDigest = previousDigests.find(digest => digest.id === id);
    return {
      id,
      timestamp: chooseTimestamp({date, stageKeys, previousDigest, now}),
      lastDate: fromDayNumber(digestDays[digestDays.length - 1].dayNumber),
      stageKeys,
      deadlines: [...new Set(stages.map(stage => stage.deadline))],
    };
  });
}
