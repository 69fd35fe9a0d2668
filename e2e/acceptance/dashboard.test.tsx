import { createCase, createUser, signInAs } from '../support';
import { createTeam, openTab } from '../support/jest/team';

const DAY_MS = 86_400_000;

function getPastTime(dayCount) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

async function openDashboard() {
  const team = await createTeam('manager');
  const { supervisor, daniel, priya } = team;
  const dueAt = getPastTime(40);
  await createCase(daniel, { title: 'Case A', stage: 'Review', dueAt });
  await createCase(daniel, { title: 'Case B', stage: 'Inspection' });
  await createCase(priya, { title: 'Case C', stage: 'Review' });
  await createCase(supervisor, { title: 'Case D', ownerId: null, dueAt });
  await createCase(daniel, {
    title: 'Case E',
    stage: 'Closed',
    dueAt,
    closedAt: getPastTime(29),
  });
  await createCase(daniel, {
    title: 'Case F',
    stage: 'Closed',
    closedAt: getPastTime(31),
  });
  const context = await openTab(supervisor, 'Dashboard');
  await context.app.findByText('Open cases by stage · 4');
  return { ...team, ...context };
}

async function listTitles(app) {
  const titles = await app.findAllByText(/^Case [A-Z]$/);
  return titles.map(title => title.props.children).sort();
}

describe('Dashboard', () => {
  it.each([
    ['Overdue, 2 cases', ['Case A', 'Case D']],
    ['Closed in last 30 days, 1 case', ['Case E']],
    ['Review, 2 cases', ['Case A', 'Case C']],
    ['Daniel Reid, 2 open, 1 overdue', ['Case A', 'Case B']],
  ])(
    'opens exactly the cases counted in "%s"',
    async (label, expectedTitles) => {
      const { app } = await openDashboard();

      await app.press(label);

      expect(await listTitles(app)).toEqual(expectedTitles);
    },
  );

  it('opens an empty state for a count of zero', async () => {
    const { app } = await openDashboard();

    await app.press('Decision, 0 cases');

    expect(await app.findByText('No cases here')).toBeOnTheScreen();
  });

  it('refetches a cached list whose count has changed', async () => {
    const { app, priya } = await openDashboard();
    await app.press('Review, 2 cases');
    await app.findByText('2 cases');
    await app.press('Back');
    await createCase(priya, { stage: 'Review' });
    await app.pullToRefresh();

    await app.press('Review, 3 cases');

    expect(await app.findByText('3 cases')).toBeOnTheScreen();
  });

  it('updates the workload after a long-press assignment in one of its lists', async () => {
    const { app } = await openDashboard();
    await app.press(/^Daniel Reid/);

    await app.longPress(/^Case A/);
    await app.press(/^Priya Nair/);
    await app.press('Assign to Priya Nair');
    await app.press('Back');

    expect(
      await app.findControl('Priya Nair, 2 open, 1 overdue'),
    ).toBeOnTheScreen();
  });

  it('offers no assignment of closed cases', async () => {
    const { app } = await openDashboard();

    await app.press(/^Closed in last 30 days/);

    expect(await app.findControl(/^Case E/)).not.toHaveProp(
      'accessibilityActions',
    );
    expect(app.queryByText('Select')).toBeNull();
  });

  it('shows the saved counts after an offline restart', async () => {
    const { app, phone } = await openDashboard();
    phone.setAirplaneMode(true);
    await phone.restart();

    await app.press('Dashboard');

    expect(await app.findControl('Overdue, 2 cases')).toBeOnTheScreen();
    expect(app.getByText(/^Offline – showing saved data/)).toBeOnTheScreen();
  });

  it('recovers from a failed load with Try again', async () => {
    const { app, phone } = await signInAs(await createUser('manager'));
    phone.network.failRequest('GET /dashboard', 502, 1);
    await app.press('Dashboard');

    await app.press('Try again');

    expect(await app.findControl('Overdue, 0 cases')).toBeOnTheScreen();
  });
});
