import {useEntitlementRefresh} from '../hooks/useEntitlementRefresh';

/** Work that runs for as long as the app does, whichever screen shows. */
export function useBackgroundWork() {
  useEntitlementRefresh();
}
