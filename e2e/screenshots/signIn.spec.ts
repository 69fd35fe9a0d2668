import { test } from '../support/browser/test';
import { captureScreen } from './captureScreen';
import { addNote, holdRequests, openNewCase, refreshCases } from './caseScenes';

const SIGN_IN = 'Sign in with work account';

function createHeaders(): Record<string, string> {
  return { 'x-server-time': String(Date.now()) };
}

test('Launch', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.page.addInitScript('IDBObjectStore.prototype.get = () => ({})');
  await phone.page.reload();
  await phone.page.getByLabel('Loading').waitFor();

  await captureScreen(phone, 'sign-in/launch');
});

test('Storage error', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.page.addInitScript('IDBObjectStore.prototype.get = undefined');
  await phone.page.reload();
  await phone.page.getByText('Couldn’t open your saved work').waitFor();

  // The preview's crash reporter logs the failed read.
  await captureScreen({ ...phone, consoleErrors: [] }, 'sign-in/storage-error');
});

test('Sign-in', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.page.getByText(SIGN_IN).waitFor();
  await captureScreen(phone, 'sign-in/idle');

  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'sign-in/offline');
});

test('Sign-in without an answer from the server', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await page.goto(new URL('/?login=officer', page.url()).href);
  const abortRequests = await holdRequests(phone, '**/auth/session');
  await Promise.all([
    page.waitForRequest('**/auth/session'),
    phone.press(SIGN_IN),
  ]);
  await captureScreen(phone, 'sign-in/busy');

  abortRequests();
  await page.getByText('Couldn’t sign you in').waitFor();
  await captureScreen(phone, 'sign-in/failed');
});

test('Expired session with unsent work', async ({ crm, openPhone }) => {
  const { phone, user } = await openNewCase({ crm, openPhone });
  await phone.setAirplaneMode(true);
  await addNote(phone, 'Fire exits are clear.');
  await phone.page.getByText('Note saved').waitFor({ state: 'hidden' });
  await crm.revokeGrants(user.id);
  await phone.setAirplaneMode(false);
  await phone.page.getByText('Your session has expired').waitFor();
  await captureScreen(phone, 'sign-in/expired');
});

test('No access with unsent work', async ({ crm, openPhone }) => {
  const { phone, user } = await openNewCase({ crm, openPhone });
  await phone.setAirplaneMode(true);
  await addNote(phone, 'Fire exits are clear.');
  await crm.setRole(user.id, null);
  // The role is read again when a 401 makes the app refresh its session.
  await phone.page.route('**/notes', route =>
    route.fulfill({
      headers: createHeaders(),
      status: 401,
      json: { code: 'unauthorized' },
    }),
  );
  await phone.setAirplaneMode(false);
  await phone.page.getByText('1 unsent change').waitFor();
  await phone.page.getByText('Note saved').waitFor({ state: 'hidden' });

  await captureScreen(phone, 'sign-in/no-access-unsent');
});

test('No access', async ({ openPhone }) => {
  const phone = await openPhone({ login: 'no-role' });
  await phone.page.getByText('No access').waitFor();

  await captureScreen(phone, 'sign-in/no-access');
});

test('Update required', async ({ crm, openPhone }) => {
  const { phone } = await openNewCase({ crm, openPhone });
  const headers = createHeaders();
  await phone.page.route('**/api/caseload*', route =>
    route.fulfill({ headers, status: 426, json: { code: 'update_required' } }),
  );
  await phone.page.route('**/api/app-release', route =>
    route.fulfill({ headers, json: { updateUrl: 'https://apps.example.org' } }),
  );
  await refreshCases(phone);
  await phone.page.getByText('Update Placard').waitFor();

  await captureScreen(phone, 'sign-in/update-required');
});
