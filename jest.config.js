const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@ronradtke',
  '@shopify/flash-list',
  'eventsource-parser',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/jestSetup.ts'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/jestAfterEnv.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  testTimeout: 60_000,
};
