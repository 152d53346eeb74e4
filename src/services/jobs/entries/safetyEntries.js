import {
  deleteRows,
  insertRows,
  selectRow,
  selectRows,
  updateRows,
} from '../../../database/rows';
import {AppError} from '../../../domain/AppError';
import {toTimestamp} from '../../../domain/dates';
import {OXYGEN_SCHEMA} from '../../../domain/jobSchemas';
import {isLowOxygen} from '../../../domain/oxygen';
import {parseInput} from '../../../domain/validation';
import {createUuid} from '../../createUuid';
import {clearInvalidInput} from '../jobEditor';

function writeSafetyItem(transaction, {jobId, item, isChecked}) {
  return isChecked
    ? insertRows(transaction, 'safety_checks', [{jobId, item}], {
        shouldReplace: true,
      })
    : deleteRows(transaction, 'safety_checks', {jobId, item});
}

export function createSafetyEntries({adapters, jobEditor: {editJob}}) {
  return {
    setSafetyItem: entry =>
      editJob(entry.jobId, transaction => writeSafetyItem(transaction, entry)),

    addOxygenReading: ({
      jobId,
      oxygenPct,
      readingId = createUuid(),
      measuredAt = toTimestamp(adapters.clock.getNow()),
    }) =>
      editJob(jobId, async transaction => {
        await insertRows(transaction, 'oxygen_readings', [
          {
            id: readingId,
            jobId,
            oxygenPct: parseInput(OXYGEN_SCHEMA, oxygenPct),
            measuredAt,
          },
        ]);
        await writeSafetyItem(transaction, {
          jobId,
          item: 'oxygen',
          isChecked: true,
        });
        await clearInvalidInput(transaction, jobId, 'oxygen', 'oxygenPct');
      }),

    setOxygenTime: ({jobId, readingId, measuredAt}) =>
      editJob(jobId, transaction =>
        updateRows(
          transaction,
          'oxygen_readings',
          {id: readingId, jobId},
          {measuredAt},
        ),
      ),

    setOxygenMistyped: ({jobId, readingId, isMistyped}) =>
      editJob(jobId, transaction =>
        updateRows(
          transaction,
          'oxygen_readings',
          {id: readingId, jobId},
          {isMistyped},
        ),
      ),

    /** Refuses a low reading. Removing the only reading also unticks its item. */
    removeOxygenReading: ({jobId, readingId}) =>
      editJob(jobId, async transaction => {
        const where = {id: readingId, jobId};
        const reading = await selectRow(transaction, 'oxygen_readings', where);
        if (reading && isLowOxygen(reading.oxygenPct)) {
          throw new AppError('low_oxygen_kept', {readingId});
        }
        await deleteRows(transaction, 'oxygen_readings', where);
        const remaining = await selectRows(transaction, 'oxygen_readings', {
          jobId,
        });
        if (remaining.length === 0) {
          await writeSafetyItem(transaction, {
            jobId,
            item: 'oxygen',
            isChecked: false,
          });
        }
      }),
  };
}
