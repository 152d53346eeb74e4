import notifee, {EventType} from '@notifee/react-native';
import {Platform} from 'react-native';

/**
 * Registers notifee's foreground and background handlers and returns
 * `subscribeToPress`. Must run while the bundle loads: Android delivers a
 * background event before any component mounts. The latest press is buffered
 * until a listener exists.
 */
export function listenForPresses() {
  const listeners = new Set();
  let bufferedNotification = null;
  let previousPress = null;

  function deliverNotification(notification) {
    bufferedNotification = listeners.size === 0 ? notification : null;
    listeners.forEach(listener => listener(notification.data ?? {}));
  }

  // Android can report one press both as an event and as the initial
  // notification, in either order.
  function handlePress(notification, source) {
    const isDuplicate =
      previousPress?.id === notification.id && previousPress.source !== source;
    previousPress = isDuplicate ? null : {id: notification.id, source};
    if (!isDuplicate) {
      deliverNotification(notification);
    }
  }

  async function handleEvent({type, detail}) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification, 'event');
    }
  }

  async function readInitialNotification() {
    const initial = await notifee.getInitialNotification();
    if (initial) {
      handlePress(initial.notification, 'initial');
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return function subscribeToPress(listener) {
    listeners.add(listener);
    if (bufferedNotification) {
      deliverNotification(bufferedNotification);
    }
    // iOS reports the launching press as an event.
    if (Platform.OS === 'android') {
      readInitialNotification().catch(console.warn);
    }
    return () => {
      listeners.delete(listener);
    };
  };
}
