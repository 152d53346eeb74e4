import {addMonths} from 'date-fns/addMonths';
import {createSystemRecord} from './support/createSystemRecord';

const PRODUCTS = [
  {id: 'tankarte_pro_monthly', period: 'monthly', displayPrice: '¥980'},
  {id: 'tankarte_pro_annual', period: 'annual', displayPrice: '¥9,800'},
];
const MONTH_COUNTS = {monthly: 1, annual: 12};
const FAILURE_CODES = {error: 'store_unavailable', refusal: 'purchase_failed'};

function createBillingError(code, message) {
  return Object.assign(new Error(message), {code});
}

export function createFakeBilling({storage, clock}) {
  const statusRecord = createSystemRecord(storage, 'billing', {
    isPro: false,
    expiresAt: null,
  });
  const behavior = {delayMs: 0, failure: null, purchaseOutcome: 'purchased'};
  const timers = new Set();

  /** Replies with `value` as it was at the call, so a slow reply can be stale. */
  async function sendReply(value) {
    const {delayMs, failure} = behavior;
    if (failure === 'hang') {
      await new Promise(() => {});
    }
    if (delayMs > 0) {
      await new Promise(resolve => timers.add(setTimeout(resolve, delayMs)));
    }
    if (failure) {
      throw createBillingError(FAILURE_CODES[failure], `Store ${failure}`);
    }
    return value;
  }

  const billing = {
    managementOpenCount: 0,

    get status() {
      return statusRecord.getValue();
    },

    /** Changes only the given keys: status, delayMs, failure, purchaseOutcome. */
    configure({status, ...changes}) {
      Object.assign(behavior, changes);
      if (status) {
        statusRecord.setValue(status);
      }
    },

    getProducts: () => sendReply(PRODUCTS),
    getStatus: () => sendReply(statusRecord.getValue()),
    restore: () => sendReply(statusRecord.getValue()),

    async purchase(id) {
      const product = PRODUCTS.find(candidate => candidate.id === id);
      if (!product) {
        throw createBillingError('purchase_failed', `Unknown product id ${id}`);
      }
      const outcome = await sendReply(behavior.purchaseOutcome);
      if (outcome !== 'purchased') {
        return {outcome};
      }
      const expiry = addMonths(clock.getNow(), MONTH_COUNTS[product.period]);
      statusRecord.setValue({isPro: true, expiresAt: expiry.toISOString()});
      return {outcome, status: statusRecord.getValue()};
    },

    async openSubscriptionManagement() {
      billing.managementOpenCount += 1;
    },

    dispose() {
      timers.forEach(timer => clearTimeout(timer));
    },
  };
  return billing;
}
