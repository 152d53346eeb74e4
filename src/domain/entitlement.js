/** Returns the cached `entitlement` after the store has reported `status` at `now`. */
export function updateEntitlement(entitlement, {isPro, expiresAt}, now) {
  const hasExpired = expiresAt !== null && new Date(expiresAt) <= now;
  return {
    isPro,
    hasSubscribed: entitlement.hasSubscribed || isPro || hasExpired,
    checkedAt: now.toISOString(),
    expiresAt,
  };
}

/** Returns `'pro'`, `'lapsed'` or `'free'`. Only the store ends `'pro'`; the clock never does. */
export function getPlan({isPro, hasSubscribed}) {
  if (isPro) {
    return 'pro';
  }
  return hasSubscribed ? 'lapsed' : 'free';
}
