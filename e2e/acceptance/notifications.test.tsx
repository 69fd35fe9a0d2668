import { waitUntil } from '../support';
import { NOTIFICATIONS_TAB, signInRecipient } from '../support/jest/notices';
import { getSession, waitUntilSynced } from '../support/phone/runtimeAccess';

const HINT = /^Notifications are off on this phone/;

/** Push is denied, so only the tab's own refresh can list the notices of `changes`. */
async function openNotifications(...changes) {
  const context = await signInRecipient('denied');
  for (const change of changes) {
    await context.changeInOffice(change);
  }
  await context.app.press(NOTIFICATIONS_TAB);
  await context.app.findByText(
    changes.length > 0 ? 'Mark all read' : 'Nothing new.',
  );
  return context;
}

async function waitForServerUnreadCount(phone, expectedCount) {
  const { api } = getSession(phone);
  await waitUntil(
    async () => (await api.listNotices({})).unreadCount === expectedCount,
  );
}

describe('the list', () => {
  it('says "Nothing new." and offers no action when empty', async () => {
    const { app } = await openNotifications();

    expect(app.getByText('Nothing new.')).toBeOnTheScreen();
    expect(app.queryByText('Mark all read')).toBeNull();
  });

  it('shows the newest notice first under its day, with a badge on the tab', async () => {
    const { app } = await openNotifications(
      { note: 'Call back.' },
      { status: 'OnHold' },
    );

    const rows = await app.findAllByLabelText(/^Unread/);

    expect(rows[0]).toHaveTextContent(/Now on hold/);
    expect(rows[1]).toHaveTextContent(/Note added/);
    expect(app.getByText('Today')).toBeOnTheScreen();
    expect(app.getByLabelText('Notifications, 2 unread')).toBeOnTheScreen();
  });

  it('shows "99+" on the badge for 100 unread notices', async () => {
    const { app } = await openNotifications(
      ...Array(100).fill({ note: 'Call back.' }),
    );

    expect(app.getByLabelText('Notifications, 100 unread')).toHaveTextContent(
      /99\+/,
    );
  });

  it('loads older notices page by page', async () => {
    const { app, phone } = await openNotifications(
      ...Array(51).fill({ note: 'Call back.' }),
    );

    await app.press('Show older');

    await waitUntil(() => !app.queryByText('Show older'));
    expect(phone.network.getRequests('GET /notices?cursor=')).toHaveLength(1);
  });

  it('stays readable after an offline restart', async () => {
    const { app, phone } = await openNotifications({ status: 'OnHold' });
    await waitUntilSynced(phone);
    phone.setAirplaneMode(true);

    await phone.restart();

    await app.press('Notifications, 1 unread');
    expect(await app.findByText('Now on hold')).toBeOnTheScreen();
  });
});

describe('tapping a notice', () => {
  it('opens the changed case and marks only that notice as read', async () => {
    const { app, phone } = await openNotifications(
      { note: 'Call back.' },
      { status: 'OnHold' },
    );

    await app.press(/^Unread, Note added/);

    expect(await app.findByText('Call back.')).toBeOnTheScreen();
    await waitForServerUnreadCount(phone, 1);
  });

  it('works offline, and the server learns of it after a restart', async () => {
    const { app, phone } = await openNotifications({ status: 'OnHold' });
    phone.setAirplaneMode(true);

    await app.press(/^Unread, Now on hold/);

    await app.findControl('Add note');
    await app.press('Back');
    expect(await app.findByLabelText(/^Now on hold/)).toBeOnTheScreen();
    await waitUntilSynced(phone);
    await phone.restart();
    await app.findControl('Notifications');
    phone.setAirplaneMode(false);
    await waitForServerUnreadCount(phone, 0);
  });
});

describe('Mark all read', () => {
  it('clears the badge before the server answers', async () => {
    const { app, phone } = await openNotifications(
      { note: 'Call back.' },
      { status: 'OnHold' },
    );
    const request = phone.network.holdRequest('POST /notices/read');

    await app.press('Mark all read');

    expect(await app.findByLabelText('Notifications')).toBeOnTheScreen();
    request.release();
    await waitForServerUnreadCount(phone, 0);
  });

  it('leaves unread a notice that the user has not seen', async () => {
    const { app, changeInOffice } = await openNotifications({
      note: 'Call back.',
    });
    await changeInOffice({ status: 'OnHold' });

    await app.press('Mark all read');

    expect(await app.findByLabelText(/^Unread, Now on hold/)).toBeOnTheScreen();
    expect(app.getByLabelText(/^Note added/)).toBeOnTheScreen();
  });
});

describe('the permission hint', () => {
  it('opens the system settings', async () => {
    const { app, phone } = await openNotifications();

    await app.press(HINT);

    expect(phone.systemActions).toEqual([{ name: 'openAppSettings' }]);
  });

  it('disappears, and delivery starts, when the user returns with permission granted', async () => {
    const { app, phone } = await openNotifications();
    await app.findControl(HINT);
    phone.setForeground(false);
    phone.push.permission.setValue('granted');

    phone.setForeground(true);

    await phone.waitForPushConnection();
    expect(app.queryByText(HINT)).toBeNull();
  });
});
