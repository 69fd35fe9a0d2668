import { test as baseTest } from '@playwright/test';
import type { ControlClient } from '../../../server/dev/control/client';
import {
  openBrowserPhone,
  type BrowserPhone,
  type PhoneOptions,
} from './browserPhone';
import { startPreview, type Preview } from './startPreview';

export interface PreviewTools {
  crm: ControlClient;
  openPhone(options?: PhoneOptions): Promise<BrowserPhone>;
}

export const test = baseTest.extend<PreviewTools, { preview: Preview }>({
  preview: [
    async ({}, provide) => {
      const preview = await startPreview();
      await provide(preview);
      await preview.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  crm: ({ preview }, provide) => provide(preview.crm),
  async openPhone({ browser, preview }, provide) {
    await provide(options => openBrowserPhone(browser, preview.url, options));
    await Promise.all(browser.contexts().map(context => context.close()));
  },
});
