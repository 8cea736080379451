const reactNativePreset = require('@react-native/jest-preset/jest-preset');

/** Dependencies that publish ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '@?react-native.*',
  '@react-navigation',
  'lucide-react-native',
  'flatbush',
  'flatqueue',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/test', '<rootDir>/src'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  testTimeout: 60_000,
  transform: { ...reactNativePreset.transform, '^.+\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};
