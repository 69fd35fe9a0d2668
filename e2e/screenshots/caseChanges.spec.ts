import { test } from '../support/browser/test';
import { captureScreen } from './captureScreen';
import { openCase, openNewCase, openSyncedPhone } from './caseScenes';
import { createLongNameTeam } from './longNames';

test('Change stage', async ({ crm, openPhone }) => {
  const { phone } = await openNewCase({ crm, openPhone });
  await phone.press('Change stage');
  await captureScreen(phone, 'case-changes/stage-allowed');

  await phone.press(/^Closed/);
  await phone.page.getByRole('textbox').fill('Duplicate of TL-2026-05118.');
  await captureScreen(phone, 'case-changes/stage-closing');

  await phone.press('Close case');
  await captureScreen(phone, 'case-changes/stage-confirmation');
});

for (const [name, stage] of [
  ['warned', 'Inspection'],
  ['blocked', 'Review'],
] as const) {
  test(`Change stage, ${name}`, async ({ crm, openPhone }) => {
    const { phone } = await openNewCase({ crm, openPhone }, { stage });
    await phone.press('Change stage');

    await captureScreen(phone, `case-changes/stage-${name}`);
  });
}

test('Change status', async ({ crm, openPhone }) => {
  const { phone } = await openNewCase({ crm, openPhone });
  await phone.press('Change status');
  await phone.press(/^Awaiting applicant/);
  await captureScreen(phone, 'case-changes/status');

  await phone.page.getByRole('textbox').fill('Asked for the floor plan.');
  await phone.press('Close');
  await captureScreen(phone, 'case-changes/discard-comment');
});

test('Record decision', async ({ crm, openPhone }) => {
  const { phone } = await openNewCase(
    { crm, openPhone },
    { stage: 'Decision' },
  );
  await phone.press('Record decision');
  await captureScreen(phone, 'case-changes/decision');

  await phone.press(/^Approved/);
  await phone.press('Approve and close');
  await captureScreen(phone, 'case-changes/decision-confirmation');

  await phone.setAirplaneMode(true);
  await phone.press('Yes, approve');
  await captureScreen(phone, 'case-changes/decision-pending');
});

test('Record decision with long names', async ({ crm, openPhone }) => {
  const { user, caseDetail } = await createLongNameTeam(crm, 'manager', {
    stage: 'Decision',
  });
  const phone = await openSyncedPhone(openPhone, user.login);
  await openCase(phone, caseDetail.reference);
  await phone.press('Record decision');
  await phone.press(/^Rejected/);
  await captureScreen(phone, 'case-changes/long-names');

  await phone.press('Reject and close');
  await captureScreen(phone, 'case-changes/long-names-confirmation');
});
