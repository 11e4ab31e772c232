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
  moduleNameMapper: {
    // Metro bundles this source. In the CommonJS build, Babel does not recognise its worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/jestSetup.ts'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/jestAfterEnv.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  // Each worker would compile React Native again, which costs more than the tests.
  maxWorkers: 1,
  testTimeout: 60_000,
};
