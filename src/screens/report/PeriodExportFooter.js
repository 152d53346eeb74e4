import FileArchive from 'lucide-react-native/icons/file-archive';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {TaskProgress} from '../../components/TaskProgress';
import {useText} from '../../languages/useText';
import {FileActions} from '../shared/FileActions';
import {MissingImagesNotice} from './MissingImagesNotice';

/** The next action for the state of `task`, which comes from `useTask`. */
export function PeriodExportFooter({task, isDisabled, onExport}) {
  const {t, formatByteCount, formatError, joinDetails} = useText();
  const {status, progress, result, error, cancelTask} = task;

  if (status === 'running') {
    return (
      <TaskProgress
        title={t('report.period.exporting')}
        message={t('report.period.exportingHint')}
        fraction={progress ?? 0}
        onCancel={cancelTask}
      />
    );
  }
  if (status === 'done') {
    return (
      <>
        <Notice
          tone="accent"
          title={joinDetails(
            t('report.period.ready'),
            formatByteCount(result.byteSize),
          )}
          message={result.file.fileName}
        />
        <MissingImagesNotice count={result.missingImageCount} />
        <FileActions file={result.file} />
      </>
    );
  }
  return (
    <>
      {error && (
        <Notice
          tone="danger"
          title={t('report.period.failed')}
          message={formatError(error)}
        />
      )}
      <Button
        icon={FileArchive}
        label={error ? t('common.retry') : t('report.period.export')}
        isDisabled={isDisabled}
        onPress={onExport}
      />
    </>
  );
}
