import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirm} from '../components/ConfirmProvider';
import {useText} from '../languages/useText';

/**
 * Asks before a changed form closes, by any route. Returns `allowLeaving`, which
 * a form calls after it has saved and before it navigates.
 */
export function useDiscardGuard(isDirty) {
  const {t} = useText();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    const mayLeave =
      isSavedRef.current ||
      (await confirm({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    isSavedRef.current = true;
  };
}
