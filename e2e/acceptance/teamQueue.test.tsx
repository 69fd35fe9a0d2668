import { fireEvent, waitFor } from '@testing-library/react-native';
import { createCase, createUser, signInAs } from '../support';
import { openSmallQueue, openUnassignedQueue } from '../support/jest/team';
import { getSession } from '../support/phone/runtimeAccess';

const SEARCH_LABEL = 'Search reference or title';

function listReferences(app) {
  return app.getAllByText(/^TEST-\d+$/).map(text => text.props.children);
}

function reachListEnd(app) {
  fireEvent(app.getAllByText(/^TEST-\d+$/)[0], 'endReached');
}

/** A virtual list mounts only its first rows, so the others are read from its data. */
function listLoadedIds(app) {
  const list = app
    .UNSAFE_getAllByType('RCTScrollView')
    .find(view => view.props.data?.[0]?.reference);
  return list.props.data.map(row => row.id);
}

describe('listing', () => {
  it('opens on the unassigned cases, with their count', async () => {
    const { app } = await openSmallQueue();

    expect(await app.findControl('Unassigned · 1')).toBeChecked();
    expect(listReferences(app)).toHaveLength(1);
  });

  it('lists every open case with its owner under Whole team', async () => {
    const { app } = await openSmallQueue();

    await app.press(/^Whole team/);

    expect(
      await app.findControl(/^Harbourview.*owner Daniel Reid/),
    ).toBeOnTheScreen();
    expect(listReferences(app)).toHaveLength(3);
  });

  it('filters by owner', async () => {
    const { app } = await openSmallQueue();
    await app.press(/^Whole team/);

    await app.press('Owner');
    await app.press(/^Priya Nair, Officer/);

    await app.findByText('1 case');
    expect(app.getByText('Red Dunes Camp')).toBeOnTheScreen();
    expect(listReferences(app)).toHaveLength(1);
  });

  it('keeps the previous rows until a search has been answered', async () => {
    const { app, phone } = await openSmallQueue();
    await app.press(/^Whole team/);
    const response = phone.network.holdResponse(/search=dunes/);

    await app.enterText(SEARCH_LABEL, 'dunes');
    await response.waitUntilHeld();

    expect(listReferences(app)).toHaveLength(3);
    response.release();
    await waitFor(() => expect(listReferences(app)).toHaveLength(1));
  });

  it('offers Clear filters when nothing matches', async () => {
    const { app } = await openSmallQueue();
    await app.enterText(SEARCH_LABEL, 'zeppelin');

    await app.press('Clear filters');

    expect(await app.findByText('Lantern Hostel')).toBeOnTheScreen();
  });

  it('repeats a search in the whole team if no unassigned case matches', async () => {
    const { app } = await openSmallQueue();
    await app.enterText(SEARCH_LABEL, 'dunes');

    await app.press('Search whole team');

    expect(await app.findByText('Red Dunes Camp')).toBeOnTheScreen();
    expect(listReferences(app)).toHaveLength(1);
  });

  it('says when no case is unassigned', async () => {
    const { app } = await openUnassignedQueue(0);

    expect(await app.findByText('Every case has an owner')).toBeOnTheScreen();
  });

  it('recovers from a failed load with Try again', async () => {
    const { app, phone } = await signInAs(await createUser('coordinator'));
    phone.network.failRequest(/scope=unassigned/, 502, 1);
    await app.press('Team Queue');

    await app.press('Try again');

    expect(await app.findControl('Unassigned · 0')).toBeOnTheScreen();
  });
});

describe('refreshing', () => {
  it('updates both counts on pull to refresh', async () => {
    const { app, supervisor } = await openSmallQueue();
    await createCase(supervisor, { ownerId: null });

    await app.pullToRefresh();

    expect(await app.findControl('Unassigned · 2')).toBeOnTheScreen();
    expect(await app.findControl('Whole team · 4')).toBeOnTheScreen();
  });

  it('refetches a stale list when its tab regains focus', async () => {
    const { app, phone, supervisor } = await openSmallQueue();
    await app.press('My Cases');
    await createCase(supervisor, { ownerId: null });
    await getSession(phone).queryClient.invalidateQueries({
      refetchType: 'none',
    });

    await app.press('Team Queue');

    expect(await app.findControl('Unassigned · 2')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('shows the saved queue after a restart', async () => {
    const { app, phone } = await openSmallQueue();
    phone.setAirplaneMode(true);
    await phone.restart();

    await app.press('Team Queue');
    await app.press(/^Whole team/);

    expect(await app.findByText('Red Dunes Camp')).toBeOnTheScreen();
    expect(app.getByText(/^Offline – showing saved data/)).toBeOnTheScreen();
  });

  it('says that the results of a new filter are not saved', async () => {
    const { app, phone } = await openSmallQueue();
    phone.setAirplaneMode(true);

    await app.enterText(SEARCH_LABEL, 'zeppelin');

    expect(await app.findByText('You’re offline')).toBeOnTheScreen();
    expect(app.queryByText('Lantern Hostel')).toBeNull();
  });
});

describe('paging', () => {
  it('loads every case once as the end of the list is reached', async () => {
    const { app } = await openUnassignedQueue(110);
    expect(listLoadedIds(app)).toHaveLength(50);

    reachListEnd(app);
    await waitFor(() => expect(listLoadedIds(app)).toHaveLength(100));
    reachListEnd(app);

    await waitFor(() => expect(new Set(listLoadedIds(app)).size).toBe(110));
    expect(app.queryByText('Show more cases')).toBeNull();
  });

  it('loads a failed page with Show more cases', async () => {
    const { app, phone } = await openUnassignedQueue(60);
    phone.network.failRequest(/cursor=/, 502, 1);
    reachListEnd(app);
    await app.findByText(/^Couldn't reach the case system/);

    await app.press('Show more cases');

    await waitFor(() => expect(listLoadedIds(app)).toHaveLength(60));
  });
});
