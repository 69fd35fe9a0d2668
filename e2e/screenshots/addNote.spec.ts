import { test } from '../support/browser/test';
import { captureScreen } from './captureScreen';
import {
  openCase,
  openNewCase,
  openSyncedPhone,
  refreshCases,
} from './caseScenes';
import { createLongNameTeam } from './longNames';

const NOTE = 'Twelve rooms checked. Extinguisher missing in the kitchen. ';
const ARABIC_NOTE =
  'تمت زيارة الموقع صباح اليوم. مخارج الطوارئ واضحة، وسجل النزلاء محدّث.';

test('Add note', async ({ crm, openPhone }) => {
  const { phone } = await openNewCase({ crm, openPhone });
  await phone.press('Add note');
  await captureScreen(phone, 'add-note/empty');

  await phone.page.getByRole('textbox').fill(NOTE);
  await phone.page.getByText('Draft saved').waitFor();
  await captureScreen(phone, 'add-note/draft');

  await phone.press('Discard draft');
  await captureScreen(phone, 'add-note/discard');

  await phone.press('Keep editing');
  await phone.press('Cancel');
  await captureScreen(phone, 'add-note/draft-on-case');
});

test('Add note in Arabic', async ({ crm, openPhone }) => {
  const { phone } = await openNewCase({ crm, openPhone });
  await phone.press('Add note');
  await phone.page.getByRole('textbox').fill(ARABIC_NOTE);
  await captureScreen(phone, 'add-note/arabic');

  await phone.press('Save note');
  await captureScreen(phone, 'add-note/arabic-saved');
});

test('Add note that is too long', async ({ crm, openPhone }) => {
  const { user, caseDetail } = await createLongNameTeam(crm, 'officer');
  const phone = await openSyncedPhone(openPhone, user.login);
  await openCase(phone, caseDetail.reference);
  await phone.press('Add note');
  await phone.page.getByRole('textbox').fill(NOTE.repeat(35));

  await captureScreen(phone, 'add-note/too-long');
});

test('Add note while the case is closed', async ({ crm, openPhone }) => {
  const { phone, user, caseDetail } = await openNewCase({ crm, openPhone });
  await phone.press('Add note');
  await phone.page.getByRole('textbox').fill(NOTE);
  await crm.changeCase(caseDetail.id, { actorId: user.id, stage: 'Closed' });
  await refreshCases(phone);
  await phone.page.getByText('Copy text').waitFor();

  await captureScreen(phone, 'add-note/closed');
});
