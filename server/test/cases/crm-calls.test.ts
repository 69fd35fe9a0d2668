import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestClient } from '../support/test-client.ts';
import { startTestServer } from '../support/test-server.ts';
import { createCaseFixtures, postKeyedNote } from './fixtures.ts';

const server = await startTestServer();
const { countRoundTrips, signInWithCase } = createCaseFixtures(server);

function addFault(client, fault) {
  return server.control.addFault({ userId: client.user.id, ...fault });
}

describe.each([
  '/cases',
  '/cases?scope=team',
  '/cases?scope=unassigned',
  '/cases/:caseId',
  '/cases/:caseId/documents',
  '/documents/:documentId/content',
  '/caseload',
  '/stage-rules',
  '/team',
  '/dashboard',
])('GET %s', urlPattern => {
  async function prepareRead() {
    const { client, ownCase } = await signInWithCase('manager', {
      documentCategories: ['Floor plan'],
    });
    const url = urlPattern
      .replace(':caseId', ownCase.id)
      .replace(':documentId', ownCase.documents[0].id);
    return { client, sendRead: () => client.get(url) };
  }

  it('costs one CRM round trip', async () => {
    const { client, sendRead } = await prepareRead();

    expect(await countRoundTrips(client, sendRead)).toBe(1);
  });

  it('answers 502 when the CRM fails', async () => {
    const { client, sendRead } = await prepareRead();
    await addFault(client, { kind: 'status', statusCode: 500 });

    const response = await sendRead();

    expect(response.json()).toMatchObject({
      statusCode: 502,
      code: 'upstream_failed',
    });
  });
});

describe('a write', () => {
  it("passes on the CRM's Retry-After", async () => {
    const { client, ownCase } = await signInWithCase('officer');
    await addFault(client, {
      kind: 'status',
      statusCode: 429,
      retryAfterSeconds: 17,
      target: 'commit',
    });

    const response = await postKeyedNote(client, ownCase.id, randomUUID());

    expect(response).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': '17' },
    });
  });

  it("answers 401 when the CRM refuses the user's token", async () => {
    const { client, ownCase } = await signInWithCase('officer');
    await server.control.expireAccessTokens(client.user.id);

    const response = await postKeyedNote(client, ownCase.id, randomUUID());

    expect(response.statusCode).toBe(401);
  });

  it('answers 504 when the CRM exceeds its timeout', async () => {
    const { client, ownCase } = await signInWithCase('officer');
    const { app } = await server.startInstance({ crmTimeoutMs: 100 });
    await addFault(client, { kind: 'delay', delayMs: 20_000 });

    const response = await postKeyedNote(
      createTestClient(app, client.user, client),
      ownCase.id,
      randomUUID(),
    );

    expect(response.json()).toMatchObject({
      statusCode: 504,
      code: 'upstream_timeout',
    });
  });
});
