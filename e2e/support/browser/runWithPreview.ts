import { chromium } from '@playwright/test';
import type { ControlClient } from '../../../server/dev/control/client';
import type { StackEnvironment } from '../testStack';
import {
  openBrowserPhone,
  type BrowserPhone,
  type PhoneOptions,
} from './browserPhone';
import { getLaunchOptions } from './launchOptions';
import { startPreview } from './startPreview';

export interface PreviewTools {
  crm: ControlClient;
  openPhone(options?: PhoneOptions): Promise<BrowserPhone>;
}

/** Runs `script` against a stack, preview and browser of its own, outside the Playwright test runner. */
export async function runWithPreview(
  script: (tools: PreviewTools) => Promise<void>,
  environment?: StackEnvironment,
): Promise<void> {
  const { url, crm, stop } = await startPreview(environment);
  const browser = await chromium.launch(getLaunchOptions());
  try {
    await script({
      crm,
      openPhone: options => openBrowserPhone(browser, url, options),
    });
  } finally {
    await browser.close();
    await stop();
  }
}
