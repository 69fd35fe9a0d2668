import { randomUUID } from 'node:crypto';
import { createScriptedNotice } from '../support';
import {
  assignInOffice,
  expectCaseOpenedOnce,
  signInRecipient,
} from '../support/jest/notices';
import { createCases } from '../support/jest/team';
import { waitUntilSynced } from '../support/phone/runtimeAccess';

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

describe('sixty assignments in the foreground', () => {
  async function receiveAssignments() {
    const recipient = await signInRecipient('granted');
    const cases = await createCases(recipient.coordinator, 60, {
      ownerId: null,
    });
    await Promise.all(
      cases.map(queuedCase => assignInOffice(queuedCase, recipient)),
    );
    return recipient;
  }

  it('share one banner', async () => {
    const { app } = await receiveAssignments();

    await app.findByText('60 new notifications');

    expect(app.getAllByLabelText('Dismiss')).toHaveLength(1);
  });

  it('share a few refreshes', async () => {
    const { app, phone } = await receiveAssignments();

    await app.findByText(/^61 cases saved for offline/);
    await app.findByLabelText('Notifications, 60 unread');

    expect(phone.network.getRequests('GET /notices').length).toBeLessThan(15);
    expect(phone.network.getRequests('GET /cases/')).toEqual([]);
  });
});
