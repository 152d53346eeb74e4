import {
  deleteInvalidInputsOf,
  updateOpenNotApplicable,
} from '../../../database/jobEntries';
import {deleteRows, insertRows, updateRows} from '../../../database/rows';
import {WATER_READING_SCHEMA} from '../../../domain/jobSchemas';
import {requireRecord} from '../jobCreation';

export function createWaterEntries({jobEditor: {editJob, editFields}}) {
  /** Runs `edit(transaction, propertyId)` for the property of an open job. */
  function editProperty(jobId, edit) {
    return editJob(jobId, async (transaction, {tankId}) => {
      const {propertyId} = await requireRecord(transaction, 'tank', tankId);
      await edit(transaction, propertyId);
    });
  }

  return {
    updateWaterReading: ({jobId, point, changes}) =>
      editFields(jobId, {
        table: 'water_readings',
        where: {jobId, point},
        schema: WATER_READING_SCHEMA,
        owner: point,
        changes,
      }),

    /** The property remembers the choice, and its other open jobs follow where they are blank. */
    setNotApplicable: ({jobId, point, isNotApplicable}) =>
      editProperty(jobId, async (transaction, propertyId) => {
        const row = {propertyId, point};
        await deleteRows(transaction, 'not_applicable_points', row);
        if (isNotApplicable) {
          await insertRows(transaction, 'not_applicable_points', [row]);
          await deleteInvalidInputsOf(transaction, jobId, point);
        }
        await updateRows(
          transaction,
          'water_readings',
          {jobId, point},
          {isNotApplicable},
        );
        await updateOpenNotApplicable(transaction, {...row, isNotApplicable});
      }),

    setContaminationRisk: ({jobId, contaminationRisk}) =>
      editProperty(jobId, (transaction, propertyId) =>
        updateRows(
          transaction,
          'properties',
          {id: propertyId},
          {contaminationRisk},
        ),
      ),
  };
}
