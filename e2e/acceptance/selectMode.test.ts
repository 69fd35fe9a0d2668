import { BackHandler, Platform } from 'react-native';
import { waitUntil } from '../support';
import { openSmallQueue, openUnassignedQueue } from '../support/jest/team';

afterEach(() => jest.restoreAllMocks());

describe('select mode', () => {
  it('clears the selection when the list changes', async () => {
    const { app } = await openSmallQueue();
    await app.press('Select');
    await app.press(/^Lantern Hostel/);
    await app.findByText('1 selected');

    await app.press(/^Whole team/);

    expect(await app.findByText('Select cases')).toBeOnTheScreen();
  });

  it('selects at most 500 cases, and says so', async () => {
    const { app } = await openUnassignedQueue(510);
    await app.press('Select');

    await app.press('Select first 500');

    expect(await app.findControl('Assign 500 cases')).toBeOnTheScreen();
    expect(app.getByText(/up to 500 cases at a time/)).toBeOnTheScreen();
  });

  it('says when Select all could not load every page', async () => {
    const { app, phone } = await openUnassignedQueue(60);
    await app.press('Select');
    phone.setAirplaneMode(true);

    await app.press('Select all');

    expect(await app.findByText(/couldn’t be loaded/)).toBeOnTheScreen();
    expect(await app.findControl('Assign 50 cases')).toBeOnTheScreen();
  });

  it('ends with the Android back button, which restores the tab bar', async () => {
    // The app cannot change platform once it has rendered.
    jest.replaceProperty(Platform, 'OS', 'android');
    const { app } = await openSmallQueue();
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await app.press('Select');
    await waitUntil(() => !app.queryByLabelText('Team Queue'));

    const [, handleBackPress] = addListener.mock.lastCall;

    expect(handleBackPress()).toBe(true);
    expect(await app.findControl('Team Queue')).toBeSelected();
  });
});
