import { expect } from '@playwright/test';
import { test } from '../support/browser/test';

async function signInOnFramedPhone(page, displayName) {
  const phoneFrame = page.frameLocator('iframe');
  await phoneFrame.getByText('Sign in with work account').click();
  await phoneFrame.frameLocator('iframe').getByText(displayName).click();
  return phoneFrame;
}

test('saved cases survive a reload in airplane mode', async ({ openPhone }) => {
  const { page, setAirplaneMode } = await openPhone({ login: 'officer' });
  await page.getByText(/cases saved for offline/).waitFor();

  await setAirplaneMode(true);
  await page.reload();

  await expect(page.getByText(/^Offline – showing saved data/)).toBeVisible();
  await expect(page.getByText('Harbourview Hotel renewal')).toBeVisible();
});

test('the control panel changes a case on the framed phone', async ({
  openPhone,
}) => {
  const { page, press } = await openPhone({ width: 1280 });
  const phoneFrame = await signInOnFramedPhone(page, 'Hannah Weiss');
  await phoneFrame.getByText('No cases assigned to you.').waitFor();

  await page.getByLabel(/^Owner/).selectOption('Hannah Weiss');
  await page.getByText(/^Assign: done/).waitFor();
  await press('Restart app');

  await expect(phoneFrame.getByText(/^1 case saved for offline/)).toBeVisible();
});

test('the app reads a permission that the control panel changed', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ width: 1280 });
  const phoneFrame = await signInOnFramedPhone(page, 'Grace Okafor');
  await phoneFrame.getByRole('tab', { name: 'Notifications' }).click();

  await page.getByLabel('Push permission').selectOption('Denied');

  await expect(phoneFrame.getByText('Notifications are off')).toBeVisible();
});
