import {getTimePart, toTimestamp} from '../../domain/dates';
import {STANDARD_STANDING_MIN, getAlarmTime} from '../../domain/disinfection';

/** Returns `mm:ss`, or `h:mm:ss` from one hour. */
export function formatElapsedTime(totalSeconds) {
  const hours = Math.floor(totalSeconds / 3600);
  const text = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${text}` : text;
}

/** Returns the elapsed part of the standard standing time, from 0 to 1. */
export function getTimerFraction(elapsedSeconds) {
  return Math.min(elapsedSeconds / (STANDARD_STANDING_MIN * 60), 1);
}

export function describeAlarm(t, timerStartedAt, elapsedSeconds) {
  return getTimerFraction(elapsedSeconds) === 1
    ? t('jobs.timer.reached', {minutes: STANDARD_STANDING_MIN})
    : t('jobs.timer.alarmAt', {
        time: getTimePart(toTimestamp(getAlarmTime(timerStartedAt))),
      });
}
