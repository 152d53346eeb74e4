const js = require('@eslint/js');
const jest = require('eslint-plugin-jest');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

// A layer imports only from the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'store',
  'services',
  'database',
  'domain',
];
const LAYERS_WITHOUT_REACT = ['services', 'database', 'domain', 'report'];

function createImportRule(files, directories, packages = []) {
  const directoryPattern = ['dev', 'device', ...directories].join('|');
  const patterns = [
    {
      regex: `^\\.\\.?/(.*/)?(${directoryPattern})(/|$)`,
      message: 'This import breaks the direction in docs/architecture.md.',
    },
  ];
  return {
    files,
    ignores: ['src/device/**'],
    rules: {'no-restricted-imports': ['error', {patterns, paths: packages}]},
  };
}

function createLayerRule(layer, forbiddenDirectories) {
  return LAYERS_WITHOUT_REACT.includes(layer)
    ? createImportRule(
        [`src/${layer}/**`],
        [...forbiddenDirectories, 'components'],
        ['react', 'react-native'],
      )
    : createImportRule([`src/${layer}/**`], forbiddenDirectories);
}

const PHONE_GLOBALS = {
  __DEV__: 'readonly',
  AbortController: 'readonly',
  clearInterval: 'readonly',
  clearTimeout: 'readonly',
  console: 'readonly',
  require: 'readonly',
  setInterval: 'readonly',
  setTimeout: 'readonly',
};

module.exports = [
  {ignores: ['android/', 'ios/', 'build/', 'coverage/', '.preview/']},
  js.configs.recommended,
  {
    languageOptions: {parserOptions: {ecmaFeatures: {jsx: true}}},
    linterOptions: {noInlineConfig: true},
    plugins: {react, 'react-hooks': reactHooks},
    settings: {react: {version: 'detect'}},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {files: ['index.js', 'src/**'], languageOptions: {globals: PHONE_GLOBALS}},
  {
    files: ['*.config.js', '.prettierrc.js', 'scripts/**'],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['dev/**', '__tests__/**'],
    languageOptions: {globals: {...globals.node, ...globals.browser}},
  },
  {
    ...jest.configs['flat/recommended'],
    files: ['__tests__/**'],
    rules: {
      ...jest.configs['flat/recommended'].rules,
      'jest/expect-expect': [
        'error',
        {assertFunctionNames: ['expect', 'expect*', 'fc.assert']},
      ],
    },
  },
  createImportRule(['src/**'], []),
  ...LAYERS.map((layer, index) =>
    createLayerRule(layer, LAYERS.slice(0, index)),
  ),
  createLayerRule('report', LAYERS.slice(0, -1)),
  createLayerRule('components', LAYERS.slice(0, -1)),
];
