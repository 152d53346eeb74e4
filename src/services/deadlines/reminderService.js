import {Mutex} from 'async-mutex';
import {getDeviceState, setDeviceState} from '../../database/keyValues';
import {
  deleteDigest,
  selectDigests,
  selectOffsetsByType,
  upsertDigest,
  upsertOffsets,
} from '../../database/reminders';
import {toDate} from '../../domain/dates';
import {DIGEST_ID_PREFIX, planReminders} from '../../domain/reminderPlan';
import {OFFSETS_SCHEMA} from '../../domain/reminderStages';
import {parseInput} from '../../domain/validation';
import {createNotification} from './createNotification';

const PERMISSION_REQUESTED_KEY = 'notification_permission_requested';

const findById = (items, id) => items.find(item => item.id === id);

function isSameNotification(pending, planned) {
  return (
    pending?.timestamp === planned.timestamp &&
    pending.title === planned.title &&
    pending.body === planned.body &&
    pending.data.params === planned.data.params
  );
}

function isSameDigest(stored, planned) {
  return (
    stored?.timestamp === planned.timestamp &&
    stored.stageKeys.join() === planned.stageKeys.join()
  );
}

/** Keeps the phone's pending notifications equal to the reminder plan. */
export function createReminderService({adapters, database}) {
  const {clock, notifications, permissions} = adapters;
  const queue = new Mutex();
  let latestRequest = null;
  let failureMessage = null;

  const isPermitted = async () =>
    (await permissions.checkPermission('notifications')) === 'granted';

  /** The phone's dialog appears once, when there first is a date to remind of. */
  async function resolvePermission(deadlines) {
    if (await isPermitted()) {
      return true;
    }
    const shouldRequest =
      deadlines.some(deadline => deadline.dueOn !== null) &&
      !(await getDeviceState(database, PERMISSION_REQUESTED_KEY));
    if (!shouldRequest) {
      return false;
    }
    const status = await permissions.requestPermission('notifications');
    await setDeviceState(database, PERMISSION_REQUESTED_KEY, true);
    return status === 'granted';
  }

  async function listPendingReminders() {
    const pending = await notifications.listNotifications();
    return pending
      .filter(({id}) => id.startsWith(DIGEST_ID_PREFIX))
      .sort((a, b) => a.timestamp - b.timestamp);
  }

  async function removeObsoleteDigests({digests, stored, pending, now}) {
    // Android can deliver late, so a notification whose time has passed stays.
    const isDropped = ({id, timestamp}) =>
      timestamp > now.getTime() && !findById(digests, id);
    const droppedIds = pending.filter(isDropped).map(({id}) => id);
    if (droppedIds.length > 0) {
      await notifications.cancelNotifications(droppedIds);
    }
    const today = toDate(now);
    for (const digest of stored) {
      if (isDropped(digest) || digest.lastDate < today) {
        await deleteDigest(database, digest.id);
      }
    }
  }

  async function applyPlan({deadlines, offsetsByType, text}) {
    const hasPermission = await resolvePermission(deadlines);
    const stored = await selectDigests(database);
    const pending = await listPendingReminders();
    const now = clock.getNow();
    const digests = hasPermission
      ? planReminders({deadlines, offsetsByType, previousDigests: stored, now})
      : [];

    await removeObsoleteDigests({digests, stored, pending, now});
    for (const digest of digests) {
      const notification = createNotification(digest, text);
      if (!isSameNotification(findById(pending, digest.id), notification)) {
        await notifications.scheduleNotification(notification);
      }
      // Stored after scheduling, so a failure never marks a stage as delivered.
      if (!isSameDigest(findById(stored, digest.id), digest)) {
        await upsertDigest(database, digest);
      }
    }
  }

  return {
    getOffsetsByType: () => selectOffsetsByType(database),

    saveOffsets: async (deadlineType, offsets) =>
      upsertOffsets(
        database,
        deadlineType,
        parseInput(OFFSETS_SCHEMA, offsets),
      ),

    /**
     * `request` is `{deadlines, offsetsByType, text}`. Calls run one at a time,
     * and a waiting call yields to a newer one. `getStatus` reports a failure.
     */
    replanReminders(request) {
      latestRequest = request;
      return queue.runExclusive(async () => {
        if (request !== latestRequest) {
          return;
        }
        try {
          await applyPlan(request);
          failureMessage = null;
        } catch (error) {
          failureMessage = error.message;
        }
      });
    },

    /** `isDenied` is true only after the user has been asked. */
    getStatus: async () => ({
      isDenied:
        Boolean(await getDeviceState(database, PERMISSION_REQUESTED_KEY)) &&
        !(await isPermitted()),
      failureMessage,
    }),

    listPendingReminders,
  };
}
