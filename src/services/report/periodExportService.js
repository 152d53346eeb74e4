import {AppError} from '../../domain/AppError';
import {PERIOD_FILTER_SCHEMA} from '../../domain/periods';
import {parseInput} from '../../domain/validation';
import {getText} from '../../languages/getText';
import {throwIfAborted} from '../cancellation';
import {writeWithFreeSpace} from '../storageSpace';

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

  async function writeLedger({filter, language, directory}) {
    const csv = await csvExport.createJobLedgerCsv({filter, language});
    const path = `${directory}/${getText(language).t('report.fileName.ledger')}.csv`;
    await writeWithFreeSpace(fileSystem, csv.length, () =>
      fileSystem.writeFile(path, csv, 'utf8'),
    );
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
    const title = getText(language).t('report.fileName.period');
    const fileName = `${title}_${filter.fromDate}_${filter.toDate}.zip`;
    const path = `${exportDirectory}/${fileName}`;
    try {
      await fileSystem.makeDirectory(directory);
      await writeLedger({filter, language, directory});
      const missingImageCount = await writeReports(
        {summaries: summaries.filter(isCompleted), language, directory},
        {
          signal,
          onProgress: fraction =>
            onProgress?.(fraction * REPORT_PROGRESS_SHARE),
        },
      );
      await exportFiles.writeZip({
        sourcePaths: [directory],
        targetPath: path,
        signal,
        onProgress: fraction =>
          onProgress?.(
            REPORT_PROGRESS_SHARE + fraction * (1 - REPORT_PROGRESS_SHARE),
          ),
      });
      await fileSystem.deletePath(directory);
      const byteSize = await fileSystem.getFileSize(path);
      throwIfAborted(signal);
      return {
        file: {path, fileName, mimeType: 'application/zip'},
        byteSize,
        missingImageCount,
      };
    } catch (error) {
      await fileSystem.deletePath(exportDirectory);
      throw error;
    }
  }

  return {countJobs, exportPeriod};
}
