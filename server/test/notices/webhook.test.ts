import { describe, expect, it } from 'vitest';
import {
  injectTableFault,
  interruptDatabase,
} from '../support/database-outage.ts';
import { startTestServer } from '../support/test-server.ts';
import { createNoticeFixtures, listNotices } from './fixtures.ts';

const server = await startTestServer();
const { control } = server;
const { createTeam } = createNoticeFixtures(server);
const secret = server.app.config.crmWebhookSecret;

const UNKNOWN_STEP = { MessageName: 'Delete', PrimaryEntityName: 'account' };

function postEvent({
  app = server.app,
  payload = UNKNOWN_STEP,
  headers = { 'x-webhook-secret': secret },
} = {}) {
  return app.inject({ method: 'POST', url: '/crm/events', headers, payload });
}

async function changeCaseInCrm({ supervisor, testCase }, change) {
  await control.changeCase(testCase.id, {
    actorId: supervisor.user.id,
    ...change,
  });
  await control.waitForWebhooks(testCase.id);
}

describe('a change made in the CRM', () => {
  it.each([
    [{ stage: 'Review' }, 'Moved to Review'],
    [{ status: 'AwaitingApplicant' }, 'Now awaiting applicant'],
    [{ status: 'Approved', stage: 'Closed' }, 'Approved'],
    [{ ownerId: null }, 'Reassigned to the team'],
    [{ note: 'Called the applicant' }, 'Note added'],
    [{ documentCategory: 'Floor plan' }, 'Document added'],
  ])('gives one notice for %o, delivered twice', async (change, title) => {
    const team = await createTeam();
    await control.setWebhookDelivery(team.testCase.id, 'twice');

    await changeCaseInCrm(team, change);

    expect(await listNotices(team.officer)).toMatchObject([{ title }]);
  });

  it('notifies the owner of a new case', async () => {
    const { officer, supervisor } = await createTeam();
    const { id: ownerId, teamId } = officer.user;

    const newCase = await control.createCase({
      teamId,
      ownerId,
      actorId: supervisor.user.id,
    });
    await control.waitForWebhooks(newCase.id);

    expect(await listNotices(officer)).toMatchObject([
      { title: 'Assigned to you', caseId: newCase.id },
    ]);
  });

  it('notifies again when a later change sets the same value', async () => {
    const team = await createTeam();

    for (const status of ['OnHold', 'Open', 'OnHold']) {
      await changeCaseInCrm(team, { status });
    }

    expect(await listNotices(team.officer)).toHaveLength(3);
  });

  it('gives no notice for a new due date', async () => {
    const team = await createTeam();

    await changeCaseInCrm(team, { dueAt: '2030-01-01T00:00:00Z' });

    expect(await listNotices(team.officer)).toEqual([]);
  });
});

describe('POST /crm/events', () => {
  it.each([
    ['missing', {}],
    ['empty', { 'x-webhook-secret': '' }],
    ['truncated', { 'x-webhook-secret': secret.slice(0, -1) }],
    ['incorrect', { 'x-webhook-secret': 'x'.repeat(secret.length) }],
  ])('returns 401 when the secret is %s', async (_title, headers) => {
    expect((await postEvent({ headers })).statusCode).toBe(401);
  });

  it('ignores an unknown step', async () => {
    expect((await postEvent()).statusCode).toBe(204);
  });

  it('names the field of a malformed payload', async () => {
    const response = await postEvent({ payload: { MessageName: 'Update' } });

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toContain('PrimaryEntityName');
  });

  it.each([
    [256, 204],
    [1024, 413],
  ])('answers a payload of %i KB with %i', async (sizeKb, statusCode) => {
    const payload = { ...UNKNOWN_STEP, padding: 'x'.repeat(sizeKb * 1024) };

    expect((await postEvent({ payload })).statusCode).toBe(statusCode);
  });

  it('applies the address limit only to requests without the secret', async () => {
    const { app } = await server.startInstance({ addressRequestsPerMinute: 1 });

    await postEvent({ app, headers: {} });

    expect((await postEvent({ app, headers: {} })).statusCode).toBe(429);
    expect((await postEvent({ app })).statusCode).toBe(204);
  });

  it('answers 503 during a database outage, which the CRM retries', async () => {
    const team = await createTeam();
    await interruptDatabase(server);
    server.logLines.length = 0;

    await changeCaseInCrm(team, { stage: 'Review' });

    const statusCodes = server.logLines
      .map(line => JSON.parse(line))
      .filter(entry => entry.req?.route === '/crm/events')
      .map(entry => entry.statusCode);
    expect(statusCodes).toEqual([503, 503]);
  });

  it('logs neither case content nor the secret when it fails', async () => {
    const team = await createTeam({ title: 'Confidential premises' });
    await injectTableFault(server, 'insert on notices');
    server.logLines.length = 0;

    await changeCaseInCrm(team, { stage: 'Review' });

    const log = server.logLines.join('');
    expect(log).toContain('Request failed');
    expect(log).not.toMatch(new RegExp(`Confidential|${secret}`));
  });
});
