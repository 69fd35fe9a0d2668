import { createMemoryStorage } from '../../dev/fakes/storage';
import { createStore } from './createStore';
import stateVersion1 from './stateVersion1.fixture.json';

/** redux-persist serializes each slice, then the object of those strings. */
function createStoredEntries(state) {
  const slices = Object.entries(state).map(([name, slice]) => [
    name,
    JSON.stringify(slice),
  ]);
  return new Map([
    ['persist:root', JSON.stringify(Object.fromEntries(slices))],
  ]);
}

describe('restoreState', () => {
  it('opens a state of format version 1 whole', async () => {
    const store = createStore(
      createMemoryStorage(createStoredEntries(stateVersion1)),
      jest.fn(),
    );

    await store.restoreState();

    expect(store.getState()).toMatchObject(stateVersion1);
  });

  it('refuses a state of a newer format and leaves it unchanged', async () => {
    const newerState = { ...stateVersion1, _persist: { version: 99 } };
    const entries = createStoredEntries(newerState);
    const store = createStore(createMemoryStorage(entries), jest.fn());

    await expect(store.restoreState()).rejects.toThrow('version 99');
    await store.flushState();

    expect(entries).toEqual(createStoredEntries(newerState));
  });
});
