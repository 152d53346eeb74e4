import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import {Button} from '../../components/Button';
import {useConfirm} from '../../components/ConfirmProvider';
import {Header} from '../../components/Header';
import {Notice} from '../../components/Notice';
import {Screen, ScrollBody} from '../../components/Screen';
import {TaskProgress} from '../../components/TaskProgress';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useText} from '../../languages/useText';
import {RestoreIntro} from './RestoreIntro';
import {RestorePreview} from './RestorePreview';
import {RestoreResult} from './RestoreResult';
import {useFailureText} from './useFailureText';
import {useRestore} from './useRestore';

function RestoreSteps() {
  const {t, formatTimestamp} = useText();
  const confirm = useConfirm();
  const formatFailure = useFailureText();
  const {status, progress, error, candidate, ...actions} = useRestore();
  const isRunning = status === 'running';
  const isRestoring = isRunning && candidate !== null;
  const phase = progress?.phase ?? 'extracting';
  // The transaction that replaces the rows cannot be cancelled.
  const isLocked = phase === 'replacing';

  useLeaveGuard({isRunning: isRestoring, isLocked});

  async function confirmRestore() {
    const isConfirmed = await confirm({
      title: t('restore.confirmTitle'),
      message: t('restore.confirmMessage', {
        date: formatTimestamp(candidate.manifest.createdAt),
      }),
      confirmLabel: t('restore.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await actions.restoreBackup();
    }
  }

  function renderFooter() {
    if (isRestoring) {
      return (
        <TaskProgress
          title={t(`restore.phase.${phase}`)}
          message={t('backup.keepOpen')}
          fraction={progress?.fraction ?? 0}
          onCancel={isLocked ? undefined : actions.cancelTask}
        />
      );
    }
    return (
      <>
        {error && (
          <Notice
            tone="danger"
            title={t('restore.failed')}
            message={formatFailure(error)}
          />
        )}
        {candidate && error?.code !== 'backup_altered' ? (
          <Button
            icon={ArchiveRestore}
            label={t('restore.start')}
            onPress={confirmRestore}
          />
        ) : (
          <Button
            icon={FolderOpen}
            label={t(isRunning ? 'restore.opening' : 'restore.choose')}
            isBusy={isRunning}
            onPress={actions.pickBackup}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      header={<Header title={t('restore.title')} />}
      footer={renderFooter()}>
      <ScrollBody>
        {candidate ? (
          <RestorePreview
            candidate={candidate}
            isRunning={isRunning}
            onChooseAnother={actions.pickBackup}
          />
        ) : (
          <RestoreIntro />
        )}
      </ScrollBody>
    </Screen>
  );
}

export function RestoreScreen({route}) {
  const manifest = route.params?.restoredManifest;
  return manifest ? <RestoreResult manifest={manifest} /> : <RestoreSteps />;
}
