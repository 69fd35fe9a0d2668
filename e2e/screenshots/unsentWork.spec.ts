import { test } from '../support/browser/test';
import { captureScreen } from './captureScreen';
import { addNote, holdRequests, refreshCases } from './caseScenes';
import {
  openSiteVisit,
  pressInOrder,
  submitPhoto,
  VISIT_NOTE,
} from './siteVisit';

const CHANGE_STATUS = ['Change status', /^On hold/, 'Set to On hold'];
const CHANGE_STAGE = ['Change stage', /^Review/, 'Move to Review'];
const OPEN_SETTINGS = ['Back', /^Settings/];

test('Unsent work of each kind, offline', async ({ crm, openPhone }) => {
  const { phone, user } = await openSiteVisit({ crm, openPhone });
  await crm.createUser({
    role: 'officer',
    teamId: user.teamId,
    displayName: 'Omar Haddad',
  });
  await Promise.all([
    phone.page.waitForResponse('**/team'),
    refreshCases(phone),
  ]);
  await phone.setAirplaneMode(true);
  await addNote(phone, VISIT_NOTE);
  await submitPhoto(phone);
  await submitPhoto(phone);
  await pressInOrder(phone, ...CHANGE_STATUS, ...CHANGE_STAGE);
  await pressInOrder(phone, 'Assign', /^Omar Haddad/, /^Assign to Omar/);
  await pressInOrder(phone, ...OPEN_SETTINGS);
  await captureScreen(phone, 'settings/long-queue');

  await phone.press('Show all 6');
  for (const [kind, rowName] of Object.entries({
    note: /^Note,/,
    upload: /^Site photo 1/,
    status: /^Set to On hold/,
    stage: /^Move to Review/,
    assign: /^Assign to Omar/,
  })) {
    await phone.press(rowName);
    await captureScreen(phone, `unsent/${kind}`);
    await phone.press('Close');
  }
});

test('Unsent work after a colleague’s change', async ({ crm, openPhone }) => {
  const { phone, user, caseId } = await openSiteVisit({ crm, openPhone });
  await phone.setAirplaneMode(true);
  await pressInOrder(phone, ...CHANGE_STATUS);
  await submitPhoto(phone);
  await pressInOrder(phone, ...CHANGE_STAGE, ...OPEN_SETTINGS);
  await crm.changeCase(caseId, { actorId: user.id, stage: 'Decision' });
  await phone.setAirplaneMode(false);
  await phone.page.getByLabel('Retry Site photo 1.jpg').waitFor();
  await captureScreen(phone, 'settings/failed');

  await phone.press(/^Move to Review/);
  await captureScreen(phone, 'unsent/held-back');

  await pressInOrder(phone, 'Close', /^Site photo 1/);
  await captureScreen(phone, 'unsent/failed');

  await phone.press('Discard');
  await phone.page.getByText('Discard this file?').waitFor();
  await captureScreen(phone, 'unsent/discard');
});

test('Unsent work while the case system is busy', async ({
  crm,
  openPhone,
}) => {
  const { phone, user } = await openSiteVisit({ crm, openPhone });
  await crm.addFault({
    userId: user.id,
    kind: 'status',
    statusCode: 429,
    retryAfterSeconds: 90,
    target: 'commit',
  });
  await addNote(phone, VISIT_NOTE);
  await pressInOrder(phone, ...OPEN_SETTINGS, /^Note, .*Next try/);
  await captureScreen(phone, 'unsent/retrying');

  await holdRequests(phone, '**/notes');
  await phone.press('Retry');
  await captureScreen(phone, 'unsent/sending');
});
