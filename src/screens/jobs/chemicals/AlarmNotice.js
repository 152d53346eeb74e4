import BellOff from 'lucide-react-native/icons/bell-off';
import {useEffect, useState} from 'react';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {useAdapters} from '../../../hooks/AppContext';
import {useAppStateChange} from '../../../hooks/useAppStateChange';
import {useText} from '../../../languages/useText';

/** Asks for the notification permission that a running timer needs, and warns when it is refused. */
export function AlarmNotice() {
  const {t} = useText();
  const {permissions} = useAdapters();
  const [permission, setPermission] = useState('granted');

  useEffect(() => {
    permissions
      .requestPermission('notifications')
      .then(setPermission, () => setPermission('denied'));
  }, [permissions]);
  useAppStateChange(isActive => {
    if (isActive) {
      permissions
        .checkPermission('notifications')
        .then(setPermission, () => setPermission('denied'));
    }
  });

  return (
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
