import { v4 as createUuid } from 'uuid';
import type { PickedFile } from '../../services/media';
import {
  importAdded,
  importUpdated,
  type FileImport,
} from '../../store/importsSlice';
import { selectImports } from '../../store/selectors';
import { toastShown, type ToastContent } from '../../store/uiSlice';
import type { UploadDraft } from '../../types/drafts';
import { getServerTime } from '../serverTime';
import type { SyncContext } from '../syncContext';
import { JPEG_MIME_TYPE } from './fileNames';
import { classifyImportError, findImport, runImport } from './runImport';

/** For a failure that no visible screen lists. */
export const IMPORT_FAILURE_TOAST: ToastContent = {
  messageKey: 'documents.import.failedElsewhere',
  tone: 'error',
};

/** Identifies the drafts that are reviewed and submitted together. */
export type BatchKey = Pick<UploadDraft, 'caseId' | 'category'>;

/** An import resolves to false if it failed. The store records the reason. */
export interface FileImporter {
  importFile(batchKey: BatchKey, file: PickedFile): Promise<boolean>;
  /** Takes the pending URI, so that the photo is listed from the moment the shutter is pressed. */
  importCapture(batchKey: BatchKey, capture: Promise<string>): Promise<boolean>;
  /** Runs the imports that the user's previous session did not finish. */
  resumeImports(): Promise<void>;
  waitUntilIdle(): Promise<unknown>;
}

function describeCapture(uri: string): PickedFile {
  return { uri, fileName: null, mimeType: JPEG_MIME_TYPE, sizeBytes: null };
}

/** Turns files into upload drafts one at a time, so that only one photo is decoded in memory. */
export function createFileImporter(context: SyncContext): FileImporter {
  const { store, userId } = context;
  let lastImport = Promise.resolve(true);

  function addImport(batchKey: BatchKey, source: PickedFile | null): string {
    const id = createUuid();
    const capturedAt = new Date(getServerTime(context)).toISOString();
    store.dispatch(
      importAdded({
        ...batchKey,
        id,
        userId,
        source,
        capturedAt,
        failure: null,
      }),
    );
    return id;
  }

  /** Resolves to null if the capture failed. */
  async function recordCapture(
    id: string,
    capture: Promise<string>,
  ): Promise<PickedFile | null> {
    try {
      const source = describeCapture(await capture);
      store.dispatch(importUpdated({ id, source }));
      return source;
    } catch (error) {
      const failure = await classifyImportError(
        context,
        error,
        'capture_failed',
      );
      store.dispatch(importUpdated({ id, failure }));
      return null;
    }
  }

  function enqueueImport(
    id: string,
    pendingSource: PickedFile | Promise<PickedFile | null>,
  ): Promise<boolean> {
    lastImport = Promise.all([pendingSource, lastImport]).then(
      async ([source]) => {
        if (source) {
          await runImport(context, id, source);
        }
        return !findImport(context, id)?.failure;
      },
    );
    return lastImport;
  }

  async function resumeImport({ id, source }: FileImport): Promise<boolean> {
    if (source) {
      return enqueueImport(id, source);
    }
    store.dispatch(importUpdated({ id, failure: 'capture_failed' }));
    return false;
  }

  return {
    importFile: (batchKey, file) =>
      enqueueImport(addImport(batchKey, file), file),

    importCapture(batchKey, capture) {
      const id = addImport(batchKey, null);
      return enqueueImport(id, recordCapture(id, capture));
    },

    async resumeImports() {
      const results = await Promise.all(
        selectImports(store.getState())
          .filter(item => !item.failure)
          .map(resumeImport),
      );
      if (results.includes(false)) {
        store.dispatch(toastShown(IMPORT_FAILURE_TOAST));
      }
    },

    waitUntilIdle: () => lastImport,
  };
}
