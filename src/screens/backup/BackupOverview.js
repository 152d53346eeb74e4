import CloudOff from 'lucide-react-native/icons/cloud-off';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card, RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {SectionTitle} from '../../components/SectionTitle';
import {isBackupDue} from '../../domain/backupSchedule';
import {getDatePart} from '../../domain/dates';
import {useToday} from '../../hooks/useToday';
import {useText} from '../../languages/useText';
import {ContentCounts} from './ContentCounts';

function LastBackupCard({status}) {
  const {t, formatDate} = useText();
  const today = useToday();
  const {lastBackupAt, unsavedJobCount} = status;
  return (
    <Card>
      <View>
        <AppText variant="secondary">{t('backup.lastBackup')}</AppText>
        <AppText variant="title">
          {lastBackupAt
            ? formatDate(getDatePart(lastBackupAt))
            : t('backup.never')}
        </AppText>
      </View>
      {unsavedJobCount > 0 && (
        <Notice
          tone={isBackupDue(status, today) ? 'warning' : 'neutral'}
          title={t('backup.unsavedJobs', {count: unsavedJobCount})}
        />
      )}
      {unsavedJobCount === 0 && lastBackupAt !== null && (
        <Notice tone="accent" title={t('backup.allSaved')} />
      )}
    </Card>
  );
}

/** The Backup screen before a file exists. Without `onExportSetAside`, its row is hidden. */
export function BackupOverview({overview, onExportSetAside}) {
  const {t, formatByteCount} = useText();
  return (
    <>
      <LastBackupCard status={overview} />
      <SectionTitle>{t('backup.contents')}</SectionTitle>
      <Card>
        <ContentCounts counts={overview.counts} />
        <AppText variant="secondary">
          {t('backup.size', {
            size: formatByteCount(overview.byteCount),
            free: formatByteCount(overview.freeByteCount),
          })}
        </AppText>
      </Card>
      <Notice icon={CloudOff} message={t('backup.onlyCopy')} />
      {overview.hasSetAsideFiles && onExportSetAside && (
        <RowGroup>
          <ListRow
            icon={LifeBuoy}
            tone="warning"
            title={t('backup.setAsideTitle')}
            subtitle={t('backup.setAsideMessage')}
            onPress={onExportSetAside}
          />
        </RowGroup>
      )}
    </>
  );
}
