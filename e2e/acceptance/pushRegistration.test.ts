import { waitUntil } from '../support';
import { NOTIFICATIONS_TAB, signInRecipient } from '../support/jest/notices';
import { waitUntilSynced } from '../support/phone/runtimeAccess';

const REGISTER_REQUEST = 'PUT /devices';
const PROMPT_TITLE = 'Hear about your cases';

describe('the permission prompt', () => {
  it('gives a reason before the system asks, then starts delivery', async () => {
    const { app, phone } = await signInRecipient('undetermined');
    await app.findByText(PROMPT_TITLE);
    expect(phone.push.permission.getValue()).toBe('undetermined');

    await app.press('Turn on notifications');

    await phone.waitForPushConnection();
  });

  it('remembers "Not now" after a restart', async () => {
    const { app, phone } = await signInRecipient('undetermined');
    await app.press('Not now');
    await waitUntilSynced(phone);

    await phone.restart();

    await app.press(NOTIFICATIONS_TAB);
    await app.findControl(/^Notifications are off/);
    expect(app.queryByText(PROMPT_TITLE)).toBeNull();
  });

  it('can be accepted from the hint after "Not now"', async () => {
    const { app, phone } = await signInRecipient('undetermined');
    await app.press('Not now');
    await app.press(NOTIFICATIONS_TAB);

    await app.press(/^Notifications are off/);

    await phone.waitForPushConnection();
    expect(phone.push.permission.getValue()).toBe('granted');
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

    await app.findControl('Sign in with work account');
    expect(phone.network.getRequests(REGISTER_REQUEST)).toEqual([]);
    expect(startDelivery).not.toHaveBeenCalled();
  });
});
