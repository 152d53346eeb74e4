import {deleteRows, updateRows} from '../../database/rows';
import {AppError} from '../../domain/AppError';
import {toDate} from '../../domain/dates';
import {WORK_DATE_SCHEMA} from '../../domain/jobSchemas';
import {moveJobTimes} from '../../domain/jobTimes';
import {parseInput} from '../../domain/validation';
import {insertCrewMember} from './jobCreation';
import {assertTimeOrder, selectOpenJob} from './jobEditing';

/** The date, times and crew of an open job. They are planning, so a draft stays a draft. */
export function createJobDetailsService({adapters, database}) {
  function editDetails(jobId, edit) {
    return database.runTransaction(async transaction => {
      await edit(transaction, await selectOpenJob(transaction, jobId));
    });
  }

  return {
    /** A job under correction sets its tank's due date, so it cannot move into the future. */
    setWorkDate: ({jobId, workDate}) =>
      editDetails(jobId, (transaction, job) => {
        parseInput(WORK_DATE_SCHEMA, workDate);
        if (job.completedAt && workDate > toDate(adapters.clock.getNow())) {
          throw new AppError('correction_in_future', {workDate});
        }
        return updateRows(
          transaction,
          'jobs',
          {id: jobId},
          moveJobTimes(job, workDate),
        );
      }),

    /** `changes` holds `startAt`, `endAt` or both; null clears one. */
    updateTimes: ({jobId, changes}) =>
      editDetails(jobId, (transaction, job) => {
        const {startAt, endAt} = {...job, ...changes};
        assertTimeOrder({startAt, endAt});
        return updateRows(transaction, 'jobs', {id: jobId}, {startAt, endAt});
      }),

    setSupervisor: ({jobId, workerId}) =>
      editDetails(jobId, async transaction => {
        const role = 'supervisor';
        await deleteRows(transaction, 'crew_members', {jobId, role});
        await deleteRows(transaction, 'crew_members', {jobId, workerId});
        await insertCrewMember(transaction, {jobId, workerId, role});
      }),

    /** Adds the worker to the crew, or removes one who is in it. */
    toggleWorker: ({jobId, workerId}) =>
      editDetails(jobId, async transaction => {
        const member = {jobId, workerId, role: 'worker'};
        const {rowsAffected} = await deleteRows(
          transaction,
          'crew_members',
          member,
        );
        if (rowsAffected === 0) {
          await insertCrewMember(transaction, member);
        }
      }),

    /** Also removes the names of workers who were deleted from the register. */
    clearWorkers: ({jobId}) =>
      editDetails(jobId, transaction =>
        deleteRows(transaction, 'crew_members', {jobId, role: 'worker'}),
      ),
  };
}
