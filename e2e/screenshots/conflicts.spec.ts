import type { BrowserPhone } from '../support/browser/browserPhone';
import { test } from '../support/browser/test';
import { captureScreen } from './captureScreen';
import { openCase, openNewCase, openSyncedPhone } from './caseScenes';
import { createLongNameTeam } from './longNames';

const OFFICE_CHANGES = {
  'changed-in-crm': { stage: 'Review' },
  'already-applied': { status: 'OnHold' },
  closed: { stage: 'Closed', status: 'Withdrawn' },
} as const;

async function queueStatusChange(
  phone: BrowserPhone,
  comment: string = '',
): Promise<void> {
  await phone.setAirplaneMode(true);
  await phone.press('Change status');
  await phone.press(/^On hold/);
  await phone.page.getByRole('textbox').fill(comment);
  await phone.press('Set to On hold');
}

async function reconnectAndCapture(
  phone: BrowserPhone,
  name: string,
): Promise<void> {
  await phone.setAirplaneMode(false);
  await phone.page.getByText('Discard my change').waitFor();
  await captureScreen(phone, `conflicts/${name}`);
}

for (const [name, change] of Object.entries(OFFICE_CHANGES)) {
  test(`Conflict, ${name}`, async ({ crm, openPhone }) => {
    const { phone, colleague, caseDetail } = await openNewCase({
      crm,
      openPhone,
    });
    await queueStatusChange(phone);
    await crm.setWebhookDelivery(caseDetail.id, 'never');
    await crm.changeCase(caseDetail.id, { actorId: colleague.id, ...change });

    await reconnectAndCapture(phone, name);
  });
}

test('Conflict over other details', async ({ crm, openPhone }) => {
  const { phone, user } = await openNewCase({ crm, openPhone });
  await queueStatusChange(phone);
  await crm.addFault({
    kind: 'status',
    statusCode: 412,
    target: 'commit',
    userId: user.id,
  });

  await reconnectAndCapture(phone, 'other-details');
});

test('Conflict with a named colleague', async ({ crm, openPhone }) => {
  const { phone, colleague, caseDetail } = await openNewCase({
    crm,
    openPhone,
  });
  await queueStatusChange(phone);
  const otherPhone = await openSyncedPhone(openPhone, colleague.login);
  await otherPhone.press('Team Queue');
  await otherPhone.press(/^Whole team/);
  await openCase(otherPhone, caseDetail.reference);
  await otherPhone.press('Change stage');
  await Promise.all([
    otherPhone.page.waitForResponse('**/stage'),
    otherPhone.press('Move to Review'),
  ]);
  await reconnectAndCapture(phone, 'colleague');

  await phone.press('Decide later');
  await captureScreen(phone, 'conflicts/undecided');
});

test('Conflict whose case cannot be reloaded', async ({ crm, openPhone }) => {
  const { phone, colleague, caseDetail } = await openNewCase({
    crm,
    openPhone,
  });
  await queueStatusChange(phone);
  await crm.setWebhookDelivery(caseDetail.id, 'never');
  await crm.changeCase(caseDetail.id, {
    actorId: colleague.id,
    stage: 'Review',
  });
  await phone.page.route('**/api/{caseload*,cases/*}', route => route.abort());

  await reconnectAndCapture(phone, 'reload-error');
});

test('Conflict with long names', async ({ crm, openPhone }) => {
  const { user, colleague, caseDetail } = await createLongNameTeam(
    crm,
    'coordinator',
  );
  const phone = await openSyncedPhone(openPhone, user.login);
  await openCase(phone, caseDetail.reference);
  await queueStatusChange(
    phone,
    'The east wing is closed for building work until the end of March.',
  );
  await crm.setWebhookDelivery(caseDetail.id, 'never');
  await crm.changeCase(caseDetail.id, {
    actorId: colleague.id,
    ownerId: colleague.id,
  });

  await reconnectAndCapture(phone, 'long-names');
});
