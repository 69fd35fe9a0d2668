import type { Browser, Locator, Page } from '@playwright/test';
import { PHONE_SIZE } from '../../../dev/fakes/display';
import type { PermissionStatus } from '../../../src/services/permissions';
import type { Fixture } from '../fixtures';
import { WAIT_TIMEOUT_MS } from '../waitUntil';

type Name = string | RegExp;

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'menuitem',
  'radio',
  'switch',
  'tab',
] as const;

export interface PhoneOptions {
  /** The account to sign in with. Without it, the phone stays on Sign-in. */
  login?: string;
  width?: number;
  height?: number;
  colorScheme?: 'light' | 'dark';
  pushPermission?: PermissionStatus;
  cameraPermission?: PermissionStatus;
}

export interface BrowserPhone {
  page: Page;
  /** Console errors and uncaught exceptions. */
  consoleErrors: string[];
  /** Clicks the control named `name`, in the top sheet or dialog if one is open. */
  press(name: Name): Promise<void>;
  /** Presses the control that opens a picker, and selects `files` (fixtures or paths) in it. */
  pickFiles(name: Name, files: Fixture[] | string[]): Promise<void>;
  setAirplaneMode(isEnabled: boolean): Promise<void>;
  setForeground(isForeground: boolean): Promise<void>;
}

function locateControl(page: Page, name: Name): Locator {
  const topLayer = page.locator('body, [aria-modal="true"]').last();
  return CONTROL_ROLES.map(role =>
    topLayer.getByRole(role, { name, exact: true }),
  ).reduce((union, locator) => union.or(locator));
}

function collectConsoleErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(String(error.stack)));
  page.on('console', message => {
    if (message.type() === 'error') {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
  return errors;
}

/** Opens the app, newly installed, in a browser context of its own. */
export async function openBrowserPhone(
  browser: Browser,
  previewUrl: string,
  {
    login,
    width = PHONE_SIZE.width,
    height = PHONE_SIZE.height,
    colorScheme = 'light',
    pushPermission = 'granted',
    cameraPermission = 'granted',
  }: PhoneOptions = {},
): Promise<BrowserPhone> {
  const localStorage = Object.entries({ pushPermission, cameraPermission }).map(
    ([name, status]) => ({ name, value: JSON.stringify(status) }),
  );
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    colorScheme,
    locale: 'en-GB',
    storageState: {
      cookies: [],
      origins: [{ origin: previewUrl, localStorage }],
    },
  });
  page.setDefaultTimeout(WAIT_TIMEOUT_MS);

  const phone: BrowserPhone = {
    page,
    consoleErrors: collectConsoleErrors(page),
    press: name => locateControl(page, name).click(),
    async pickFiles(name, files) {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        phone.press(name),
      ]);
      await fileChooser.setFiles(files);
    },
    setAirplaneMode: isEnabled =>
      page.evaluate(
        value => window.previewDevice.isAirplaneMode.setValue(value),
        isEnabled,
      ),
    setForeground: isForeground =>
      page.evaluate(
        value => window.previewDevice.isForeground.setValue(value),
        isForeground,
      ),
  };

  await page.goto(login ? `${previewUrl}/?login=${login}` : previewUrl);
  if (login) {
    const sessionResponse = page.waitForResponse('**/auth/session');
    await Promise.all([
      sessionResponse,
      phone.press('Sign in with work account'),
    ]);
  }
  return phone;
}
