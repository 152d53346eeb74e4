import BellOff from 'lucide-react-native/icons/bell-off';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {useAdapters} from '../../hooks/AppContext';
import {useReplanReminders} from '../../hooks/useReminders';
import {useText} from '../../languages/useText';
import {useGetReminderStatusQuery} from '../../store/remindersApi';

function FailureNotice({message}) {
  const {t} = useText();
  const replanReminders = useReplanReminders();
  return (
    <Notice tone="danger" title={t('reminders.failedTitle')} message={message}>
      <Button
        variant="outline"
        label={t('common.retry')}
        onPress={replanReminders}
      />
    </Notice>
  );
}

/** Says why reminders cannot fire. Shows nothing while they can. */
export function ReminderNotice() {
  const {t} = useText();
  const {permissions} = useAdapters();
  const {data: status} = useGetReminderStatusQuery();
  if (status?.isDenied) {
    return (
      <Notice
        tone="warning"
        icon={BellOff}
        title={t('reminders.deniedTitle')}
        message={t('reminders.deniedMessage')}>
        <Button
          variant="outline"
          label={t('common.openSettings')}
          onPress={permissions.openSettings}
        />
      </Notice>
    );
  }
  return status?.failureMessage ? (
    <FailureNotice message={status.failureMessage} />
  ) : null;
}
