// Expo's own fetch needs a native module, which Jest lacks.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@rn-primitives',
  '@gorhom',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jest-setup.ts'],
    moduleNameMapper: {
      '\\.svg$': '<rootDir>/dev/testing/stub-svg.ts',
      '^@/(.*)$': '<rootDir>/$1',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // The first test of a file loads every route, which Babel must compile when its cache is empty.
  testTimeout: 300_000,
  // A worker retains each test file's modules, and a heap of 1 GB takes longer to free than Jest waits.
  workerIdleMemoryLimit: '400MB',
  projects: [
    createProject('android', ['**/*.test.{ts,tsx}']),
    createProject('ios', ['**/routes.test.tsx']),
  ],
};
