import {nativeAppStore, nativePlay, setPlatform} from './support/nativeModules';
import './support/nitroModules';

import {createDeviceAdapters} from '../../src/device/createDeviceAdapters';

test.each([
  ['ios', false],
  ['android', true],
])('on %s DatePicker.isDialog is %s', (platform, expected) => {
  setPlatform(platform);
  expect(createDeviceAdapters().components.DatePicker.isDialog).toBe(expected);
});

test.each([
  ['ios', nativeAppStore.getProducts],
  ['android', nativePlay.connect],
])(
  "on %s billing calls that platform's store",
  async (platform, nativeMethod) => {
    setPlatform(platform);
    nativeMethod.mockRejectedValue(new Error(`${platform} store`));
    await expect(createDeviceAdapters().billing.getProducts()).rejects.toThrow(
      `${platform} store`,
    );
  },
);

test('the language tag is a BCP 47 tag', () => {
  expect(createDeviceAdapters().locale.getLanguageTag()).toMatch(
    /^[a-z]{2,3}(-\w+)*$/,
  );
});
