// Import this file before an adapter: the libraries look up their native
// modules while they load. Their JavaScript runs unmocked.

import {NativeModules, Platform} from 'react-native';

export const DOCUMENTS_DIRECTORY = '/app/Documents';
export const CACHE_DIRECTORY = '/app/Caches';

function registerNativeModule(name, methodNames, constants = {}) {
  const methods = [...methodNames, 'addListener', 'removeListeners'].map(
    methodName => [methodName, jest.fn()],
  );
  NativeModules[name] = {
    ...Object.fromEntries(methods),
    ...constants,
    getConstants: () => constants,
  };
  return NativeModules[name];
}

export const nativeFs = registerNativeModule(
  'ReactNativeFs',
  [
    'copyFile',
    'exists',
    'getFSInfo',
    'hash',
    'mkdir',
    'moveFile',
    'read',
    'readDir',
    'readFile',
    'stat',
    'unlink',
    'writeFile',
  ],
  {
    DocumentDirectoryPath: DOCUMENTS_DIRECTORY,
    CachesDirectoryPath: CACHE_DIRECTORY,
    FileTypeRegular: '0',
    FileTypeDirectory: '1',
  },
);
export const nativeSqlite = registerNativeModule('SQLite', [
  'open',
  'close',
  'backgroundExecuteSqlBatch',
]);
export const nativeZip = registerNativeModule('RNZipArchive', [
  'cancel',
  'listContents',
  'unzip',
  'zipFiles',
]);
export const nativeResizer = registerNativeModule('ImageResizer', [
  'createResizedImage',
]);
export const nativeImagePicker = registerNativeModule('ImagePicker', [
  'launchImageLibrary',
]);
export const nativePermissions = registerNativeModule('RNPermissions', [
  'check',
  'checkNotifications',
  'openSettings',
  'request',
  'requestNotifications',
]);
export const nativeNotifee = registerNativeModule(
  'NotifeeApiModule',
  [
    'cancelAllNotificationsWithIds',
    'createChannel',
    'createTriggerNotification',
    'getInitialNotification',
    'getTriggerNotifications',
  ],
  {ANDROID_API_LEVEL: 36},
);
export const nativePdf = registerNativeModule('HtmlToPdf', ['convert']);
export const nativeShare = registerNativeModule('RNShare', ['open']);
export const nativeDocumentPicker = registerNativeModule('RNDocumentPicker', [
  'keepLocalCopy',
  'pick',
  'saveDocument',
  'writeDocuments',
]);
export const nativeDatePicker = registerNativeModule('RNCDatePicker', [
  'dismiss',
  'open',
]);
export const nativeWebView = registerNativeModule('RNCWebViewModule', [
  'shouldStartLoadWithLockIdentifier',
]);
export const nativeAppStore = registerNativeModule('AppStoreBilling', [
  'finishTransaction',
  'getCurrentEntitlements',
  'getLatestTransactions',
  'getProducts',
  'getUnfinishedTransactions',
  'purchase',
  'showManageSubscriptions',
  'synchronize',
]);
export const nativePlay = registerNativeModule('PlayBilling', [
  'acknowledgePurchase',
  'connect',
  'launchPurchase',
  'queryOffers',
  'queryPurchases',
]);

/** Lasts until the end of the test. */
export function setPlatform(name) {
  Platform.OS = name;
}

export function createNativeError(code) {
  return Object.assign(new Error(`Native failure ${code}`), {code});
}

afterEach(() => {
  Platform.OS = 'ios';
  jest.clearAllMocks();
});
