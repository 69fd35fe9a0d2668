import { act, fireEvent } from '@testing-library/react-native';
import {
  createCase,
  createPhone,
  createUser,
  crm,
  renderApp,
  signInAs,
  waitForTimeline,
} from '../support';
import { enqueueNote } from '../support/phone/runtimeAccess';

const SIGN_IN = 'Sign in with work account';
const NO_CASES = 'No cases assigned to you.';
const FAILURE = 'Couldn’t sign you in. Try again.';

async function launchApp(user) {
  const phone = await createPhone();
  phone.browser.selectAccount(user?.login ?? null);
  return { phone, app: renderApp(phone) };
}

describe('signing in', () => {
  it("opens My Cases with only the officer's own cases", async () => {
    const officer = await createUser('officer');
    const colleague = await createUser('officer', { teamId: officer.teamId });
    const ownCase = await createCase(officer);
    const colleagueCase = await createCase(colleague);
    const unassignedCase = await createCase(officer, { ownerId: null });
    const { app } = await launchApp(officer);

    await app.press(SIGN_IN);

    expect(await app.findByText(ownCase.reference)).toBeOnTheScreen();
    expect(app.getByRole('heading', { name: 'My Cases' })).toBeOnTheScreen();
    expect(app.queryByText(colleagueCase.reference)).toBeNull();
    expect(app.queryByText(unassignedCase.reference)).toBeNull();
  });

  it('tells an officer without cases that none are assigned', async () => {
    const { app } = await launchApp(await createUser('officer'));

    await app.press(SIGN_IN);

    expect(await app.findByText(NO_CASES)).toBeOnTheScreen();
  });

  it('marks the button busy until the server answers', async () => {
    const { app, phone } = await launchApp(await createUser('officer'));
    const response = phone.network.holdResponse('POST /auth/session');

    await app.press(SIGN_IN);
    await response.waitUntilHeld();

    expect(app.getByRole('button', { name: SIGN_IN })).toBeBusy();
  });

  it('opens the browser once for two taps in one tick', async () => {
    const { app, phone } = await launchApp(null);
    const requestAuthorization = jest.spyOn(
      phone.browser,
      'requestAuthorization',
    );
    const button = await app.findControl(SIGN_IN);

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(requestAuthorization).toHaveBeenCalledTimes(1);
  });

  it('returns to an enabled button, without an error, when the user cancels', async () => {
    const { app } = await launchApp(null);

    await app.press(SIGN_IN);

    expect(await app.findControl(SIGN_IN)).toBeEnabled();
    expect(app.queryByText(FAILURE)).toBeNull();
  });

  it('succeeds on the next try after the browser is interrupted', async () => {
    const { app, phone } = await launchApp(await createUser('officer'));
    jest
      .spyOn(phone.browser, 'requestAuthorization')
      .mockRejectedValueOnce(new Error('browser closed'));
    await app.press(SIGN_IN);
    await app.findByText(FAILURE);

    await app.press(SIGN_IN);

    expect(await app.findByText(NO_CASES)).toBeOnTheScreen();
  });

  it('returns to an enabled button when the user leaves a browser that never answers', async () => {
    const { app, phone } = await launchApp(null);
    jest
      .spyOn(phone.browser, 'requestAuthorization')
      .mockReturnValueOnce(new Promise(() => {}));
    await app.press(SIGN_IN);

    phone.setForeground(false);
    phone.setForeground(true);
    await phone.clock.fireTimer(5000);

    expect(await app.findControl(SIGN_IN)).toBeEnabled();
  });

  it('reports a server failure', async () => {
    const { app, phone } = await launchApp(await createUser('officer'));
    phone.network.failRequest('POST /auth/session', 502);

    await app.press(SIGN_IN);

    expect(await app.findByText(FAILURE)).toBeOnTheScreen();
  });

  it('says that signing in needs a connection', async () => {
    const { app, phone } = await launchApp(null);

    phone.setAirplaneMode(true);

    expect(
      await app.findByText(/Connect to the internet to sign in/),
    ).toBeOnTheScreen();
  });

  it('explains an expired session', async () => {
    const officer = await createUser('officer');
    const { app } = await signInAs(officer);
    await app.findByText('Up to date');
    await crm.revokeGrants(officer.id);

    await app.pullToRefresh();

    expect(await app.findByText('Your session has expired')).toBeOnTheScreen();
  });
});

describe('an account without a licensing role', () => {
  it('sees No access, and no case data is fetched', async () => {
    const { app, phone } = await launchApp(await createUser(null));

    await app.press(SIGN_IN);

    expect(
      await app.findByText('No access. Contact your administrator.'),
    ).toBeOnTheScreen();
    expect(phone.network.getRequests().map(({ line }) => line)).toEqual([
      'POST /auth/session',
    ]);
  });

  it('returns to Sign-in on Sign out', async () => {
    const { app } = await launchApp(await createUser(null));
    await app.press(SIGN_IN);

    await app.press('Sign out');

    expect(await app.findControl(SIGN_IN)).toBeEnabled();
  });
});

describe('a user who loses their role with unsent work', () => {
  async function removeRoleWithUnsentNote() {
    const user = await createUser('officer');
    const target = await createCase(user);
    const { app, phone } = await signInAs(user);
    await app.findByText(/saved for offline ·/);
    phone.setAirplaneMode(true);
    await enqueueNote(phone, target.id);
    await crm.setRole(user.id, null);
    // The role is read again when a 401 makes the app refresh its session.
    phone.network.failRequest('/notes', 401);
    phone.setAirplaneMode(false);
    await app.findByText('No access. Contact your administrator.');
    return { app, user, target };
  }

  it('is warned before signing out', async () => {
    const { app } = await removeRoleWithUnsentNote();

    await app.press('Sign out');

    expect(
      await app.findByText('1 change has not been sent'),
    ).toBeOnTheScreen();
  });

  it('sends the work by signing in again once the role is restored', async () => {
    const { app, user, target } = await removeRoleWithUnsentNote();
    await crm.setRole(user.id, 'officer');

    await app.press('Sign in again');

    expect((await waitForTimeline(target.id)).timeline).toHaveLength(1);
  });
});

describe('an app below the minimum version', () => {
  async function launchOldApp(updateUrl) {
    const { app, phone } = await launchApp(await createUser('officer'));
    phone.appVersion.setValue('0.9.0');
    await phone.restart();
    jest
      .spyOn(phone.runtime.publicApi, 'getAppRelease')
      .mockResolvedValue({ minimumVersion: '1.0.0', updateUrl });
    await app.press(SIGN_IN);
    return { app, phone };
  }

  it('asks for an update and says that unsent work is kept', async () => {
    const { app } = await launchOldApp(null);

    expect(await app.findByText('Update required')).toBeOnTheScreen();
    expect(app.getByText(/unsent work is kept/)).toBeOnTheScreen();
  });

  it('opens the update URL', async () => {
    const { app, phone } = await launchOldApp(
      'https://apps.example.org/placard',
    );

    await app.press('Update Placard');

    expect(phone.systemActions).toEqual([
      { name: 'openUrl', argument: 'https://apps.example.org/placard' },
    ]);
  });
});
