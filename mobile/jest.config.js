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
  testTimeout: 120_000,
  // Jest kills a worker that takes over 500 ms to exit, and releasing the heap of many app renders can take that long.
  workerIdleMemoryLimit: '512MB',
};
