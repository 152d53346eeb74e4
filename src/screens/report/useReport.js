import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useAppearance} from '../../hooks/useAppearance';
import {useTask} from '../../hooks/useTask';

/**
 * Generates the report of a job, or of its visit, whenever the screen gains focus,
 * so a correction made on another screen is never missing from it. `status` is
 * that of `useTask`, or `'cancelled'`.
 */
export function useReport({jobId, isVisit}) {
  const {reportLanguage: language} = useAppearance();
  const {status, progress, result, error, runTask, cancelTask} = useTask();
  // A phone cannot stop printing, so the task may end later than the user's cancel.
  const [isCancelled, setIsCancelled] = useState(false);

  const generateReport = useCallback(() => {
    setIsCancelled(false);
    runTask(({reports}, options) =>
      isVisit
        ? reports.generateVisitReport({jobId, language}, options)
        : reports.generateReport({jobId, language}, options),
    );
  }, [isVisit, jobId, language, runTask]);

  useFocusEffect(
    useCallback(() => {
      generateReport();
      return cancelTask;
    }, [generateReport, cancelTask]),
  );

  function cancelReport() {
    cancelTask();
    setIsCancelled(true);
  }

  return {
    status: isCancelled ? 'cancelled' : status,
    progress,
    result,
    error,
    generateReport,
    cancelReport,
  };
}
