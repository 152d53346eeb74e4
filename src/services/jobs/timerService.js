import {Mutex} from 'async-mutex';
import {selectRunningTimers} from '../../database/jobEntries';
import {getAlarmTime} from '../../domain/disinfection';

const ID_PREFIX = 'timer-';
// Deadline reminders take the other 48 of Android's 50 pending notifications.
const MAX_PENDING_COUNT = 2;

export function createTimerService({adapters, database}) {
  const {clock, notifications} = adapters;
  const syncLock = new Mutex();
  const getNotificationId = timer => `${ID_PREFIX}${timer.useId}`;

  async function syncNotifications(createContent) {
    const timers = (await selectRunningTimers(database))
      .filter(timer => getAlarmTime(timer.timerStartedAt) > clock.getNow())
      .slice(0, MAX_PENDING_COUNT);
    const expectedIds = timers.map(getNotificationId);
    const staleIds = (await notifications.listNotifications())
      .map(({id}) => id)
      .filter(id => id.startsWith(ID_PREFIX) && !expectedIds.includes(id));
    if (staleIds.length > 0) {
      await notifications.cancelNotifications(staleIds);
    }
    for (const timer of timers) {
      await notifications.scheduleNotification({
        ...createContent(timer),
        id: getNotificationId(timer),
        timestamp: getAlarmTime(timer.timerStartedAt).getTime(),
        data: {
          route: 'JobWorkspace',
          params: JSON.stringify({jobId: timer.jobId, segment: 'chemicals'}),
        },
      });
    }
  }

  return {
    listRunningTimers: () => selectRunningTimers(database),

    /**
     * Makes the pending timer notifications match the next alarms.
     * `createContent(timer)` returns `{title, body, channel}`.
     */
    syncNotifications: createContent =>
      syncLock.runExclusive(() => syncNotifications(createContent)),
  };
}
