import {
  createPurchaseFailedError,
  createStoreUnavailableError,
} from './billingErrors';

/** Values of BillingClient.BillingResponseCode. */
export const RESPONSE_CODES = {
  serviceTimeout: -3,
  featureNotSupported: -2,
  serviceDisconnected: -1,
  ok: 0,
  userCanceled: 1,
  serviceUnavailable: 2,
  billingUnavailable: 3,
  itemAlreadyOwned: 7,
  networkError: 12,
};

// During a purchase, billingUnavailable also means a declined payment, so it
// counts as a failed purchase.
const CONNECTION_FAILURE_CODES = [
  RESPONSE_CODES.serviceTimeout,
  RESPONSE_CODES.featureNotSupported,
  RESPONSE_CODES.serviceDisconnected,
  RESPONSE_CODES.serviceUnavailable,
  RESPONSE_CODES.networkError,
];

function describeResponse({responseCode, debugMessage}) {
  return `Play Billing returned responseCode ${responseCode}: ${debugMessage}`;
}

/** Returns a successful `response`; throws `store_unavailable` otherwise. */
export function requireSuccess(response) {
  if (response.responseCode !== RESPONSE_CODES.ok) {
    throw createStoreUnavailableError(describeResponse(response));
  }
  return response;
}

export function createPurchaseFlowError(response) {
  return CONNECTION_FAILURE_CODES.includes(response.responseCode)
    ? createStoreUnavailableError(describeResponse(response))
    : createPurchaseFailedError(describeResponse(response));
}
