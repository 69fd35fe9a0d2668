import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  };
}
