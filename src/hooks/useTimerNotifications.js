import {useEffect, useEffectEvent} from 'react';
import {showErrorToast} from '../components/Toasts';
import {STANDARD_STANDING_MIN} from '../domain/disinfection';
import {useText} from '../languages/useText';
import {useListRunningTimersQuery} from '../store/jobsApi';
import {useServices} from './AppContext';
import {useAppStateChange} from './useAppStateChange';

/** Keeps a notification pending for each running disinfection timer. */
export function useTimerNotifications() {
  const {t, language, formatJobTank, joinDetails} = useText();
  const {timers} = useServices();
  const {data: runningTimers} = useListRunningTimersQuery();

  const createContent = timer => ({
    title: t('jobs.timer.notificationTitle', {
      stage: t(`terms.stage.${timer.stage}`),
      minutes: STANDARD_STANDING_MIN,
    }),
    body: joinDetails(timer.propertyName, formatJobTank(timer)),
    channel: {id: 'timers', name: t('jobs.timer.channelName')},
  });

  function syncNotifications() {
    timers.syncNotifications(createContent).catch(() => {
      // Without a running timer, the user is not waiting for an alarm.
      if (runningTimers?.length > 0) {
        showErrorToast(t('jobs.timer.alarmFailed'));
      }
    });
  }

  const syncLatestTimers = useEffectEvent(syncNotifications);
  useAppStateChange(isActive => isActive && syncNotifications());
  useEffect(() => {
    if (runningTimers) {
      syncLatestTimers();
    }
  }, [runningTimers, language]);
}
