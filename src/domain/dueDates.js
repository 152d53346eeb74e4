import {countDays, shiftDays, shiftMonths} from './dates';

const DUE_SOON_DAY_COUNT = 30;

export function calculateNextDueDate(workDate) {
  return shiftDays(shiftMonths(workDate, 12), -1);
}

export function calculateRegistrationExpiry(registeredOn) {
  return shiftMonths(registeredOn, 6 * 12);
}

/** Returns null when `lastInspectedOn` is null. */
export function calculateInspectionDueDate(lastInspectedOn, cycleDays) {
  return lastInspectedOn && shiftDays(lastInspectedOn, cycleDays);
}

/** Returns null when `lastStoolTestOn` is null. */
export function calculateStoolTestDueDate(lastStoolTestOn) {
  return lastStoolTestOn && shiftMonths(lastStoolTestOn, 6);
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
