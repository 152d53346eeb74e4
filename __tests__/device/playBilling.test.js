import {nativePlay} from './support/nativeModules';

import {waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

import {createPlayBilling} from '../../src/device/billing/playBilling';
import {RESPONSE_CODES} from '../../src/device/billing/playResponses';

const MONTHLY_ID = 'tankarte_pro_monthly';
const ANNUAL_ID = 'tankarte_pro_annual';
const OK = {responseCode: RESPONSE_CODES.ok};
const PURCHASED_RESULT = {
  outcome: 'purchased',
  status: {isPro: true, expiresAt: null},
};
const paidPurchase = {
  productIds: [MONTHLY_ID],
  token: 'token-1',
  state: 1,
  isAcknowledged: false,
  isVerified: true,
};
const pendingPurchase = {...paidPurchase, state: 2};
const unverifiedPurchase = {...paidPurchase, isVerified: false};

const billing = createPlayBilling();

function setOwnedPurchases(purchases) {
  nativePlay.queryPurchases.mockResolvedValue({...OK, purchases});
}

function emitUpdate({responseCode = RESPONSE_CODES.ok, purchases = []}) {
  DeviceEventEmitter.emit('PlayPurchasesUpdated', {responseCode, purchases});
}

function purchaseWithUpdate(update) {
  nativePlay.launchPurchase.mockImplementation(async () => {
    emitUpdate(update);
    return OK;
  });
  return billing.purchase(MONTHLY_ID);
}

beforeEach(() => {
  nativePlay.connect.mockResolvedValue(OK);
  nativePlay.acknowledgePurchase.mockResolvedValue(OK);
  nativePlay.queryOffers.mockResolvedValue({
    ...OK,
    offers: [
      {
        productId: ANNUAL_ID,
        offerId: null,
        offerToken: 'annual',
        price: '¥9,800',
      },
      {
        productId: MONTHLY_ID,
        offerId: 'discount',
        offerToken: 'discount',
        price: '¥500',
      },
      {
        productId: MONTHLY_ID,
        offerId: null,
        offerToken: 'monthly',
        price: '¥980',
      },
    ],
  });
  setOwnedPurchases([]);
});

describe('getProducts', () => {
  test('lists the base plan prices, monthly first', async () => {
    expect(await billing.getProducts()).toEqual([
      {id: MONTHLY_ID, period: 'monthly', displayPrice: '¥980'},
      {id: ANNUAL_ID, period: 'annual', displayPrice: '¥9,800'},
    ]);
  });

  test('rejects on a phone without Google Play', async () => {
    nativePlay.connect.mockResolvedValue({
      responseCode: RESPONSE_CODES.billingUnavailable,
    });
    await expect(billing.getProducts()).rejects.toMatchObject({
      code: 'store_unavailable',
    });
  });

  test('treats an empty catalog as an unavailable store', async () => {
    nativePlay.queryOffers.mockResolvedValue({...OK, offers: []});
    await expect(billing.getProducts()).rejects.toMatchObject({
      code: 'store_unavailable',
    });
  });
});

describe('getStatus', () => {
  test('acknowledges a purchase that completed while the app was closed', async () => {
    setOwnedPurchases([paidPurchase]);
    expect((await billing.getStatus()).isPro).toBe(true);
    expect(nativePlay.acknowledgePurchase).toHaveBeenCalledWith('token-1');
  });

  test('does not acknowledge twice', async () => {
    setOwnedPurchases([{...paidPurchase, isAcknowledged: true}]);
    await billing.getStatus();
    expect(nativePlay.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('stays Pro when the acknowledgement fails', async () => {
    setOwnedPurchases([paidPurchase]);
    nativePlay.acknowledgePurchase.mockResolvedValue({
      responseCode: RESPONSE_CODES.networkError,
    });
    expect((await billing.getStatus()).isPro).toBe(true);
  });

  test.each([
    ['a pending', pendingPurchase],
    ['an unverified', unverifiedPurchase],
    ['an unknown', {...paidPurchase, productIds: ['other']}],
  ])(
    'neither grants nor acknowledges %s purchase',
    async (description, purchase) => {
      setOwnedPurchases([purchase]);
      expect((await billing.getStatus()).isPro).toBe(false);
      expect(nativePlay.acknowledgePurchase).not.toHaveBeenCalled();
    },
  );

  test('rejects instead of reporting free while the store is unreachable', async () => {
    nativePlay.queryOffers.mockResolvedValue({
      responseCode: RESPONSE_CODES.networkError,
    });
    await expect(billing.getStatus()).rejects.toMatchObject({
      code: 'store_unavailable',
    });
  });
});

describe('purchase', () => {
  test('buys the base plan and acknowledges it once', async () => {
    expect(await purchaseWithUpdate({purchases: [paidPurchase]})).toEqual(
      PURCHASED_RESULT,
    );
    expect(nativePlay.launchPurchase).toHaveBeenCalledWith(
      MONTHLY_ID,
      'monthly',
    );
    expect(nativePlay.acknowledgePurchase.mock.calls).toEqual([['token-1']]);
  });

  test('reports a deferred payment as pending', async () => {
    expect(await purchaseWithUpdate({purchases: [pendingPurchase]})).toEqual({
      outcome: 'pending',
    });
  });

  test('reports a closed sheet as cancelled', async () => {
    expect(
      await purchaseWithUpdate({responseCode: RESPONSE_CODES.userCanceled}),
    ).toEqual({outcome: 'cancelled'});
  });

  test('fails when the signature is invalid', async () => {
    await expect(
      purchaseWithUpdate({purchases: [unverifiedPurchase]}),
    ).rejects.toMatchObject({code: 'purchase_failed'});
  });

  test.each([
    ['networkError', 'store_unavailable'],
    ['serviceDisconnected', 'store_unavailable'],
    ['billingUnavailable', 'purchase_failed'],
  ])('maps the response %s to %s', async (name, code) => {
    await expect(
      purchaseWithUpdate({responseCode: RESPONSE_CODES[name]}),
    ).rejects.toMatchObject({code});
  });

  test('rejects without waiting for an event when the sheet cannot open', async () => {
    nativePlay.launchPurchase.mockResolvedValue({
      responseCode: RESPONSE_CODES.serviceUnavailable,
    });
    await expect(billing.purchase(MONTHLY_ID)).rejects.toMatchObject({
      code: 'store_unavailable',
    });
  });

  test('restores a subscription that Play reports as already owned', async () => {
    setOwnedPurchases([paidPurchase]);
    nativePlay.queryPurchases.mockResolvedValueOnce({...OK, purchases: []});
    expect(
      await purchaseWithUpdate({responseCode: RESPONSE_CODES.itemAlreadyOwned}),
    ).toEqual(PURCHASED_RESULT);
  });

  test('does not sell a second plan to a subscriber', async () => {
    setOwnedPurchases([paidPurchase]);
    expect(await billing.purchase(ANNUAL_ID)).toEqual(PURCHASED_RESULT);
    expect(nativePlay.launchPurchase).not.toHaveBeenCalled();
  });

  test('fails for a product without a base plan', async () => {
    await expect(billing.purchase('other')).rejects.toMatchObject({
      code: 'purchase_failed',
    });
  });
});

test('a pending payment that completes while the app runs is acknowledged', async () => {
  emitUpdate({purchases: [paidPurchase]});
  await waitFor(() =>
    expect(nativePlay.acknowledgePurchase).toHaveBeenCalledWith('token-1'),
  );
});

test('concurrent calls never overlap their connection attempts', async () => {
  const events = [];
  nativePlay.connect.mockImplementation(async () => {
    events.push('start');
    await Promise.resolve();
    events.push('end');
    return OK;
  });
  await Promise.all([billing.getProducts(), billing.getProducts()]);
  expect(events).toEqual(['start', 'end', 'start', 'end']);
});
