import {AppError} from '../../domain/AppError';
import {toSafeFileName} from '../../domain/fileNames';
import {getText} from '../../languages/getText';
import {listImagePaths, renderReport} from '../../report/renderReport';
import {createPdfWriter} from './pdfWriter';
import {loadReportImages} from './reportImages';

// Printing reports no progress, and takes the rest.
const IMAGE_PROGRESS_SHARE = 0.7;

/** The parts that tell two reports apart come first, because long names are cut. */
function createFileName(jobs, {t, formatTank}) {
  const [{reportNumber, revision, workDate, property, tank}] = jobs;
  const parts =
    jobs.length > 1
      ? [t('report.fileName.visit'), workDate, property.name]
      : [
          t('report.fileName.job'),
          reportNumber,
          revision > 1 && t('report.fileName.revision', {revision}),
          property.name,
          formatTank(tank),
        ];
  return `${toSafeFileName(parts.filter(Boolean).join('_'))}.pdf`;
}

/** Prints completed jobs. Every call reads the jobs again; no PDF is reused. */
export function createReportService({adapters, paths, photoStore, jobs}) {
  const {fileSystem} = adapters;
  const writePdf = createPdfWriter(adapters);

  async function getCompletedJob(jobId) {
    const job = await jobs.getJob(jobId);
    if (!job) {
      throw new AppError('not_found', {jobId});
    }
    if (job.status !== 'completed') {
      throw new AppError('report_job_open', {jobId});
    }
    return job;
  }

  async function writeReport(
    {jobIds, language, directory},
    {signal, onProgress} = {},
  ) {
    const text = getText(language);
    const completedJobs = await Promise.all(jobIds.map(getCompletedJob));
    const imagePaths = listImagePaths(completedJobs);
    const images = await loadReportImages(
      {fileSystem, photoStore},
      imagePaths,
      {
        signal,
        onProgress: fraction => onProgress?.(fraction * IMAGE_PROGRESS_SHARE),
      },
    );
    const {html, pageCount} = renderReport({jobs: completedJobs, images, text});
    const fileName = createFileName(completedJobs, text);
    const path = `${directory}/${fileName}`;
    return {
      file: {path, fileName, mimeType: 'application/pdf'},
      html,
      pageCount,
      byteSize: await writePdf({html, targetPath: path, signal}),
      missingImageCount: imagePaths.filter(each => !images.get(each)).length,
    };
  }

  /**
   * Writes the PDF of a completed job into `directory`, and resolves
   * `{file, html, pageCount, byteSize, missingImageCount}`. `options` may hold
   * `signal` and `onProgress`, which receives 0 to 1.
   */
  function generateReport(
    {jobId, language, directory = paths.reportsDirectory},
    options,
  ) {
    return writeReport({jobIds: [jobId], language, directory}, options);
  }

  /** Like `generateReport`, for all completed jobs of the visit that `jobId` belongs to. */
  async function generateVisitReport({jobId, language}, options) {
    await getCompletedJob(jobId);
    const jobIds = (await jobs.listVisitJobs(jobId))
      .filter(job => job.status === 'completed')
      .map(job => job.id);
    // Two properties can have one name, which would give one file name.
    const directory = `${paths.reportsDirectory}/${jobIds[0]}`;
    return writeReport({jobIds, language, directory}, options);
  }

  return {generateReport, generateVisitReport};
}
