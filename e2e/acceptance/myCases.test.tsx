import { fireEvent, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import {
  createCase,
  createPhone,
  createUser,
  renderApp,
  signInAs,
} from '../support';

const DAY_MS = 24 * 60 * 60 * 1000;
const SYNCED = /saved for offline ·|Up to date/;

const getDate = dayOffset => new Date(Date.now() + dayOffset * DAY_MS);
const getDueAt = dayOffset => getDate(dayOffset).toISOString();

/** Signs in as a new officer who owns one case for each of `caseFields`. */
async function openMyCases(...caseFields) {
  const user = await createUser('officer');
  const cases = await Promise.all(
    caseFields.map(fields => createCase(user, fields)),
  );
  const { app, phone } = await signInAs(user);
  await app.findByText(SYNCED);
  return { app, phone, user, cases };
}

function expectTitles(app, expected) {
  const listTitles = () =>
    app
      .queryAllByLabelText(/, stage /)
      .map(card => card.props.accessibilityLabel.split(',')[0]);
  return waitFor(() => expect(listTitles()).toEqual(expected));
}

async function applyFilter(app, filterName, optionName) {
  await app.press(filterName);
  await app.press(optionName);
  await app.press('Done');
}

function queueNote(phone, target) {
  return phone.runtime.session.getUserSession().outbox.enqueueWrites([
    {
      id: randomUUID(),
      target,
      kind: 'note',
      payload: { text: 'Exits are clear.' },
    },
  ]);
}

describe('the list', () => {
  it('groups cases by due date', async () => {
    const { app } = await openMyCases(
      { dueAt: getDueAt(3) },
      { dueAt: null },
      { dueAt: getDueAt(-2) },
      { dueAt: getDueAt(4) },
    );

    const headings = app
      .getAllByRole('heading', { name: / · / })
      .map(heading => heading.props.children);

    expect(headings).toEqual([
      'Overdue · 1',
      'Next 7 days · 2',
      'No due date · 1',
    ]);
  });

  it('reads a card as one sentence', async () => {
    const { app, cases } = await openMyCases({
      title: 'Quay Hotel renewal',
      licenceType: 'Hotel',
      premisesAddress: '1 Quay Road',
      stage: 'Review',
      status: 'OnHold',
    });

    expect(
      app.getByLabelText(
        `Quay Hotel renewal, ${cases[0].reference}, Hotel, 1 Quay Road, stage Review, status On hold, No due date`,
      ),
    ).toBeOnTheScreen();
  });

  it('shows a new assignment after pull to refresh', async () => {
    const { app, user } = await openMyCases();
    await createCase(user, { title: 'Hostel' });

    await app.pullToRefresh();

    await expectTitles(app, ['Hostel']);
  });

  it('offers Team Queue to a coordinator without cases', async () => {
    const { app } = await signInAs(await createUser('coordinator'));

    await app.press('Open Team Queue');

    expect(
      await app.findByRole('heading', { name: 'Team Queue' }),
    ).toBeOnTheScreen();
  });
});

describe('loading', () => {
  it('says that cases are saved for offline only once they are', async () => {
    const user = await createUser('officer');
    await createCase(user);
    const phone = await createPhone();
    const response = phone.network.holdResponse('GET /caseload');
    await phone.signIn(user);
    const app = renderApp(phone);
    await app.findByText('Loading your cases…');
    await response.waitUntilHeld();

    response.release();

    expect(
      await app.findByText(/^1 case saved for offline · \d\d:\d\d$/),
    ).toBeOnTheScreen();
  });

  it('recovers from a failed first load with Try again', async () => {
    const user = await createUser('officer');
    await createCase(user, { title: 'Hostel' });
    const phone = await createPhone();
    phone.network.failRequest('GET /caseload', 500, Infinity);
    await phone.signIn(user);
    const app = renderApp(phone);
    await app.findControl('Try again');
    phone.network.clearFaults();

    await app.press('Try again');

    await expectTitles(app, ['Hostel']);
  });

  it('keeps saved cases visible when a refresh fails', async () => {
    const { app, phone } = await openMyCases({ title: 'Hostel' });
    phone.network.failRequest('GET /caseload', 500, Infinity);

    await app.pullToRefresh();

    await app.findByText("Couldn't reach the case system. Try again.");
    await expectTitles(app, ['Hostel']);
  });
});

describe('offline', () => {
  it('shows the time of the saved data', async () => {
    const { app, phone } = await openMyCases({});

    phone.setAirplaneMode(true);

    expect(
      await app.findByText(/^Offline – showing saved data from \d\d:\d\d\.$/),
    ).toBeOnTheScreen();
  });

  it('searches the saved cases', async () => {
    const { app, phone } = await openMyCases(
      { title: 'Boat tours', premisesAddress: 'Fishermen’s Quay' },
      { title: 'Hostel' },
    );
    phone.setAirplaneMode(true);

    await app.enterText('Search reference or title', " FISHERMEN'S ");

    await expectTitles(app, ['Boat tours']);
  });

  it('counts unsent changes under the title and on the card', async () => {
    const { app, phone, cases } = await openMyCases({ title: 'Hostel' });
    phone.setAirplaneMode(true);

    await queueNote(phone, cases[0]);

    expect(await app.findByText('1 change waiting to send')).toBeOnTheScreen();
    expect(
      app.getByLabelText(/^Hostel, .*, 1 change waiting to send$/),
    ).toBeOnTheScreen();
  });

  it('does not re-render other cards when a note is saved', async () => {
    const { app, phone, cases } = await openMyCases(
      { title: 'Hostel' },
      { title: 'Campsite' },
    );
    phone.setAirplaneMode(true);
    const previousProps = app.getByText('Campsite').props;

    await queueNote(phone, cases[0]);

    await app.findByLabelText(/^Hostel, .*waiting to send$/);
    expect(app.getByText('Campsite').props).toBe(previousProps);
  });
});

describe('filters', () => {
  it('filters by stage', async () => {
    const { app } = await openMyCases(
      { title: 'Hostel', stage: 'Review' },
      { title: 'Campsite' },
    );

    await applyFilter(app, 'Stage', 'Review');

    await expectTitles(app, ['Hostel']);
  });

  it('filters by status', async () => {
    const { app } = await openMyCases(
      { title: 'Hostel', status: 'OnHold' },
      { title: 'Campsite' },
    );

    await applyFilter(app, 'Status', 'On hold');

    await expectTitles(app, ['Hostel']);
  });

  it('filters overdue cases', async () => {
    const { app } = await openMyCases(
      { title: 'Hostel', dueAt: getDueAt(-2) },
      { title: 'Campsite', dueAt: getDueAt(2) },
    );

    await applyFilter(app, 'Due', 'Overdue');

    await expectTitles(app, ['Hostel']);
  });

  it('filters by a range from the date picker', async () => {
    const { app } = await openMyCases(
      { title: 'Early', dueAt: getDueAt(2) },
      { title: 'Within', dueAt: getDueAt(10) },
      { title: 'Late', dueAt: getDueAt(20) },
    );
    await app.press('Due');

    await app.press('From');
    fireEvent(await app.findByTestId('date-picker'), 'select', getDate(8));
    await app.press('To');
    fireEvent(await app.findByTestId('date-picker'), 'select', getDate(12));
    await app.press('Done');

    await expectTitles(app, ['Within']);
  });

  it('keeps the previous due filter when the date picker is cancelled', async () => {
    const { app } = await openMyCases({});
    await app.press('Due');
    await app.press('Overdue');

    await app.press('From');
    fireEvent(await app.findByTestId('date-picker'), 'dismiss');

    expect(await app.findControl('Overdue')).toBeChecked();
  });

  it('sorts by last update', async () => {
    const { app } = await openMyCases({ dueAt: getDueAt(-2) }, { dueAt: null });

    await app.press('Sort by: Due date');
    await app.press('Last updated');

    expect(await app.findByText('Recently updated · 2')).toBeOnTheScreen();
  });

  it('restores the list with Clear filters when nothing matches', async () => {
    const { app } = await openMyCases({ title: 'Hostel' });
    await app.enterText('Search reference or title', 'zeppelin');
    await app.findByText('No matching cases');

    await app.press('Clear filters');

    await expectTitles(app, ['Hostel']);
  });
});

describe('closed cases', () => {
  const closedFields = {
    title: 'Cottage',
    stage: 'Closed',
    status: 'Approved',
  };

  it.each([
    ['Stage', 'Closed'],
    ['Status', 'Approved'],
  ])('fetches them for the %s filter %s', async (filterName, optionName) => {
    const { app } = await openMyCases({ title: 'Hostel' }, closedFields);
    await expectTitles(app, ['Hostel']);

    await applyFilter(app, filterName, optionName);

    await expectTitles(app, ['Cottage']);
  });

  it('reaches them from an empty list', async () => {
    const { app } = await openMyCases(closedFields);

    await app.press('Show closed cases');

    await expectTitles(app, ['Cottage']);
  });

  it('says offline that they are not saved, instead of finding none', async () => {
    const { app, phone } = await openMyCases({ title: 'Hostel' }, closedFields);
    phone.setAirplaneMode(true);

    await applyFilter(app, 'Stage', 'Closed');

    expect(await app.findByText(/isn’t saved on your phone/)).toBeOnTheScreen();
  });
});
