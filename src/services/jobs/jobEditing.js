import {selectRow, updateRows} from '../../database/rows';
import {AppError} from '../../domain/AppError';
import {toTimestamp} from '../../domain/dates';
import {getStartAtEntry, isEndBeforeStart} from '../../domain/jobTimes';

export function assertTimeOrder(times) {
  if (isEndBeforeStart(times)) {
    throw new AppError('end_before_start', times);
  }
}

export async function selectOpenJob(transaction, jobId) {
  const job = await selectRow(transaction, 'jobs', {id: jobId});
  if (!job) {
    throw new AppError('not_found', {jobId});
  }
  if (job.status === 'completed') {
    throw new AppError('job_completed', {jobId});
  }
  return job;
}

/** Precedes every entry: refuses a completed job, and starts a draft. */
export async function markJobEdited(transaction, jobId, now) {
  const job = await selectOpenJob(transaction, jobId);

  await updateRows(
    transaction,
    'jobs',
    {id: jobId},
    {
      status: 'in_progress',
      startAt: getStartAtEntry(job, now),
      updatedAt: toTimestamp(now),
    },
  );
  return job;
}
