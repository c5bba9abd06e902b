const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

process.env.TZ = 'Asia/Kolkata';

/** Prefixes of the packages that are published without a CommonJS build. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
  ...androidPreset.transformIgnorePatterns.slice(1),
];

/** Runs `.test.ts` files, which do not import React Native. */
function createNodeProject(displayName, testMatch, timeZone) {
  return {
    displayName,
    testMatch,
    testEnvironment: '<rootDir>/test/setup/time-zone-environment.js',
    testEnvironmentOptions: { timeZone },
    transformIgnorePatterns,
    setupFilesAfterEnv: ['<rootDir>/test/setup/guards.ts'],
  };
}

/** Runs `.test.tsx` files on a jest-expo preset. */
function createNativeProject(displayName, testMatch, { watchPlugins, passWithNoTests, ...preset }) {
  return {
    ...preset,
    displayName,
    testMatch,
    transformIgnorePatterns,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/native-modules.ts',
      '<rootDir>/test/setup/guards.ts',
    ],
  };
}

module.exports = {
  // The first render of a file transpiles the whole app when Jest's cache is cold.
  testTimeout: 180_000,
  maxWorkers: '100%',
  // A worker that has transpiled the app can need more than the default 500 ms to exit.
  workerGracefulExitTimeout: 10_000,
  projects: [
    createNodeProject('node', ['<rootDir>/{src,dev,test}/**/*.test.ts'], 'Asia/Kolkata'),
    createNodeProject('los-angeles', ['<rootDir>/src/domain/**/*.test.ts'], 'America/Los_Angeles'),
    createNativeProject('android', ['<rootDir>/{src,test}/**/*.test.tsx'], androidPreset),
    createNativeProject(
      'ios',
      ['<rootDir>/{src/adapters,test/acceptance}/**/*.test.tsx'],
      iosPreset,
    ),
  ],
};
