import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useConfirm} from '../components/ConfirmProvider';
import {useText} from '../languages/useText';

/**
 * Asks before the screen closes, also by Android's back button, while work
 * `isRunning` or its file `isUnsaved`. The screen stays while it `isLocked`.
 */
export function useLeaveGuard({
  isRunning,
  isUnsaved = false,
  isLocked = false,
}) {
  const {t} = useText();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const questionRef = useRef(null);

  // The work goes on behind the question, which is untrue once the state changes.
  useEffect(
    () => () => questionRef.current?.abort(),
    [isRunning, isUnsaved, isLocked],
  );

  usePreventRemove(isRunning || isUnsaved, async ({data}) => {
    if (isLocked) {
      return;
    }
    const state = isRunning ? 'running' : 'unsaved';
    questionRef.current = new AbortController();
    const mayLeave = await confirm({
      title: t(`leaveGuard.title.${state}`),
      message: t(`leaveGuard.message.${state}`),
      confirmLabel: t(`leaveGuard.confirm.${state}`),
      cancelLabel: t('leaveGuard.stay'),
      isDestructive: true,
      signal: questionRef.current.signal,
    });
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });
}
