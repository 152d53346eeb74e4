import {selectLastDefects} from '../../database/jobHistory';
import {
  refreshOpenJobCopies,
  selectJobRecord,
  selectJobSubjects,
} from '../../database/jobRecord';
import {
  selectCurrentJobId,
  selectJobSummaries,
  selectVisitJobs,
} from '../../database/jobSummaries';
import {allocateReportNumber} from '../../database/reportNumbers';
import {deleteRows, selectRows, updateRows} from '../../database/rows';
import {AppError} from '../../domain/AppError';
import {toDate, toTimestamp} from '../../domain/dates';
import {TANK_KINDS} from '../../domain/enums';
import {NEW_JOBS_SCHEMA} from '../../domain/jobSchemas';
import {getEndAtCompletion} from '../../domain/jobTimes';
import {parseInput} from '../../domain/validation';
import {isReadingBlank} from '../../domain/waterReadings';
import {insertDraftJob, requireRecord} from './jobCreation';
import {deleteJobScope} from './jobDeletion';
import {assertTimeOrder, selectOpenJob} from './jobEditing';
import {selectJobProposal} from './jobProposal';

/** The life cycle of a job: create, complete, correct and delete. */
export function createJobService({
  adapters,
  database,
  paths,
  photoStore,
  jobEditor,
}) {
  const {clock} = adapters;

  /** Creates one draft for each tank, receiving tanks first, and resolves their ids. */
  async function createJobs(input) {
    const {tankIds, ...plan} = parseInput(NEW_JOBS_SCHEMA, input);
    const timestamp = toTimestamp(clock.getNow());
    return database.runTransaction(async transaction => {
      const tanks = await Promise.all(
        [...new Set(tankIds)].map(id => requireRecord(transaction, 'tank', id)),
      );
      const jobIds = [];
      for (const tank of TANK_KINDS.flatMap(kind =>
        tanks.filter(each => each.kind === kind),
      )) {
        jobIds.push(
          await insertDraftJob(transaction, {tank, timestamp, ...plan}),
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
      const endAt = getEndAtCompletion(job, now);
      assertTimeOrder({startAt: job.startAt, endAt});
      await updateRows(
        transaction,
        'chemical_uses',
        {jobId},
        {timerStartedAt: null},
      );
      const subjects = await selectJobSubjects(transaction, job);
      await updateRows(
        transaction,
        'jobs',
        {id: jobId},
        {
          status: 'completed',
          endAt,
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

  function deleteJob(id) {
    return deleteJobScope(
      {adapters, paths, photoStore},
      {type: 'job', id},
      transaction => deleteRows(transaction, 'jobs', {id}),
    );
  }

  /** Resolves the water readings that the other jobs of the visit have recorded. */
  async function listVisitReadings(jobId) {
    const readings = [];
    for (const {id, tankKind, tankName} of await selectVisitJobs(
      database,
      jobId,
    )) {
      const rows =
        id === jobId
          ? []
          : await selectRows(database, 'water_readings', {jobId: id});
      readings.push(...rows.map(row => ({...row, tankKind, tankName})));
    }
    return readings.filter(reading => !isReadingBlank(reading));
  }

  return {
    createJobs,
    completeJob,
    reopenJob,
    deleteJob,
    listVisitReadings,
    getJob: jobEditor.readJob,
    getCurrentJob: () =>
      database.runExclusive(async executor => {
        const jobId = await selectCurrentJobId(
          executor,
          toDate(clock.getNow()),
        );
        return jobId && selectJobRecord(executor, jobId);
      }),
    listJobs: (filter, page) => selectJobSummaries(database, filter, page),
    listVisitJobs: jobId => selectVisitJobs(database, jobId),
    listLastDefects: scope => selectLastDefects(database, scope),
    getJobProposal: tankId =>
      selectJobProposal(database, tankId, toDate(clock.getNow())),
  };
}
