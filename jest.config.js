// These packages publish ES modules or Flow for React Native, so Babel must transform them.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
  'tinybench',
  'uuid',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...sharedConfig, displayName: 'unit', roots: ['<rootDir>/src'] },
    {
      ...sharedConfig,
      displayName: 'acceptance',
      roots: ['<rootDir>/e2e'],
      testMatch: ['**/*.test.{ts,tsx}'],
      globalSetup: '<rootDir>/e2e/support/jest/globalSetup.ts',
      globalTeardown: '<rootDir>/e2e/support/jest/globalTeardown.ts',
      setupFilesAfterEnv: ['<rootDir>/e2e/support/jest/setup.ts'],
    },
  ],
};
