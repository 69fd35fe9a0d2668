import { randomUUID } from 'node:crypto';
import { parse as parseContentDisposition } from 'content-disposition';
import { describe, expect, it } from 'vitest';
import { getDownloadHeaders } from '../../src/documents/download-headers.ts';
import { createCaseFixtures } from '../cases/fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { createPdf, postUpload } from './fixtures.ts';

const server = await startTestServer();
const { signInWithCase } = createCaseFixtures(server);

async function signInWithDocument(overrides = {}) {
  const { client, ownCase } = await signInWithCase('officer');
  const response = await postUpload(client, ownCase.id, overrides);
  const [document] = response.json().case.documents;
  return { client, document, contentUrl: `/documents/${document.id}/content` };
}

describe('GET /cases/:id/documents', () => {
  it('lists the documents newest first, with their uploader', async () => {
    const { client, document } = await signInWithDocument({
      fileName: 'First.pdf',
    });
    await postUpload(client, document.caseId, { fileName: 'Second.pdf' });

    const response = await client.get(`/cases/${document.caseId}/documents`);

    expect(response.json().items).toMatchObject([
      { fileName: 'Second.pdf', uploadedByName: client.user.displayName },
      { fileName: 'First.pdf' },
    ]);
  });

  it("answers 404 for another team's case", async () => {
    const { document } = await signInWithDocument();
    const otherManager = await server.signIn('manager');

    const response = await otherManager.get(
      `/cases/${document.caseId}/documents`,
    );

    expect(response.statusCode).toBe(404);
  });
});

describe('GET /documents/:id/content', () => {
  it('sends the contents uncompressed, with their type and length', async () => {
    const file = createPdf(100_000);
    const { client, contentUrl } = await signInWithDocument({ file });

    const response = await client.get(contentUrl, {
      headers: { 'accept-encoding': 'gzip' },
    });

    expect(response.rawPayload.equals(file)).toBe(true);
    expect(response.headers).toMatchObject({
      'content-type': 'application/pdf',
      'content-length': '100000',
    });
  });

  it.each([
    'رخصة فندق 1.pdf',
    'Plan (v2) FINAL.PDF',
    '平面図 🏨.pdf',
    `Owner's "copy"; 100%25.pdf`,
  ])('keeps the file name %s', async fileName => {
    const { client, document, contentUrl } = await signInWithDocument({
      fileName,
    });

    const { headers } = await client.get(contentUrl);

    expect(document.fileName).toBe(fileName);
    expect(
      parseContentDisposition(headers['content-disposition']),
    ).toMatchObject({ type: 'attachment', parameters: { filename: fileName } });
  });

  it.each([
    ['../plans\\2027/a.pdf', '.._plans_2027_a.pdf'],
    ['a.pdf\r\nX-Extra: 1', 'a.pdf__X-Extra: 1'],
  ])(
    'keeps %j in the row and sends it as %s',
    async (fileName, expectedName) => {
      const { client, document, contentUrl } = await signInWithDocument({
        fileName,
      });

      const { headers } = await client.get(contentUrl);

      expect(document.fileName).toBe(fileName);
      expect(
        parseContentDisposition(headers['content-disposition']).parameters,
      ).toEqual({ filename: expectedName });
    },
  );

  it('answers 404 once the case is assigned away from the uploader', async () => {
    const { client, document, contentUrl } = await signInWithDocument();
    await server.control.changeCase(document.caseId, {
      actorId: client.user.id,
      ownerId: null,
    });

    const response = await client.get(contentUrl);

    expect(response.statusCode).toBe(404);
  });

  it("answers another team's document exactly like a missing one", async () => {
    const { contentUrl } = await signInWithDocument();
    const otherManager = await server.signIn('manager');

    const hiddenResponse = await otherManager.get(contentUrl);
    const missingResponse = await otherManager.get(
      `/documents/${randomUUID()}/content`,
    );

    expect(hiddenResponse.statusCode).toBe(404);
    expect(hiddenResponse.body).toBe(missingResponse.body);
  });
});

describe('getDownloadHeaders', () => {
  it('replaces a type that no upload can have', () => {
    const headers = getDownloadHeaders({
      fileName: 'Page.html',
      mimeType: 'text/html',
    });

    expect(headers['content-type']).toBe('application/octet-stream');
  });
});
