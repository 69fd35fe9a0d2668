import { combineReducers, configureStore, type Store } from '@reduxjs/toolkit';
import {
  getStoredState,
  persistReducer,
  persistStore,
  type PersistConfig,
  type PersistedState,
  type Persistor,
} from 'redux-persist';
import type { KeyValueStorage } from '../services/storage';
import { clockSlice } from './clockSlice';
import { downloadsSlice } from './downloadsSlice';
import { draftsSlice } from './draftsSlice';
import { importsSlice } from './importsSlice';
import { outboxSlice } from './outboxSlice';
import { preferencesSlice } from './preferencesSlice';
import { pushSlice } from './pushSlice';
import { sessionSlice } from './sessionSlice';
import { createStateStorage } from './stateStorage';
import { syncSlice } from './syncSlice';
import { uiSlice } from './uiSlice';

/** To change a persisted slice's shape, raise this and add a `migrate` step to the persist config. */
const STATE_VERSION = 1;

const rootReducer = combineReducers({
  clock: clockSlice.reducer,
  downloads: downloadsSlice.reducer,
  drafts: draftsSlice.reducer,
  imports: importsSlice.reducer,
  outbox: outboxSlice.reducer,
  preferences: preferencesSlice.reducer,
  push: pushSlice.reducer,
  session: sessionSlice.reducer,
  sync: syncSlice.reducer,
  ui: uiSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;

export interface AppStore extends Store<RootState> {
  /** Loads the stored state and starts persisting. After a rejection nothing is written, and it may be called again. */
  restoreState(): Promise<void>;
  /** Resolves once the current state is on disk. */
  flushState(): Promise<void>;
}

export function createStore(
  storage: KeyValueStorage,
  evictCache: () => Promise<void>,
): AppStore {
  const stateStorage = createStateStorage(storage, evictCache);
  let storedState: PersistedState;
  let persistor: Persistor | undefined;

  const config: PersistConfig<RootState> = {
    // One value, so that the session, outbox and drafts on disk always agree.
    key: 'root',
    version: STATE_VERSION,
    whitelist: [
      'clock',
      'drafts',
      'imports',
      'outbox',
      'preferences',
      'session',
    ],
    storage: stateStorage,
    // redux-persist overwrites the stored state if its own read fails or times
    // out, so it only receives the result of a read that has already succeeded.
    getStoredState: async () => storedState,
    timeout: 0,
  };

  const store = configureStore({
    reducer: persistReducer(config, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });

  return {
    ...store,

    async restoreState() {
      if (persistor) {
        return;
      }
      storedState = (await getStoredState(config)) as PersistedState;
      const storedVersion = storedState?._persist.version ?? STATE_VERSION;
      if (storedVersion > STATE_VERSION) {
        throw new RangeError(
          `Stored state has version ${storedVersion}, expected at most ${STATE_VERSION}`,
        );
      }
      await new Promise<void>(resolve => {
        persistor = persistStore(store, null, resolve);
      });
    },

    flushState() {
      persistor?.flush();
      return stateStorage.waitForLatestWrite();
    },
  };
}
