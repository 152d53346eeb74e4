import {getPlan} from './entitlement';

export const FREE_LIMITS = {
  property: 3,
  client: 3,
  tank: 6,
  worker: 5,
  equipment: 5,
};

const PLAN_LIMITS = {
  free: FREE_LIMITS,
  lapsed: {property: FREE_LIMITS.property},
  pro: {},
};

/** Returns the limits that apply to `entitlement`, by record type. */
export function getLimits(entitlement) {
  return PLAN_LIMITS[getPlan(entitlement)];
}

/** Returns the types whose count rises from `initialCounts` to `counts` and passes its limit. */
export function findExceededTypes(limits, initialCounts, counts) {
  return Object.keys(limits).filter(
    type => counts[type] > limits[type] && counts[type] > initialCounts[type],
  );
}
