import {deleteRows, insertRows} from '../../database/rows';
import {createChemicalEntries} from './entries/chemicalEntries';
import {createInspectionEntries} from './entries/inspectionEntries';
import {createSafetyEntries} from './entries/safetyEntries';
import {createWaterEntries} from './entries/waterEntries';

/** What a supervisor records in an open job. Each call is one transaction. */
export function createJobEntryService(context) {
  return {
    ...createSafetyEntries(context),
    ...createChemicalEntries(context),
    ...createWaterEntries(context),
    ...createInspectionEntries(context),

    /** Keeps `text`, which failed validation, or discards the kept text when it is null. */
    setInvalidInput: ({jobId, inputKey, text}) =>
      context.jobEditor.editJob(jobId, async transaction => {
        const where = {jobId, field: inputKey};
        await deleteRows(transaction, 'invalid_inputs', where);
        if (text !== null) {
          await insertRows(transaction, 'invalid_inputs', [{...where, text}]);
        }
      }),
  };
}
