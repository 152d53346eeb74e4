import * as v from 'valibot';
import {selectJobRecord} from '../../database/jobRecord';
import {deleteRows, updateRows} from '../../database/rows';
import {getInputKey} from '../../domain/invalidInputs';
import {parseInput} from '../../domain/validation';
import {markJobEdited} from './jobEditing';

export function clearInvalidInput(transaction, jobId, owner, field) {
  return deleteRows(transaction, 'invalid_inputs', {
    jobId,
    field: getInputKey(owner, field),
  });
}

/** Orders the reads and the edits of open jobs. */
export function createJobEditor({adapters, database}) {
  let editCount = 0;

  /** Runs `edit(transaction, job)` as one transaction, unless the job is completed. */
  function editJob(jobId, edit) {
    editCount += 1;
    const now = adapters.clock.getNow();
    return database.runTransaction(async transaction =>
      edit(transaction, await markJobEdited(transaction, jobId, now)),
    );
  }

  /** Validates and saves the fields in `changes`, which replace any invalid text of `owner`. */
  function editFields(jobId, {table, where, schema, owner, changes}) {
    const fields = Object.keys(changes);
    return editJob(jobId, async transaction => {
      const values = parseInput(v.pick(schema, fields), changes);
      await updateRows(transaction, table, where, values);
      for (const field of fields) {
        await clearInvalidInput(transaction, jobId, owner, field);
      }
    });
  }

  /**
   * Resolves the job record with every edit requested so far. The screens show
   * an edit before it commits, so an older record would undo it for a moment.
   */
  async function readJob(jobId) {
    const initialEditCount = editCount;
    const job = await database.runExclusive(executor =>
      selectJobRecord(executor, jobId),
    );
    return editCount === initialEditCount ? job : readJob(jobId);
  }

  return {editJob, editFields, readJob};
}
