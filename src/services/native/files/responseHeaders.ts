import type { RawResponse } from '../../transfers';

export function normalizeHeaders(
  headers: Record<string, string>,
): RawResponse['headers'] {
  return Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
  );
}

/** Throws if `sizeBytes` differs from Content-Length. On iOS the download library ignores write errors. */
export function assertCompleteBody(
  headers: RawResponse['headers'],
  sizeBytes: number,
): void {
  const contentLength = headers['content-length'];
  if (contentLength !== undefined && Number(contentLength) !== sizeBytes) {
    throw new Error(`Stored ${sizeBytes} bytes, expected ${contentLength}`);
  }
}
