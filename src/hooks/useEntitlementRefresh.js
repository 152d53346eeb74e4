import {useCallback, useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {receiveStatus} from '../store/entitlementSlice';
import {useAdapters, useServices} from './AppContext';
import {useAppStateChange} from './useAppStateChange';

/** Caches each status from the store, and asks for one at launch and in the foreground. */
export function useEntitlementRefresh() {
  const dispatch = useDispatch();
  const {clock} = useAdapters();
  const {subscription} = useServices();
  // On site there is no signal, so a failed check just leaves the cache in force.
  const refreshStatus = useCallback(
    () => subscription.refreshStatus().catch(() => {}),
    [subscription],
  );

  useEffect(() => {
    subscription.setStatusListener(status =>
      dispatch(receiveStatus({status, timeMs: clock.getNow().getTime()})),
    );
    refreshStatus();
  }, [clock, dispatch, refreshStatus, subscription]);

  useAppStateChange(isActive => isActive && refreshStatus());
}
