import { expect } from '@playwright/test';
import { test } from '../support/browser/test';

test('a note added in the preview reaches the CRM without a console error', async ({
  crm,
  openPhone,
}) => {
  const {
    id: ownerId,
    teamId,
    login,
  } = await crm.createUser({ role: 'officer' });
  const { id: caseId, reference } = await crm.createCase({ teamId, ownerId });
  const phone = await openPhone({ login });

  await phone.press(new RegExp(reference));
  await phone.press('Add note');
  await phone.page
    .getByRole('textbox', { name: 'Note' })
    .fill('Fire exits are clear.');
  await phone.press('Save note');

  await expect
    .poll(() => crm.getCase(caseId))
    .toMatchObject({
      timeline: [{ kind: 'note', text: 'Fire exits are clear.' }],
    });
  expect(phone.consoleErrors).toEqual([]);
});
