import {countDays, getDatePart} from './dates';

const PROMPT_AFTER_DAYS = 7;

/** `oldestUnsavedAt` is the earliest completion that no backup holds, or null. */
export function isBackupDue({oldestUnsavedAt}, today) {
  return (
    oldestUnsavedAt !== null &&
    countDays(getDatePart(oldestUnsavedAt), today) >= PROMPT_AFTER_DAYS
  );
}
