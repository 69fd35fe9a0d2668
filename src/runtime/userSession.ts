import {
  createAuthorizedTransport,
  type SessionListeners,
} from '../api/authorizedTransport';
import { createDocumentApi } from '../api/documentApi';
import type { Transport } from '../api/exchanges';
import type { PublicApi } from '../api/publicApi';
import { createUserApi } from '../api/userApi';
import { cacheSaveSettled } from '../store/syncSlice';
import { createCacheStorage } from '../sync/cache/cacheStorage';
import { createQueryClient } from '../sync/cache/createQueryClient';
import { createQueryPersister } from '../sync/cache/queryPersister';
import { createDrafts, type Drafts } from '../sync/drafts';
import { createDownloader, type Downloader } from '../sync/files/downloader';
import {
  createFileImporter,
  type FileImporter,
} from '../sync/files/fileImporter';
import { createOutbox, type Outbox } from '../sync/outbox/outbox';
import type { SyncContext } from '../sync/syncContext';
import { startSyncTriggers } from '../sync/syncTriggers';

export interface SessionDependencies extends Pick<
  SyncContext,
  'services' | 'store' | 'reportError'
> {
  transport: Transport;
  publicApi: PublicApi;
}

/**
 * Everything that belongs to one signed-in user. Closing it cancels its
 * requests, timers and disk writes, so nothing reaches the next user.
 */
export interface UserSession extends SyncContext {
  outbox: Outbox;
  drafts: Drafts;
  importer: FileImporter;
  downloader: Downloader;
  /** Call it once the store names this user as signed in. */
  startSync(): void;
  close(): void;
}

export function createUserSession(
  { services, store, reportError, transport, publicApi }: SessionDependencies,
  userId: string,
  listeners: SessionListeners,
): UserSession {
  const controller = new AbortController();
  const { signal } = controller;
  const authorizedTransport = createAuthorizedTransport({
    userId,
    transport,
    publicApi,
    tokenStorage: services.tokenStorage,
    sessionSignal: signal,
    listeners,
  });
  const queryClient = createQueryClient({ store, reportError });
  const context: SyncContext = {
    userId,
    signal,
    services,
    store,
    reportError,
    queryClient,
    api: {
      ...createUserApi(authorizedTransport),
      ...createDocumentApi(authorizedTransport, services.transfers),
    },
    persister: createQueryPersister({
      queryClient,
      cacheStorage: createCacheStorage(services.storage, userId),
      clock: services.clock,
      signal,
      onWriteSettled: isComplete =>
        store.dispatch(cacheSaveSettled({ isComplete })),
    }),
  };
  const outbox = createOutbox(context);
  const importer = createFileImporter(context);

  return {
    ...context,
    outbox,
    drafts: createDrafts(context, outbox),
    importer,
    downloader: createDownloader(context),
    startSync() {
      // In this order, a reconnect requeues failed items before the next item is chosen.
      startSyncTriggers(context, outbox);
      outbox.startSending();
      importer.resumeImports();
    },
    close() {
      controller.abort();
      queryClient.clear();
    },
  };
}
