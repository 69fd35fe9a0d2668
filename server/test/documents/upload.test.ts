import { createHash, randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { PICTURES } from '../../dev/seed/pictures.ts';
import { createCaseFixtures } from '../cases/fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  createPdf,
  createUploadForm,
  listFiles,
  postUpload,
} from './fixtures.ts';

const server = await startTestServer();
const { signInWithCase } = createCaseFixtures(server);

const MAX_FILE_BYTES = 25 * 1024 * 1024;
const JPEG_HEADER = Buffer.from(
  'ffd8ffe000104a46494600010100000100010000',
  'hex',
);
const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');

describe('POST /cases/:id/documents', () => {
  it('creates the document and its timeline entry under the Idempotency-Key', async () => {
    const { client, ownCase } = await signInWithCase('officer');
    const key = randomUUID();

    await postUpload(
      client,
      ownCase.id,
      { category: 'Floor plan', fileName: 'Plan.pdf', file: createPdf(5000) },
      { 'idempotency-key': key },
    );

    expect(await server.control.getCase(ownCase.id)).toMatchObject({
      documents: [
        {
          id: key,
          fileName: 'Plan.pdf',
          category: 'Floor plan',
          sizeBytes: 5000,
          uploadedBy: client.user.id,
        },
      ],
      timeline: [
        { id: key, kind: 'upload', text: 'Plan.pdf', newValue: 'Floor plan' },
      ],
    });
  });

  it('records when the file was captured', async () => {
    const { client, ownCase } = await signInWithCase('officer');
    const capturedAt = '2024-03-01T09:00:00Z';

    const response = await postUpload(client, ownCase.id, { capturedAt });

    const [entry] = response.json().case.timeline;
    expect(new Date(entry.capturedAt)).toEqual(new Date(capturedAt));
  });

  it('stores equal contents once, under the case id and their SHA-256', async () => {
    const { client, ownCase } = await signInWithCase('officer');
    const file = createPdf();

    await postUpload(client, ownCase.id, { file, fileName: '../Plan.pdf' });
    const response = await postUpload(client, ownCase.id.toUpperCase(), {
      file,
    });

    const sha256 = createHash('sha256').update(file).digest('hex');
    expect(response.json().case.documents).toHaveLength(2);
    expect(await listFiles(server, ownCase.id)).toEqual([
      join(ownCase.id, sha256),
    ]);
  });

  it.each([
    ['application/pdf', createPdf()],
    ['image/jpeg', JPEG_HEADER],
    ['image/png', PICTURES['Guest tent.png']],
  ])(
    'detects %s from the contents, whatever the name says',
    async (mimeType, file) => {
      const { client, ownCase } = await signInWithCase('officer');

      const response = await postUpload(client, ownCase.id, {
        file,
        fileName: 'Scan.txt',
      });

      expect(response.json().case.documents).toMatchObject([{ mimeType }]);
    },
  );

  it('accepts exactly 25 MB and returns it byte for byte', async () => {
    const { client, ownCase } = await signInWithCase('officer');
    const file = createPdf(MAX_FILE_BYTES);

    const response = await postUpload(client, ownCase.id, { file });

    const download = await client.get(
      `/documents/${response.json().entryId}/content`,
    );
    expect(download.rawPayload.equals(file)).toBe(true);
  });

  it("accepts a category of another stage's rule", async () => {
    const { client, ownCase } = await signInWithCase('officer', {
      stage: 'Intake',
    });

    const response = await postUpload(client, ownCase.id, {
      category: 'Inspection report',
    });

    expect(response.statusCode).toBe(200);
  });

  it('accepts a field after the file', async () => {
    const { client, ownCase } = await signInWithCase('officer');
    const form = createUploadForm({ category: undefined });
    form.append('category', 'Other');

    const response = await client.post(`/cases/${ownCase.id}/documents`, form);

    expect(response.statusCode).toBe(200);
  });

  it.each([
    [
      'one byte over 25 MB',
      { file: createPdf(MAX_FILE_BYTES + 1) },
      'payload_too_large',
      '25 MB',
    ],
    ['an empty file', { file: Buffer.alloc(0) }, 'empty_file', 'file'],
    [
      'text named as a PDF',
      { file: Buffer.from('Dear Sir') },
      'unsupported_media_type',
      'file',
    ],
    ['a HEIC photo', { file: HEIC_HEADER }, 'unsupported_media_type', 'heic'],
    [
      'an unknown category',
      { category: 'Menu' },
      'unknown_category',
      'category',
    ],
    ['no category', { category: undefined }, 'invalid_request', 'category'],
    ['no file', { file: undefined }, 'invalid_request', "'file'"],
    ['an empty name', { fileName: '' }, 'invalid_request', 'fileName'],
    ['a name with NUL', { fileName: 'a\0.pdf' }, 'invalid_request', 'fileName'],
    [
      'an overlong name',
      { fileName: '🏨'.repeat(2000) },
      'invalid_request',
      'fileName',
    ],
    [
      'a malformed time',
      { capturedAt: 'noon' },
      'invalid_request',
      'capturedAt',
    ],
  ])(
    'refuses %s and leaves no row or file',
    async (_description, overrides, code, expectedText) => {
      const { client, ownCase } = await signInWithCase('officer');

      const response = await postUpload(client, ownCase.id, overrides);

      expect(response.json()).toMatchObject({
        code,
        message: expect.stringContaining(expectedText),
      });
      expect(await server.control.getCase(ownCase.id)).toEqual(ownCase);
      expect(await listFiles(server, ownCase.id)).toEqual([]);
    },
  );

  it('refuses a stage without uploads and leaves no file', async () => {
    const { client, ownCase } = await signInWithCase('officer', {
      stage: 'Decision',
    });

    const response = await postUpload(client, ownCase.id);

    expect(response.json().code).toBe('uploads_not_allowed');
    expect(await listFiles(server, ownCase.id)).toEqual([]);
  });

  it('commits no row when the contents cannot be stored', async () => {
    const { client, ownCase } = await signInWithCase('officer');
    await writeFile(
      join(server.app.config.documentDirectory, ownCase.id),
      'not a directory',
    );

    const response = await postUpload(client, ownCase.id);

    expect(response.statusCode).toBe(500);
    expect(await server.control.getCase(ownCase.id)).toEqual(ownCase);
  });
});
