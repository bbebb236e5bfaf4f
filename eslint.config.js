const reactNativeConfig = require('@react-native/eslint-config/flat');

const viewLayers = ['navigators', 'screens', 'components'];
const reactLayers = [...viewLayers, 'hooks', 'contexts', 'theme'];

/** Directories of src/ that each layer must not import, besides dev/ and platform/. */
const forbiddenImportsByLayer = {
  navigators: [],
  screens: ['navigators'],
  components: ['navigators', 'screens'],
  hooks: viewLayers,
  contexts: viewLayers,
  theme: [...viewLayers, 'hooks', 'api', 'persistence'],
  api: reactLayers,
  persistence: reactLayers,
  domain: [...reactLayers, 'api', 'persistence'],
};

const phoneOnlyPackages = [
  '@react-native-community/*',
  '@sayem314/react-native-keep-awake',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-edge-to-edge',
  'react-native-haptic-feedback',
  'react-native-maps',
  'react-native-mmkv',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-webview',
];

const testFiles = ['**/*.test.{ts,tsx}'];

const forbidDirectory = directory => ({
  regex: `^\\.{1,2}/(\\.\\./)*(src/)?${directory}(/|$)`,
  message: `This layer must not import ${directory}/; see docs/architecture.md.`,
});

const restrictImports = (files, patterns) => ({
  files,
  ignores: testFiles,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          { name: 'lodash', message: 'Import lodash/<function>.' },
          {
            name: 'moment-timezone',
            allowTypeImports: true,
            message: 'Import src/domain/time/zonedMoment (ten-year build).',
          },
        ],
        patterns: [forbidDirectory('dev'), ...patterns],
      },
    ],
  },
});

const platformPatterns = [
  forbidDirectory('platform'),
  { group: phoneOnlyPackages, message: 'Import it in src/platform only.' },
];

const reactPattern = {
  group: ['react', 'react-native*', '@react-*', '@tanstack/*', 'axios'],
  message: 'src/domain has no React and no I/O.',
};

const layerRules = Object.entries(forbiddenImportsByLayer).map(
  ([layer, directories]) =>
    restrictImports(
      [`src/${layer}/**`],
      [
        ...platformPatterns,
        ...directories.map(forbidDirectory),
        ...(layer === 'domain' ? [reactPattern] : []),
      ],
    ),
);

const missingOnPhone = 'It is missing or broken on Hermes or React Native.';

const phoneRuntimeRules = {
  files: ['index.js', 'App.tsx', 'src/**'],
  ignores: testFiles,
  rules: {
    'no-restricted-globals': [
      'error',
      ...[
        'Buffer',
        'Temporal',
        'TextDecoder',
        'URL',
        'URLSearchParams',
        'crypto',
        'document',
        'localStorage',
        'navigator',
        'process',
        'structuredClone',
        'window',
      ].map(name => ({ name, message: missingOnPhone })),
    ],
    'no-restricted-properties': [
      'error',
      ...[
        { object: 'AbortSignal', property: 'any' },
        { object: 'AbortSignal', property: 'timeout' },
        { object: 'signal', property: 'reason' },
        { object: 'Array', property: 'fromAsync' },
        { object: 'Map', property: 'groupBy' },
        { object: 'Object', property: 'groupBy' },
        { object: 'Intl', property: 'DisplayNames' },
        { object: 'Intl', property: 'ListFormat' },
        { object: 'Intl', property: 'PluralRules' },
        { object: 'Intl', property: 'RelativeTimeFormat' },
        { object: 'Intl', property: 'Segmenter' },
        { object: 'StyleSheet', property: 'absoluteFillObject' },
        { property: 'throwIfAborted' },
        { property: 'toSorted' },
      ].map(api => ({ ...api, message: missingOnPhone })),
      {
        property: 'localeCompare',
        message: 'Hermes builds a collator per call; compare precomputed keys.',
      },
    ],
  },
};

/** React Native's configuration has no pattern for `.mts` files. */
const includeMtsFiles = config =>
  config.files?.includes('**/*.ts')
    ? { ...config, files: [...config.files, '**/*.mts'] }
    : config;

const testRules = {
  files: [...testFiles, 'e2e/*.spec.ts'],
  rules: {
    'jest/expect-expect': [
      'error',
      { assertFunctionNames: ['expect', 'expect*', 'expect.*', 'fc.assert'] },
    ],
  },
};

const playwrightRules = {
  files: ['e2e/*.spec.ts'],
  settings: { jest: { globalPackage: './support/test' } },
  // The second argument of Playwright's `expect` is a message.
  rules: { 'jest/valid-expect': ['warn', { maxArgs: 2 }] },
};

module.exports = [
  { ignores: ['android/', 'ios/', 'coverage/', 'test-results/', 'vendor/'] },
  ...reactNativeConfig.map(includeMtsFiles),
  {
    files: ['**/*.tsx'],
    // The rule has no option that allows `const Row = memo(function Row() {})`.
    rules: { '@typescript-eslint/no-shadow': 'off' },
  },
  restrictImports(['index.js', 'src/platform/**'], []),
  restrictImports(['App.tsx'], platformPatterns),
  ...layerRules,
  phoneRuntimeRules,
  testRules,
  playwrightRules,
];
