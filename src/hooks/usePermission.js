import {useEffect, useState} from 'react';
import {useAdapters} from './AppContext';
import {useAppStateChange} from './useAppStateChange';

/**
 * Requests the permission `name`, and checks it again when the user returns from
 * the system settings. Returns its state, or null until the request is answered.
 */
export function usePermission(name) {
  const {permissions} = useAdapters();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    permissions
      .requestPermission(name)
      .then(setPermission, () => setPermission('denied'));
  }, [name, permissions]);
  useAppStateChange(isActive => {
    if (isActive) {
      permissions
        .checkPermission(name)
        .then(setPermission, () => setPermission('denied'));
    }
  });

  return permission;
}
