import {toHours} from '../../domain/training';

function formatDueDate(deadline, {t, formatDate}) {
  return (
    deadline?.dueOn &&
    t('registers.dueOn', {date: formatDate(deadline.dueOn, 'compact')})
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
  chemical: (chemical, {t, formatDate, joinDetails}) => ({
    title: chemical.name,
    subtitle: joinDetails(
      chemical.lot && t('common.lot', {lot: chemical.lot}),
      formatDate(chemical.expiresOn, 'compact'),
    ),
  }),
  registration: (registration, {t, formatDate}) => ({
    title: registration.number,
    subtitle: t('registers.period', {
      from: formatDate(registration.registeredOn, 'compact'),
      to: formatDate(registration.expiresOn, 'compact'),
    }),
  }),
};
