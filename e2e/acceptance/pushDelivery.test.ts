import { createCase, createUser, crm, signInAs, waitUntil } from '../support';
import {
  assignInOffice,
  expectCaseOpenedOnce,
  NOTIFICATIONS_TAB,
  signInRecipient,
} from '../support/jest/notices';

const SIGN_IN = 'Sign in with work account';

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
    expect(phone.network.getRequests('PUT /devices')).toEqual([]);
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
