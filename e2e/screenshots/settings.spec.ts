import { test } from '../support/browser/test';
import { createPdf } from '../support/fixtures';
import { captureScreen } from './captureScreen';
import { addNote, holdRequests, openSyncedPhone } from './caseScenes';
import { createLongNameTeam, LONG_FILE_NAME } from './longNames';
import {
  openSiteVisit,
  pressInOrder,
  submitPhoto,
  VISIT_NOTE,
} from './siteVisit';

test('Settings with nothing to send', async ({ crm, openPhone }) => {
  const { phone } = await openSiteVisit({ crm, openPhone });
  await pressInOrder(phone, 'Back', 'Settings', 'A note is added');
  await captureScreen(phone, 'settings/clean');

  await phone.press(/^Appearance/);
  await captureScreen(phone, 'settings/appearance');
});

test('Settings before its choices have loaded', async ({ openPhone }) => {
  const phone = await openPhone({ login: 'officer' });
  const abortRequests = await holdRequests(phone, '**/notification-prefs');
  await phone.press('Settings');
  await captureScreen(phone, 'settings/loading');

  await abortRequests();
  await phone.page.getByText('Couldn’t load your choices.').waitFor();
  await captureScreen(phone, 'settings/error');
});

test('Settings offline', async ({ openPhone }) => {
  const phone = await openPhone({ login: 'officer', pushPermission: 'denied' });
  await phone.page.getByText(/saved for offline/).waitFor();
  await phone.setAirplaneMode(true);
  await phone.press('Settings');
  await captureScreen(phone, 'settings/offline');

  await phone.press('Sign out');
  await captureScreen(phone, 'settings/sign-out-offline');
});

test('Settings with unsent work and drafts', async ({ openPhone }) => {
  const phone = await openSyncedPhone(openPhone, 'officer');
  await phone.press('Settings');
  await phone.page.getByRole('switch').first().waitFor();
  await phone.setAirplaneMode(true);
  await pressInOrder(phone, 'My Cases', /TL-2026-04902/);
  await addNote(phone, VISIT_NOTE);
  await submitPhoto(phone);
  await pressInOrder(phone, 'Take photo', 'Shutter', 'Shutter', 'Close camera');
  await pressInOrder(phone, 'Back', 'Settings');
  await captureScreen(phone, 'settings/unsent');

  await phone.press('Sign out');
  await captureScreen(phone, 'settings/sign-out-warning');
});

test('Settings with long names', async ({ crm, openPhone }) => {
  const { user } = await createLongNameTeam(crm, 'officer');
  const phone = await openPhone({ login: user.login });
  await pressInOrder(
    phone,
    /Royal Esplanade/,
    /^Documents/,
    'Add fire safety certificate',
  );
  await phone.setAirplaneMode(true);
  await phone.pickFiles('Files', [createPdf({ name: LONG_FILE_NAME })]);
  await pressInOrder(
    phone,
    'Upload 1 file',
    'Done',
    'Back',
    'Back',
    'Settings',
  );
  await captureScreen(phone, 'settings/long-names');

  await phone.press('Sign out');
  await captureScreen(phone, 'settings/sign-out-long-names');

  await pressInOrder(phone, 'Stay signed in', /^Fire safety certificate/);
  await captureScreen(phone, 'unsent/long-names');
});

test('Help and diagnostics', async ({ openPhone }) => {
  const phone = await openSyncedPhone(openPhone, 'officer');
  const { page } = phone;
  await pressInOrder(phone, 'Settings', 'Help and diagnostics');
  await page.getByText('Connected').waitFor();
  await captureScreen(phone, 'diagnostics/connected');

  await page.route('**/app-release', route => route.abort());
  await phone.press('Check again');
  await page.getByText('Can’t reach the server').waitFor();
  await captureScreen(phone, 'diagnostics/unreachable');

  await phone.setAirplaneMode(true);
  await phone.press('Can I work without signal?');
  await captureScreen(phone, 'diagnostics/offline-help');

  await page.getByLabel(/^Server, /).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'diagnostics/about');
});
