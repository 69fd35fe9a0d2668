import { test } from '../support/browser/test';
import { createPdf } from '../support/fixtures';
import { captureScreen } from './captureScreen';
import { holdRequests, refreshCases } from './caseScenes';
import { createLongNameTeam, LONG_FILE_NAME } from './longNames';
import { limitBandwidth, openSiteVisit, pressInOrder } from './siteVisit';

test('Documents while they are saved for offline', async ({ openPhone }) => {
  const phone = await openPhone({ login: 'officer' });
  await pressInOrder(phone, /TL-2026-04817/, /^Documents/);
  await captureScreen(phone, 'documents/missing');

  await limitBandwidth(phone, 1_000);
  await phone.press('Save all for offline');
  await phone.page.getByText(/^1 of \d+ saved/).waitFor();
  await captureScreen(phone, 'documents/downloading');
});

test('Documents that are all on the phone', async ({ openPhone }) => {
  const phone = await openPhone({ login: 'officer' });
  await pressInOrder(phone, /TL-2026-04817/, /^Documents/);
  await phone.press('Save all for offline');
  await phone.page.getByText(/^Files of .* saved for offline/).waitFor();

  await captureScreen(phone, 'documents/saved');
});

test('Documents offline, with a pending slot', async ({ openPhone }) => {
  const phone = await openPhone({ login: 'officer' });
  await pressInOrder(phone, /TL-2026-04817/, /^Documents/);
  await phone.press('Add fire safety certificate');
  await phone.setAirplaneMode(true);
  await pressInOrder(
    phone,
    'Camera',
    'Shutter',
    'Done',
    'Upload 1 file',
    'Done',
  );

  await captureScreen(phone, 'documents/offline-pending');
});

test('Documents with photos that were not submitted', async ({ openPhone }) => {
  const phone = await openPhone({ login: 'officer' });
  await pressInOrder(
    phone,
    /TL-2026-04902/,
    'Take photo',
    'Shutter',
    'Shutter',
  );
  await pressInOrder(phone, 'Close camera', /^Documents/);

  await captureScreen(phone, 'documents/drafts');
});

test('Documents of a case without files', async ({ crm, openPhone }) => {
  const { phone } = await openSiteVisit(
    { crm, openPhone },
    { stage: 'Decision' },
  );
  await phone.press(/^Documents/);

  await captureScreen(phone, 'documents/empty');
});

test('Documents of a closed case', async ({ crm, openPhone }) => {
  const { phone, user, caseId } = await openSiteVisit(
    { crm, openPhone },
    {
      documentCategories: ['Trade licence', 'Inspection report', 'Site photo'],
    },
  );
  await phone.press(/^Documents/);
  await crm.changeCase(caseId, { actorId: user.id, stage: 'Closed' });
  await refreshCases(phone);
  await phone.page.getByText(/^This case is closed, so files/).waitFor();

  await captureScreen(phone, 'documents/closed');
});

test('Documents before they have loaded', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  const abortRequests = await holdRequests(phone, '**/stage-rules');
  await page.goto(`${page.url()}?login=officer`);
  await phone.press('Sign in with work account');
  await pressInOrder(phone, /TL-2026-04817/, /^Documents/);
  await captureScreen(phone, 'documents/loading');

  await abortRequests();
  await page.getByText('Couldn’t load the documents').waitFor();
  await captureScreen(phone, 'documents/error');

  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'documents/offline-unsaved');
});

test('Documents with long names', async ({ crm, openPhone }) => {
  const { user, colleague, caseDetail } = await createLongNameTeam(
    crm,
    'officer',
  );
  await crm.changeCase(caseDetail.id, {
    actorId: colleague.id,
    documentCategory: 'Trade licence',
  });
  const phone = await openPhone({ login: user.login });
  await pressInOrder(phone, /Royal Esplanade/, /^Documents/);
  await phone.press('Add fire safety certificate');
  await phone.pickFiles('Files', [
    createPdf({ name: LONG_FILE_NAME }),
    createPdf({ name: 'رخصة فندق 1.pdf' }),
  ]);
  await captureScreen(phone, 'upload/long-names');

  await pressInOrder(phone, 'Upload 2 files', 'Done');
  await phone.page.getByLabel('Fire safety certificate, Provided').waitFor();
  await captureScreen(phone, 'documents/long-names');
});
