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

const NOTE = 'Twelve rooms checked. Extinguisher missing in the kitchen.';

test('Case Detail before the first load', async ({ openPhone }) => {
  const phone = await openSyncedPhone(openPhone, 'coordinator');
  const { page } = phone;
  const abortRequests = await holdRequests(phone, '**/api/cases/*');
  await phone.press('Team Queue');
  await page.getByRole('button', { name: /TL-/ }).first().click();
  await captureScreen(phone, 'case-states/loading');

  abortRequests();
  await page.getByText('Couldn’t load this case').waitFor();
  await captureScreen(phone, 'case-states/error');

  await phone.setAirplaneMode(true);
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'case-states/offline-unsaved');
});

test('Case Detail with a pending note', async ({ openPhone }) => {
  const phone = await openSyncedPhone(openPhone, 'officer');
  await phone.setAirplaneMode(true);
  await openCase(phone, 'TL-2026-04902');
  await addNote(phone, NOTE);
  await captureScreen(phone, 'case-states/saved-toast');

  await phone.page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'case-states/pending');
});

test('Case Detail with a rejected note', async ({ crm, openPhone }) => {
  const { phone, user } = await openNewCase({ crm, openPhone });
  await crm.addFault({
    kind: 'status',
    statusCode: 403,
    target: 'commit',
    userId: user.id,
  });
  await addNote(phone, NOTE);
  await phone.page.getByText('1 change couldn’t be sent').waitFor();
  await captureScreen(phone, 'case-states/failed');

  await phone.press('Back');
  await phone.page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'my-cases/needs-attention');
});

test('Case that is no longer available', async ({ crm, openPhone }) => {
  const { phone, colleague, caseDetail } = await openNewCase({
    crm,
    openPhone,
  });
  await crm.setWebhookDelivery(caseDetail.id, 'never');
  await crm.changeCase(caseDetail.id, {
    actorId: colleague.id,
    ownerId: colleague.id,
  });
  await refreshCases(phone);
  await phone.page.getByText('Case no longer available').waitFor();

  await captureScreen(phone, 'case-states/unavailable');
});

test('Case Detail without stage rules', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await page.goto(new URL('/?login=officer', page.url()).href);
  await page.route('**/api/stage-rules', route => route.abort());
  await phone.press('Sign in with work account');
  await openCase(phone, 'TL-2026-04902');
  await page.getByText('Couldn’t load the actions').waitFor();

  await captureScreen(phone, 'case-states/no-rules');
});

test('Error boundary', async ({ openPhone }) => {
  const phone = await openSyncedPhone(openPhone, 'officer');
  const { page } = phone;
  await page.evaluate('Array.prototype.at = undefined');
  await phone.press(/TL-2026-04902/);
  await page.getByText('Something went wrong').waitFor();

  // React logs every error that a boundary catches.
  await captureScreen({ ...phone, consoleErrors: [] }, 'case-states/crash');
});
