import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import ImageOff from 'lucide-react-native/icons/image-off';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import {AppText} from '../../components/AppText';
import {RowGroup} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {SectionTitle} from '../../components/SectionTitle';
import {usePushScreen} from '../../hooks/usePushScreen';
import {useText} from '../../languages/useText';
import {ArchiveCard} from './ArchiveCard';
import {PhotoProblems} from './PhotoProblems';

const MAX_LISTED_JOB_COUNT = 20;

function AffectedJobs({jobs}) {
  const {t, formatDate, joinDetails} = useText();
  const pushScreen = usePushScreen();
  const unlistedCount = jobs.length - MAX_LISTED_JOB_COUNT;
  return (
    <>
      <SectionTitle>{t('backup.affectedJobs')}</SectionTitle>
      <RowGroup>
        {jobs.slice(0, MAX_LISTED_JOB_COUNT).map(job => (
          <ListRow
            key={job.id}
            icon={ImageOff}
            tone="warning"
            title={job.propertyName}
            subtitle={joinDetails(
              formatDate(job.workDate),
              t('common.photoCount', {count: job.photoCount}),
            )}
            onPress={() =>
              pushScreen('JobWorkspace', {jobId: job.id, segment: 'steps'})
            }
          />
        ))}
      </RowGroup>
      {unlistedCount > 0 && (
        <AppText variant="secondary">
          {t('backup.moreJobs', {count: unlistedCount})}
        </AppText>
      )}
    </>
  );
}

/** `delivery` is `'save'` or `'share'` once the file has left the app. */
export function BackupResult({backup, delivery}) {
  const {t, joinDetails} = useText();
  const {file, byteSize, manifest, affectedJobs} = backup;
  return (
    <>
      {delivery ? (
        <EmptyState
          icon={CircleCheck}
          title={t('backup.deliveredTitle')}
          message={t(`backup.deliveredMessage.${delivery}`)}
        />
      ) : (
        <EmptyState
          icon={Download}
          title={t('backup.readyTitle')}
          message={t('backup.readyMessage')}
        />
      )}
      <PhotoProblems manifest={manifest} />
      <ArchiveCard
        title={joinDetails(
          t('backup.jobCount', {count: manifest.counts.jobs}),
          t('common.photoCount', {
            count: manifest.counts.photos - manifest.missingPhotos.length,
          }),
        )}
        fileName={file.fileName}
        byteSize={byteSize}
      />
      {affectedJobs.length > 0 && <AffectedJobs jobs={affectedJobs} />}
    </>
  );
}

export function SetAsideResult({archive: {file, byteSize}}) {
  const {t} = useText();
  return (
    <>
      <EmptyState
        icon={LifeBuoy}
        tone="warning"
        title={t('backup.setAsideReady')}
        message={t('backup.setAsideReadyMessage')}
      />
      <ArchiveCard
        title={t('backup.setAsideMessage')}
        fileName={file.fileName}
        byteSize={byteSize}
      />
    </>
  );
}
