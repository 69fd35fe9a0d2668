import {
  createCase,
  createPhone,
  createUser,
  renderApp,
  signInAs,
} from '../support';
import {
  expectTitles,
  getTimestamp,
  openMyCases,
} from '../support/jest/myCases';
import { enqueueNote } from '../support/phone/runtimeAccess';

describe('the list', () => {
  it('groups cases by due date', async () => {
    const { app } = await openMyCases(
      { dueAt: getTimestamp(3) },
      { dueAt: null },
      { dueAt: getTimestamp(-2) },
      { dueAt: getTimestamp(4) },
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

    await enqueueNote(phone, cases[0].id);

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

    await enqueueNote(phone, cases[0].id);

    await app.findByLabelText(/^Hostel, .*waiting to send$/);
    expect(app.getByText('Campsite').props).toBe(previousProps);
  });
});
