export function createStoreUnavailableError(message) {
  return Object.assign(new Error(message), {code: 'store_unavailable'});
}

export function createPurchaseFailedError(message) {
  return Object.assign(new Error(message), {code: 'purchase_failed'});
}
