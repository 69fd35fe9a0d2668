import { test } from '../support/browser/test';
import { captureScreen } from './captureScreen';
import { holdRequests } from './caseScenes';
import { createLongNameTeam } from './longNames';
import { createSmallTeam, longPressFirstCase, openTab } from './teamScenes';

/** Stops before the last tap of assigning three cases to Priya Nair. */
async function prepareAssignment({ crm, openPhone }) {
  const team = await createSmallTeam(crm);
  const phone = await openTab(openPhone, team.manager.login, 'Team Queue');
  await phone.press('Select');
  await phone.press('Select all');
  await phone.press('Assign 3 cases');
  await phone.press(/^Priya Nair/);
  return { ...team, phone };
}

test('Assign one case', async ({ openPhone }) => {
  const phone = await openTab(openPhone, 'coordinator', 'Team Queue');
  await longPressFirstCase(phone);
  await phone.press(/^Hannah Weiss/);
  await captureScreen(phone, 'assignment/one-case');

  await phone.page.getByPlaceholder('Search team').fill('zed');
  await captureScreen(phone, 'assignment/no-matches');
});

test("Assign all of an officer's cases", async ({ openPhone }) => {
  const phone = await openTab(openPhone, 'manager', 'Dashboard');
  await phone.press(/^Daniel Reid/);
  await phone.press('Select');
  await phone.press('Select all');
  await phone.press(/^Assign \d+ cases/);

  await captureScreen(phone, 'assignment/many-cases');
});

test('Assign with long names', async ({ crm, openPhone }) => {
  const { colleague } = await createLongNameTeam(crm, 'officer');
  const phone = await openTab(openPhone, colleague.login, 'Team Queue');
  await phone.press(/^Whole team/);
  await longPressFirstCase(phone);
  await phone.press(/^Abdulrahman/);
  await captureScreen(phone, 'assignment/long-names');

  await phone.setAirplaneMode(true);
  await phone.press(/^Assign to/);
  await phone.page.getByText('1 assignment waiting to send').waitFor();
  await captureScreen(phone, 'assignment/summary-offline');
});

test('Assign before the team has loaded', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.page.goto(new URL('/?login=coordinator', phone.page.url()).href);
  const failRequests = await holdRequests(phone, '**/api/team');
  await phone.press('Sign in with work account');
  await phone.press('Team Queue');
  await longPressFirstCase(phone);
  await captureScreen(phone, 'assignment/loading');

  failRequests();
  await phone.page.getByText('Couldn’t load your team').waitFor();
  await captureScreen(phone, 'assignment/error');
});

test('Assignment in progress', async ({ crm, openPhone }) => {
  const { phone, cases } = await prepareAssignment({ crm, openPhone });
  await holdRequests(phone, `**/${cases[2].id}/assign`);
  await phone.press('Assign to Priya Nair');
  await phone.page.getByText('2 of 3').waitFor();

  await captureScreen(phone, 'assignment/summary-sending');
});

test('Assignment with a conflict', async ({ crm, openPhone }) => {
  const { phone, cases, officer } = await prepareAssignment({ crm, openPhone });
  await crm.changeCase(cases[1].id, { actorId: officer.id, status: 'OnHold' });
  await phone.press('Assign to Priya Nair');
  await phone.page.getByText('2 of 3 cases assigned').waitFor();
  await captureScreen(phone, 'assignment/summary-conflict');

  await phone.press(/· Changed by someone else/);
  await captureScreen(phone, 'assignment/conflict-sheet');

  await phone.press('Re-apply my change');
  await phone.page.getByText('3 cases assigned', { exact: true }).waitFor();
  await captureScreen(phone, 'assignment/summary-complete');
});
