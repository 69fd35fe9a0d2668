import { test } from '../support/browser/test';
import { captureScreen } from './captureScreen';
import { openCase, openSyncedPhone, scrollToTimeline } from './caseScenes';
import { createLongNameTeam } from './longNames';

const REFERENCES_BY_STAGE = {
  intake: 'TL-2026-04955',
  review: 'TL-2026-04817',
  inspection: 'TL-2026-04902',
  decision: 'TL-2026-04871',
};

for (const login of ['officer', 'coordinator', 'manager']) {
  test(`Case Detail of ${login} at each stage`, async ({ openPhone }) => {
    const phone = await openSyncedPhone(openPhone, login);
    if (login !== 'officer') {
      await phone.press('Team Queue');
      await phone.press(/^Whole team/);
    }

    for (const [stage, reference] of Object.entries(REFERENCES_BY_STAGE)) {
      await phone.page.getByRole('searchbox').fill(reference);
      await openCase(phone, reference);
      await captureScreen(phone, `case-detail/${login}-${stage}`);
      await phone.press('Back');
    }
  });
}

test('Closed case and its timeline', async ({ openPhone }) => {
  const phone = await openSyncedPhone(openPhone, 'officer');
  await phone.page.getByRole('searchbox').fill('Saltmarsh Cottage');
  await phone.press('Stage');
  await phone.press('Closed');
  await phone.press('Done');
  await openCase(phone, 'TL-2026-04633');
  await captureScreen(phone, 'case-detail/closed');

  await scrollToTimeline(phone);
  await captureScreen(phone, 'case-detail/timeline');
});

test('Case Detail with long names', async ({ crm, openPhone }) => {
  const { colleague, caseDetail } = await createLongNameTeam(crm, 'officer', {
    notes: [`Plans: https://example.org/${'east-wing-'.repeat(8)}plans.pdf`],
  });
  const phone = await openSyncedPhone(openPhone, colleague.login);
  await phone.press('Team Queue');
  await phone.press(/^Whole team/);
  await openCase(phone, caseDetail.reference);
  await captureScreen(phone, 'case-detail/long-names');

  await scrollToTimeline(phone);
  await captureScreen(phone, 'case-detail/long-names-timeline');
});

test('Case with Arabic names', async ({ crm, openPhone }) => {
  const { id: ownerId, teamId } = await crm.createUser({
    role: 'officer',
    displayName: 'ليلى منصور',
  });
  const { login } = await crm.createUser({ role: 'manager', teamId });
  const { reference } = await crm.createCase({
    teamId,
    ownerId,
    reference: 'TL-2026-05121',
    title: 'تجديد رخصة فندق الميناء',
    applicantName: 'شركة الميناء للضيافة (ذ.م.م)',
    premisesAddress: '14 شارع الكورنيش، المدينة القديمة',
    notes: ['مخارج الطوارئ واضحة، وسجل النزلاء محدّث.'],
  });
  const phone = await openSyncedPhone(openPhone, login);
  await phone.press('Team Queue');
  await phone.press(/^Whole team/);
  await phone.page.getByText(reference).waitFor();
  await captureScreen(phone, 'case-detail/arabic-card');

  await openCase(phone, reference);
  await captureScreen(phone, 'case-detail/arabic');
});
