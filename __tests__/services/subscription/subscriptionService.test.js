import {createSubscriptionService} from '../../../src/services/subscription/subscriptionService';
import {createDevice} from '../../support/device';

const PRO = {isPro: true, expiresAt: null};
const FREE = {isPro: false, expiresAt: null};

function createSubscription() {
  const {adapters} = createDevice();
  const subscription = createSubscriptionService({adapters});
  const statuses = [];
  subscription.setStatusListener(status => statuses.push(status.isPro));
  return {billing: adapters.billing, subscription, statuses};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a late reply does not overwrite a newer purchase', async () => {
  const {billing, subscription, statuses} = createSubscription();
  const [product] = await subscription.getProducts();
  billing.configure({delayMs: 5000});
  const slowCheck = subscription.refreshStatus();
  billing.configure({delayMs: 0});

  await subscription.purchaseProduct(product.id);
  await jest.advanceTimersByTimeAsync(5000);
  await slowCheck;

  expect(statuses).toEqual([true]);
});

test('a late reply does not overwrite a newer reply', async () => {
  const {billing, subscription, statuses} = createSubscription();
  billing.configure({delayMs: 5000});
  const slowCheck = subscription.refreshStatus();
  billing.configure({delayMs: 0, status: PRO});

  await subscription.refreshStatus();
  await jest.advanceTimersByTimeAsync(5000);
  await slowCheck;

  expect(statuses).toEqual([true]);
});

test('a restored subscription supersedes a check made during the restore', async () => {
  const {billing, subscription, statuses} = createSubscription();
  billing.configure({delayMs: 5000, status: PRO});
  const restore = subscription.restorePurchases();
  billing.configure({delayMs: 0, status: FREE});

  await subscription.refreshStatus();
  await jest.advanceTimersByTimeAsync(5000);
  await restore;

  expect(statuses).toEqual([false, true]);
});

test('a check that hangs times out after ten seconds', async () => {
  const {billing, subscription} = createSubscription();
  billing.configure({failure: 'hang'});

  const check = subscription.refreshStatus().catch(error => error.code);
  await jest.advanceTimersByTimeAsync(10000);

  expect(await check).toBe('store_unavailable');
});

test.each(['error', 'refusal'])(
  'a store %s publishes no status',
  async failure => {
    const {billing, subscription, statuses} = createSubscription();
    billing.configure({failure});

    await Promise.allSettled([
      subscription.refreshStatus(),
      subscription.restorePurchases(),
    ]);

    expect(statuses).toEqual([]);
  },
);

test.each(['pending', 'cancelled'])(
  'a %s purchase publishes no status',
  async purchaseOutcome => {
    const {billing, subscription, statuses} = createSubscription();
    const [product] = await subscription.getProducts();
    billing.configure({purchaseOutcome});

    await subscription.purchaseProduct(product.id);

    expect(statuses).toEqual([]);
  },
);
