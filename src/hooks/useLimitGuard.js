import {useServices} from './AppContext';
import {usePushScreen} from './usePushScreen';

/**
 * Returns `ensureRoom(type, next)`, which resolves whether another record of
 * `type` fits the plan. When none does it opens the Paywall, where a purchase
 * continues to the route `next`.
 */
export function useLimitGuard() {
  const pushScreen = usePushScreen();
  const {limits} = useServices();

  return async function ensureRoom(type, next) {
    // After a failed count the write still enforces the limit and reports errors.
    const isAtLimit = await limits.isAtLimit(type).catch(() => false);
    if (isAtLimit) {
      pushScreen('Paywall', {limitType: type, next});
    }
    return !isAtLimit;
  };
}
