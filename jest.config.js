const screenPreset = require('jest-expo/android/jest-preset');

/** Packages that publish ES modules or Flow, which Babel must transform for Jest. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@noble',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@scure',
  '@shopify/flash-list',
  'expo',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      // Services, the store, adapters and scripts: no React Native runtime is loaded.
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      transformIgnorePatterns: ['/node_modules/(?!@noble|@scure|expo/virtual)'],
    },
    {
      displayName: 'screens',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      setupFiles: [...screenPreset.setupFiles, 'react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.ts'],
      transformIgnorePatterns: [
        `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
    },
  ],
};
