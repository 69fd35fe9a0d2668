import { test } from '../support/browser/test';
import { captureScreen } from './captureScreen';
import { holdRequests } from './caseScenes';
import { openTab } from './teamScenes';

const LIST_LABELS = {
  overdue: /^Overdue, /,
  closed: /^Closed in last 30 days/,
  'long-name': /^Alexandra/,
};

test('Dashboard', async ({ openPhone }) => {
  const phone = await openTab(openPhone, 'manager', 'Dashboard');
  const workloadHeading = phone.page.getByText('Workload');
  await workloadHeading.waitFor();
  await captureScreen(phone, 'dashboard/counts');

  await phone.setAirplaneMode(true);
  await workloadHeading.evaluate(heading => heading.scrollIntoView());
  await captureScreen(phone, 'dashboard/workload-offline');
});

test('The lists behind the counts', async ({ openPhone }) => {
  const phone = await openTab(openPhone, 'manager', 'Dashboard');

  for (const [name, label] of Object.entries(LIST_LABELS)) {
    await phone.press(label);
    await phone.page.getByText(/^\d+ cases?$/).waitFor();
    await captureScreen(phone, `dashboard/list-${name}`);
    await phone.press('Back');
  }
});

test('Dashboard without cases', async ({ crm, openPhone }) => {
  const { login } = await crm.createUser({ role: 'manager' });
  const phone = await openTab(openPhone, login, 'Dashboard');
  await phone.page.getByText('Open cases by stage').waitFor();
  await captureScreen(phone, 'dashboard/empty');

  await phone.press('Overdue, 0 cases');
  await phone.page.getByText('No cases here').waitFor();
  await captureScreen(phone, 'dashboard/list-empty');
});

test('Dashboard before the first load', async ({ openPhone }) => {
  const phone = await openPhone({ login: 'manager' });
  const failRequests = await holdRequests(phone, '**/api/dashboard');
  await phone.press('Dashboard');
  await captureScreen(phone, 'dashboard/loading');

  failRequests();
  await phone.page.getByText('Couldn’t load the dashboard').waitFor();
  await captureScreen(phone, 'dashboard/error');

  await phone.setAirplaneMode(true);
  await phone.page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'dashboard/offline-unsaved');
});
