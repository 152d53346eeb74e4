import {nativePermissions} from './support/nativeModules';

import {permissions} from '../../src/device/permissions';

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])(
  'the native camera result %s is reported as %s',
  async (result, expected) => {
    nativePermissions.check.mockResolvedValue(result);
    expect(await permissions.checkPermission('camera')).toBe(expected);
  },
);

test('a camera request names the camera permission', async () => {
  nativePermissions.request.mockResolvedValue('granted');
  await permissions.requestPermission('camera');
  expect(nativePermissions.request).toHaveBeenCalledWith(
    'ios.permission.CAMERA',
  );
});

test('a notification check reports the status', async () => {
  nativePermissions.checkNotifications.mockResolvedValue({
    status: 'blocked',
    settings: {},
  });
  expect(await permissions.checkPermission('notifications')).toBe('blocked');
});

test('a notification request asks for alerts and sound', async () => {
  nativePermissions.requestNotifications.mockResolvedValue({
    status: 'granted',
    settings: {},
  });
  expect(await permissions.requestPermission('notifications')).toBe('granted');
  expect(nativePermissions.requestNotifications).toHaveBeenCalledWith([
    'alert',
    'sound',
  ]);
});

test("openSettings opens the app's own page", async () => {
  await permissions.openSettings();
  expect(nativePermissions.openSettings).toHaveBeenCalledWith('application');
});
