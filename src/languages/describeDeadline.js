import {REQUIRED_TRAINING_MINUTES, toHours} from '../domain/training';

/** Returns the `title` and `detail` that name a deadline. `text` is from `useText`. */
export function describeDeadline(deadline, {t, formatJobTank}) {
  const {deadlineType, name, lot} = deadline;
  switch (deadlineType) {
    case 'cleaning':
      return {
        title: name,
        detail: formatJobTank(deadline),
      };
    case 'registration':
      return {
        title: t('deadlines.type.registration'),
        detail: t('deadlines.renewal'),
      };
    case 'equipment':
      return {title: name, detail: t('deadlines.inspection')};
    case 'chemical':
      return {
        title: name,
        detail: lot ? t('common.lot', {lot}) : t('deadlines.expiry'),
      };
    default:
      return {title: t(`deadlines.type.${deadlineType}`), detail: name};
  }
}

/** Returns the hours that a worker has (`progress`) and lacks (`shortfall`). */
export function describeTrainingShortfall({trainingMinutes}, {t}) {
  return {
    progress: t('deadlines.trainingProgress', {
      hours: toHours(trainingMinutes),
      requiredHours: toHours(REQUIRED_TRAINING_MINUTES),
    }),
    shortfall: t('deadlines.trainingShortfall', {
      hours: toHours(REQUIRED_TRAINING_MINUTES - trainingMinutes),
    }),
  };
}
