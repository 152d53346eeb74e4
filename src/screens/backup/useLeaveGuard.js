import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useConfirm} from '../../components/ConfirmProvider';
import {useText} from '../../languages/useText';

/** Asks before the screen closes while work runs or a backup is still unsaved. */
export function useLeaveGuard({isRunning, isUnsaved = false}) {
  const {t} = useText();
  const confirm = useConfirm();
  const navigation = useNavigation();

  usePreventRemove(isRunning || isUnsaved, async ({data}) => {
    const mayLeave = await confirm({
      title: t(isRunning ? 'backup.stopTitle' : 'backup.leaveTitle'),
      message: t(isRunning ? 'backup.stopMessage' : 'backup.leaveMessage'),
      confirmLabel: t(isRunning ? 'backup.stop' : 'backup.leave'),
      cancelLabel: t('backup.stay'),
      isDestructive: true,
    });
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });
}
