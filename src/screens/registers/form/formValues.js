import {shiftDays} from '../../../domain/dates';
import {calculateRegistrationExpiry} from '../../../domain/dueDates';

/** Returns the values that the form for a new record of `type` starts with. */
export function getDefaultValues(type, today) {
  const defaultsByType = {
    property: {contaminationRisk: false},
    tank: {kind: 'receiving'},
    worker: {role: 'worker'},
    training: {date: today},
    equipment: {cycleDays: '365'},
    inspection: {date: today},
    chemical: {kind: 'disinfectant'},
  };
  return defaultsByType[type];
}

function getRenewalValues({number, expiresOn}, today) {
  const registeredOn = expiresOn < today ? today : shiftDays(expiresOn, 1);
  return {
    number,
    registeredOn,
    expiresOn: calculateRegistrationExpiry(registeredOn),
  };
}

/**
 * The forms that clear a deadline of an existing record. `operation` names the
 * mutation that saves, and `getValues(record, today)` gives the initial values.
 */
export const DEADLINE_TASKS = {
  certificate: {
    formName: 'certificate',
    operation: 'update',
    getValues: worker => worker,
  },
  stoolTest: {
    formName: 'stoolTest',
    operation: 'update',
    getValues: (worker, today) => ({...worker, lastStoolTestOn: today}),
  },
  renewal: {
    formName: 'registration',
    operation: 'create',
    getValues: getRenewalValues,
  },
  replacement: {
    formName: 'chemical',
    operation: 'replace',
    getValues: ({name, kind}) => ({name, kind}),
  },
};
