import { test as baseTest } from '@playwright/test';
import { openBrowserPhone } from './browserPhone';
import type { PreviewTools } from './runWithPreview';
import { startPreview, type Preview } from './startPreview';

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
