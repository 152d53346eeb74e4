import {
  refreshOpenJobCopies,
  selectJobRecord,
  selectJobSubjects,
} from '../../database/jobRecord';
import {selectScopeContents} from '../../database/jobScopes';
import {
  selectCurrentJobId,
  selectJobSummaries,
} from '../../database/jobSummaries';
import {allocateReportNumber} from '../../database/reportNumbers';
import {deleteRows, updateRows} from '../../database/rows';
import {AppError} from '../../domain/AppError';
import {toDate, toTimestamp} from '../../domain/dates';
import {TANK_KINDS} from '../../domain/enums';
import {NEW_JOBS_SCHEMA} from '../../domain/jobSchemas';
import {parseInput} from '../../domain/validation';
import {insertDraftJob, requireRecord} from './jobCreation';
import {selectOpenJob} from './jobEditing';

/** The life cycle of a job: create, complete, correct and delete. */
export function createJobService({adapters, database, paths, photoStore}) {
  const {clock, fileSystem} = adapters;

  /** Creates one draft for each tank, receiving tanks first, and resolves their ids. */
  async function createJobs(input) {
    const {tankIds, workDate, ...crew} = parseInput(NEW_JOBS_SCHEMA, input);
    const timestamp = toTimestamp(clock.getNow());
    return database.runTransaction(async transaction => {
      const tanks = await Promise.all(
        tankIds.map(id => requireRecord(transaction, 'tank', id)),
      );
      const jobIds = [];
      for (const tank of TANK_KINDS.flatMap(kind =>
        tanks.filter(each => each.kind === kind),
      )) {
        jobIds.push(
          await insertDraftJob(transaction, {tank, workDate, crew, timestamp}),
        );
      }
      return jobIds;
    });
  }

  function completeJob(jobId) {
    const now = clock.getNow();
    return photoStore.releasePhotos(async transaction => {
      const job = await selectOpenJob(transaction, jobId);
      if (job.workDate > toDate(now)) {
        throw new AppError('job_in_future', {workDate: job.workDate});
      }
      const subjects = await selectJobSubjects(transaction, job);
      await updateRows(
        transaction,
        'jobs',
        {id: jobId},
        {
          status: 'completed',
          endAt:
            job.endAt ??
            (job.workDate === toDate(now) ? toTimestamp(now) : null),
          snapshot: JSON.stringify(subjects),
          sealPath: subjects.firm?.sealPath ?? null,
          reportNumber:
            job.reportNumber ??
            (await allocateReportNumber(transaction, job.workDate.slice(0, 4))),
          revision: job.revision + 1,
          completedAt: toTimestamp(now),
        },
      );
      return [job.sealPath];
    });
  }

  function reopenJob(jobId) {
    return database.runTransaction(async transaction => {
      await updateRows(
        transaction,
        'jobs',
        {id: jobId, status: 'completed'},
        {
          status: 'in_progress',
          updatedAt: toTimestamp(clock.getNow()),
        },
      );
      await refreshOpenJobCopies(transaction);
    });
  }

  async function deleteJob(jobId) {
    await fileSystem.deletePath(paths.reportsDirectory);
    await photoStore.releasePhotos(async transaction => {
      const {photoPaths, sealPaths} = await selectScopeContents(
        transaction,
        'job',
        jobId,
      );
      await deleteRows(transaction, 'jobs', {id: jobId});
      return [...photoPaths, ...sealPaths];
    });
  }

  return {
    createJobs,
    completeJob,
    reopenJob,
    deleteJob,
    getJob: jobId =>
      database.runExclusive(executor => selectJobRecord(executor, jobId)),
    getCurrentJob: () =>
      database.runExclusive(async executor => {
        const jobId = await selectCurrentJobId(
          executor,
          toDate(clock.getNow()),
        );
        return jobId && selectJobRecord(executor, jobId);
      }),
    listJobs: (filter, page) => selectJobSummaries(database, filter, page),
  };
}
