import FileArchive from 'lucide-react-native/icons/file-archive';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {TaskProgress} from '../../components/TaskProgress';
import {useText} from '../../languages/useText';
import {FileActions} from '../shared/FileActions';
import {formatReportError} from './formatReportError';
import {MissingImagesNotice} from './MissingImagesNotice';

/**
 * The next action for the state of `task`, which comes from `useTask`.
 * `jobCount` is undefined while it loads, and for an invalid filter.
 */
export function PeriodExportFooter({task, jobCount, onExport, onDelivered}) {
  const text = useText();
  const {t, formatByteCount, joinDetails} = text;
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
        <FileActions file={result.file} onDelivered={onDelivered} />
      </>
    );
  }
  return (
    <>
      {error && (
        <Notice
          tone="danger"
          title={t('report.period.failed')}
          message={formatReportError(error, text)}
        />
      )}
      <AppText variant="smallLabel" aria-live="polite" style={styles.count}>
        {jobCount === undefined
          ? ''
          : t('report.period.matchCount', {count: jobCount})}
      </AppText>
      <Button
        icon={FileArchive}
        label={error ? t('common.retry') : t('report.period.export')}
        isDisabled={!jobCount}
        onPress={onExport}
      />
    </>
  );
}

const styles = StyleSheet.create({count: {minHeight: 20, textAlign: 'center'}});
