import { test } from '../support/browser/test';
import { captureScreen } from './captureScreen';
import { holdRequests } from './caseScenes';
import { createLongNameTeam } from './longNames';
import { openTab } from './teamScenes';

test('Team Queue of a coordinator', async ({ openPhone }) => {
  const phone = await openTab(openPhone, 'coordinator', 'Team Queue');
  const { page } = phone;
  await page.getByRole('button', { name: 'Select' }).waitFor();
  await captureScreen(phone, 'team-queue/unassigned');

  await page.getByRole('searchbox').fill('zeppelin');
  await page.getByText('Clear filters').waitFor();
  await captureScreen(phone, 'team-queue/no-matches');

  await phone.press('Clear filters');
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'team-queue/offline');

  await page.getByRole('searchbox').fill('hostel');
  await page.getByText('Clear filters').waitFor();
  await captureScreen(phone, 'team-queue/offline-search');
});

test('Team Queue of a manager', async ({ openPhone }) => {
  const phone = await openTab(openPhone, 'manager', 'Team Queue');
  await phone.press(/^Whole team · /);
  await captureScreen(phone, 'team-queue/whole-team');

  await phone.press('Owner');
  await captureScreen(phone, 'team-queue/owner-filter');

  await phone.press(/^Daniel Reid/);
  await phone.page.getByText(/^\d+ cases$/).waitFor();
  await captureScreen(phone, 'team-queue/one-owner');

  await phone.press('Select');
  await captureScreen(phone, 'team-queue/select-none');

  await phone.press('Select all');
  await captureScreen(phone, 'team-queue/select-all');
});

test('Team Queue without cases', async ({ crm, openPhone }) => {
  const { login } = await crm.createUser({ role: 'coordinator' });
  const phone = await openTab(openPhone, login, 'Team Queue');
  await phone.page.getByText('Every case has an owner').waitFor();
  await captureScreen(phone, 'team-queue/all-assigned');

  await phone.press('Show whole team');
  await captureScreen(phone, 'team-queue/empty');
});

test('Team Queue before the first load', async ({ openPhone }) => {
  const phone = await openPhone({ login: 'coordinator' });
  const failRequests = await holdRequests(phone, /\/api\/cases\?/);
  await phone.press('Team Queue');
  await captureScreen(phone, 'team-queue/loading');

  failRequests();
  await phone.page.getByText('Couldn’t load these cases').waitFor();
  await captureScreen(phone, 'team-queue/error');
});

test('Team Queue with long names', async ({ crm, openPhone }) => {
  const { colleague } = await createLongNameTeam(crm, 'officer');
  const phone = await openTab(openPhone, colleague.login, 'Team Queue');
  await phone.press(/^Whole team/);
  await phone.press('Owner');
  await phone.press(/^Alexandra/);
  await phone.page.getByText('1 case', { exact: true }).waitFor();

  await captureScreen(phone, 'team-queue/long-names');
});
