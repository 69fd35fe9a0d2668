import { fireEvent } from '@testing-library/react-native';
import {
  expectTitles,
  getTimestamp,
  openMyCases,
} from '../support/jest/myCases';

async function applyFilter(app, filterName, optionName) {
  await app.press(filterName);
  await app.press(optionName);
  await app.press('Done');
}

async function selectDate(app, boundName, timestamp) {
  await app.press(boundName);
  fireEvent(
    await app.findByTestId('date-picker'),
    'select',
    new Date(timestamp),
  );
}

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
      { title: 'Hostel', dueAt: getTimestamp(-2) },
      { title: 'Campsite', dueAt: getTimestamp(2) },
    );

    await applyFilter(app, 'Due', 'Overdue');

    await expectTitles(app, ['Hostel']);
  });

  it('filters by a range from the date picker', async () => {
    const { app } = await openMyCases(
      { title: 'Early', dueAt: getTimestamp(2) },
      { title: 'Within', dueAt: getTimestamp(10) },
      { title: 'Late', dueAt: getTimestamp(20) },
    );
    await app.press('Due');

    await selectDate(app, 'From', getTimestamp(8));
    await selectDate(app, 'To', getTimestamp(12));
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
    const { app } = await openMyCases(
      { dueAt: getTimestamp(-2) },
      { dueAt: null },
    );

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

  it('lists the most recently updated first', async () => {
    const { app } = await openMyCases(
      {
        ...closedFields,
        title: 'Old',
        dueAt: getTimestamp(-90),
        modifiedOn: getTimestamp(-90),
      },
      { ...closedFields, title: 'Recent', dueAt: getTimestamp(-2) },
    );

    await app.press('Show closed cases');

    await expectTitles(app, ['Recent', 'Old']);
  });

  it('reaches them from an empty list', async () => {
    const { app } = await openMyCases(closedFields);

    await app.press('Show closed cases');

    await expectTitles(app, ['Cottage']);
  });

  it('searches them when no open case matches', async () => {
    const { app } = await openMyCases({ title: 'Hostel' }, closedFields);
    await app.enterText('Search reference or title', 'cottage');

    await app.press('Search closed cases');

    await expectTitles(app, ['Cottage']);
  });

  it('says offline that they are not saved, instead of finding none', async () => {
    const { app, phone } = await openMyCases({ title: 'Hostel' }, closedFields);
    phone.setAirplaneMode(true);

    await applyFilter(app, 'Stage', 'Closed');

    expect(await app.findByText(/isn’t saved on your phone/)).toBeOnTheScreen();
  });
});
