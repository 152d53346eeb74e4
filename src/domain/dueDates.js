import {countDays, shiftDays, shiftMonths} from './dates';

const DUE_SOON_DAY_COUNT = 30;

export function calculateNextDueDate(workDate) {
  return shiftDays(shiftMonths(workDate, 12), -1);
}

/** Returns `'overdue'`, `'soon'`, `'later'`, or `'unset'` when `dueOn` is null. */
export function getUrgency(dueOn, today) {
  if (dueOn === null) {
    return 'unset';
  }
  if (dueOn < today) {
    return 'overdue';
  }
  return countDays(today, dueOn) <= DUE_SOON_DAY_COUNT ? 'soon' : 'later';
}
