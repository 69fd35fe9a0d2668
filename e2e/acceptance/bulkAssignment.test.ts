import { createCase, crm, waitUntil } from '../support';
import {
  ASSIGN_TO_PRIYA,
  countOwnedCases,
  createCases,
  createTeam,
  openTab,
  pressEach,
  putOnHoldInOffice,
} from '../support/jest/team';

const BULK_WAIT_OPTIONS = { timeout: 40_000, interval: 500 };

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

  it('says that offline assignments are waiting, and sends them after reconnecting', async () => {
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
});
