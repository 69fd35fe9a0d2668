import { createCase, crm, waitUntil } from '../support';
import { pressTwice } from '../support/jest/pressTwice';
import { createCases, createTeam, openTab } from '../support/jest/team';
import { waitForTimeline } from '../support/jest/waitForTimeline';

const ASSIGN_TO_PRIYA = [/^Priya Nair, Officer/, 'Assign to Priya Nair'];
const BULK_WAIT_OPTIONS = { timeout: 40_000, interval: 500 };

async function pressEach(app, names) {
  for (const name of names) {
    await app.press(name);
  }
}

async function countOwnedCases({ id, teamId }) {
  return (await crm.listCases(teamId)).filter(row => row.ownerId === id).length;
}

/** Opens the Assign sheet of one unassigned case with a long-press. */
async function openSingleAssignment(team) {
  const testCase = await createCase(team.supervisor, { ownerId: null });
  const context = await openTab(team.supervisor, 'Team Queue');
  await context.app.findControl('Select');
  await context.app.longPress(new RegExp(testCase.reference));
  await context.app.findControl(/^Priya Nair, Officer/);
  return { ...context, testCase };
}

/** Opens the Assign sheet of `caseCount` unassigned cases from select mode. */
async function openBulkAssignment(team, caseCount) {
  const cases = await createCases(team.supervisor, caseCount, {
    ownerId: null,
  });
  const context = await openTab(team.supervisor, 'Team Queue');
  await pressEach(context.app, [
    'Select',
    'Select all',
    `Assign ${caseCount} cases`,
  ]);
  await context.app.findControl(/^Priya Nair, Officer/);
  return { ...context, cases };
}

function putOnHoldInOffice(testCase, { supervisor }) {
  return crm.changeCase(testCase.id, {
    actorId: supervisor.id,
    status: 'OnHold',
  });
}

describe('the Assign sheet', () => {
  it('lists the team least loaded first, with open and overdue counts', async () => {
    const team = await createTeam();
    await createCases(team.daniel, 2, { dueAt: '2020-01-01T00:00:00Z' });
    await createCase(team.supervisor);

    const { app } = await openSingleAssignment(team);

    const [first, second, third] = app.getAllByRole('radio');
    expect(first).toHaveTextContent(/Priya Nair.*0 open/);
    expect(second).toHaveTextContent(/Omar Haddad \(you\).*1 open/);
    expect(third).toHaveTextContent(/Daniel Reid.*2 open · 2 overdue/);
  });

  it('searches the team by name', async () => {
    const { app } = await openSingleAssignment(await createTeam());

    await app.enterText('Search team', ' REID ');

    expect(await app.findByRole('radio')).toHaveTextContent(/Daniel Reid/);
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
});

describe('assigning many cases', () => {
  it("reassigns one officer's 60 cases in at most eight taps", async () => {
    const { supervisor, daniel, priya } = await createTeam();
    await createCases(daniel, 60);
    await createCase(supervisor);
    const { app } = await openTab(supervisor, 'Team Queue');
    const taps = [
      /^Whole team/,
      'Owner',
      /^Daniel Reid, Officer/,
      'Select',
      'Select all',
      'Assign 60 cases',
      ...ASSIGN_TO_PRIYA,
    ];

    await pressEach(app, taps);

    await app.findByText('60 cases assigned', {}, BULK_WAIT_OPTIONS);
    expect(await countOwnedCases(priya)).toBe(60);
    expect(taps.length).toBeLessThanOrEqual(8);
  });

  it('completes 59 of 60 cases and names the one that conflicted', async () => {
    const team = await createTeam();
    const { app, cases } = await openBulkAssignment(team, 60);
    await putOnHoldInOffice(cases[30], team);

    await pressEach(app, ASSIGN_TO_PRIYA);

    await app.findByText('59 of 60 cases assigned', {}, BULK_WAIT_OPTIONS);
    expect(
      app.getByText(`${cases[30].reference} · Changed by someone else`),
    ).toBeOnTheScreen();
    expect(await countOwnedCases(team.priya)).toBe(59);
  });

  it.each([
    ['Re-apply my change', 3],
    ['Discard my change', 2],
  ])(
    'after "%s" from the summary, reports %d assigned cases',
    async (choice, expectedCount) => {
      const team = await createTeam();
      const { app, cases } = await openBulkAssignment(team, 3);
      await putOnHoldInOffice(cases[0], team);
      await pressEach(app, ASSIGN_TO_PRIYA);

      await pressEach(app, [/Changed by someone else/, choice]);

      await app.findByText(`${expectedCount} cases assigned`);
      expect(await countOwnedCases(team.priya)).toBe(expectedCount);
    },
  );

  it('names each case that the server refused', async () => {
    const team = await createTeam();
    const { app } = await openBulkAssignment(team, 2);
    await app.press(/^Priya Nair, Officer/);
    await crm.setRole(team.priya.id, null);

    await app.press('Assign to Priya Nair');

    await app.findByText('No cases assigned');
    expect(app.getAllByText(/^TEST-\d+ · Not accepted$/)).toHaveLength(2);
  });

  it('shows progress while the queue stays usable', async () => {
    const { app, phone } = await openBulkAssignment(await createTeam(), 3);
    const request = phone.network.holdRequest(/POST .*\/assign/);
    await pressEach(app, ASSIGN_TO_PRIYA);
    await request.waitUntilHeld();

    await app.press(/^Whole team/);

    expect(
      await app.findAllByLabelText(/owner Priya Nair, 1 change waiting/),
    ).toHaveLength(3);
    expect(app.getByRole('progressbar', { name: '0 of 3' })).toBeOnTheScreen();
  });

  it('skips the cases that the chosen person already owns', async () => {
    const { supervisor, daniel, priya } = await createTeam();
    await createCases(daniel, 2);
    await createCase(priya);
    const { app, phone } = await openTab(supervisor, 'Team Queue');
    await pressEach(app, [
      /^Whole team/,
      'Select',
      'Select all',
      'Assign 3 cases',
      /^Priya Nair, Officer/,
    ]);
    await app.findByText(/^1 case is already with Priya Nair/);

    await app.press('Assign to Priya Nair');

    await app.findByText('2 cases assigned');
    expect(phone.network.getRequests(/POST .*\/assign/)).toHaveLength(2);
  });
});

describe('assigning offline', () => {
  it('says that the assignments are waiting, and sends them after reconnecting', async () => {
    const team = await createTeam();
    const { app, phone } = await openBulkAssignment(team, 3);
    phone.setAirplaneMode(true);
    await phone.restart();
    await pressEach(app, [
      'Team Queue',
      'Select',
      'Select all',
      'Assign 3 cases',
      ...ASSIGN_TO_PRIYA,
    ]);
    expect(
      await app.findByText('3 assignments waiting to send'),
    ).toBeOnTheScreen();

    phone.setAirplaneMode(false);

    await waitUntil(async () => (await countOwnedCases(team.priya)) === 3);
  });

  it('removes the case from Unassigned at once', async () => {
    const { app, phone, testCase } = await openSingleAssignment(
      await createTeam(),
    );
    phone.setAirplaneMode(true);

    await pressEach(app, ASSIGN_TO_PRIYA);

    expect(await app.findControl('Unassigned · 0')).toBeOnTheScreen();
    expect(app.queryByText(testCase.reference)).toBeNull();
  });
});
