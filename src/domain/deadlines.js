import {
  calculateInspectionDueDate,
  calculateNextDueDate,
  calculateStoolTestDueDate,
  getUrgency,
} from './dueDates';
import {groupBy} from './groupBy';
import {calculateTrainingDueDate, sumTrainingMinutes} from './training';

const RECORD_TYPES = {
  cleaning: 'tank',
  registration: 'registration',
  training: 'worker',
  certificate: 'worker',
  stool_test: 'worker',
  equipment: 'equipment',
  chemical: 'chemical',
};

export const DEADLINE_TYPES = Object.keys(RECORD_TYPES);
const URGENCIES = ['overdue', 'soon', 'later', 'unset'];

function createDeadline(deadlineType, recordId, dueOn, details) {
  return {
    id: `${deadlineType}:${recordId}`,
    deadlineType,
    recordType: RECORD_TYPES[deadlineType],
    recordId,
    dueOn,
    ...details,
  };
}

/** Thousands of tanks share a few hundred dates, so each date is calculated once. */
function listCleaningDeadlines(tanks) {
  const tanksByDate = groupBy(tanks, tank => tank.latestCleanedOn);
  return [...tanksByDate].flatMap(([cleanedOn, cleanedTanks]) => {
    const dueOn = cleanedOn && calculateNextDueDate(cleanedOn);
    return cleanedTanks.map(tank =>
      createDeadline('cleaning', tank.id, dueOn, {
        propertyId: tank.propertyId,
        clientId: tank.clientId,
        name: tank.propertyName,
        tankKind: tank.kind,
        tankName: tank.name,
      }),
    );
  });
}

function listWorkerDeadlines(worker, trainings, today) {
  const {id, name, role, certificateExpiry, lastStoolTestOn} = worker;
  const stoolTestDueOn = calculateStoolTestDueDate(lastStoolTestOn);
  return [
    createDeadline('training', id, calculateTrainingDueDate(trainings, today), {
      name,
      trainingMinutes: sumTrainingMinutes(trainings, today),
    }),
    (role === 'supervisor' || certificateExpiry) &&
      createDeadline('certificate', id, certificateExpiry, {name}),
    stoolTestDueOn && createDeadline('stool_test', id, stoolTestDueOn, {name}),
  ].filter(Boolean);
}

/** A worker who is short of training has no due date, and is overdue. */
export function isTrainingShortfall({deadlineType, dueOn}) {
  return deadlineType === 'training' && dueOn === null;
}

function sortAndClassify(deadlines, today) {
  const deadlinesByDate = groupBy(deadlines, deadline => deadline.dueOn);
  const dates = [...deadlinesByDate.keys()].filter(Boolean).sort();
  const classified = [...dates, null].flatMap(dueOn => {
    const urgency = getUrgency(dueOn, today);
    return (deadlinesByDate.get(dueOn) ?? []).map(deadline => ({
      ...deadline,
      urgency: isTrainingShortfall(deadline) ? 'overdue' : urgency,
    }));
  });
  const deadlinesByUrgency = groupBy(classified, deadline => deadline.urgency);
  return URGENCIES.flatMap(urgency => deadlinesByUrgency.get(urgency) ?? []);
}

/**
 * Returns the deadlines of the given active records, by urgency and then by
 * `dueOn`. `registration` is the current one, or null.
 */
export function calculateDeadlines(
  {tanks, registration, workers, trainings, equipment, chemicals},
  today,
) {
  const trainingsByWorker = groupBy(trainings, training => training.workerId);
  const deadlines = [
    registration &&
      createDeadline('registration', registration.id, registration.expiresOn),
    ...listCleaningDeadlines(tanks),
    ...workers.flatMap(worker =>
      listWorkerDeadlines(
        worker,
        trainingsByWorker.get(worker.id) ?? [],
        today,
      ),
    ),
    ...equipment.map(({id, name, latestInspectedOn, cycleDays}) =>
      createDeadline(
        'equipment',
        id,
        calculateInspectionDueDate(latestInspectedOn, cycleDays),
        {name},
      ),
    ),
    ...chemicals.map(({id, name, lot, expiresOn}) =>
      createDeadline('chemical', id, expiresOn, {name, lot}),
    ),
  ];
  return sortAndClassify(deadlines.filter(Boolean), today);
}
