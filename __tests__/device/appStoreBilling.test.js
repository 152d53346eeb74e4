import {createNativeError, nativeAppStore} from './support/nativeModules';

import {waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

import {createAppStoreBilling} from '../../src/device/billing/appStoreBilling';

const MONTHLY_ID = 'tankarte_pro_monthly';
const ANNUAL_ID = 'tankarte_pro_annual';
const EXPIRES_AT = '2020-06-01T00:00:00.000Z';
const PRO_STATUS = {isPro: true, expiresAt: EXPIRES_AT};
const transaction = {
  id: '7',
  productId: MONTHLY_ID,
  isVerified: true,
  expiresAt: Date.parse(EXPIRES_AT),
};

const billing = createAppStoreBilling();

beforeEach(() => {
  nativeAppStore.getProducts.mockResolvedValue([
    {id: ANNUAL_ID, displayPrice: '¥9,800'},
    {id: MONTHLY_ID, displayPrice: '¥980'},
  ]);
  nativeAppStore.getCurrentEntitlements.mockResolvedValue([]);
  nativeAppStore.getLatestTransactions.mockResolvedValue([]);
  nativeAppStore.getUnfinishedTransactions.mockResolvedValue([]);
  nativeAppStore.synchronize.mockResolvedValue();
});

describe('getProducts', () => {
  test('lists the store prices, monthly first', async () => {
    expect(await billing.getProducts()).toEqual([
      {id: MONTHLY_ID, period: 'monthly', displayPrice: '¥980'},
      {id: ANNUAL_ID, period: 'annual', displayPrice: '¥9,800'},
    ]);
  });

  test('treats an empty catalog as an unavailable store', async () => {
    nativeAppStore.getProducts.mockResolvedValue([]);
    await expect(billing.getProducts()).rejects.toMatchObject({
      code: 'store_unavailable',
    });
  });
});

describe('getStatus', () => {
  test('is free without an expiry for a new user', async () => {
    expect(await billing.getStatus()).toEqual({isPro: false, expiresAt: null});
  });

  test('is Pro for a current entitlement, even in the grace period past its expiry', async () => {
    nativeAppStore.getCurrentEntitlements.mockResolvedValue([transaction]);
    expect(await billing.getStatus()).toEqual(PRO_STATUS);
  });

  test.each([{isVerified: false}, {revokedAt: 1}, {productId: 'other'}])(
    'ignores an entitlement with %j',
    async fields => {
      nativeAppStore.getCurrentEntitlements.mockResolvedValue([
        {...transaction, ...fields},
      ]);
      expect((await billing.getStatus()).isPro).toBe(false);
    },
  );

  test('reports the latest expiry of a lapsed subscription', async () => {
    nativeAppStore.getLatestTransactions.mockResolvedValue([
      transaction,
      {...transaction, expiresAt: 1000},
    ]);
    expect(await billing.getStatus()).toEqual({
      isPro: false,
      expiresAt: EXPIRES_AT,
    });
  });

  test('ends a refunded subscription at its revocation', async () => {
    const revokedAt = '2020-05-05T00:00:00.000Z';
    nativeAppStore.getLatestTransactions.mockResolvedValue([
      {...transaction, revokedAt: Date.parse(revokedAt)},
    ]);
    expect((await billing.getStatus()).expiresAt).toBe(revokedAt);
  });

  test('rejects instead of reporting free while the store is unreachable', async () => {
    nativeAppStore.getProducts.mockRejectedValue(
      createNativeError('network_error'),
    );
    await expect(billing.getStatus()).rejects.toMatchObject({
      code: 'store_unavailable',
    });
  });

  test('finishes only the verified transactions left from an earlier run', async () => {
    nativeAppStore.getUnfinishedTransactions.mockResolvedValue([
      transaction,
      {...transaction, id: '8', isVerified: false},
    ]);
    await billing.getStatus();
    expect(nativeAppStore.finishTransaction.mock.calls).toEqual([['7']]);
  });
});

describe('purchase', () => {
  test('finishes a verified transaction and reports Pro', async () => {
    nativeAppStore.purchase.mockResolvedValue({result: 'success', transaction});
    expect(await billing.purchase(MONTHLY_ID)).toEqual({
      outcome: 'purchased',
      status: PRO_STATUS,
    });
    expect(nativeAppStore.finishTransaction).toHaveBeenCalledWith('7');
  });

  test('fails an unverified transaction and leaves it unfinished', async () => {
    nativeAppStore.purchase.mockResolvedValue({
      result: 'success',
      transaction: {...transaction, isVerified: false},
    });
    await expect(billing.purchase(MONTHLY_ID)).rejects.toMatchObject({
      code: 'purchase_failed',
    });
    expect(nativeAppStore.finishTransaction).not.toHaveBeenCalled();
  });

  test.each([
    ['pending', 'pending'],
    ['userCancelled', 'cancelled'],
  ])('maps the result %s to %s', async (result, outcome) => {
    nativeAppStore.purchase.mockResolvedValue({result});
    expect(await billing.purchase(MONTHLY_ID)).toEqual({outcome});
  });

  test('treats a cancellation error as cancelled', async () => {
    nativeAppStore.purchase.mockRejectedValue(
      createNativeError('user_cancelled'),
    );
    expect(await billing.purchase(MONTHLY_ID)).toEqual({outcome: 'cancelled'});
  });

  test.each([
    ['network_error', 'store_unavailable'],
    ['not_available', 'store_unavailable'],
    ['unknown', 'purchase_failed'],
  ])('maps the error %s to %s', async (nativeCode, code) => {
    nativeAppStore.purchase.mockRejectedValue(createNativeError(nativeCode));
    await expect(billing.purchase(MONTHLY_ID)).rejects.toMatchObject({code});
  });
});

describe('restore', () => {
  test('reports an entitlement that synchronization brings', async () => {
    nativeAppStore.synchronize.mockImplementation(async () => {
      nativeAppStore.getCurrentEntitlements.mockResolvedValue([transaction]);
    });
    expect(await billing.restore()).toEqual(PRO_STATUS);
  });

  test('reports the current status when sign-in is cancelled', async () => {
    nativeAppStore.synchronize.mockRejectedValue(
      createNativeError('user_cancelled'),
    );
    expect((await billing.restore()).isPro).toBe(false);
  });

  test('rejects when synchronization fails', async () => {
    nativeAppStore.synchronize.mockRejectedValue(
      createNativeError('network_error'),
    );
    await expect(billing.restore()).rejects.toMatchObject({
      code: 'store_unavailable',
    });
  });
});

test('a transaction that arrives outside a purchase is finished', async () => {
  nativeAppStore.getUnfinishedTransactions.mockResolvedValue([transaction]);
  DeviceEventEmitter.emit('AppStoreTransactionUpdated');
  await waitFor(() =>
    expect(nativeAppStore.finishTransaction).toHaveBeenCalledWith('7'),
  );
});
