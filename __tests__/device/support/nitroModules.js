// Replaces react-native-nitro-modules, the bridge that creates the native
// objects of vision-camera and nitro-image. It holds what they read at import.

const mockHybridObjects = {
  CameraFactory: {
    createDeviceFactory: async () => ({
      cameraDevices: [],
      addOnCameraDevicesChangedListener() {},
    }),
  },
  ImageFactory: {loadFromFileAsync: jest.fn()},
  ImageUtils: {thumbHashToBase64String() {}, thumbhashFromBase64String() {}},
};

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {createHybridObject: name => mockHybridObjects[name] ?? {}},
  callback: handler => handler,
  getHostComponent: name => name,
}));

// Metro bundles the library's sources. Its CommonJS build, which Jest would
// load, requires a file by a wrong path.
jest.mock('react-native-nitro-image', () =>
  jest.requireActual('react-native-nitro-image/src'),
);
