import {useNavigation} from '@react-navigation/native';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {isBackupDue} from '../../domain/backupSchedule';
import {useToday} from '../../hooks/useToday';
import {useText} from '../../languages/useText';
import {useGetBackupStatusQuery} from '../../store/backupApi';

/** Shows once a completed job has gone a week without a backup. */
export function BackupPrompt() {
  const {t} = useText();
  const navigation = useNavigation();
  const today = useToday();
  const {data: status} = useGetBackupStatusQuery();
  if (!status || !isBackupDue(status, today)) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon={HardDriveDownload}
        tone="warning"
        title={t('backup.promptTitle')}
        subtitle={t('backup.unsavedJobs', {count: status.unsavedJobCount})}
        onPress={() => navigation.navigate('Backup')}
      />
    </RowGroup>
  );
}
