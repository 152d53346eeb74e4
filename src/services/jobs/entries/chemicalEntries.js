import {deleteInvalidInputsOf} from '../../../database/jobEntries';
import {
  deleteRows,
  insertRows,
  selectRow,
  updateRows,
} from '../../../database/rows';
import {toTimestamp} from '../../../domain/dates';
import {countElapsedSeconds} from '../../../domain/disinfection';
import {
  CHEMICAL_USE_SCHEMA,
  MAX_STANDING_MIN,
} from '../../../domain/jobSchemas';
import {createUuid} from '../../createUuid';
import {assignChemical} from '../jobCreation';
import {clearInvalidInput} from '../jobEditor';

export function createChemicalEntries({
  adapters: {clock},
  jobEditor: {editJob, editFields},
}) {
  function setTimer({jobId, useId}, timerStartedAt) {
    return editJob(jobId, transaction =>
      updateRows(
        transaction,
        'chemical_uses',
        {id: useId, jobId},
        {timerStartedAt},
      ),
    );
  }

  /** Records the elapsed whole minutes as the standing time. */
  function stopTimer({jobId, useId}) {
    const now = clock.getNow();
    const where = {id: useId, jobId};
    return editJob(jobId, async transaction => {
      const use = await selectRow(transaction, 'chemical_uses', where);
      if (!use?.timerStartedAt) {
        return;
      }
      const elapsedMin = Math.floor(
        countElapsedSeconds(use.timerStartedAt, now) / 60,
      );
      await updateRows(transaction, 'chemical_uses', where, {
        timerStartedAt: null,
        standingMin: Math.min(elapsedMin, MAX_STANDING_MIN),
      });
      await clearInvalidInput(transaction, jobId, useId, 'standingMin');
    });
  }

  return {
    stopTimer,
    startTimer: entry => setTimer(entry, toTimestamp(clock.getNow())),
    cancelTimer: entry => setTimer(entry, null),

    setChemical: entry =>
      editJob(entry.jobId, transaction => assignChemical(transaction, entry)),

    updateChemicalUse: ({jobId, useId, changes}) =>
      editFields(jobId, {
        table: 'chemical_uses',
        where: {id: useId, jobId},
        schema: CHEMICAL_USE_SCHEMA,
        owner: useId,
        changes,
      }),

    /** Resolves the id of the new use. */
    addOtherUse: ({jobId, chemicalId}) =>
      editJob(jobId, async transaction => {
        const useId = createUuid();
        await insertRows(transaction, 'chemical_uses', [
          {id: useId, jobId, stage: 'other'},
        ]);
        await assignChemical(transaction, {jobId, useId, chemicalId});
        return useId;
      }),

    removeOtherUse: ({jobId, useId}) =>
      editJob(jobId, async transaction => {
        await deleteRows(transaction, 'chemical_uses', {
          id: useId,
          jobId,
          stage: 'other',
        });
        await deleteInvalidInputsOf(transaction, jobId, useId);
      }),
  };
}
