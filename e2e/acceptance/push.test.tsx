import { randomUUID } from 'node:crypto';
import {
  createCase,
  createScriptedNotice,
  createUser,
  crm,
  signInAs,
  waitUntil,
} from '../support';
import { signInRecipient } from '../support/jest/notices';
import { createCases } from '../support/jest/team';
import { waitUntilSynced } from '../support/phone/runtimeAccess';

const REGISTER_REQUEST = 'PUT /devices';
const PROMPT_TITLE = 'Hear about your cases';
const SIGN_IN = 'Sign in with work account';
const NOTIFICATIONS_TAB = /^Notifications(, \d+ unread)?$/;

function createMessage({ user, testCase }, fields) {
  return {
    ...createScriptedNotice({
      userId: user.id,
      caseId: testCase.id,
      reference: testCase.reference,
      event: 'noteAdded',
    }),
    ...fields,
  };
}

async function assignInOffice({ id }, { coordinator, user }) {
  await crm.changeCase(id, { actorId: coordinator.id, ownerId: user.id });
  await crm.waitForWebhooks(id);
}

async function expectCaseOpenedOnce(app, { reference }) {
  expect(
    await app.findByRole('heading', { name: reference }),
  ).toBeOnTheScreen();
  await app.press('Back');
  expect(await app.findControl('My Cases')).toBeOnTheScreen();
}

describe('an assignment', () => {
  it('from Team Queue pushes to the new owner, whose tap opens the case', async () => {
    const { app, phone, user, coordinator } = await signInRecipient('granted');
    const queuedCase = await createCase(coordinator, { ownerId: null });
    phone.setForeground(false);
    const { app: coordinatorApp } = await signInAs(coordinator);
    await coordinatorApp.press('Team Queue');
    await coordinatorApp.findControl('Select');

    await coordinatorApp.longPress(new RegExp(queuedCase.reference));
    await coordinatorApp.press(/^Priya Nair/);
    await coordinatorApp.press('Assign to Priya Nair');
    await phone.tapNotice();

    expect((await crm.getCase(queuedCase.id)).ownerId).toBe(user.id);
    await expectCaseOpenedOnce(app, queuedCase);
  });

  it('is listed on open, without a push, if permission is denied', async () => {
    const recipient = await signInRecipient('denied');
    const { app, phone, coordinator } = recipient;
    await assignInOffice(
      await createCase(coordinator, { ownerId: null }),
      recipient,
    );

    await app.press(NOTIFICATIONS_TAB);

    expect(await app.findByText('Assigned to you')).toBeOnTheScreen();
    expect(phone.push.receivedMessages).toEqual([]);
    expect(phone.network.getRequests(REGISTER_REQUEST)).toEqual([]);
  });
});

it('lists a silenced event without pushing it', async () => {
  const { app, phone, changeInOffice } = await signInRecipient('granted');
  await app.press('Settings');
  await app.press('A note is added');
  await waitUntil(
    () => phone.network.getRequests('PUT /notification-prefs')[0]?.statusCode,
  );

  await changeInOffice({ note: 'Call back.' });
  await changeInOffice({ status: 'OnHold' });

  await app.findByText('Status changed');
  await app.press(NOTIFICATIONS_TAB);
  expect(await app.findByText('Note added')).toBeOnTheScreen();
  expect(phone.push.receivedMessages).toMatchObject([
    { event: 'statusChanged' },
  ]);
});

describe('the permission prompt', () => {
  it('gives a reason before the system asks, then starts delivery', async () => {
    const { app, phone } = await signInRecipient('undetermined');
    await app.findByText(PROMPT_TITLE);
    expect(phone.push.permission.getValue()).toBe('undetermined');

    await app.press('Turn on notifications');

    await phone.waitForPushConnection();
  });

  it('remembers "Not now" after a restart, and the hint can still ask', async () => {
    const { app, phone } = await signInRecipient('undetermined');
    await app.press('Not now');
    await waitUntilSynced(phone);

    await phone.restart();

    await app.press(NOTIFICATIONS_TAB);
    await app.findControl(/^Notifications are off/);
    expect(app.queryByText(PROMPT_TITLE)).toBeNull();
    await app.press(/^Notifications are off/);
    await phone.waitForPushConnection();
  });
});

describe('device registration', () => {
  async function reconnectPhone(phone) {
    phone.setAirplaneMode(true);
    await waitUntilSynced(phone);
    phone.setAirplaneMode(false);
  }

  async function resumeApp(phone) {
    phone.setForeground(false);
    await waitUntilSynced(phone);
    phone.setForeground(true);
  }

  it.each([
    ['a delay', phone => phone.clock.fireTimer(45_000)],
    ['a reconnect', reconnectPhone],
    ['a return to the foreground', resumeApp],
  ])('that failed is repeated after %s', async (_trigger, triggerRetry) => {
    const { app, phone } = await signInRecipient('undetermined');
    phone.network.failRequest(REGISTER_REQUEST, 500, 1);
    await app.press('Turn on notifications');
    await waitUntil(() => phone.network.getRequests(REGISTER_REQUEST)[0]);

    await triggerRetry(phone);

    await phone.waitForPushConnection();
    expect(phone.network.getRequests(REGISTER_REQUEST)).toHaveLength(2);
  });

  it('starts no delivery once the session has ended', async () => {
    const { app, phone } = await signInRecipient('undetermined');
    const token = await phone.push.getToken();
    let resolveToken;
    jest
      .spyOn(phone.push, 'getToken')
      .mockImplementation(
        () => new Promise(resolve => (resolveToken = resolve)),
      );
    const startDelivery = jest.spyOn(phone.push, 'startDelivery');
    await app.press('Turn on notifications');
    await waitUntil(() => resolveToken !== undefined);

    await phone.runtime.session.signOut();
    resolveToken(token);

    await app.findControl(SIGN_IN);
    expect(phone.network.getRequests(REGISTER_REQUEST)).toEqual([]);
    expect(startDelivery).not.toHaveBeenCalled();
  });
});

describe("a user's pushes", () => {
  async function signOut({ app }) {
    await app.press('Settings');
    await app.press('Sign out');
    await app.findControl(SIGN_IN);
  }

  async function expireSession({ app, user }) {
    await crm.revokeGrants(user.id);
    await app.pullToRefresh();
    await app.findControl(SIGN_IN);
  }

  it.each([
    ['sign-out', signOut],
    ['session expiry', expireSession],
  ])('end on %s', async (_cause, endSession) => {
    const recipient = await signInRecipient('granted');
    await endSession(recipient);
    const { phone: otherPhone } = await signInAs(recipient.user);
    await otherPhone.waitForPushConnection();

    await recipient.changeInOffice({ note: 'Call back.' });

    await waitUntil(() => otherPhone.push.receivedMessages[0]);
    expect(recipient.phone.push.receivedMessages).toEqual([]);
  });

  it('do not reach the next user of the phone, even after an offline sign-out', async () => {
    const { phone, coordinator, changeInOffice } =
      await signInRecipient('granted');
    const nextUser = await createUser('officer', {
      teamId: coordinator.teamId,
    });
    phone.setAirplaneMode(true);
    await phone.runtime.session.signOut();
    phone.setAirplaneMode(false);
    await phone.signIn(nextUser);
    await phone.waitForPushConnection();

    await changeInOffice({ note: 'Call back.' });
    await changeInOffice({ ownerId: nextUser.id });

    await waitUntil(() => phone.push.receivedMessages[0]);
    expect(phone.push.receivedMessages).toMatchObject([
      { userId: nextUser.id, event: 'assigned' },
    ]);
  });
});

describe('a push in the foreground', () => {
  it('refreshes the open case', async () => {
    const { app, phone, testCase, changeInOffice } =
      await signInRecipient('granted');
    await app.openCase(testCase);
    await app.findControl('Add note');
    await waitUntilSynced(phone);

    await changeInOffice({ note: 'Call back.' });

    expect(await app.findByText('Call back.')).toBeOnTheScreen();
  });

  it('shows a banner that opens the case', async () => {
    const { app, testCase, changeInOffice } = await signInRecipient('granted');
    await changeInOffice({ status: 'OnHold' });

    await app.press(`Status changed, ${testCase.reference}`);

    await expectCaseOpenedOnce(app, testCase);
  });

  it('shares one banner and a few refreshes with 59 other assignments', async () => {
    const recipient = await signInRecipient('granted');
    const { app, phone, coordinator } = recipient;
    const cases = await createCases(coordinator, 60, { ownerId: null });

    await Promise.all(
      cases.map(queuedCase => assignInOffice(queuedCase, recipient)),
    );

    await app.findByText('60 new notifications');
    expect(app.getAllByLabelText('Dismiss')).toHaveLength(1);
    await app.findByText(/^61 cases saved for offline/);
    await app.findByLabelText('Notifications, 60 unread');
    expect(phone.network.getRequests('GET /notices').length).toBeLessThan(15);
    expect(phone.network.getRequests('GET /cases/')).toEqual([]);
  });

  it('opens Notifications from a banner about several cases', async () => {
    const recipient = await signInRecipient('granted');
    const { app, phone } = recipient;
    phone.push.deliver(createMessage(recipient));
    phone.push.deliver(createMessage(recipient, { caseId: randomUUID() }));

    await app.press(/^2 new notifications/);

    expect(
      await app.findByRole('heading', { name: 'Notifications' }),
    ).toBeOnTheScreen();
  });

  it('is ignored if it is for another user', async () => {
    const recipient = await signInRecipient('granted');
    const { app, phone, coordinator } = recipient;

    phone.push.deliver(createMessage(recipient, { userId: coordinator.id }));
    phone.push.deliver(createMessage(recipient, { event: 'stageChanged' }));

    expect(await app.findByText('Stage changed')).toBeOnTheScreen();
  });
});

describe('a tap on a push opens its case exactly once', () => {
  it.each([
    ['the background', phone => phone.setForeground(false)],
    ['a cold start', phone => phone.kill()],
  ])('from %s', async (_state, leaveApp) => {
    const { app, phone, testCase, changeInOffice } =
      await signInRecipient('granted');
    leaveApp(phone);
    await changeInOffice({ note: 'Call back.' });

    await phone.tapNotice();

    await app.findByText('Call back.');
    await expectCaseOpenedOnce(app, testCase);
  });

  it('after the sign-in that it triggered', async () => {
    const { app, phone, user, testCase, changeInOffice } =
      await signInRecipient('granted');
    phone.kill();
    await changeInOffice({ note: 'Call back.' });
    await waitUntil(() => phone.push.receivedMessages[0]);
    await crm.revokeGrants(user.id);

    await phone.tapNotice();
    await app.press(SIGN_IN);

    await expectCaseOpenedOnce(app, testCase);
  });
});
