import {useCallback, useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {useText} from '../languages/useText';
import {api} from '../store/api';
import {useListDeadlinesQuery} from '../store/deadlinesApi';
import {useGetReminderOffsetsQuery} from '../store/remindersApi';
import {useServices} from './AppContext';
import {useAppStateChange} from './useAppStateChange';
import {useToday} from './useToday';

/**
 * Returns `replanReminders()`, whose identity changes with the deadlines, the
 * stages and the language. It shares the deadlines that Home has loaded.
 */
export function useReplanReminders() {
  const {reminders} = useServices();
  const dispatch = useDispatch();
  const text = useText();
  const {currentData: deadlines} = useListDeadlinesQuery(useToday());
  const {data: offsetsByType} = useGetReminderOffsetsQuery();

  // Not a mutation, because the permission dialog would hold up every invalidation.
  return useCallback(async () => {
    if (deadlines && offsetsByType) {
      await reminders.replanReminders({deadlines, offsetsByType, text});
      dispatch(api.util.invalidateTags(['Reminder']));
    }
  }, [deadlines, dispatch, offsetsByType, reminders, text]);
}

/** Replans on launch, on a change, and in the foreground, where a new permission shows. */
export function useReminderPlanning() {
  const replanReminders = useReplanReminders();
  useEffect(() => {
    replanReminders();
  }, [replanReminders]);
  useAppStateChange(isActive => isActive && replanReminders());
}
