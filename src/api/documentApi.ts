import type { RelativePath } from '../services/files';
import type {
  DownloadRequest,
  FileTransfers,
  TransferProgress,
} from '../services/transfers';
import type { WriteResult } from '../types/api';
import type { ExchangeContext, Transport } from './exchanges';
import { parseBody } from './responses';
import type { WriteOptions } from './userApi';

interface FileOptions {
  localFilePath: RelativePath;
  onProgress(progress: TransferProgress): void;
}

interface Upload extends FileOptions {
  category: string;
  fileName: string;
  mimeType: string;
  capturedAt: string;
}

export interface DocumentApi {
  uploadDocument(upload: Upload, options: WriteOptions): Promise<WriteResult>;
  /** After a rejection, `localFilePath` may hold partial or foreign content. */
  downloadDocument(
    documentId: string,
    options: FileOptions & { signal?: AbortSignal },
  ): Promise<void>;
}

export function createDocumentApi(
  transport: Transport,
  transfers: FileTransfers,
): DocumentApi {
  return {
    async uploadDocument(upload, { caseId, idempotencyKey, signal }) {
      const { category, fileName, capturedAt, mimeType } = upload;
      const response = await transport(
        context =>
          transfers.uploadFile({
            ...createTransferRequest(
              `/cases/${caseId}/documents`,
              upload,
              context,
            ),
            headers: { ...context.headers, 'Idempotency-Key': idempotencyKey },
            fields: { category, fileName, capturedAt },
            mimeType,
          }),
        [signal],
      );
      return parseBody(response);
    },

    async downloadDocument(documentId, options) {
      await transport(
        context =>
          transfers.downloadFile(
            createTransferRequest(
              `/documents/${documentId}/content`,
              options,
              context,
            ),
          ),
        [options.signal],
      );
    },
  };
}

function createTransferRequest(
  urlPath: string,
  file: FileOptions,
  context: ExchangeContext,
): DownloadRequest {
  return {
    url: context.serverUrl + urlPath,
    headers: context.headers,
    path: file.localFilePath,
    signal: context.signal,
    onProgress(progress) {
      context.restartTimeout();
      file.onProgress(progress);
    },
  };
}
