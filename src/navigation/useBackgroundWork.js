import {useEntitlementRefresh} from '../hooks/useEntitlementRefresh';
import {useReminderPlanning} from '../hooks/useReminders';
import {useNotificationPresses} from './useNotificationPresses';

/** Work that runs for as long as the app does, whichever screen shows. */
export function useBackgroundWork() {
  useEntitlementRefresh();
  useReminderPlanning();
  useNotificationPresses();
}
