import { waitFor } from '@testing-library/react-native';
import {
  createCase,
  createPhone,
  createUser,
  crm,
  openNewCase,
  renderApp,
  signInAs,
} from '../support';

const DAY_MS = 24 * 60 * 60 * 1000;
const ACTION_NAMES =
  /^(Add note|Take photo|Assign|Change stage|Change status|Record decision)$/;

/** Lists the tiles, then the primary button. */
function listActions(app) {
  return app
    .queryAllByRole('button', { name: ACTION_NAMES })
    .map(button => button.props.accessibilityLabel);
}

/** Lists a closed case in My Cases. Unlike an open case, it is not on the phone until it is opened. */
async function listClosedCase() {
  const user = await createUser('officer');
  const testCase = await createCase(user, {
    stage: 'Closed',
    status: 'Approved',
  });
  const { app, phone } = await signInAs(user);
  await app.press('Show closed cases');
  await app.findControl(new RegExp(testCase.reference));
  return { app, phone, testCase };
}

describe('case summary', () => {
  it('shows the applicant, licence type, address, dates and owner', async () => {
    const { app } = await openNewCase({
      applicantName: 'Red Dunes Outdoor Co.',
      licenceType: 'Campsite',
      premisesAddress: 'Km 42, Old Salt Road',
      submittedAt: new Date(2024, 11, 9).toISOString(),
      dueAt: new Date(2025, 0, 5).toISOString(),
    });

    await app.findByText('Details');

    for (const text of [
      'Red Dunes Outdoor Co.',
      'Campsite',
      'Km 42, Old Salt Road',
      '9 Dec 2024',
      '5 Jan 2025',
      'You',
    ]) {
      expect(app.getByText(text)).toBeOnTheScreen();
    }
  });

  it('counts the days by which a case is overdue', async () => {
    const dueAt = new Date(new Date().setHours(12) - 3 * DAY_MS);

    const { app } = await openNewCase({ dueAt: dueAt.toISOString() });

    expect(await app.findByText('3 days overdue')).toBeOnTheScreen();
  });

  it('counts the provided and missing required documents', async () => {
    const { app } = await openNewCase({
      stage: 'Review',
      documentCategories: ['Trade licence'],
    });

    expect(await app.findByText('1 of 3 required provided')).toBeOnTheScreen();
    expect(app.getByText('2 missing')).toBeOnTheScreen();
  });

  it('opens directions to the premises', async () => {
    const { app, phone } = await openNewCase({
      premisesAddress: '14 Marina Parade',
    });

    await app.press('Get directions');

    expect(phone.systemActions).toEqual([
      { name: 'openDirections', argument: '14 Marina Parade' },
    ]);
  });
});

describe('case actions', () => {
  it.each([
    [
      'officer',
      'Review',
      ['Add note', 'Take photo', 'Change status', 'Change stage'],
    ],
    [
      'officer',
      'Decision',
      ['Add note', 'Change stage', 'Change status', 'Record decision'],
    ],
    [
      'coordinator',
      'Review',
      ['Add note', 'Take photo', 'Assign', 'Change status', 'Change stage'],
    ],
    ['coordinator', 'Decision', ['Add note', 'Assign']],
    ['manager', 'Review', ['Add note', 'Take photo', 'Assign']],
  ])(
    'offers the %s only the actions allowed at %s',
    async (role, stage, expected) => {
      const { app } = await openNewCase({ stage }, role);

      await app.findControl('Add note');

      expect(listActions(app)).toEqual(expected);
    },
  );

  it('opens the camera from Take photo', async () => {
    const { app } = await openNewCase();

    await app.press('Take photo');

    expect(await app.findControl('Close camera')).toBeOnTheScreen();
  });

  it('shows an assignment in the timeline', async () => {
    const coordinator = await createUser('coordinator');
    await createUser('officer', {
      teamId: coordinator.teamId,
      displayName: 'Priya Nair',
    });
    const testCase = await createCase(coordinator);
    const { app } = await signInAs(coordinator);
    await app.openCase(testCase);

    await app.press('Assign');
    await app.press(/^Priya Nair/);
    await app.press('Assign to Priya Nair');

    // The acknowledgement remounts the row, so the query and the assertion share one tick.
    await waitFor(() =>
      expect(app.getByText('Assigned to Priya Nair')).toBeOnTheScreen(),
    );
  });

  it('offers only Documents on a closed case', async () => {
    const { app, testCase } = await listClosedCase();

    await app.openCase(testCase);

    expect(await app.findByText(/This case is read-only/)).toBeOnTheScreen();
    expect(await app.findControl(/^Documents/)).toBeOnTheScreen();
    expect(listActions(app)).toEqual([]);
  });

  it('shows the actions after a failed request for the stage rules is retried', async () => {
    const user = await createUser('officer');
    const testCase = await createCase(user);
    const phone = await createPhone();
    phone.network.failRequest('GET /stage-rules', 502, Infinity);
    await phone.signIn(user);
    const app = renderApp(phone);
    await app.openCase(testCase);
    await app.findByText('Couldn’t load the actions for this case.');

    phone.network.clearFaults();
    await app.press('Try again');

    expect(await app.findControl('Change stage')).toBeOnTheScreen();
  });
});

describe('timeline', () => {
  it('shows a new entry after a pull to refresh', async () => {
    const { app, user, testCase } = await openNewCase();
    await app.findByText('Nothing recorded yet.');
    await crm.changeCase(testCase.id, {
      actorId: user.id,
      note: 'Visit booked.',
    });

    await app.pullToRefresh();

    expect(await app.findByText('Visit booked.')).toBeOnTheScreen();
  });

  it('renders only the first rows of a long timeline', async () => {
    const notes = Array.from({ length: 300 }, (_, index) => `Note ${index}`);

    const { app } = await openNewCase({ notes });

    expect((await app.findAllByText('Note added')).length).toBeLessThan(50);
  });
});

describe('a case that cannot be shown', () => {
  it('shows a skeleton until the case arrives', async () => {
    const { app, phone, testCase } = await listClosedCase();
    const response = phone.network.holdResponse(`GET /cases/${testCase.id}`);

    await app.openCase(testCase);
    expect(await app.findByLabelText('Loading')).toBeOnTheScreen();
    response.release();

    expect(await app.findByText('Details')).toBeOnTheScreen();
  });

  it('loads the case after a failed request is retried', async () => {
    const { app, phone, testCase } = await listClosedCase();
    phone.network.failRequest(`GET /cases/${testCase.id}`, 502, 1);
    await app.openCase(testCase);
    await app.findByText('Couldn’t load this case');

    await app.press('Try again');

    expect(await app.findByText('Details')).toBeOnTheScreen();
  });

  it('loads a case that was not on the phone after reconnecting', async () => {
    const { app, phone, testCase } = await listClosedCase();
    phone.setAirplaneMode(true);
    await app.openCase(testCase);
    await app.findByText('You’re offline');

    phone.setAirplaneMode(false);

    expect(await app.findByText('Details')).toBeOnTheScreen();
  });

  it('says that a case reassigned to a colleague is no longer available', async () => {
    const { app, user, testCase } = await openNewCase();
    const colleague = await createUser('officer', { teamId: user.teamId });
    await crm.changeCase(testCase.id, {
      actorId: user.id,
      ownerId: colleague.id,
    });

    await app.pullToRefresh();

    expect(await app.findByText('Case no longer available')).toBeOnTheScreen();
    expect(listActions(app)).toEqual([]);
  });
});
