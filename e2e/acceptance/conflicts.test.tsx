import { randomUUID } from 'node:crypto';
import {
  createPhone,
  createUser,
  crm,
  openNewCase,
  signInAs,
  waitForTimeline,
} from '../support';

const CONFLICT_TITLE = 'Case changed by someone else';

async function moveToReview(app) {
  await app.press('Change stage');
  await app.press('Move to Review');
}

async function putOnHold(app) {
  await app.press('Change status');
  await app.press(/^On hold/);
  await app.press('Set to On hold');
}

/** Opens a case at Intake and moves it to Review in airplane mode. */
async function queueStageChange() {
  const context = await openNewCase();
  await context.app.findControl('Change stage');
  context.phone.setAirplaneMode(true);
  await moveToReview(context.app);
  await context.app.findByText('Pending');
  return context;
}

/** Makes a queued move to Review conflict with `officeChange`. */
async function openConflict(officeChange) {
  const context = await queueStageChange();
  await crm.changeCase(context.testCase.id, {
    actorId: context.user.id,
    ...officeChange,
  });
  context.phone.setAirplaneMode(false);
  await context.app.findByText(CONFLICT_TITLE);
  return context;
}

describe('detecting a conflict', () => {
  it('shows the conflict and the reloaded case on the second of two devices', async () => {
    const { app: appB, user, testCase } = await openNewCase();
    await appB.findControl('Change stage');
    const { app: appA } = await signInAs(user);
    await appA.openCase(testCase);
    await putOnHold(appA);
    await waitForTimeline(testCase.id);

    await moveToReview(appB);

    expect(await appB.findByText(CONFLICT_TITLE)).toBeOnTheScreen();
    await appB.press('Decide later');
    expect(await appB.findByText('Open → On hold')).toBeOnTheScreen();
    expect(await crm.getCase(testCase.id)).toMatchObject({
      stage: 'Intake',
      status: 'OnHold',
    });
  });

  it('conflicts with a change that reaches the phone while the sheet is open', async () => {
    const { app, phone, user, testCase } = await openNewCase();
    const colleague = await createUser('coordinator', { teamId: user.teamId });
    await app.press('Change stage');
    await crm.changeCase(testCase.id, {
      actorId: colleague.id,
      status: 'OnHold',
    });
    phone.setForeground(false);
    phone.setForeground(true);
    await app.findByText('On hold');

    await app.press('Move to Review');

    expect(await app.findByText(CONFLICT_TITLE)).toBeOnTheScreen();
    expect(await crm.getCase(testCase.id)).toMatchObject({
      stage: 'Intake',
      status: 'OnHold',
    });
  });

  it("applies a user's own consecutive offline changes without a conflict", async () => {
    const { app, phone, testCase } = await queueStageChange();
    await putOnHold(app);

    phone.setAirplaneMode(false);

    expect(await waitForTimeline(testCase.id, 2)).toMatchObject({
      stage: 'Review',
      status: 'OnHold',
    });
  });

  it('does not interrupt a note, and shows the conflict on return to the case', async () => {
    const { app, phone, user, testCase } = await queueStageChange();
    await crm.changeCase(testCase.id, { actorId: user.id, status: 'OnHold' });
    await app.press('Add note');

    phone.setAirplaneMode(false);
    await app.findByText(`${CONFLICT_TITLE}: ${testCase.reference}`);
    expect(app.queryByText(CONFLICT_TITLE)).not.toBeOnTheScreen();
    await app.press('Cancel');

    expect(await app.findByText(CONFLICT_TITLE)).toBeOnTheScreen();
  });
});

describe('explaining a conflict', () => {
  it('names the colleague whose change is in the timeline', async () => {
    const { app, phone, user, testCase } = await queueStageChange();
    const colleaguePhone = await createPhone();
    await colleaguePhone.signIn(
      await createUser('coordinator', {
        teamId: user.teamId,
        displayName: 'Omar Haddad',
      }),
    );
    await colleaguePhone.runtime.session
      .getUserSession()
      .api.changeStatus(
        { status: 'OnHold', baseRowVersion: testCase.rowVersion },
        { caseId: testCase.id, idempotencyKey: randomUUID() },
      );

    phone.setAirplaneMode(false);

    await app.findByText(CONFLICT_TITLE);
    // One mention is in the timeline, the other in the sheet.
    expect(app.getAllByText(/^Omar Haddad · /)).toHaveLength(2);
  });

  it('says that other details changed if stage, status and owner did not', async () => {
    const { app, user } = await openNewCase();
    await crm.addFault({
      kind: 'status',
      statusCode: 412,
      target: 'commit',
      count: 1,
      userId: user.id,
    });

    await moveToReview(app);

    expect(await app.findByText('Other details changed')).toBeOnTheScreen();
  });

  it('says so when the user loses access to the case before deciding', async () => {
    const { app, user, testCase } = await openConflict({ status: 'OnHold' });
    await app.press('Decide later');
    await crm.changeCase(testCase.id, { actorId: user.id, ownerId: null });
    await app.pullToRefresh();
    await app.findByText('Case no longer available');

    await app.press('Your change wasn’t applied');

    expect(await app.findByText(/no longer have access/)).toBeOnTheScreen();
  });

  it('offers Re-apply only once the case has been reloaded', async () => {
    const { app, phone, user, testCase } = await queueStageChange();
    await crm.changeCase(testCase.id, { actorId: user.id, status: 'OnHold' });
    phone.network.failRequest(/^GET \/(cases|caseload)/, 502, Infinity);
    phone.setAirplaneMode(false);
    await app.findByText('Couldn’t load the latest version of this case.');
    expect(app.queryByText('Re-apply my change')).not.toBeOnTheScreen();

    phone.network.clearFaults();
    await app.press('Try again');

    expect(await app.findControl('Re-apply my change')).toBeOnTheScreen();
  });

  it.each([
    [{ stage: 'Closed' }, /The case is now closed/],
    [{ stage: 'Review' }, /already has the change/],
    [{ stage: 'Decision' }, /isn’t allowed now that the case is at Decision/],
  ])(
    'gives the reason in place of Re-apply after %j',
    async (officeChange, reason) => {
      const { app } = await openConflict(officeChange);

      expect(await app.findByText(reason)).toBeOnTheScreen();
      expect(app.queryByText('Re-apply my change')).not.toBeOnTheScreen();
    },
  );
});

describe('resolving a conflict', () => {
  it('re-applies the change and keeps the other one', async () => {
    const { app, testCase } = await openConflict({ status: 'OnHold' });

    await app.press('Re-apply my change');

    expect(await waitForTimeline(testCase.id)).toMatchObject({
      stage: 'Review',
      status: 'OnHold',
      timeline: [{ kind: 'stage' }],
    });
  });

  it('asks again if the case changes once more before Re-apply is sent', async () => {
    const { app, phone, user, testCase } = await openConflict({
      status: 'OnHold',
    });
    phone.setAirplaneMode(true);
    await app.press('Re-apply my change');
    await app.findControl('Add note');
    await crm.changeCase(testCase.id, {
      actorId: user.id,
      status: 'Withdrawn',
    });

    phone.setAirplaneMode(false);

    expect(await app.findByText(CONFLICT_TITLE)).toBeOnTheScreen();
    expect(await crm.getCase(testCase.id)).toMatchObject({ stage: 'Intake' });
  });

  it('discards the change without sending it', async () => {
    const { app, testCase } = await openConflict({ status: 'OnHold' });

    await app.press('Discard my change');

    expect(await app.findByText('Nothing recorded yet.')).toBeOnTheScreen();
    expect(await crm.getCase(testCase.id)).toMatchObject({
      stage: 'Intake',
      timeline: [],
    });
  });

  it.each(['Your change wasn’t applied', 'Not applied'])(
    'reopens a dismissed conflict from "%s"',
    async controlName => {
      const { app } = await openConflict({ status: 'OnHold' });
      await app.press('Decide later');

      await app.press(controlName);

      expect(await app.findControl('Re-apply my change')).toBeOnTheScreen();
    },
  );
});
