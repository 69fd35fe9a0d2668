import { test } from '../support/browser/test';
import { captureScreen } from './captureScreen';
import { openSyncedPhone } from './caseScenes';

test('Search without matches', async ({ openPhone }) => {
  const phone = await openSyncedPhone(openPhone, 'officer');
  await phone.page.getByRole('searchbox').fill('ice hotel on the moon');

  await captureScreen(phone, 'case-filters/no-matches');
});

test('Stage filter and closed cases', async ({ openPhone }) => {
  const phone = await openSyncedPhone(openPhone, 'officer');
  await phone.press('Stage');
  await phone.press('Closed');
  await captureScreen(phone, 'case-filters/stage');

  await phone.press('Done');
  await captureScreen(phone, 'case-filters/closed-cases');
});

test('Status filter', async ({ openPhone }) => {
  const phone = await openSyncedPhone(openPhone, 'officer');
  await phone.press('Status');
  await phone.press('Awaiting applicant');
  await phone.press('Withdrawn');
  await captureScreen(phone, 'case-filters/status');

  await phone.press('Done');
  await captureScreen(phone, 'case-filters/status-applied');
});

test('Due date filter', async ({ openPhone }) => {
  const phone = await openSyncedPhone(openPhone, 'officer');
  await phone.press('Due');
  await phone.press('Next 7 days');
  await captureScreen(phone, 'case-filters/due');

  await phone.press(/^From/);
  await captureScreen(phone, 'case-filters/due-range');
});

test('Sort order', async ({ openPhone }) => {
  const phone = await openSyncedPhone(openPhone, 'officer');
  await phone.press('Sort by: Due date');
  await captureScreen(phone, 'case-filters/sort');

  await phone.press(/^Last updated/);
  await captureScreen(phone, 'case-filters/last-updated');
});
