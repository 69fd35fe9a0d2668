import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { postChange, postKeyedNote } from '../cases/fixtures.ts';
import { postUpload } from '../documents/fixtures.ts';
import { injectTableFault } from '../support/database-outage.ts';
import { startTestServer } from '../support/test-server.ts';
import { createNoticeFixtures, listNotices } from './fixtures.ts';

const server = await startTestServer();
const { control } = server;
const { createTeam } = createNoticeFixtures(server);

async function createWrite(kind, { supervisor, testCase }) {
  const key = randomUUID();
  const headers = { 'idempotency-key': key };
  const colleague = await control.createUser({
    role: 'officer',
    teamId: testCase.teamId,
    displayName: 'Priya Nair',
  });
  const bodies = {
    stage: { stage: 'Review' },
    status: { status: 'OnHold' },
    assign: { ownerId: colleague.id },
  };
  switch (kind) {
    case 'note':
      return () => postKeyedNote(supervisor, testCase.id, key);
    case 'upload':
      return () => postUpload(supervisor, testCase.id, {}, headers);
    default:
      return () =>
        postChange(supervisor, testCase, kind, bodies[kind], headers);
  }
}

describe.each([
  ['note', 'noteAdded', 'Note added', null],
  ['upload', 'documentAdded', 'Document added', null],
  ['stage', 'stageChanged', 'Moved to Review', 'Review'],
  ['status', 'statusChanged', 'Now on hold', 'OnHold'],
  ['assign', 'assigned', 'Reassigned to Priya Nair', null],
])('a write of kind %s', (kind, event, title, newValue) => {
  it('notifies the owner without a webhook', async () => {
    const team = await createTeam();
    await control.setWebhookDelivery(team.testCase.id, 'never');
    const sendWrite = await createWrite(kind, team);

    await sendWrite();

    expect(await listNotices(team.officer)).toEqual([
      {
        id: expect.any(String),
        userId: team.officer.user.id,
        caseId: team.testCase.id,
        event,
        title,
        body: expect.stringMatching(
          `^Omar Haddad .*${team.testCase.reference}`,
        ),
        newValue,
        createdAt: expect.any(String),
        readAt: null,
      },
    ]);
  });

  it('notifies once despite concurrent sends, a replay and a doubled webhook', async () => {
    const team = await createTeam();
    await control.setWebhookDelivery(team.testCase.id, 'twice');
    const sendWrite = await createWrite(kind, team);

    await Promise.all([sendWrite(), sendWrite()]);
    await sendWrite();
    await control.waitForWebhooks(team.testCase.id);

    expect(await listNotices(team.officer)).toMatchObject([{ event, title }]);
  });

  it('notifies once when the webhook precedes the replay of a lost commit', async () => {
    const team = await createTeam();
    await control.addFault({
      kind: 'dropResponse',
      target: 'commit',
      userId: team.supervisor.user.id,
      count: 1,
    });
    const sendWrite = await createWrite(kind, team);
    await sendWrite();
    await control.waitForWebhooks(team.testCase.id);
    const webhookNotices = await listNotices(team.officer);

    await sendWrite();

    expect(webhookNotices).toMatchObject([{ event, title, newValue }]);
    expect(await listNotices(team.officer)).toEqual(webhookNotices);
  });
});

it('notifies the new owner of an assignment', async () => {
  const { officer, supervisor, testCase } = await createTeam({ ownerId: null });

  await postChange(supervisor, testCase, 'assign', {
    ownerId: officer.user.id,
  });

  expect(await listNotices(officer)).toMatchObject([
    { title: 'Assigned to you' },
  ]);
});

it('notifies once when the ids of a write are in upper case', async () => {
  const { officer, supervisor, testCase } = await createTeam({ ownerId: null });

  await postChange(
    supervisor,
    { ...testCase, id: testCase.id.toUpperCase() },
    'assign',
    { ownerId: officer.user.id.toUpperCase() },
    { 'idempotency-key': randomUUID().toUpperCase() },
  );
  await control.waitForWebhooks(testCase.id);

  expect(await listNotices(officer)).toMatchObject([{ caseId: testCase.id }]);
});

it('does not notify the actor', async () => {
  const { officer, testCase } = await createTeam();

  await postKeyedNote(officer, testCase.id, randomUUID());
  await control.waitForWebhooks(testCase.id);

  expect(await listNotices(officer)).toEqual([]);
});

it.each(['Approved', 'Rejected'])(
  'gives one notice for the decision %s',
  async status => {
    const { officer, supervisor, testCase } = await createTeam(
      { stage: 'Decision' },
      'manager',
    );

    await postChange(supervisor, testCase, 'status', { status });
    await control.waitForWebhooks(testCase.id);

    expect(await listNotices(officer)).toMatchObject([
      { event: 'statusChanged', newValue: status },
    ]);
  },
);

it('gives no notice for a rejected write', async () => {
  const { officer, supervisor, testCase } = await createTeam();

  const response = await postChange(supervisor, testCase, 'stage', {
    stage: 'Decision',
  });

  expect(response.statusCode).toBe(422);
  expect(await listNotices(officer)).toEqual([]);
});

it('answers 503 when the notice cannot be stored, and the retry repairs it', async () => {
  const team = await createTeam();
  await control.setWebhookDelivery(team.testCase.id, 'never');
  const sendWrite = await createWrite('note', team);
  const clearFault = await injectTableFault(server, 'insert on notices');

  const failure = await sendWrite();
  await clearFault();
  const retry = await sendWrite();

  expect(failure.statusCode).toBe(503);
  expect(retry.json().case.timeline).toHaveLength(1);
  expect(await listNotices(team.officer)).toHaveLength(1);
});
