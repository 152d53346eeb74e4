import notifee, {
  AlarmType,
  AndroidStyle,
  TriggerType,
} from '@notifee/react-native';

import {listenForPresses} from './notificationPresses';

const ANDROID_APPEARANCE = {smallIcon: 'ic_notification', color: '#25C088'};

async function scheduleNotification({
  id,
  title,
  body,
  timestamp,
  data,
  channel,
}) {
  await notifee.createChannel({...channel, sound: 'default'});
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data,
      android: {
        ...ANDROID_APPEARANCE,
        channelId: channel.id,
        pressAction: {id: 'default'},
        style: {type: AndroidStyle.BIGTEXT, text: body},
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // An exact alarm type schedules nothing without SCHEDULE_EXACT_ALARM.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

async function listNotifications() {
  const entries = await notifee.getTriggerNotifications();
  return entries.map(({notification, trigger}) => ({
    id: notification.id,
    title: notification.title,
    body: notification.body,
    timestamp: Number(trigger.timestamp),
    data: notification.data ?? {},
  }));
}

export function createNotifications() {
  return {
    scheduleNotification,
    listNotifications,
    cancelNotifications: ids => notifee.cancelTriggerNotifications(ids),
    subscribeToPress: listenForPresses(),
  };
}
