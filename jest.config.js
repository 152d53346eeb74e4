const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  '@bam.tech',
  '@dr.pogodin',
  '@reduxjs',
  'exifreader',
  'expo-checkbox',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'toastify-react-native',
];

const sharedOptions = {
  transform: {'\\.(m?js|tsx?)$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

const APP_TEST_DIRECTORIES =
  '__tests__/(acceptance|components|device|hooks|navigation|screens)/';

module.exports = {
  testTimeout: 120000,
  // A worker keeps the modules of every file it has run, and would exhaust its heap.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testRegex: '__tests__/.*\\.test\\.js$',
      testPathIgnorePatterns: ['/node_modules/', APP_TEST_DIRECTORIES],
    },
    {
      ...sharedOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testRegex: `${APP_TEST_DIRECTORIES}.*\\.test\\.js$`,
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['./__tests__/support/setUpAppTests.js'],
    },
  ],
};
