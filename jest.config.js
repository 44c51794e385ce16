const expoPreset = require('jest-expo/jest-preset');

/** Packages that publish JSX, Flow or ES modules only. */
const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@expo',
  '@gorhom',
  '@maplibre',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'kdbush',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
  'supercluster',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/dev/testing/setup.ts'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/cleanupAfterEach.ts'],
  // The first test of a file also compiles the modules that React Native loads lazily.
  testTimeout: 60_000,
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGE_PREFIXES.join('|')}))`,
    '/node_modules/react-native-worklets/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};
