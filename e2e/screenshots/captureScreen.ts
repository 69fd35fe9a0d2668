import { expect } from '@playwright/test';
import { PHONE_SIZE } from '../../dev/fakes/display';
import type { BrowserPhone } from '../support/browser/browserPhone';

const OUTPUT_DIRECTORY = 'screenshots';
const SMALL_PHONE_SIZE = { width: 320, height: 640 };
// React Native's animations run in JavaScript, so Playwright cannot wait for them.
const ANIMATION_DURATION_MS = 400;
// Chromium logs every error response, including those that a scene provokes.
const FAILED_REQUEST_MESSAGE = 'Failed to load resource';

/** Saves `<name>.<colorScheme>-<width>.png` in both color schemes and both sizes, and fails on a console error. */
export async function captureScreen(
  { page, consoleErrors }: BrowserPhone,
  name: string,
): Promise<void> {
  for (const size of [SMALL_PHONE_SIZE, PHONE_SIZE]) {
    await page.setViewportSize(size);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}.${colorScheme}-${size.width}.png`,
      });
    }
  }
  expect(
    consoleErrors.filter(error => !error.startsWith(FAILED_REQUEST_MESSAGE)),
  ).toEqual([]);
}
