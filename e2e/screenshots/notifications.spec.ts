import { randomUUID } from 'node:crypto';
import { test } from '../support/browser/test';
import { captureScreen } from './captureScreen';
import { holdRequests } from './caseScenes';
import { createLongNameTeam } from './longNames';
import { createSmallTeam, openTab } from './teamScenes';

const TAB = /^Notifications(, \d+ unread)?$/;

function deliverPush({ page }, user, { id, reference }) {
  return page.evaluate(message => window.previewDevice.push.deliver(message), {
    noticeId: randomUUID(),
    userId: user.id,
    caseId: id,
    reference,
    event: 'assigned',
    isSilent: false,
  });
}

test('Notifications with push denied', async ({ openPhone }) => {
  const phone = await openPhone({ login: 'officer', pushPermission: 'denied' });
  await phone.press(TAB);
  await phone.page.getByText('Mark all read').waitFor();

  await captureScreen(phone, 'notifications/denied');
});

test('Notifications offline', async ({ openPhone }) => {
  const phone = await openTab(openPhone, 'officer2', TAB);
  await phone.page.getByText('Mark all read').waitFor();
  await phone.setAirplaneMode(true);

  await captureScreen(phone, 'notifications/offline');
});

test('The permission prompt', async ({ openPhone }) => {
  const phone = await openPhone({
    login: 'coordinator',
    pushPermission: 'undetermined',
  });
  await phone.page.getByText('Hear about your cases').waitFor();
  await captureScreen(phone, 'notifications/prompt');

  await phone.press('Not now');
  await phone.press(TAB);
  await phone.page.getByText('Nothing new.').waitFor();
  await captureScreen(phone, 'notifications/empty');
});

test('Notifications with long names', async ({ crm, openPhone }) => {
  const { user, colleague, caseDetail } = await createLongNameTeam(
    crm,
    'manager',
  );
  const changes = [
    ...Array(100).fill({ note: 'Call back.' }),
    { stage: 'Inspection' },
    { ownerId: colleague.id },
  ];
  for (const change of changes) {
    await crm.changeCase(caseDetail.id, { actorId: colleague.id, ...change });
    await crm.waitForWebhooks(caseDetail.id);
  }
  const phone = await openTab(openPhone, user.login, TAB);
  await phone.page.getByText('Mark all read').waitFor();

  await captureScreen(phone, 'notifications/long-names');
});

test('Notifications before the first load', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.page.goto(new URL('/?login=manager', phone.page.url()).href);
  const failRequests = await holdRequests(phone, '**/api/notices');
  await phone.press('Sign in with work account');
  await phone.press(TAB);
  await captureScreen(phone, 'notifications/loading');

  failRequests();
  await phone.page.getByText('Couldn’t load notifications').waitFor();
  await captureScreen(phone, 'notifications/error');
});

test('The notice banner', async ({ crm, openPhone }) => {
  const { manager, cases } = await createSmallTeam(crm);
  const phone = await openTab(openPhone, manager.login, 'Team Queue');
  await phone.page.getByRole('button', { name: 'Select' }).waitFor();
  await deliverPush(phone, manager, cases[0]);
  await captureScreen(phone, 'notifications/banner');

  await deliverPush(phone, manager, cases[1]);
  await deliverPush(phone, manager, cases[2]);
  await captureScreen(phone, 'notifications/banner-burst');
});
