const { importZones } = require('./scripts/lint/importZones');

// Node and Chromium have these features and Hermes does not, so no test would catch their use.
const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_GLOBALS = ['structuredClone', 'TextDecoder', 'crypto'];
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'AbortSignal', property: 'timeout' },
  ...['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat'].map(
    property => ({
      object: 'Intl',
      property,
    }),
  ),
];

const DATE_FNS_INDEX = {
  name: 'date-fns',
  message: 'Import date-fns/<function>: Metro does not tree-shake.',
};
const DEV_CODE = {
  group: ['**/dev/**', '**/test/**', '*.fake'],
  message: 'src/ must build without dev and test code.',
};
const NATIVE_LIBRARIES = {
  group: [
    '@bam.tech/react-native-image-resizer',
    '@notifee/react-native',
    '@op-engineering/op-sqlite',
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    'react-native-device-info',
    'react-native-fs',
    'react-native-get-random-values',
    'react-native-image-picker',
    'react-native-linear-gradient',
  ],
  message: 'Only src/services/adapters/ imports this library.',
};
const REACT = {
  group: ['react', 'react-native'],
  message: 'src/domain/ holds pure functions.',
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { paths: [DATE_FNS_INDEX], patterns }],
});

const TEST_FILES = ['*.test.js', '*.fake.js'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', '*.d.ts', '!.eslintrc.js', '!.prettierrc.js'],
  // No type checker reports an import of a missing file or export.
  rules: {
    'import/named': 'error',
    'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
  },
  settings: { 'import/ignore': ['node_modules'] },
  overrides: [
    {
      files: ['./index.js', 'src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        ...restrictImports(DEV_CODE, NATIVE_LIBRARIES),
        'import/no-cycle': [
          'error',
          { ignoreExternal: true, disableScc: true },
        ],
        'import/no-restricted-paths': ['error', { zones: importZones }],
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_PROPERTIES.map(entry => ({
            ...entry,
            message: HERMES_MESSAGE,
          })),
        ],
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'error',
      },
    },
    {
      files: ['src/services/adapters/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(DEV_CODE),
    },
    {
      files: ['src/domain/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(DEV_CODE, NATIVE_LIBRARIES, REACT),
    },
    {
      files: ['dev/bench/**', 'dev/browser/**', 'dev/panel/**', 'e2e/**'],
      env: { browser: true },
    },
    {
      files: ['dev/bench/**', 'e2e/**', 'scripts/**', '*.config.js'],
      env: { node: true },
    },
    { files: ['test/**', '*.test.js'], env: { jest: true, node: true } },
  ],
};
