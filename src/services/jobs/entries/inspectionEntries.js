import {deleteInvalidInputsOf} from '../../../database/jobEntries';
import {deleteRows, insertRows, selectRow} from '../../../database/rows';
import {DEFECT_SCHEMA, NOTES_SCHEMA} from '../../../domain/jobSchemas';
import {parseInput} from '../../../domain/validation';
import {createUuid} from '../../createUuid';
import {markJobEdited} from '../jobEditing';

export function createInspectionEntries({
  adapters,
  photoStore,
  jobEditor: {editJob, editFields},
}) {
  return {
    updateNotes: ({jobId, changes}) =>
      editFields(jobId, {
        table: 'jobs',
        where: {id: jobId},
        schema: NOTES_SCHEMA,
        owner: 'notes',
        changes,
      }),

    /** Resolves the id of the new defect. */
    addDefect: ({jobId, fields, defectId = createUuid()}) =>
      editJob(jobId, async transaction => {
        await insertRows(transaction, 'defects', [
          {id: defectId, jobId, ...parseInput(DEFECT_SCHEMA, fields)},
        ]);
        return defectId;
      }),

    updateDefect: ({jobId, defectId, changes}) =>
      editFields(jobId, {
        table: 'defects',
        where: {id: defectId, jobId},
        schema: DEFECT_SCHEMA,
        owner: defectId,
        changes,
      }),

    removeDefect: ({jobId, defectId}) =>
      photoStore.releasePhotos(async transaction => {
        const where = {id: defectId, jobId};
        await markJobEdited(transaction, jobId, adapters.clock.getNow());
        const defect = await selectRow(transaction, 'defects', where);
        await deleteRows(transaction, 'defects', where);
        await deleteInvalidInputsOf(transaction, jobId, defectId);
        return [defect?.photoPath];
      }),
  };
}
