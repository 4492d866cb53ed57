const { availableParallelism } = require('node:os');

const ADAPTER_TESTS = '<rootDir>/test/adapters';

const commonConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify/flash-list|@gorhom|uuid))',
    'node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
};

module.exports = {
  projects: [
    {
      ...commonConfig,
      preset: 'jest-expo',
      roots: ['<rootDir>/src', '<rootDir>/test'],
      testPathIgnorePatterns: [ADAPTER_TESTS],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    },
    { ...commonConfig, preset: 'jest-expo/ios', roots: [ADAPTER_TESTS] },
    { ...commonConfig, preset: 'jest-expo/android', roots: [ADAPTER_TESTS] },
  ],
  // With one worker Jest runs tests in its own process, where a leftover timer would keep it from exiting.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testTimeout: 120_000,
};
