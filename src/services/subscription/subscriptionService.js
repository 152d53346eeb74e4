import {AppError} from '../../domain/AppError';

const QUERY_TIMEOUT_MS = 10 * 1000;
// A restore can wait for the user to sign in to the store.
const RESTORE_TIMEOUT_MS = 120 * 1000;

function throwStoreError(error) {
  const code =
    error.code === 'purchase_failed' ? error.code : 'store_unavailable';
  throw new AppError(code, {message: error.message});
}

function awaitReply(request, timeoutMs) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(
      () =>
        reject(new Error(`The store did not reply within ${timeoutMs} ms.`)),
      timeoutMs,
    );
  });
  return Promise.race([request, timeout])
    .catch(throwStoreError)
    .finally(() => clearTimeout(timer));
}

/** Calls the store, and passes each status that is not stale to the listener. */
export function createSubscriptionService({adapters: {billing}}) {
  let notifyListener = () => {};
  let lastSequenceNumber = 0;
  let publishedSequenceNumber = 0;

  const takeSequenceNumber = () => ++lastSequenceNumber;

  function publishStatus(status, sequenceNumber) {
    if (sequenceNumber > publishedSequenceNumber) {
      publishedSequenceNumber = sequenceNumber;
      notifyListener(status);
    }
  }

  return {
    setStatusListener(listener) {
      notifyListener = listener;
    },

    getProducts: () => awaitReply(billing.getProducts(), QUERY_TIMEOUT_MS),

    async refreshStatus() {
      const sequenceNumber = takeSequenceNumber();
      publishStatus(
        await awaitReply(billing.getStatus(), QUERY_TIMEOUT_MS),
        sequenceNumber,
      );
    },

    // The store's dialogs send the app through the foreground, which starts
    // status checks. A purchase or a restored subscription is numbered when it
    // ends, so that it supersedes those checks.

    /** Resolves `'purchased'`, `'pending'` or `'cancelled'`. */
    async purchaseProduct(productId) {
      const {outcome, status} = await billing
        .purchase(productId)
        .catch(throwStoreError);
      if (outcome === 'purchased') {
        publishStatus(status, takeSequenceNumber());
      }
      return outcome;
    },

    /** Resolves `'restored'` or `'nothing_to_restore'`. */
    async restorePurchases() {
      const sequenceNumber = takeSequenceNumber();
      const status = await awaitReply(billing.restore(), RESTORE_TIMEOUT_MS);
      publishStatus(
        status,
        status.isPro ? takeSequenceNumber() : sequenceNumber,
      );
      return status.isPro ? 'restored' : 'nothing_to_restore';
    },

    openManagement: () =>
      billing.openSubscriptionManagement().catch(throwStoreError),
  };
}
