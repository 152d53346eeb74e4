import {Mutex} from 'async-mutex';
import {DeviceEventEmitter, Linking, NativeModules} from 'react-native';

import {
  createPurchaseFailedError,
  createStoreUnavailableError,
} from './billingErrors';
import {
  RESPONSE_CODES,
  createPurchaseFlowError,
  requireSuccess,
} from './playResponses';
import {PRODUCT_IDS, describeProducts} from './products';

const UPDATE_EVENT = 'PlayPurchasesUpdated';
const MANAGEMENT_URL = 'https://play.google.com/store/account/subscriptions';

// Values of Purchase.PurchaseState.
const PURCHASED_STATE = 1;
const PENDING_STATE = 2;

// Play gives the client no expiry date.
const PRO_STATUS = {isPro: true, expiresAt: null};
const FREE_STATUS = {isPro: false, expiresAt: null};

function hasKnownProduct({productIds}) {
  return productIds.some(id => PRODUCT_IDS.includes(id));
}

function isPaidPurchase(purchase) {
  return (
    hasKnownProduct(purchase) &&
    purchase.state === PURCHASED_STATE &&
    purchase.isVerified
  );
}

/** Returns the purchase result that `purchases` amount to, or `null`. */
function evaluatePurchases(purchases) {
  if (purchases.some(isPaidPurchase)) {
    return {outcome: 'purchased', status: PRO_STATUS};
  }
  const isPending = purchases
    .filter(hasKnownProduct)
    .some(({state}) => state === PENDING_STATE);
  return isPending ? {outcome: 'pending'} : null;
}

/** The billing adapter over Play Billing Library 8. */
export function createPlayBilling() {
  const store = NativeModules.PlayBilling;
  // startConnection fails while another connection attempt is running.
  const connectionMutex = new Mutex();

  async function connectToStore() {
    requireSuccess(await connectionMutex.runExclusive(() => store.connect()));
  }

  // Play refunds a purchase that is not acknowledged within three days. The
  // response is ignored: a failed call is repeated by the next loadPurchases.
  async function acknowledgePurchases(purchases) {
    for (const {token, isAcknowledged} of purchases.filter(isPaidPurchase)) {
      if (!isAcknowledged) {
        await store.acknowledgePurchase(token);
      }
    }
  }

  async function loadPurchases() {
    await connectToStore();
    const {purchases} = requireSuccess(await store.queryPurchases());
    await acknowledgePurchases(purchases);
    return purchases;
  }

  /** Resolves the base plan, which has no `offerId`, of each product. */
  async function loadBasePlans() {
    await connectToStore();
    const {offers} = requireSuccess(await store.queryOffers(PRODUCT_IDS));
    return offers.filter(({offerId}) => !offerId);
  }

  async function getProducts() {
    const plans = await loadBasePlans();
    if (plans.length === 0) {
      throw createStoreUnavailableError(
        `Google Play returned none of the product ids ${PRODUCT_IDS}.`,
      );
    }
    return describeProducts(
      plans.map(plan => ({id: plan.productId, displayPrice: plan.price})),
    );
  }

  async function getStatus() {
    if ((await loadPurchases()).some(isPaidPurchase)) {
      return PRO_STATUS;
    }
    // Offline, Play answers from a cache that may lack a renewal. This request
    // rejects then, and the caller keeps its cached entitlement.
    await loadBasePlans();
    return FREE_STATUS;
  }

  /** Resolves the launch failure or, after a launch, the update event. */
  async function runPurchaseFlow({productId, offerToken}) {
    let subscription;
    const update = new Promise(resolve => {
      subscription = DeviceEventEmitter.addListener(UPDATE_EVENT, resolve);
    });
    try {
      const launch = await store.launchPurchase(productId, offerToken);
      return launch.responseCode === RESPONSE_CODES.ok ? await update : launch;
    } finally {
      subscription.remove();
    }
  }

  async function evaluateFlowResponse(response) {
    switch (response.responseCode) {
      case RESPONSE_CODES.ok:
        return evaluatePurchases(response.purchases);
      case RESPONSE_CODES.userCanceled:
        return {outcome: 'cancelled'};
      case RESPONSE_CODES.itemAlreadyOwned:
        return evaluatePurchases(await loadPurchases());
      default:
        throw createPurchaseFlowError(response);
    }
  }

  async function purchaseProduct(id) {
    // Play would sell the other plan as a second, parallel subscription.
    const existingResult = evaluatePurchases(await loadPurchases());
    if (existingResult) {
      return existingResult;
    }
    const plans = await loadBasePlans();
    const plan = plans.find(({productId}) => productId === id);
    if (!plan) {
      throw createPurchaseFailedError(`Product ${id} has no base plan.`);
    }
    const result = await evaluateFlowResponse(await runPurchaseFlow(plan));
    if (!result) {
      throw createPurchaseFailedError(`Purchase of ${id} was not verified.`);
    }
    return result;
  }

  // Covers the purchase flow and a pending payment that completes later.
  DeviceEventEmitter.addListener(UPDATE_EVENT, ({purchases}) =>
    acknowledgePurchases(purchases).catch(console.warn),
  );

  return {
    getProducts,
    purchase: purchaseProduct,
    restore: getStatus,
    getStatus,
    openSubscriptionManagement: () => Linking.openURL(MANAGEMENT_URL),
  };
}
