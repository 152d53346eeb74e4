import {getInputKey} from '../domain/invalidInputs';

function patchSafetyItem(job, {item, isChecked}) {
  const otherItems = job.checkedSafetyItems.filter(each => each !== item);
  job.checkedSafetyItems = isChecked ? [...otherItems, item] : otherItems;
}

/** `target` is absent while the row that holds it has not been read yet. */
function patchFields(job, target, owner, changes) {
  Object.assign(target ?? {}, changes);
  for (const field of Object.keys(changes)) {
    delete job.invalidInputs[getInputKey(owner, field)];
  }
}

const findById = (entries, id) => entries.find(entry => entry.id === id);
const findReading = (job, point) =>
  job.waterReadings.find(reading => reading.point === point);

/**
 * What an entry does to the cached job record, so that a tap shows before it
 * commits. The refetch after the entry replaces the patch, also after a failure.
 */
export const JOB_ENTRY_PATCHES = {
  setSafetyItem: patchSafetyItem,

  addOxygenReading(job, {readingId, oxygenPct, measuredAt}) {
    job.oxygenReadings.push({id: readingId, oxygenPct, measuredAt});
    patchSafetyItem(job, {item: 'oxygen', isChecked: true});
  },

  removeOxygenReading(job, {readingId}) {
    job.oxygenReadings = job.oxygenReadings.filter(({id}) => id !== readingId);
  },

  updateChemicalUse: (job, {useId, changes}) =>
    patchFields(job, findById(job.chemicalUses, useId), useId, changes),

  updateWaterReading: (job, {point, changes}) =>
    patchFields(job, findReading(job, point), point, changes),

  setNotApplicable(job, {point, isNotApplicable}) {
    findReading(job, point).isNotApplicable = isNotApplicable;
  },

  setContaminationRisk(job, {contaminationRisk}) {
    job.property.contaminationRisk = contaminationRisk;
  },

  updateNotes: (job, {changes}) => patchFields(job, job, 'notes', changes),

  addDefect(job, {defectId, fields}) {
    job.defects.push({id: defectId, photoPath: null, ...fields});
  },

  updateDefect: (job, {defectId, changes}) =>
    patchFields(job, findById(job.defects, defectId), defectId, changes),

  setInvalidInput(job, {inputKey, text}) {
    if (text === null) {
      delete job.invalidInputs[inputKey];
    } else {
      job.invalidInputs[inputKey] = text;
    }
  },
};
