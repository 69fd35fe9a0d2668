import { fireEvent } from '@testing-library/react-native';
import { createCase, crm, pressTwice, waitForTimeline } from '../support';
import {
  ASSIGN_TO_PRIYA,
  countOwnedCases,
  createCases,
  createTeam,
  openSmallQueue,
  openTab,
  pressEach,
  putOnHoldInOffice,
} from '../support/jest/team';

const MEMBER_LABEL = /\d+ open/;

/** Opens the Assign sheet of one unassigned case with a long-press. */
async function openSingleAssignment(team) {
  const testCase = await createCase(team.supervisor, { ownerId: null });
  const context = await openTab(team.supervisor, 'Team Queue');
  await context.app.findControl('Select');
  await context.app.longPress(new RegExp(testCase.reference));
  await context.app.findControl(/^Priya Nair, Officer/);
  return { ...context, testCase };
}

describe('the Assign sheet', () => {
  it('lists the team least loaded first, with open and overdue counts', async () => {
    const team = await createTeam();
    await createCases(team.daniel, 2, { dueAt: '2020-01-01T00:00:00Z' });
    await createCase(team.supervisor);

    const { app } = await openSingleAssignment(team);

    const [first, second, third] = app.getAllByRole('radio', {
      name: MEMBER_LABEL,
    });
    expect(first).toHaveTextContent(/Priya Nair.*0 open/);
    expect(second).toHaveTextContent(/Omar Haddad \(you\).*1 open/);
    expect(third).toHaveTextContent(/Daniel Reid.*2 open · 2 overdue/);
  });

  it("opens from a card's screen reader action", async () => {
    const { app } = await openSmallQueue();
    await app.findControl('Select');
    const card = await app.findControl(/^Lantern Hostel/);
    const [{ name: actionName }] = card.props.accessibilityActions;

    fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName } });

    expect(await app.findByText('Assign case')).toBeOnTheScreen();
  });

  it('searches the team by name', async () => {
    const { app } = await openSingleAssignment(await createTeam());

    await app.enterText('Search team', ' REID ');

    expect(
      await app.findByRole('radio', { name: MEMBER_LABEL }),
    ).toHaveTextContent(/Daniel Reid/);
  });

  it('marks the current owner, who cannot be chosen', async () => {
    const { supervisor, daniel } = await createTeam();
    const testCase = await createCase(daniel);
    const { app } = await openTab(supervisor, 'Team Queue');
    await app.press(/^Whole team/);
    await app.findControl('Select');

    await app.longPress(new RegExp(testCase.reference));

    expect(await app.findByRole('radio', { disabled: true })).toHaveTextContent(
      /Daniel Reid.*Current owner/,
    );
  });

  it('keeps the choice when the phone cannot store the assignment', async () => {
    const { app, phone } = await openSingleAssignment(await createTeam());
    phone.storage.failOperation('write');
    await pressEach(app, ASSIGN_TO_PRIYA);
    await app.findByText(/^Couldn’t save on this phone/);
    phone.storage.clearFaults();

    await app.press('Assign to Priya Nair');

    expect(await app.findByText('1 case assigned')).toBeOnTheScreen();
  });
});

describe('assigning one case', () => {
  it('updates the owner of an unassigned case from Team Queue', async () => {
    const team = await createTeam();
    const { app, testCase } = await openSingleAssignment(team);

    await pressEach(app, ASSIGN_TO_PRIYA);

    await app.findByText('1 case assigned');
    expect((await crm.getCase(testCase.id)).ownerId).toBe(team.priya.id);
    await app.press(/^Whole team/);
    expect(await app.findControl(/owner Priya Nair/)).toBeOnTheScreen();
  });

  it('lets a manager reassign from Case Detail', async () => {
    const { supervisor, daniel, priya } = await createTeam('manager');
    const testCase = await createCase(daniel);
    const { app } = await openTab(supervisor, 'Team Queue');
    await app.press(/^Whole team/);
    await app.openCase(testCase);

    await pressEach(app, ['Assign', ...ASSIGN_TO_PRIYA]);

    expect((await waitForTimeline(testCase.id)).ownerId).toBe(priya.id);
  });

  it('sends one request after two taps in one tick', async () => {
    const { app, phone } = await openSingleAssignment(await createTeam());
    await app.press(/^Priya Nair, Officer/);

    pressTwice(await app.findControl('Assign to Priya Nair'));

    await app.findByText('1 case assigned');
    expect(phone.network.getRequests(/POST .*\/assign/)).toHaveLength(1);
  });

  it('shows the conflict sheet if the case changed while the sheet was open', async () => {
    const team = await createTeam();
    const { app, testCase } = await openSingleAssignment(team);
    await putOnHoldInOffice(testCase, team);

    await pressEach(app, ASSIGN_TO_PRIYA);

    expect(
      await app.findByText('Case changed by someone else'),
    ).toBeOnTheScreen();
    expect(await countOwnedCases(team.priya)).toBe(0);
  });

  it('removes the case from Unassigned at once while offline', async () => {
    const { app, phone, testCase } = await openSingleAssignment(
      await createTeam(),
    );
    phone.setAirplaneMode(true);

    await pressEach(app, ASSIGN_TO_PRIYA);

    expect(await app.findControl('Unassigned · 0')).toBeOnTheScreen();
    expect(app.queryByText(testCase.reference)).toBeNull();
  });
});
