import { createUser, signInAs, waitUntil } from '../support';
import { openSettings } from '../support/jest/unsentWork';
import {
  enqueueNote,
  getSession,
  listOutboxItems,
  waitUntilSynced,
} from '../support/phone/runtimeAccess';

const SAVE_REQUEST = 'PUT /notification-prefs';
const NOTE_TOGGLE = 'A note is added';
const STAGE_TOGGLE = 'The stage changes';

function findSwitch(app, name, checked) {
  return app.findByRole('switch', { name, checked });
}

async function fetchEventsAfterSaves(phone, saveCount) {
  await waitUntil(
    () => phone.network.getRequests(SAVE_REQUEST)[saveCount - 1]?.statusCode,
  );
  return (await getSession(phone).api.getNotificationPrefs()).events;
}

it('shows the name, e-mail address and role', async () => {
  const user = await createUser('manager', { displayName: 'Leila Mansour' });
  const { app } = await signInAs(user);

  await app.press('Settings');

  expect(await app.findByText('Leila Mansour')).toBeOnTheScreen();
  expect(app.getByText(user.email)).toBeOnTheScreen();
  expect(app.getByText('Manager')).toBeOnTheScreen();
});

it('keeps the chosen appearance after a restart', async () => {
  const { app, phone } = await openSettings();
  await app.press('Appearance');
  await app.press('Dark');
  await waitUntilSynced(phone);

  await phone.restart();

  await app.press('Settings');
  expect(await app.findByText('Dark')).toBeOnTheScreen();
  expect(phone.colorScheme.getValue()).toBe('dark');
});

describe('notification toggles', () => {
  it('switch before the server answers', async () => {
    const { app, phone } = await openSettings();
    phone.network.holdRequest(SAVE_REQUEST);

    await app.press(NOTE_TOGGLE);

    expect(await findSwitch(app, NOTE_TOGGLE, false)).toBeOnTheScreen();
  });

  it('save every change made during a slow save', async () => {
    const { app, phone } = await openSettings();
    const firstSave = phone.network.holdRequest(SAVE_REQUEST);

    await app.press(NOTE_TOGGLE);
    await app.press(STAGE_TOGGLE);
    await app.press('A document is added');
    await app.press(STAGE_TOGGLE);
    firstSave.release();

    expect(await fetchEventsAfterSaves(phone, 4)).toEqual({
      assigned: true,
      stageChanged: true,
      statusChanged: true,
      documentAdded: false,
      noteAdded: false,
    });
  });

  it('roll back only the change whose save failed', async () => {
    const { app, phone } = await openSettings();
    phone.network.failRequest(SAVE_REQUEST, 500, 1);

    await app.press(NOTE_TOGGLE);
    await app.findByText('Couldn’t save that setting. Try again.');
    await app.press(STAGE_TOGGLE);

    expect(await fetchEventsAfterSaves(phone, 2)).toMatchObject({
      noteAdded: true,
      stageChanged: false,
    });
    expect(await findSwitch(app, NOTE_TOGGLE, true)).toBeOnTheScreen();
  });

  it('roll back offline and say why', async () => {
    const { app, phone } = await openSettings();
    phone.setAirplaneMode(true);

    await app.press(NOTE_TOGGLE);

    expect(await app.findByText(/^You’re offline/)).toBeOnTheScreen();
    expect(await findSwitch(app, NOTE_TOGGLE, true)).toBeOnTheScreen();
  });

  it('load after Try again', async () => {
    const { app, phone } = await signInAs(await createUser('officer'));
    phone.network.failRequest('GET /notification-prefs', 500, 1);
    await app.press('Settings');

    await app.press('Try again');

    expect(await findSwitch(app, NOTE_TOGGLE, true)).toBeOnTheScreen();
  });
});

describe('signing out with a pending item', () => {
  async function openSignOutWarning() {
    const { app, phone, caseId } = await openSettings();
    phone.setAirplaneMode(true);
    await enqueueNote(phone, caseId);
    await app.press('Sign out');
    await app.findByText('1 change has not been sent');
    return { app, phone, caseId };
  }

  it('warns first, then deletes the cache and tokens and shows Sign-in', async () => {
    const { app, phone, caseId } = await openSignOutWarning();
    const isCaseStored = () =>
      [...phone.storage.entries.values()].some(value => value.includes(caseId));
    expect(phone.keychain.entries.size).toBe(1);
    expect(isCaseStored()).toBe(true);

    await app.press('Delete and sign out');

    expect(
      await app.findControl('Sign in with work account'),
    ).toBeOnTheScreen();
    await waitUntil(() => phone.keychain.entries.size === 0 && !isCaseStored());
  });

  it('keeps the item if the user stays signed in', async () => {
    const { app, phone } = await openSignOutWarning();

    await app.press('Stay signed in');

    await app.findControl('Sign out');
    expect(listOutboxItems(phone)).toHaveLength(1);
  });
});
