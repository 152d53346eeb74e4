export const FREE_LIMITS = {
  property: 3,
  client: 3,
  tank: 6,
  worker: 5,
  equipment: 5,
};

/** Returns the limits that apply to `entitlement`, by record type. */
export function getLimits({isPro, hasSubscribed}) {
  if (isPro) {
    return {};
  }
  return hasSubscribed ? {property: FREE_LIMITS.property} : FREE_LIMITS;
}
