import {addDays} from 'date-fns/addDays';
import {createFakeAdapters} from '../../createFakeAdapters';
import {LANGUAGE_TAGS} from '../controls';

export function getPhoneTime({clockOffsetMs}) {
  return new Date(Date.now() + clockOffsetMs);
}

/** Applies the controls that the fakes hold in memory only. */
export function applyControls(adapters, controls) {
  adapters.clock.setNow(getPhoneTime(controls));
  adapters.fileSystem.setFreeByteCount(controls.isStorageFull ? 0 : null);
  adapters.share.setCancelled(controls.isShareCancelled);
  adapters.documents.setCancelled(controls.isShareCancelled);
  adapters.billing.configure({
    delayMs: controls.billingDelayMs,
    failure: controls.billingFailure,
    purchaseOutcome: controls.purchaseOutcome,
  });
}

export function createPhoneAdapters(dataDirectory, controls) {
  return createFakeAdapters({
    dataDirectory,
    now: getPhoneTime(controls),
    languageTag: LANGUAGE_TAGS[controls.language],
  });
}

export function setAllPermissions({permissions}, state) {
  permissions.setPermission('camera', state);
  permissions.setPermission('notifications', state);
}

export function setBillingStatus({billing, clock}, name) {
  const getExpiry = dayCount => addDays(clock.getNow(), dayCount).toISOString();
  const statuses = {
    free: {isPro: false, expiresAt: null},
    pro: {isPro: true, expiresAt: getExpiry(200)},
    lapsed: {isPro: false, expiresAt: getExpiry(-20)},
  };
  billing.configure({status: statuses[name]});
}

export function getBillingStatus({billing}) {
  if (billing.status.isPro) {
    return 'pro';
  }
  return billing.status.expiresAt ? 'lapsed' : 'free';
}
