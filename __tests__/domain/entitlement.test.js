import {getPlan, updateEntitlement} from '../../src/domain/entitlement';

const NOW = new Date('2027-01-10T00:00:00Z');
const PAST = '2026-12-01T00:00:00Z';
const FUTURE = '2027-02-01T00:00:00Z';

test.each([
  ['never subscribed', false, {isPro: false, expiresAt: null}, 'free'],
  ['an active subscription', false, {isPro: true, expiresAt: FUTURE}, 'pro'],
  ['a grace period', true, {isPro: true, expiresAt: PAST}, 'pro'],
  ['an end without a date', true, {isPro: false, expiresAt: null}, 'lapsed'],
  [
    'a past expiry on a new phone',
    false,
    {isPro: false, expiresAt: PAST},
    'lapsed',
  ],
])('the plan for %s', (title, hasSubscribed, status, expectedPlan) => {
  expect(getPlan(updateEntitlement({hasSubscribed}, status, NOW))).toBe(
    expectedPlan,
  );
});
