const shared = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^@react-native-async-storage/async-storage$': '@react-native-async-storage/async-storage/jest/async-storage-mock',
  },
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...shared, displayName: 'unit', testEnvironment: 'node', testMatch: ['<rootDir>/__tests__/**/*.test.ts'] },
    {
      ...shared,
      displayName: 'component',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
      setupFiles: ['<rootDir>/__tests__/support/native-mocks.ts'],
      transformIgnorePatterns: [
        '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@gorhom|react-error-boundary|standard-navigation))',
      ],
      // As in Metro, which takes the source: the compiled copy hides its worklets from Babel.
      moduleNameMapper: {
        ...shared.moduleNameMapper,
        'gesture-handler/ReanimatedSwipeable$': 'react-native-gesture-handler/src/components/ReanimatedSwipeable',
        '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      },
    },
  ],
};
