import {useNavigation} from '@react-navigation/native';
import {useServices} from './AppContext';

/**
 * Returns `ensureRoom(type, next)`, which resolves whether another record of
 * `type` fits the plan. When none does it opens the Paywall, where a purchase
 * continues to the route `next`.
 */
export function useLimitGuard() {
  const navigation = useNavigation();
  const {limits} = useServices();

  return async function ensureRoom(type, next) {
    const isAtLimit = await limits.isAtLimit(type);
    if (isAtLimit) {
      navigation.push('Paywall', {limitType: type, next});
    }
    return !isAtLimit;
  };
}
