import { test } from '../support/browser/test';
import { captureScreen } from './captureScreen';
import {
  addNote,
  holdRequests,
  openCase,
  openNewCase,
  openSyncedPhone,
  refreshCases,
} from './caseScenes';
import { createLongNameTeam } from './longNames';

const DAY_MS = 24 * 60 * 60 * 1000;

for (const login of ['officer', 'officer-empty', 'coordinator', 'manager']) {
  test(`My Cases of ${login}`, async ({ openPhone }) => {
    const phone = await openSyncedPhone(openPhone, login);

    await captureScreen(phone, `my-cases/${login}`);
  });
}

test('My Cases with long names', async ({ crm, openPhone }) => {
  const { user } = await createLongNameTeam(crm, 'officer');
  const phone = await openSyncedPhone(openPhone, user.login);

  await captureScreen(phone, 'my-cases/long-names');
});

test('My Cases before the first load', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await page.goto(new URL('/?login=officer', page.url()).href);
  const abortRequests = await holdRequests(phone, '**/api/caseload*');
  await phone.press('Sign in with work account');
  await page.getByText('Loading your cases').waitFor();
  await captureScreen(phone, 'my-cases/loading');

  abortRequests();
  await page.getByText('Couldn’t load your cases').waitFor();
  await captureScreen(phone, 'my-cases/error');

  await phone.setAirplaneMode(true);
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'my-cases/offline-unsaved');
});

test('My Cases after a failed refresh', async ({ crm, openPhone }) => {
  const { phone, user } = await openNewCase({ crm, openPhone });
  await phone.press('Back');
  await crm.addFault({ kind: 'status', statusCode: 503, userId: user.id });
  await refreshCases(phone);
  await phone.page.getByRole('alert').waitFor();

  await captureScreen(phone, 'my-cases/error-toast');
});

test('My Cases offline', async ({ openPhone }) => {
  const phone = await openSyncedPhone(openPhone, 'officer');
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'my-cases/offline');

  await openCase(phone, 'TL-2026-04817');
  await addNote(phone, 'Fire exits are clear.');
  await phone.press('Back');
  await phone.page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'my-cases/pending');
});

test('My Cases after two days offline', async ({ openPhone }) => {
  const phone = await openSyncedPhone(openPhone, 'officer');
  await phone.setAirplaneMode(true);
  await phone.page.clock.setSystemTime(Date.now() + 2 * DAY_MS);
  await refreshCases(phone);
  await phone.page.getByText('Saved on').waitFor();

  await captureScreen(phone, 'my-cases/offline-dated');
});
