import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import {useState} from 'react';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {Notice} from '../../components/Notice';
import {QueryView} from '../../components/QueryView';
import {Screen, ScrollBody} from '../../components/Screen';
import {TaskProgress} from '../../components/TaskProgress';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useTask} from '../../hooks/useTask';
import {useText} from '../../languages/useText';
import {
  useGetBackupOverviewQuery,
  useRecordBackupDeliveryMutation,
} from '../../store/backupApi';
import {FileActions} from '../shared/FileActions';
import {BackupOverview} from './BackupOverview';
import {BackupResult, SetAsideResult} from './BackupResult';
import {useFailureText} from './useFailureText';

const createBackup = (services, task) => services.backup.createBackup(task);
const exportSetAsideFiles = (services, task) =>
  services.recovery.exportSetAsideFiles(task);

export function BackupScreen({navigation}) {
  const {t} = useText();
  const formatFailure = useFailureText();
  const overviewQuery = useGetBackupOverviewQuery();
  const [recordDelivery] = useRecordBackupDeliveryMutation();
  const {status, progress, result, error, runTask, cancelTask} = useTask();
  const [delivery, setDelivery] = useState(null);
  const isRunning = status === 'running';
  const backup = result?.manifest ? result : null;

  useLeaveGuard({isRunning, isUnsaved: backup !== null && !delivery});

  async function completeBackup(action) {
    await recordDelivery(backup.manifest.createdAt);
    setDelivery(action);
  }

  function renderFooter() {
    if (isRunning) {
      return (
        <TaskProgress
          title={t(`backup.phase.${progress?.phase ?? 'records'}`)}
          message={t('backup.keepOpen')}
          fraction={progress?.fraction ?? 0}
          onCancel={cancelTask}
        />
      );
    }
    if (result) {
      return (
        <>
          <FileActions
            file={result.file}
            primaryAction="save"
            onDelivered={backup ? completeBackup : undefined}
          />
          {delivery && (
            <Button
              variant="text"
              label={t('common.close')}
              onPress={navigation.goBack}
            />
          )}
        </>
      );
    }
    return (
      <>
        {error && (
          <Notice
            tone="danger"
            title={t('backup.failed')}
            message={formatFailure(error)}
          />
        )}
        <Button
          icon={HardDriveDownload}
          label={t('backup.create')}
          onPress={() => runTask(createBackup)}
        />
      </>
    );
  }

  return (
    <Screen
      header={<Header title={t('backup.title')} />}
      footer={renderFooter()}>
      {result ? (
        <ScrollBody>
          {backup ? (
            <BackupResult backup={backup} delivery={delivery} />
          ) : (
            <SetAsideResult archive={result} />
          )}
        </ScrollBody>
      ) : (
        <QueryView query={overviewQuery}>
          {overview => (
            <ScrollBody>
              <BackupOverview
                overview={overview}
                onExportSetAside={
                  isRunning ? undefined : () => runTask(exportSetAsideFiles)
                }
              />
            </ScrollBody>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
