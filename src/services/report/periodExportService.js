import {AppError} from '../../domain/AppError';
import {PERIOD_FILTER_SCHEMA} from '../../domain/periods';
import {parseInput} from '../../domain/validation';
import {getText} from '../../languages/getText';
import {throwIfAborted} from '../cancellation';

// Writing the ZIP takes the rest.
const REPORT_PROGRESS_SHARE = 0.95;

const isCompleted = job => job.status === 'completed';

/** One ZIP with the job ledger of a period, and the PDF of each completed job. */
export function createPeriodExportService({
  adapters,
  jobs,
  reports,
  csvExport,
  exportFiles,
}) {
  const {fileSystem} = adapters;

  async function countJobs(input) {
    const summaries = await jobs.listJobs(
      parseInput(PERIOD_FILTER_SCHEMA, input),
    );
    return {
      jobCount: summaries.length,
      completedCount: summaries.filter(isCompleted).length,
    };
  }

  /** Resolves the number of images that were printed as placeholders. */
  async function writeReports(
    {summaries, language, directory},
    {signal, onProgress},
  ) {
    let missingImageCount = 0;
    for (const [index, {id: jobId}] of summaries.entries()) {
      const report = await reports.generateReport(
        {jobId, language, directory},
        {
          signal,
          onProgress: fraction =>
            onProgress((index + fraction) / summaries.length),
        },
      );
      missingImageCount += report.missingImageCount;
    }
    return missingImageCount;
  }

  /**
   * Resolves `{file, byteSize, missingImageCount}`. `onProgress` receives 0 to 1.
   * A failure or a cancel leaves no file.
   */
  async function exportPeriod(
    {filter: input, language},
    {signal, onProgress} = {},
  ) {
    const filter = parseInput(PERIOD_FILTER_SCHEMA, input);
    const summaries = await jobs.listJobs(filter);
    if (summaries.length === 0) {
      throw new AppError('period_empty', filter);
    }
    const exportDirectory = await exportFiles.createExportDirectory();
    const directory = `${exportDirectory}/contents`;
    const {t} = getText(language);
    const fileName = `${t('report.fileName.period')}_${filter.fromDate}_${filter.toDate}.zip`;
    try {
      await fileSystem.makeDirectory(directory);
      await csvExport.writeJobLedger({
        filter,
        language,
        path: `${directory}/${t('report.fileName.ledger')}.csv`,
      });
      const missingImageCount = await writeReports(
        {summaries: summaries.filter(isCompleted), language, directory},
        {
          signal,
          onProgress: fraction =>
            onProgress?.(fraction * REPORT_PROGRESS_SHARE),
        },
      );
      const archive = await exportFiles.writeZip({
        sourcePaths: [directory],
        targetPath: `${exportDirectory}/${fileName}`,
        signal,
        onProgress: fraction =>
          onProgress?.(
            REPORT_PROGRESS_SHARE + fraction * (1 - REPORT_PROGRESS_SHARE),
          ),
      });
      await fileSystem.deletePath(directory);
      throwIfAborted(signal);
      return {...archive, missingImageCount};
    } catch (error) {
      await fileSystem.deletePath(exportDirectory);
      throw error;
    }
  }

  return {countJobs, exportPeriod};
}
