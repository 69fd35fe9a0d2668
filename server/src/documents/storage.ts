import { createHash, randomUUID } from 'node:crypto';
import {
  access,
  constants,
  mkdir,
  open,
  readdir,
  rename,
  rm,
  stat,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import Value from 'typebox/value';
import { DAY_MS } from '../cases/dates.ts';
import type { StoredDocument } from '../crm/crm-client.ts';
import { HttpError } from '../http/errors.ts';
import { Id } from '../http/schemas.ts';

const SHA256_PATTERN = /^[0-9a-f]{64}$/i;

/** Inside the document directory, because `rename` is atomic only within one file system. */
const TEMP_DIRECTORY_NAME = 'tmp';

/** Larger than the default, because each file read or write is a round trip to the thread pool. */
export const FILE_BUFFER_BYTES = 512 * 1024;

type ContentKey = Pick<StoredDocument, 'caseId' | 'sha256'>;

export type ContentDigest = Pick<StoredDocument, 'sizeBytes' | 'sha256'>;

/** Validates both path segments, because any CRM user who may edit the row controls them. */
export function getContentPath(
  documentDirectory: string,
  { caseId, sha256 }: ContentKey,
): string {
  if (!Value.Check(Id, caseId) || !SHA256_PATTERN.test(sha256)) {
    throw new HttpError(
      'upstream_failed',
      'The CRM document row has a malformed caseId or sha256',
    );
  }
  return join(documentDirectory, caseId.toLowerCase(), sha256.toLowerCase());
}

/** A missing directory is not created: it is usually an unmounted volume, and uploads would bypass the backup. */
export async function assertWritableDirectory(
  documentDirectory: string,
): Promise<void> {
  try {
    await access(documentDirectory, constants.W_OK);
    await ensureTempDirectory(documentDirectory);
  } catch (cause) {
    throw new Error(
      `DOCUMENT_DIRECTORY must be an existing, writable directory, received ${documentDirectory}`,
      { cause },
    );
  }
}

async function ensureTempDirectory(documentDirectory: string): Promise<string> {
  const tempDirectory = join(documentDirectory, TEMP_DIRECTORY_NAME);
  await mkdir(tempDirectory, { recursive: true });
  return tempDirectory;
}

/** Calls `callback` with an unused path, then deletes whatever remains at that path. */
export async function withTempPath<Result>(
  documentDirectory: string,
  callback: (tempPath: string) => Promise<Result>,
): Promise<Result> {
  const tempDirectory = await ensureTempDirectory(documentDirectory);
  const tempPath = join(tempDirectory, randomUUID());
  try {
    return await callback(tempPath);
  } finally {
    await rm(tempPath, { force: true });
  }
}

/** Deletes the temp files of killed processes. A recent file may be another instance's upload in progress. */
export async function deleteStaleTempFiles(
  documentDirectory: string,
): Promise<void> {
  const tempDirectory = await ensureTempDirectory(documentDirectory);
  for (const fileName of await readdir(tempDirectory)) {
    const tempPath = join(tempDirectory, fileName);
    const { mtimeMs } = await stat(tempPath);
    if (Date.now() - mtimeMs > DAY_MS) {
      await rm(tempPath, { force: true });
    }
  }
}

/** Streams `chunks` to `tempPath` and flushes the file to disk. */
export async function writeTempFile(
  tempPath: string,
  chunks: AsyncIterable<Buffer>,
): Promise<ContentDigest> {
  const hash = createHash('sha256');
  let sizeBytes = 0;
  async function* digestChunks(): AsyncGenerator<Buffer> {
    for await (const chunk of chunks) {
      hash.update(chunk);
      sizeBytes += chunk.length;
      yield chunk;
    }
  }
  // Opened first, so that the file cannot appear after the clean-up of a failed upload.
  const file = await open(tempPath, 'w');
  await pipeline(
    digestChunks(),
    file.createWriteStream({ flush: true, highWaterMark: FILE_BUFFER_BYTES }),
  );
  return { sizeBytes, sha256: hash.digest('hex') };
}

/** Moves a flushed temp file to its content path, in a way that survives a power failure. */
export async function storeTempFile(
  documentDirectory: string,
  tempPath: string,
  key: ContentKey,
): Promise<void> {
  const contentPath = getContentPath(documentDirectory, key);
  const caseDirectory = dirname(contentPath);
  await mkdir(caseDirectory, { recursive: true });
  await rename(tempPath, contentPath);
  await Promise.all([caseDirectory, documentDirectory].map(syncDirectory));
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
