import type { QueryClient } from '@tanstack/react-query';
import type { DocumentApi } from '../api/documentApi';
import type { UserApi } from '../api/userApi';
import type { Services } from '../services';
import type { AppStore } from '../store/createStore';
import type { QueryPersister } from './cache/queryPersister';

/** What the cache and the outbox of one signed-in user work with. */
export interface SyncContext {
  userId: string;
  /** Aborted when the user's session ends. */
  signal: AbortSignal;
  services: Services;
  store: AppStore;
  api: UserApi & DocumentApi;
  queryClient: QueryClient;
  persister: QueryPersister;
  reportError(error: unknown): void;
}
