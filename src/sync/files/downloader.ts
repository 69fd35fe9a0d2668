import { ApiError, hasErrorCode } from '../../api/apiError';
import {
  downloadProgressed,
  downloadsEnded,
  downloadsQueued,
  downloadStarted,
} from '../../store/downloadsSlice';
import type { CaseDocument } from '../../types/api';
import { queryKeys } from '../cache/queryKeys';
import type { SyncContext } from '../syncContext';
import { isDiskFull } from './diskSpace';
import { getDocumentFilePath } from './filePaths';

export type DownloadOutcome =
  | 'saved'
  | 'cancelled'
  | 'not_found'
  | 'offline'
  | 'storage_full'
  | 'unreachable';

export interface Downloader {
  /** Starts at once, ahead of the queue, unless the file is stored or already downloading. */
  saveDocument(document: CaseDocument): Promise<DownloadOutcome>;
  /** Downloads one at a time, which leaves bandwidth for the user's other work. */
  saveDocuments(documents: CaseDocument[]): Promise<DownloadOutcome[]>;
  cancelDownloads(documentIds: string[]): void;
}

interface ActiveDownload {
  controller: AbortController;
  outcome: Promise<DownloadOutcome>;
}

async function downloadIfMissing(
  { api, queryClient, services: { files }, store, userId }: SyncContext,
  document: CaseDocument,
  signal: AbortSignal,
): Promise<void> {
  const path = getDocumentFilePath(userId, document);
  if (await files.hasFile(path)) {
    return;
  }
  const partialPath = `${path}.partial`;
  store.dispatch(downloadStarted(document.id));
  try {
    await api.downloadDocument(document.id, {
      localFilePath: partialPath,
      signal,
      onProgress: ({ transferredBytes }) =>
        store.dispatch(
          downloadProgressed({ documentId: document.id, transferredBytes }),
        ),
    });
    await files.moveFile(partialPath, path);
  } finally {
    await files.deletePath(partialPath);
  }
  await queryClient.invalidateQueries({ queryKey: queryKeys.storedDocuments });
}

async function classifyError(
  { services, store, reportError }: SyncContext,
  error: unknown,
): Promise<DownloadOutcome> {
  if (hasErrorCode(error, 'cancelled', 'unauthorized')) {
    return 'cancelled';
  }
  if (hasErrorCode(error, 'not_found')) {
    return 'not_found';
  }
  if (!(error instanceof ApiError)) {
    reportError(error);
  }
  if (!store.getState().sync.isOnline) {
    return 'offline';
  }
  return (await isDiskFull(services)) ? 'storage_full' : 'unreachable';
}

/** Stores offline copies of documents. It belongs to the session, so downloads outlive their screen. */
export function createDownloader(context: SyncContext): Downloader {
  const { services, store, userId } = context;
  const activeDownloads = new Map<string, ActiveDownload>();

  function startDownload(document: CaseDocument): ActiveDownload {
    const controller = new AbortController();
    const outcome = downloadIfMissing(context, document, controller.signal)
      .then(
        (): DownloadOutcome => 'saved',
        error => classifyError(context, error),
      )
      .finally(() => {
        activeDownloads.delete(document.id);
        store.dispatch(downloadsEnded([document.id]));
      });
    const download = { controller, outcome };
    activeDownloads.set(document.id, download);
    return download;
  }

  function saveDocument(document: CaseDocument): Promise<DownloadOutcome> {
    return (activeDownloads.get(document.id) ?? startDownload(document))
      .outcome;
  }

  /** A document leaves the queue when it is cancelled, or saved ahead of its turn. */
  async function saveIfQueued(
    document: CaseDocument,
  ): Promise<DownloadOutcome> {
    if (document.id in store.getState().downloads) {
      return saveDocument(document);
    }
    const path = getDocumentFilePath(userId, document);
    return (await services.files.hasFile(path)) ? 'saved' : 'cancelled';
  }

  return {
    saveDocument,

    async saveDocuments(documents) {
      store.dispatch(downloadsQueued(documents.map(({ id }) => id)));
      const outcomes: DownloadOutcome[] = [];
      for (const document of documents) {
        outcomes.push(await saveIfQueued(document));
      }
      return outcomes;
    },

    cancelDownloads(documentIds) {
      documentIds.forEach(id => activeDownloads.get(id)?.controller.abort());
      store.dispatch(downloadsEnded(documentIds));
    },
  };
}
