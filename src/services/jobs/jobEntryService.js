import * as v from 'valibot';
import {deleteRows, insertRows, updateRows} from '../../database/rows';
import {toTimestamp} from '../../domain/dates';
import {
  CHEMICAL_USE_SCHEMA,
  DEFECT_SCHEMA,
  NOTES_SCHEMA,
  OXYGEN_SCHEMA,
  WATER_READING_SCHEMA,
} from '../../domain/jobSchemas';
import {parseInput} from '../../domain/validation';
import {createUuid} from '../createUuid';
import {requireRecord} from './jobCreation';
import {markJobEdited} from './jobEditing';

/** Validates only the fields that `changes` holds. */
function parseChanges(schema, changes) {
  return parseInput(v.pick(schema, Object.keys(changes)), changes);
}

/** What a supervisor records in an open job. Each call is one transaction. */
export function createJobEntryService({adapters, database}) {
  const {clock} = adapters;

  function editJob(jobId, edit) {
    return database.runTransaction(async transaction => {
      await markJobEdited(transaction, jobId, clock.getNow());
      return edit(transaction);
    });
  }

  function tickSafetyItem(transaction, jobId, item) {
    return insertRows(transaction, 'safety_checks', [{jobId, item}], {
      shouldReplace: true,
    });
  }

  return {
    setSafetyItem: ({jobId, item, isChecked}) =>
      editJob(jobId, transaction =>
        isChecked
          ? tickSafetyItem(transaction, jobId, item)
          : deleteRows(transaction, 'safety_checks', {jobId, item}),
      ),

    addOxygenReading: ({
      jobId,
      oxygenPct,
      measuredAt = toTimestamp(clock.getNow()),
    }) =>
      editJob(jobId, async transaction => {
        await insertRows(transaction, 'oxygen_readings', [
          {
            id: createUuid(),
            jobId,
            oxygenPct: parseInput(OXYGEN_SCHEMA, oxygenPct),
            measuredAt,
          },
        ]);
        await tickSafetyItem(transaction, jobId, 'oxygen');
      }),

    setChemical: ({jobId, useId, chemicalId}) =>
      editJob(jobId, async transaction => {
        const {name, lot, expiresOn} = await requireRecord(
          transaction,
          'chemical',
          chemicalId,
        );
        await updateRows(
          transaction,
          'chemical_uses',
          {id: useId, jobId},
          {
            chemicalId,
            chemicalName: name,
            chemicalLot: lot,
            chemicalExpiresOn: expiresOn,
          },
        );
      }),

    updateChemicalUse: ({jobId, useId, changes}) =>
      editJob(jobId, transaction =>
        updateRows(
          transaction,
          'chemical_uses',
          {id: useId, jobId},
          parseChanges(CHEMICAL_USE_SCHEMA, changes),
        ),
      ),

    updateWaterReading: ({jobId, point, changes}) =>
      editJob(jobId, transaction =>
        updateRows(
          transaction,
          'water_readings',
          {jobId, point},
          parseChanges(WATER_READING_SCHEMA, changes),
        ),
      ),

    updateNotes: ({jobId, changes}) =>
      editJob(jobId, transaction =>
        updateRows(
          transaction,
          'jobs',
          {id: jobId},
          parseChanges(NOTES_SCHEMA, changes),
        ),
      ),

    addDefect: ({jobId, fields}) =>
      editJob(jobId, async transaction => {
        const defect = {
          id: createUuid(),
          jobId,
          ...parseInput(DEFECT_SCHEMA, fields),
        };
        await insertRows(transaction, 'defects', [defect]);
        return defect.id;
      }),
  };
}
