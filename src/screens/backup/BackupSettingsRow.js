import {useNavigation} from '@react-navigation/native';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import {ListRow} from '../../components/ListRow';
import {isBackupDue} from '../../domain/backupSchedule';
import {getDatePart} from '../../domain/dates';
import {useToday} from '../../hooks/useToday';
import {useText} from '../../languages/useText';
import {useGetBackupStatusQuery} from '../../store/backupApi';

export function BackupSettingsRow() {
  const {t, formatDate} = useText();
  const navigation = useNavigation();
  const today = useToday();
  const {data: status} = useGetBackupStatusQuery();
  const isDue = status !== undefined && isBackupDue(status, today);
  const describeStatus = ({lastBackupAt}) =>
    lastBackupAt
      ? t('backup.lastBackupOn', {date: formatDate(getDatePart(lastBackupAt))})
      : t('backup.never');
  return (
    <ListRow
      icon={HardDriveDownload}
      tone={isDue ? 'warning' : 'accent'}
      title={t('backup.title')}
      subtitle={status && describeStatus(status)}
      badge={isDue ? {label: t('backup.due'), tone: 'warning'} : undefined}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
