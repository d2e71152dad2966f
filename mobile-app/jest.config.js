const { transform } = require('jest-expo/jest-preset');

// Tests show clock times as plain numbers, so they all run in one time zone.
process.env.TZ = 'Europe/Zurich';

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@notifee',
  'standard-navigation',
  'immer',
  'react-redux',
  'react-error-boundary',
  'd3-',
  'internmap',
];

module.exports = {
  preset: 'jest-expo',
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.ts'],
  setupFilesAfterEnv: ['./test/matchers.ts'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 120_000,
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};
