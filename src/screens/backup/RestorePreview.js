import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {usePushScreen} from '../../hooks/usePushScreen';
import {useText} from '../../languages/useText';
import {ArchiveCard} from './ArchiveCard';
import {CountComparison} from './CountComparison';
import {PhotoProblems} from './PhotoProblems';

/** What a picked backup would replace. Its actions are hidden while `isRunning`. */
export function RestorePreview({candidate, isRunning, onChooseAnother}) {
  const {t, formatTimestamp} = useText();
  const pushScreen = usePushScreen();
  const {fileName, byteSize, manifest, phoneCounts, newerJobCount} = candidate;
  const hasPhoneData = Object.values(phoneCounts).some(count => count > 0);
  return (
    <>
      <ArchiveCard
        title={t('restore.madeOn', {date: formatTimestamp(manifest.createdAt)})}
        fileName={fileName}
        byteSize={byteSize}
      />
      {hasPhoneData && (
        <Notice
          tone="warning"
          title={
            newerJobCount > 0 && t('restore.newerJobs', {count: newerJobCount})
          }
          message={t('restore.replaceWarning')}>
          {!isRunning && (
            <Button
              variant="outline"
              label={t('restore.backUpFirst')}
              onPress={() => pushScreen('Backup')}
            />
          )}
        </Notice>
      )}
      <PhotoProblems manifest={manifest} />
      <CountComparison
        phoneCounts={phoneCounts}
        backupCounts={manifest.counts}
      />
      {!isRunning && (
        <Button
          variant="text"
          label={t('restore.chooseAnother')}
          onPress={onChooseAnother}
        />
      )}
    </>
  );
}
