import {useEntitlementRefresh} from '../hooks/useEntitlementRefresh';
import {useFileCleanup} from '../hooks/useFileCleanup';
import {useReminderPlanning} from '../hooks/useReminders';
import {useTimerNotifications} from '../hooks/useTimerNotifications';
import {useNotificationPresses} from './useNotificationPresses';

/** Work that runs for as long as the app does. A component, so that its queries redraw nothing. */
export function BackgroundWork() {
  useEntitlementRefresh();
  useReminderPlanning();
  useTimerNotifications();
  useNotificationPresses();
  useFileCleanup();
  return null;
}
