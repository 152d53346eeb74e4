import {nativeImagePicker, setPlatform} from './support/nativeModules';

import {photoLibrary} from '../../src/device/photoLibrary';

function pickWithResponse(response) {
  nativeImagePicker.launchImageLibrary.mockImplementation(
    (options, onResponse) => onResponse(response),
  );
  return photoLibrary.pickPhotos({limit: 0});
}

function getNativeOptions() {
  return nativeImagePicker.launchImageLibrary.mock.lastCall[0];
}

test('assets become paths with a timestamp or null', async () => {
  const timestamp = '2026-05-10T09:30:00.000+0900';
  const assets = [
    {uri: 'file:///tmp/a%20b.jpg', timestamp},
    {uri: 'file:///tmp/c.jpg'},
  ];
  expect(await pickWithResponse({assets})).toEqual([
    {path: '/tmp/a b.jpg', timestamp},
    {path: '/tmp/c.jpg', timestamp: null},
  ]);
});

test('cancelling resolves an empty list', async () => {
  expect(await pickWithResponse({didCancel: true})).toEqual([]);
});

test('an error response rejects', async () => {
  await expect(
    pickWithResponse({errorCode: 'others', errorMessage: 'No space'}),
  ).rejects.toThrow('No space');
});

test('the picker is not asked to re-encode, which would drop EXIF data', async () => {
  await pickWithResponse({didCancel: true});
  expect(getNativeOptions()).toMatchObject({
    quality: 1,
    maxWidth: 0,
    maxHeight: 0,
  });
});

test('iOS avoids the option that needs library permission', async () => {
  await pickWithResponse({didCancel: true});
  expect(getNativeOptions().includeExtra).toBe(false);
});

test('Android keeps the original file and requests its time', async () => {
  setPlatform('android');
  await pickWithResponse({didCancel: true});
  expect(getNativeOptions()).toMatchObject({
    includeExtra: true,
    assetRepresentationMode: 'current',
  });
});
