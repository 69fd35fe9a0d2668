import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, utimes, writeFile } from 'node:fs/promises';
import { request as sendHttpRequest } from 'node:http';
import { join } from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { createCaseFixtures } from '../cases/fixtures.ts';
import { startInstanceWithFakeIntervals } from '../support/periodic-tasks.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  createPdf,
  createUploadForm,
  encodeForm,
  listFiles,
} from './fixtures.ts';

const server = await startTestServer();
const { signInWithCase } = createCaseFixtures(server);

function waitForFileCount(caseId, expectedCount) {
  return expect
    .poll(() => listFiles(server, caseId), { timeout: 10_000 })
    .toHaveLength(expectedCount);
}

/** Sends the first half of an upload over a socket, and resolves once the server has begun to write it. */
async function startUpload(client, caseId) {
  const { body, headers } = await encodeForm(
    createUploadForm({ file: createPdf(200_000) }),
  );
  const request = sendHttpRequest(
    `${server.serverUrl}/cases/${caseId}/documents`,
    {
      method: 'POST',
      headers: {
        ...headers,
        authorization: `Bearer ${client.accessToken}`,
        'content-length': body.length,
        'idempotency-key': randomUUID(),
      },
    },
  );
  request.write(body.subarray(0, 100_000));
  await waitForFileCount(caseId, 1);
  return { request, remainingBytes: body.subarray(100_000) };
}

describe('an upload in transit', () => {
  it('leaves no row or file when the connection is aborted', async () => {
    const { client, ownCase } = await signInWithCase('officer');
    const { request } = await startUpload(client, ownCase.id);

    await once(request.destroy(), 'error');

    await waitForFileCount(ownCase.id, 0);
    expect(await server.control.getCase(ownCase.id)).toEqual(ownCase);
  });

  it('is deleted by the periodic clean-up after its instance was killed', async () => {
    const tempDirectory = join(server.app.config.documentDirectory, 'tmp');
    await mkdir(tempDirectory, { recursive: true });
    await startInstanceWithFakeIntervals(server);
    await writeFile(join(tempDirectory, 'abandoned'), '');
    await utimes(join(tempDirectory, 'abandoned'), 0, 0);

    vi.advanceTimersByTime(10 * 60_000);

    await waitForFileCount(randomUUID(), 0);
  });

  it('is judged by the stage at which it completes', async () => {
    const { client, ownCase } = await signInWithCase('officer');
    const { request, remainingBytes } = await startUpload(client, ownCase.id);
    await server.control.changeCase(ownCase.id, {
      actorId: client.user.id,
      stage: 'Decision',
    });

    const [response] = await once(request.end(remainingBytes), 'response');

    expect(response.statusCode).toBe(422);
  });

  it('delivers 413 to a client that sends 40 MB', async () => {
    const { client, ownCase } = await signInWithCase('officer');

    const response = await fetch(
      `${server.serverUrl}/cases/${ownCase.id}/documents`,
      {
        method: 'POST',
        headers: {
          authorization: `Bearer ${client.accessToken}`,
          'idempotency-key': randomUUID(),
        },
        body: createUploadForm({ file: createPdf(40 * 1024 * 1024) }),
      },
    );

    expect(response.status).toBe(413);
  });
});

describe('a malformed upload body', () => {
  it.each([
    ['in a field', 110],
    ['in the file', -500],
    ['in the closing boundary', -10],
  ])('gets 400 when it ends %s', async (_description, endIndex) => {
    const { client, ownCase } = await signInWithCase('officer');
    const { body, headers } = await encodeForm(createUploadForm());

    const response = await client.post(
      `/cases/${ownCase.id}/documents`,
      body.subarray(0, endIndex),
      { headers },
    );

    expect(response.statusCode).toBe(400);
    expect(await listFiles(server, ownCase.id)).toEqual([]);
  });

  it('gets 400 for two files', async () => {
    const { client, ownCase } = await signInWithCase('officer');
    const form = createUploadForm();
    form.append('file', new Blob([createPdf()]));

    const response = await client.post(`/cases/${ownCase.id}/documents`, form);

    expect(response.statusCode).toBe(400);
    expect(await listFiles(server, ownCase.id)).toEqual([]);
  });

  it.each([
    [400, 'multipart/form-data'],
    [415, 'application/json'],
  ])('gets %i for the Content-Type %s', async (statusCode, contentType) => {
    const { client, ownCase } = await signInWithCase('officer');

    const response = await client.post(`/cases/${ownCase.id}/documents`, '{}', {
      headers: { 'content-type': contentType },
    });

    expect(response.statusCode).toBe(statusCode);
  });
});
