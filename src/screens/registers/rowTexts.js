import {toHours} from '../../domain/training';

export function formatRowDate(date, {formatDate, preventWrap}) {
  return preventWrap(formatDate(date, 'compact'));
}

function formatDueDate(deadline, text) {
  return (
    deadline?.dueOn &&
    text.t('registers.dueOn', {date: formatRowDate(deadline.dueOn, text)})
  );
}

/** Names the deadline that the badge of a worker's row refers to. */
function formatWorkerDeadline(deadline, {t}) {
  return deadline.deadlineType === 'training'
    ? t('registers.trainingHours', {hours: toHours(deadline.trainingMinutes)})
    : t(`registers.workerDeadlines.${deadline.deadlineType}`);
}

/** Each returns `{title, subtitle}` from `(record, text, deadline)`. */
export const ROW_TEXTS = {
  client: (client, {t}) => ({
    title: client.name,
    subtitle: t('registers.count.property', {count: client.propertyCount}),
  }),
  property: (property, text, deadline) => ({
    title: property.name,
    subtitle: text.joinDetails(
      text.t('registers.count.tank', {count: property.tankCount}),
      property.showsClient
        ? property.clientName
        : formatDueDate(deadline, text),
    ),
  }),
  tank: (tank, text, deadline) => ({
    title: text.formatTank(tank),
    subtitle: text.joinDetails(
      text.formatCapacity(tank.capacityM3),
      formatDueDate(deadline, text),
    ),
  }),
  worker: (worker, text, deadline) => ({
    title: worker.name,
    subtitle: text.joinDetails(
      text.t(`terms.role.${worker.role}`),
      deadline && formatWorkerDeadline(deadline, text),
    ),
  }),
  equipment: (equipment, text, deadline) => ({
    title: equipment.name,
    subtitle: text.joinDetails(equipment.serial, formatDueDate(deadline, text)),
  }),
  chemical: (chemical, text) => ({
    title: chemical.name,
    subtitle: text.joinDetails(
      chemical.lot && text.t('common.lot', {lot: chemical.lot}),
      formatRowDate(chemical.expiresOn, text),
    ),
  }),
  registration: (registration, text) => ({
    title: registration.number,
    subtitle: text.t('registers.period', {
      from: formatRowDate(registration.registeredOn, text),
      to: formatRowDate(registration.expiresOn, text),
    }),
  }),
};
