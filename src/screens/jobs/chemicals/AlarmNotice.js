import BellOff from 'lucide-react-native/icons/bell-off';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {useAdapters} from '../../../hooks/AppContext';
import {usePermission} from '../../../hooks/usePermission';
import {useText} from '../../../languages/useText';

/** Asks for the notification permission that a running timer needs, and warns when it is refused. */
export function AlarmNotice() {
  const {t} = useText();
  const {permissions} = useAdapters();
  const permission = usePermission('notifications');
  return (
    permission !== null &&
    permission !== 'granted' && (
      <Notice
        tone="warning"
        icon={BellOff}
        message={t('jobs.timer.notificationsOff')}>
        <Button
          variant="outline"
          label={t('common.openSettings')}
          onPress={permissions.openSettings}
        />
      </Notice>
    )
  );
}
