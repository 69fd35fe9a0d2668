import { readFile, stat } from '@dr.pogodin/react-native-fs';
import BlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';
import type { FileTransfers } from '../../transfers';
import {
  assertFileExists,
  deleteIfExists,
  getScratchDirectory,
  getStoredPath,
  moveIntoStore,
} from './fileSystem';
import { assertCompleteBody, normalizeHeaders } from './responseHeaders';

async function runTransfer(
  signal: AbortSignal,
  startTask: () => StatefulPromise<FetchBlobResponse>,
): Promise<FetchBlobResponse> {
  if (signal.aborted) {
    throw new Error('The transfer was aborted before it started');
  }
  const task = startTask();
  const cancelTask = (): void => {
    task.cancel();
  };
  signal.addEventListener('abort', cancelTask);
  try {
    return await task;
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}

export const fileTransfers: FileTransfers = {
  async uploadFile({ url, path, fields, mimeType, onProgress, ...request }) {
    const storedPath = getStoredPath(path);
    // On Android the library would upload a missing file as an empty part.
    await assertFileExists(storedPath);
    const parts = [
      ...Object.entries(fields).map(([name, data]) => ({ name, data })),
      // The library does not escape `filename`, so the user's name is in `fields`.
      {
        name: 'file',
        filename: 'file',
        type: mimeType,
        data: BlobUtil.wrap(storedPath),
      },
    ];

    const response = await runTransfer(request.signal, () =>
      BlobUtil.config({ followRedirect: false })
        .fetch('POST', url, request.headers, parts)
        .uploadProgress((transferredBytes, totalBytes) =>
          onProgress({ transferredBytes, totalBytes }),
        ),
    );
    return {
      status: response.info().status,
      headers: normalizeHeaders(response.info().headers),
      body: await response.text(),
    };
  },

  async downloadFile({ url, path, onProgress, ...request }) {
    const partialPath = `${getScratchDirectory(path)}/${createUuid()}.partial`;
    try {
      const response = await runTransfer(request.signal, () =>
        BlobUtil.config({ path: partialPath, followRedirect: false })
          // Progress and the length check need the uncompressed Content-Length.
          .fetch('GET', url, {
            ...request.headers,
            'Accept-Encoding': 'identity',
          })
          .progress((transferredBytes, totalBytes) =>
            onProgress({ transferredBytes, totalBytes }),
          ),
      );
      const { status } = response.info();
      const headers = normalizeHeaders(response.info().headers);
      if (status !== 200) {
        return { status, headers, body: await readFile(partialPath) };
      }

      assertCompleteBody(headers, (await stat(partialPath)).size);
      await moveIntoStore(partialPath, path);
      return { status, headers, body: '' };
    } finally {
      await deleteIfExists(partialPath);
    }
  },
};
