import { createUser, crm, waitUntil } from '../support';
import { expectCaseOpenedOnce, signInRecipient } from '../support/jest/notices';
import { waitUntilSynced } from '../support/phone/runtimeAccess';

const SIGN_IN = 'Sign in with work account';

/** Taps a push that arrived before the session expired, which leads to Sign-in. */
async function tapAfterSessionExpiry() {
  const recipient = await signInRecipient('granted');
  const { app, phone, user, changeInOffice } = recipient;
  phone.kill();
  await changeInOffice({ note: 'Call back.' });
  await waitUntil(() => phone.push.receivedMessages[0]);
  await crm.revokeGrants(user.id);
  await phone.tapNotice();
  await app.findControl(SIGN_IN);
  return recipient;
}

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
    const { app, testCase } = await tapAfterSessionExpiry();

    await app.press(SIGN_IN);

    await expectCaseOpenedOnce(app, testCase);
  });
});

it('opens no case if another user completes the sign-in that a tap triggered', async () => {
  const { app, phone } = await tapAfterSessionExpiry();

  await phone.signIn(await createUser('officer'));

  await waitUntilSynced(phone);
  expect(await app.findByText('No cases assigned to you.')).toBeOnTheScreen();
});
