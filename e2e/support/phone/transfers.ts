import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, statSync } from 'node:fs';
import http, { type ClientRequest, type IncomingMessage } from 'node:http';
import { basename } from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import type {
  DownloadRequest,
  FileTransfers,
  RawResponse,
  UploadRequest,
} from '../../../src/services/transfers';
import type { TestClock } from './clock';
import type { TestFileStore } from './files';

export interface TestTransfers extends FileTransfers {
  /** Simulates a slow link: each chunk of up to 64 kB advances the phone's clock by `durationMs`. */
  setChunkDuration(durationMs: number): void;
}

export function waitForResponse(
  request: ClientRequest,
): Promise<IncomingMessage> {
  return new Promise((resolve, reject) => {
    request.on('response', resolve).on('error', reject);
  });
}

function toRawResponse(response: IncomingMessage, body: string): RawResponse {
  const headers = Object.fromEntries(
    Object.entries(response.headers).map(([name, value]) => [
      name,
      String(value),
    ]),
  );
  return { status: Number(response.statusCode), headers, body };
}

/** Returns the multipart body up to the first byte of the file. */
function encodePreamble(
  boundary: string,
  { fields, path, mimeType }: UploadRequest,
): Buffer {
  const partStart = `--${boundary}\r\nContent-Disposition: form-data; name=`;
  const textParts = Object.entries(fields).map(
    ([name, value]) => `${partStart}"${name}"\r\n\r\n${value}\r\n`,
  );
  const fileHeader = `${partStart}"file"; filename="${basename(path)}"\r\nContent-Type: ${mimeType}\r\n\r\n`;
  return Buffer.from(textParts.join('') + fileHeader);
}

export function createTestTransfers(
  files: TestFileStore,
  clock: TestClock,
): TestTransfers {
  let chunkDurationMs = 0;

  function createChunkListener(
    { onProgress }: DownloadRequest,
    totalBytes: number,
  ): (chunk: Buffer | string) => void {
    let transferredBytes = 0;
    return chunk => {
      clock.advance(chunkDurationMs);
      transferredBytes += chunk.length;
      onProgress({ transferredBytes, totalBytes });
    };
  }

  return {
    async uploadFile(upload) {
      const absolutePath = fileURLToPath(files.getUri(upload.path));
      const { size } = statSync(absolutePath);
      const boundary = randomUUID();
      const preamble = encodePreamble(boundary, upload);
      const closeDelimiter = `\r\n--${boundary}--\r\n`;
      const request = http.request(upload.url, {
        method: 'POST',
        signal: upload.signal,
        headers: {
          ...upload.headers,
          'content-type': `multipart/form-data; boundary=${boundary}`,
          'content-length': preamble.length + size + closeDelimiter.length,
        },
      });
      request.write(preamble);
      const content = createReadStream(absolutePath)
        .on('data', createChunkListener(upload, size))
        .on('error', error => request.destroy(error))
        .on('end', () => request.end(closeDelimiter));
      content.pipe(request, { end: false });

      try {
        const response = await waitForResponse(request);
        return toRawResponse(response, await text(response));
      } finally {
        // The server can answer before it has read the whole body.
        content.destroy();
        request.destroy();
      }
    },
    async downloadFile(download) {
      const { url, headers, signal, path } = download;
      const response = await waitForResponse(
        http.get(url, { headers, signal }),
      );
      if (response.statusCode !== 200) {
        return toRawResponse(response, await text(response));
      }
      const totalBytes = Number(response.headers['content-length'] ?? 0);
      response.on('data', createChunkListener(download, totalBytes));
      await pipeline(response, createWriteStream(files.prepareTarget(path)));
      return toRawResponse(response, '');
    },
    setChunkDuration(durationMs) {
      chunkDurationMs = durationMs;
    },
  };
}
