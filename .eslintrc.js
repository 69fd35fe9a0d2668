const TEST_FILES = ['*.test.ts', '*.test.tsx', '*.spec.ts'];

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/e2e/**', '**/server/**'],
  message: 'Release code cannot import from dev/, e2e/ or server/.',
};

const DEVICE_IMPORTS = {
  group: [
    '**/services/native',
    '@dr.pogodin/react-native-fs',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@react-native-firebase/*',
    'react-native-app-auth',
    'react-native-background-fetch',
    'react-native-blob-util',
    'react-native-device-info',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-nitro-*',
    'react-native-share',
    'react-native-vision-camera',
  ],
  message:
    'Only src/services/native/ imports device libraries. Use the injected Services.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  // server/ has its own configuration.
  ignorePatterns: [
    '/server/',
    '/android/',
    '/ios/',
    '/vendor/',
    'build/',
    'coverage/',
  ],
  rules: { 'eslint-comments/no-use': 'error' },
  overrides: [
    {
      files: ['*.mjs'],
      env: { node: true },
      parserOptions: { ecmaVersion: 'latest' },
    },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
    },
    {
      files: ['./App.tsx', 'src/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: [DEV_IMPORTS, DEVICE_IMPORTS] },
        ],
      },
    },
    {
      files: ['./index.js', 'src/services/native/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
      },
    },
  ],
};
