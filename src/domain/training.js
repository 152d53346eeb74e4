import {shiftDays} from './dates';

export const REQUIRED_TRAINING_MINUTES = 7 * 60;
// The window is today and the 364 days before it.
const WINDOW_SPAN_DAYS = 364;

// Whole minutes, because 0.6 + 4.1 + 2.3 is below 7 in floating point.
const toMinutes = hours => Math.round(hours * 60);

function filterCurrentTrainings(trainings, today) {
  const firstDate = shiftDays(today, -WINDOW_SPAN_DAYS);
  return trainings.filter(({date}) => date >= firstDate && date <= today);
}

/** Sums the `trainings` (`[{date, hours}]`) of the 365 days that end on `today`. */
export function sumTrainingMinutes(trainings, today) {
  return filterCurrentTrainings(trainings, today).reduce(
    (sum, {hours}) => sum + toMinutes(hours),
    0,
  );
}

/**
 * Returns the last day on which the 365-day sum is still 7 hours, or null when
 * it is already less.
 */
export function calculateTrainingDueDate(trainings, today) {
  const newestFirst = filterCurrentTrainings(trainings, today).sort((a, b) =>
    a.date < b.date ? 1 : -1,
  );
  let minuteCount = 0;
  for (const {date, hours} of newestFirst) {
    minuteCount += toMinutes(hours);
    if (minuteCount >= REQUIRED_TRAINING_MINUTES) {
      return shiftDays(date, WINDOW_SPAN_DAYS);
    }
  }
  return null;
}

/** Converts `minuteCount` to hours with at most two decimals, for display. */
export function toHours(minuteCount) {
  return Math.round((minuteCount / 60) * 100) / 100;
}
