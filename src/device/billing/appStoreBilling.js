import {NativeEventEmitter, NativeModules} from 'react-native';

import {
  createPurchaseFailedError,
  createStoreUnavailableError,
} from './billingErrors';
import {PRODUCT_IDS, describeProducts} from './products';

// Rejection codes of ios/Tankarte/AppStoreBilling.swift.
const CANCELLED_CODE = 'user_cancelled';
const UNAVAILABLE_CODES = ['network_error', 'system_error', 'not_available'];

function isValidTransaction({productId, isVerified, revokedAt}) {
  return PRODUCT_IDS.includes(productId) && isVerified && !revokedAt;
}

function getLatestExpiry(transactions) {
  // A refund ends the subscription at its revocation time.
  const times = transactions
    .map(({revokedAt, expiresAt}) => revokedAt ?? expiresAt)
    .filter(Boolean);
  return times.length > 0 ? new Date(Math.max(...times)).toISOString() : null;
}

function rethrowAsUnavailable(error) {
  throw createStoreUnavailableError(
    `StoreKit failed with code ${error.code}: ${error.message}`,
  );
}

/** The billing adapter over StoreKit 2. */
export function createAppStoreBilling() {
  const store = NativeModules.AppStoreBilling;

  function loadProducts() {
    return store.getProducts(PRODUCT_IDS).catch(rethrowAsUnavailable);
  }

  // An unverified transaction stays unfinished, so StoreKit delivers it again.
  async function finishVerifiedTransactions() {
    const transactions = await store.getUnfinishedTransactions();
    for (const {id, productId, isVerified} of transactions) {
      if (isVerified && PRODUCT_IDS.includes(productId)) {
        await store.finishTransaction(id);
      }
    }
  }

  async function getStatus() {
    await finishVerifiedTransactions();
    // Current entitlements include the billing grace period, during which the
    // expiry lies in the past, so the expiry is not compared with the clock.
    const entitlements = await store.getCurrentEntitlements();
    const validEntitlements = entitlements.filter(isValidTransaction);
    if (validEntitlements.length > 0) {
      return {isPro: true, expiresAt: getLatestExpiry(validEntitlements)};
    }
    // Offline, StoreKit answers from a cache that may lack a renewal. This
    // request rejects then, and the caller keeps its cached entitlement.
    await loadProducts();
    const history = await store.getLatestTransactions(PRODUCT_IDS);
    return {
      isPro: false,
      expiresAt: getLatestExpiry(history.filter(({isVerified}) => isVerified)),
    };
  }

  async function getProducts() {
    const products = describeProducts(await loadProducts());
    if (products.length === 0) {
      throw createStoreUnavailableError(
        `The App Store returned none of the product ids ${PRODUCT_IDS}.`,
      );
    }
    return products;
  }

  async function requestPurchase(id) {
    try {
      return await store.purchase(id);
    } catch (error) {
      if (error.code === CANCELLED_CODE) {
        return {result: 'userCancelled'};
      }
      if (UNAVAILABLE_CODES.includes(error.code)) {
        rethrowAsUnavailable(error);
      }
      throw createPurchaseFailedError(
        `Purchase of ${id} failed with code ${error.code}: ${error.message}`,
      );
    }
  }

  async function purchaseProduct(id) {
    // An unfinished renewal can make StoreKit return it in place of a purchase.
    await finishVerifiedTransactions();
    const {result, transaction} = await requestPurchase(id);
    if (result === 'pending') {
      return {outcome: 'pending'};
    }
    if (result === 'userCancelled') {
      return {outcome: 'cancelled'};
    }
    if (result !== 'success' || !isValidTransaction(transaction)) {
      throw createPurchaseFailedError(
        `Purchase of ${id} gave result ${result} without a valid transaction.`,
      );
    }
    await store.finishTransaction(transaction.id);
    return {
      outcome: 'purchased',
      status: {isPro: true, expiresAt: getLatestExpiry([transaction])},
    };
  }

  async function restorePurchases() {
    try {
      await store.synchronize();
    } catch (error) {
      if (error.code !== CANCELLED_CODE) {
        rethrowAsUnavailable(error);
      }
    }
    return getStatus();
  }

  // Renewals and Ask to Buy approvals arrive outside a purchase call.
  new NativeEventEmitter(store).addListener('AppStoreTransactionUpdated', () =>
    finishVerifiedTransactions().catch(console.warn),
  );

  return {
    getProducts,
    purchase: purchaseProduct,
    restore: restorePurchases,
    getStatus,
    openSubscriptionManagement: () =>
      store.showManageSubscriptions().catch(rethrowAsUnavailable),
  };
}
