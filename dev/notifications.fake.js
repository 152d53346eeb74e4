import {createSystemRecord} from './support/createSystemRecord';

const MAX_PENDING_COUNT = 50;

function assertSchedulable({id, timestamp, data = {}, channel}, nowMs) {
  if (typeof id !== 'string' || !channel?.id || !channel.name) {
    throw new Error('id, channel.id and channel.name must be strings');
  }
  if (typeof timestamp !== 'number' || !(timestamp > nowMs)) {
    throw new Error(`timestamp ${timestamp} is not in the future`);
  }
  for (const [key, value] of Object.entries(data)) {
    if (typeof value !== 'string') {
      throw new Error(`data.${key} is ${value}; expected a string`);
    }
  }
}

export function createFakeNotifications({storage, clock}) {
  const record = createSystemRecord(storage, 'notifications', []);
  const listeners = new Set();
  let launchData = null;

  const isPending = ({timestamp}) => timestamp > clock.getNow().getTime();

  function omitPending(ids) {
    return record
      .getValue()
      .filter(entry => !(isPending(entry) && ids.includes(entry.id)));
  }

  return {
    get deliveredNotifications() {
      return record.getValue().filter(entry => !isPending(entry));
    },

    /** Without a subscriber, the tap counts as the one that launches the app. */
    pressNotification(id) {
      const notification = record.getValue().findLast(entry => entry.id === id);
      if (!notification) {
        throw new Error(`No notification has the id ${id}`);
      }
      launchData = listeners.size === 0 ? notification.data : null;
      listeners.forEach(listener => listener(notification.data));
    },

    async scheduleNotification(notification) {
      assertSchedulable(notification, clock.getNow().getTime());
      const {id, title, body, timestamp, data = {}} = notification;
      const others = omitPending([id]);
      if (others.filter(isPending).length >= MAX_PENDING_COUNT) {
        throw new Error(`${MAX_PENDING_COUNT} notifications are pending`);
      }
      record.setValue([...others, {id, title, body, timestamp, data}]);
    },

    async cancelNotifications(ids) {
      record.setValue(omitPending(ids));
    },

    async listNotifications() {
      return record.getValue().filter(isPending);
    },

    subscribeToPress(listener) {
      listeners.add(listener);
      if (launchData) {
        Promise.resolve(launchData).then(listener);
        launchData = null;
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
