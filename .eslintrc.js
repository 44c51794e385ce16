const NATIVE_LIBRARIES = [
  '@maplibre/maplibre-react-native',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  'expo-*',
  'react-native-background-fetch',
  'react-native-image-picker',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-vision-camera',
];

const DOM_GLOBALS = [
  'caches',
  'document',
  'history',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';

const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
];

const appImportRestrictions = {
  paths: [
    { name: 'lucide-react-native', message: 'Import each icon by path.', allowTypeImports: true },
    {
      name: 'react-native',
      importNames: ['Alert'],
      message: 'Confirm in a sheet and report in a toast.',
    },
  ],
  patterns: [
    { group: ['**/dev/**', '**/e2e/**'], message: 'The release must build without dev/ and e2e/.' },
    {
      group: ['maplibre-gl', 'react-dom', 'react-native-web', 'sql.js'],
      message: 'This library does not run on a phone.',
    },
  ],
};

const appSyntaxRestrictions = [
  {
    selector:
      "BinaryExpression[left.object.name='Platform'][right.value='web'], CallExpression[callee.object.name='Platform'] Property[key.name='web']",
    message: 'The app has no web branch. Add the capability to Services.',
  },
  { selector: "Property[key.name='notation'][value.value='compact']", message: HERMES_MESSAGE },
  {
    selector:
      "CallExpression[callee.object.arguments.length=0][callee.object.callee.property.name=/^(entries|keys|values)$/][callee.property.name!='next']",
    message: 'Hermes does not implement iterator helpers. Spread the iterator into an array.',
  },
  {
    selector:
      'JSXAttribute[name.name=/^(accessibilityHint|accessibilityLabel|aria-label|label|placeholder|title)$/] > Literal[value=/[a-z]/i]',
    message: 'User-facing text comes from i18n.',
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['simple-import-sort'],
  ignorePatterns: ['/android/', '/ios/', '/server/', '/src/api/generated/', 'build/', '*-report/'],
  rules: {
    curly: 'error',
    'no-nested-ternary': 'error',
    'no-void': ['error', { allowAsStatement: true }],
    'simple-import-sort/exports': 'error',
    'simple-import-sort/imports': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['*.mjs'],
      env: { node: true },
      parserOptions: { ecmaVersion: 'latest' },
    },
    {
      files: ['src/**', 'index.js'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...DOM_GLOBALS.map((name) => ({ name, message: 'A phone has no DOM.' })),
          { name: 'crypto', message: HERMES_MESSAGE },
          { name: 'Iterator', message: HERMES_MESSAGE },
        ],
        'no-restricted-properties': [
          'error',
          ...PROPERTIES_MISSING_IN_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
        ],
        'no-restricted-syntax': ['error', ...appSyntaxRestrictions],
        'react/jsx-no-literals': ['error', { allowedStrings: ['.', '·', '/', '+', '@'] }],
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: appImportRestrictions.paths,
            patterns: [
              ...appImportRestrictions.patterns,
              {
                group: [...NATIVE_LIBRARIES, '**/services/native', '**/services/native/**'],
                message: 'Native libraries belong in src/services/native. Call useServices().',
              },
            ],
          },
        ],
      },
      plugins: ['@typescript-eslint'],
    },
    {
      files: ['src/services/native/**', 'index.js'],
      excludedFiles: ['*.test.*'],
      rules: { '@typescript-eslint/no-restricted-imports': ['error', appImportRestrictions] },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/navigation/**', 'src/screens/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              { group: ['**/screens/**'], message: 'Shared code must not need a screen.' },
            ],
          },
        ],
      },
    },
    {
      files: ['e2e/**/*.spec.ts'],
      extends: 'plugin:playwright/recommended',
      rules: {
        'playwright/expect-expect': ['error', { assertFunctionNames: ['captureScreen'] }],
      },
    },
    {
      files: ['e2e/**'],
      rules: { 'no-empty-pattern': 'off' },
    },
  ],
};
