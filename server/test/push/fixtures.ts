import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { eq } from 'drizzle-orm';
import { createParser } from 'eventsource-parser';
import { beforeEach, expect, onTestFinished } from 'vitest';
import { sessions } from '../../src/auth/tables.ts';
import { createNoticeFixtures } from '../notices/fixtures.ts';
import type { TestClient } from '../support/test-client.ts';
import type { TestServer } from '../support/test-server.ts';

export const JOB_TABLE = 'graphile_worker._private_jobs';

export function generatePushToken() {
  return randomBytes(32).toString('hex');
}

/** Resolves `client` with the registered `pushToken`. */
export async function registerDevice(client: TestClient, overrides = {}) {
  const body = {
    pushToken: generatePushToken(),
    platform: 'android',
    ...overrides,
  };
  expect((await client.put('/devices', body)).statusCode).toBe(204);
  return { ...client, pushToken: body.pushToken };
}

export function createPushFixtures(server: TestServer) {
  const { db } = server.app;
  const { publishEvent } = createNoticeFixtures(server);

  beforeEach(async () => {
    await db.$client.query(`delete from ${JOB_TABLE}`);
  });

  async function signInWithDevice(overrides = {}) {
    return registerDevice(await server.signIn('officer'), overrides);
  }

  async function openStream(
    { pushToken },
    { lastEventId, serverUrl = server.serverUrl } = {},
  ) {
    const request = get(`${serverUrl}/push/stream`, {
      headers: {
        accept: 'text/event-stream',
        'accept-encoding': 'gzip',
        ...(pushToken && { 'x-push-token': pushToken }),
        ...(lastEventId && { 'last-event-id': lastEventId }),
      },
    });
    const close = () => void request.destroy();
    onTestFinished(close);
    const [response] = await once(request, 'response');
    const stream = {
      statusCode: response.statusCode,
      headers: response.headers,
      events: [],
      comments: [],
      closed: new Promise(resolve => response.on('close', resolve)),
      close,
      getMessages: () =>
        stream.events
          .filter(({ event }) => event === 'notice')
          .map(({ data }) => JSON.parse(data)),
      getReferences: () =>
        stream.getMessages().map(({ reference }) => reference),
    };
    const parser = createParser({
      onEvent: event => stream.events.push(event),
      onComment: comment => stream.comments.push(comment),
    });
    response.setEncoding('utf8').on('data', chunk => parser.feed(chunk));
    await once(response, 'data');
    return stream;
  }

  async function listJobs() {
    return (await db.$client.query('select * from graphile_worker.jobs')).rows;
  }

  /** Applies the SQL `assignments` to the jobs that wait for a retry, and resolves their count. */
  async function updateJobs(assignments: string) {
    const { rowCount } = await db.$client.query(
      `update ${JOB_TABLE} set ${assignments} where last_error is not null and locked_at is null`,
    );
    return rowCount;
  }

  /** Publishes a notice and waits until its jobs have completed. */
  async function sendPush(
    recipient: TestClient,
    caseReference = 'TL-1',
    overrides = {},
  ) {
    await publishEvent(recipient, { caseReference, ...overrides });
    await expect.poll(listJobs).toEqual([]);
  }

  async function expireSessions({ user }: TestClient) {
    await db
      .update(sessions)
      .set({ expiresAt: new Date(0) })
      .where(eq(sessions.userId, user.id));
  }

  return {
    signInWithDevice,
    openStream,
    listJobs,
    updateJobs,
    publishEvent,
    sendPush,
    expireSessions,
  };
}
