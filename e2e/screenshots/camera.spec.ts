import { expect } from '@playwright/test';
import { test } from '../support/browser/test';
import { captureScreen } from './captureScreen';
import { LONG_CASE_FIELDS } from './longNames';
import { openSiteVisit, pressInOrder } from './siteVisit';

test('Camera', async ({ crm, openPhone }) => {
  const { phone } = await openSiteVisit({ crm, openPhone });
  await phone.press('Take photo');
  await captureScreen(phone, 'camera/live');

  await pressInOrder(phone, 'Flash off', 'Shutter', 'Shutter', 'Shutter');
  await phone.page.getByLabel('Edit Site photo 3.jpg').waitFor();
  await captureScreen(phone, 'camera/three-photos');
});

test('Camera with long names', async ({ crm, openPhone }) => {
  const { phone } = await openSiteVisit({ crm, openPhone }, LONG_CASE_FIELDS);
  await pressInOrder(phone, 'Take photo', ...Array(12).fill('Shutter'));
  await phone.page.getByLabel('Edit Site photo 12.jpg').waitFor();

  await captureScreen(phone, 'camera/long-names');
});

test('Camera without permission', async ({ openPhone }) => {
  const phone = await openPhone({
    login: 'officer',
    cameraPermission: 'denied',
  });
  await pressInOrder(phone, /TL-2026-04902/, 'Take photo');

  await captureScreen(phone, 'camera/denied');
});

test('Camera on a phone that has none', async ({ openPhone }) => {
  const phone = await openPhone({ login: 'officer' });
  await phone.page.evaluate(() =>
    window.previewDevice.hasCamera.setValue(false),
  );
  await pressInOrder(phone, /TL-2026-04902/, 'Take photo');
  await phone.page.getByText('Camera not available').waitFor();
  // The preview's crash reporter logs the failure.
  expect(phone.consoleErrors.splice(0)).toHaveLength(1);

  await captureScreen(phone, 'camera/unavailable');
});
