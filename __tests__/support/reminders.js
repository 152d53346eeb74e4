import {shiftDays, toTimestamp} from '../../src/domain/dates';
import {TODAY} from './device';

/** Returns the local time of each notification as `YYYY-MM-DDTHH:mm`, in order. */
export function listFireTimes(notifications) {
  return notifications
    .map(({timestamp}) => toTimestamp(timestamp).slice(0, 16))
    .sort();
}

export function createExpiringChemical(services, dayCount, fields) {
  return services.registers.createRecord('chemical', {
    name: 'DPD reagent',
    kind: 'reagent',
    expiresOn: shiftDays(TODAY, dayCount),
    ...fields,
  });
}

/** Creates `tankCount` tanks whose last cleanings spread over the past year. */
export async function createTanks(services, propertyId, tankCount) {
  for (let index = 0; index < tankCount; index++) {
    await services.registers.createRecord('tank', {
      propertyId,
      kind: 'receiving',
      lastCleanedOn: shiftDays(TODAY, -(index % 365)),
    });
  }
}
