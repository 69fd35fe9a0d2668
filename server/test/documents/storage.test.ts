import { randomUUID } from 'node:crypto';
import {
  mkdir,
  mkdtemp,
  readdir,
  rm,
  utimes,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  deleteStaleTempFiles,
  getContentPath,
} from '../../src/documents/storage.ts';

describe('getContentPath', () => {
  it.each([
    { caseId: '..', sha256: 'a'.repeat(64) },
    { caseId: randomUUID(), sha256: `../${'a'.repeat(64)}` },
    { caseId: randomUUID(), sha256: '' },
  ])('refuses malformed path segments (%#)', key => {
    expect(() => getContentPath('documents', key)).toThrow(
      'malformed caseId or sha256',
    );
  });
});

describe('deleteStaleTempFiles', () => {
  it('deletes an abandoned file and keeps one in progress', async () => {
    const documentDirectory = await mkdtemp(join(tmpdir(), 'placard-storage-'));
    onTestFinished(() => rm(documentDirectory, { recursive: true }));
    const tempDirectory = join(documentDirectory, 'tmp');
    await mkdir(tempDirectory);
    await writeFile(join(tempDirectory, 'recent'), '');
    await writeFile(join(tempDirectory, 'stale'), '');
    await utimes(join(tempDirectory, 'stale'), 0, 0);

    await deleteStaleTempFiles(documentDirectory);

    expect(await readdir(tempDirectory)).toEqual(['recent']);
  });
});
