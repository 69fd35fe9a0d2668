import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './e2e/support/browser/launchOptions';
import { WAIT_TIMEOUT_MS } from './e2e/support/waitUntil';

export default defineConfig({
  testDir: 'e2e/browser',
  testMatch: '*.spec.ts',
  // Each worker starts a stack and builds the preview.
  workers: 1,
  timeout: 60_000,
  expect: { timeout: WAIT_TIMEOUT_MS },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { launchOptions: getLaunchOptions(), screenshot: 'only-on-failure' },
});
