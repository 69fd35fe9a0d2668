import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { dispatchPush } from '../../src/push/dispatch-push.ts';
import { unlockStaleJobs } from '../../src/push/job-queue.ts';
import { postKeyedNote } from '../cases/fixtures.ts';
import { createNoticeFixtures, listNotices } from '../notices/fixtures.ts';
import {
  injectTableFault,
  interruptDatabase,
  restoreDatabase,
} from '../support/database-outage.ts';
import {
  startInstanceWithFakeIntervals,
  triggerCleanup,
} from '../support/periodic-tasks.ts';
import { startTestServer } from '../support/test-server.ts';
import { createPushFixtures, JOB_TABLE, registerDevice } from './fixtures.ts';

const server = await startTestServer();
const { db } = server.app;
const { createTeam } = createNoticeFixtures(server);
const {
  signInWithDevice,
  openStream,
  listJobs,
  updateJobs,
  publishEvent,
  sendPush,
} = createPushFixtures(server);

/** Leaves a job for a new notice whose attempt failed, with the SQL `assignments` applied. */
async function createPendingJob(client, assignments) {
  const clearFault = await injectTableFault(server, 'insert on pushes');
  await publishEvent(client);
  await expect.poll(() => updateJobs(assignments)).toBe(1);
  await clearFault();
}

describe('job queue', () => {
  it('acknowledges a write whose push fails, and retries the push', async () => {
    const { officer, supervisor, testCase } = await createTeam();
    const stream = await openStream(await registerDevice(officer));
    const clearFault = await injectTableFault(server, 'insert on pushes');

    const response = await postKeyedNote(supervisor, testCase.id, randomUUID());
    await expect
      .poll(listJobs)
      .toMatchObject([{ last_error: expect.any(String) }]);
    await clearFault();

    expect(response.statusCode).toBe(200);
    await expect.poll(stream.getMessages).toHaveLength(1);
  });

  it('stores no notice without its job', async () => {
    const client = await signInWithDevice();
    await injectTableFault(server, `insert on ${JOB_TABLE}`);

    await expect(publishEvent(client)).rejects.toThrow('add_job');

    expect(await listNotices(client)).toEqual([]);
  });

  it('pushes once when a job runs twice', async () => {
    const client = await signInWithDevice();
    const stream = await openStream(client);
    await sendPush(client, 'A');
    const [{ id: noticeId }] = await listNotices(client);

    await dispatchPush(server.app, { noticeId });
    await sendPush(client, 'B');

    await expect.poll(stream.getReferences).toEqual(['A', 'B']);
  });

  it('runs a job that a killed worker locked over 30 s ago', async () => {
    await startInstanceWithFakeIntervals(server);
    const client = await signInWithDevice();
    const stream = await openStream(client);
    await createPendingJob(
      client,
      "locked_by = 'killed', locked_at = now() - interval '31 s'",
    );

    vi.advanceTimersByTime(15_000);

    await expect.poll(stream.getMessages).toHaveLength(1);
  });

  it('keeps the lock of a job that has just started', async () => {
    await createPendingJob(
      await signInWithDevice(),
      "locked_by = 'active', locked_at = now()",
    );

    await unlockStaleJobs(db);

    expect(await listJobs()).toMatchObject([{ locked_by: 'active' }]);
  });

  it('deletes a job that has exhausted its attempts', async () => {
    await createPendingJob(await signInWithDevice(), 'attempts = max_attempts');

    await triggerCleanup(server);

    await expect.poll(listJobs).toEqual([]);
  });

  it("restarts the worker after it fails to record a job's result", async () => {
    const client = await signInWithDevice();
    const stream = await openStream(client);
    const clearFault = await injectTableFault(server, `delete on ${JOB_TABLE}`);
    await publishEvent(client, { caseReference: 'A' });
    await expect
      .poll(() => server.logLines.join(''))
      .toContain('Failed to complete jobs');
    await clearFault();

    await publishEvent(client, { caseReference: 'B' });

    await expect.poll(stream.getReferences).toEqual(['A', 'B']);
  });

  it('restarts the worker after it fails to record two results at once', async () => {
    const client = await signInWithDevice();
    const stream = await openStream(client);
    const clearFault = await injectTableFault(
      server,
      `delete on ${JOB_TABLE}`,
      'perform pg_sleep(20)',
    );
    const queryStalledBackends = selection =>
      db.$client.query(
        `select ${selection} from pg_stat_activity where datname = current_database() and wait_event = 'PgSleep'`,
      );
    for (const rowCount of [1, 2]) {
      await publishEvent(client);
      await expect
        .poll(() => queryStalledBackends('pid'))
        .toMatchObject({ rowCount });
    }
    await queryStalledBackends('pg_cancel_backend(pid)');
    await clearFault();

    await publishEvent(client);

    await expect.poll(stream.getMessages).toHaveLength(3);
  });
});

describe('database outage', () => {
  it('answers a new stream with 503, not 401', async () => {
    const client = await signInWithDevice();
    await interruptDatabase(server);

    expect((await openStream(client)).statusCode).toBe(503);
  });

  it('keeps an open stream, and delivers to it afterwards', async () => {
    const client = await signInWithDevice();
    const stream = await openStream(client);
    await interruptDatabase(server);
    await expect(server.app.pushStreams.reconcileStreams()).rejects.toThrow();
    await restoreDatabase(server);

    await sendPush(client);

    await expect.poll(stream.getMessages).toHaveLength(1);
  });

  it('delivers a push that was dispatched while LISTEN was disconnected', async () => {
    const client = await signInWithDevice();
    const stream = await openStream(client);
    const terminateListener = () =>
      db.$client.query(
        "select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and query = 'listen push_stream'",
      );
    await expect.poll(terminateListener).toMatchObject({ rowCount: 1 });

    await sendPush(client);

    await expect.poll(stream.getMessages).toHaveLength(1);
  });

  it('does not block shutdown', async () => {
    const { app } = await server.startInstance();
    await interruptDatabase(server);

    await app.close();

    expect(app.db.$client.ended).toBe(true);
  });
});
