import {selectRow, updateRows} from '../../database/rows';
import {AppError} from '../../domain/AppError';
import {toDate, toTimestamp} from '../../domain/dates';
import {isEndBeforeStart} from '../../domain/jobTimes';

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

/**
 * Precedes every entry, and refuses one for a completed job. The first entry
 * starts a draft, and gives the start time when the job is dated today.
 */
export async function markJobEdited(transaction, jobId, now) {
  const job = await selectOpenJob(transaction, jobId);
  const timestamp = toTimestamp(now);
  const isStartingNow = job.status === 'draft' && job.workDate === toDate(now);
  await updateRows(
    transaction,
    'jobs',
    {id: jobId},
    {
      status: 'in_progress',
      startAt: job.startAt ?? (isStartingNow ? timestamp : null),
      updatedAt: timestamp,
    },
  );
  return job;
}
