import { test } from '../support/browser/test';
import { captureScreen } from './captureScreen';
import {
  addNote,
  openCase,
  openNewCase,
  openSyncedPhone,
  refreshCases,
} from './caseScenes';

const NOTE = 'Twelve rooms checked. Extinguisher missing in the kitchen.';

test('Case Detail before the first load', async ({ openPhone }) => {
  const phone = await openSyncedPhone(openPhone, 'coordinator');
  const { page } = phone;
  let abortRequest;
  await page.route('**/api/cases/*', route => {
    abortRequest = () => route.abort();
  });
  await phone.press('Team Queue');
  await page.getByRole('button', { name: /TL-/ }).first().click();
  await captureScreen(phone, 'case-states/loading');

  await abortRequest();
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
