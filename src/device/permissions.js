import {Platform} from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  check,
  checkNotifications,
  openSettings,
  request,
  requestNotifications,
} from 'react-native-permissions';

const STATUS_BY_RESULT = {
  [RESULTS.GRANTED]: 'granted',
  [RESULTS.LIMITED]: 'granted',
  [RESULTS.DENIED]: 'denied',
  [RESULTS.BLOCKED]: 'blocked',
  [RESULTS.UNAVAILABLE]: 'blocked',
};

function getCameraPermission() {
  return Platform.OS === 'ios'
    ? PERMISSIONS.IOS.CAMERA
    : PERMISSIONS.ANDROID.CAMERA;
}

const HANDLERS = {
  camera: {
    check: () => check(getCameraPermission()),
    request: () => request(getCameraPermission()),
  },
  notifications: {
    check: async () => (await checkNotifications()).status,
    request: async () =>
      (await requestNotifications(['alert', 'sound'])).status,
  },
};

export const permissions = {
  checkPermission: async name => STATUS_BY_RESULT[await HANDLERS[name].check()],
  requestPermission: async name =>
    STATUS_BY_RESULT[await HANDLERS[name].request()],
  openSettings: () => openSettings('application'),
};
