import type { RelativePath } from './files';

export interface TransferProgress {
  transferredBytes: number;
  totalBytes: number;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: RelativePath;
  signal: AbortSignal;
  onProgress(progress: TransferProgress): void;
}

export interface UploadRequest extends DownloadRequest {
  /** Multipart text fields, sent as UTF-8 before the part named `file`. */
  fields: Record<string, string>;
  mimeType: string;
}

export interface RawResponse {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string | undefined>;
  body: string;
}

/**
 * Streams files without passing their bytes through JavaScript. Both methods
 * resolve for every HTTP status, and reject on a network error, a truncated
 * body or an abort. The caller applies the timeout through `signal`.
 */
export interface FileTransfers {
  uploadFile(request: UploadRequest): Promise<RawResponse>;
  /** Writes a 200 body to `path` and resolves with an empty `body`; returns any other body as text. */
  downloadFile(request: DownloadRequest): Promise<RawResponse>;
}
