import {createSystemRecord} from './support/createSystemRecord';

export function createFakePermissions({storage}) {
  const record = createSystemRecord(storage, 'permissions', {
    camera: 'denied',
    notifications: 'denied',
  });

  function getState(name) {
    const state = record.getValue()[name];
    if (!state) {
      throw new Error(`Unknown permission name ${name}`);
    }
    return state;
  }

  const permissions = {
    settingsOpenCount: 0,

    /** `state` is 'granted', 'denied' (the next request grants) or 'blocked'. */
    setPermission(name, state) {
      record.setValue({...record.getValue(), [name]: state});
    },

    // As on Android, only a request reveals 'blocked'.
    async checkPermission(name) {
      return getState(name) === 'granted' ? 'granted' : 'denied';
    },

    async requestPermission(name) {
      if (getState(name) === 'denied') {
        permissions.setPermission(name, 'granted');
      }
      return getState(name);
    },

    async openSettings() {
      permissions.settingsOpenCount += 1;
    },
  };
  return permissions;
}
