import axios, { type AxiosProgressEvent, type AxiosResponse } from 'axios';
import type {
  FileTransfers,
  RawResponse,
  TransferProgress,
} from '../../../src/services/transfers';
import type { PreviewDevice } from './device';
import type { BlobFileStore } from './files';

function toProgress({
  loaded,
  total = 0,
}: AxiosProgressEvent): TransferProgress {
  return { transferredBytes: loaded, totalBytes: total };
}

function toRawResponse(
  { status, headers }: AxiosResponse,
  body: string,
): RawResponse {
  return { status, headers: { ...headers } as RawResponse['headers'], body };
}

export function createXhrTransfers(
  { isAirplaneMode }: PreviewDevice,
  files: BlobFileStore,
): FileTransfers {
  const client = axios.create({
    adapter: 'xhr',
    responseType: 'blob',
    validateStatus: null,
  });
  let connection = new AbortController();
  isAirplaneMode.subscribe(() => {
    connection.abort();
    connection = new AbortController();
  });

  return {
    async uploadFile({ url, headers, fields, path, signal, onProgress }) {
      const form = new FormData();
      Object.entries(fields).forEach(([name, value]) =>
        form.append(name, value),
      );
      form.append('file', files.readBlob(path));
      const response = await client.post<Blob>(url, form, {
        headers,
        signal: AbortSignal.any([signal, connection.signal]),
        onUploadProgress: event => onProgress(toProgress(event)),
      });
      return toRawResponse(response, await response.data.text());
    },
    async downloadFile({ url, headers, path, signal, onProgress }) {
      const response = await client.get<Blob>(url, {
        headers,
        signal: AbortSignal.any([signal, connection.signal]),
        onDownloadProgress: event => onProgress(toProgress(event)),
      });
      if (response.status !== 200) {
        return toRawResponse(response, await response.data.text());
      }
      await files.writeBlob(path, response.data);
      return toRawResponse(response, '');
    },
  };
}
