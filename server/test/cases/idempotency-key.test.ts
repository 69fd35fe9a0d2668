import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.ts';
import { createCaseFixtures, postChange, postKeyedNote } from './fixtures.ts';

const server = await startTestServer();
const { createCase, signInWithCase } = createCaseFixtures(server);

const KEY_REUSED = { statusCode: 409, code: 'idempotency_key_reused' };

async function createUsedKey() {
  const { client, ownCase } = await signInWithCase('officer');
  const key = randomUUID();
  await postKeyedNote(client, ownCase.id, key);
  return { client, ownCase, key };
}

describe('Idempotency-Key', () => {
  it('identifies a replay whatever the letter case of the ids', async () => {
    const { client, ownCase, key } = await createUsedKey();

    const response = await postKeyedNote(
      client,
      ownCase.id.toUpperCase(),
      key.toUpperCase(),
    );

    expect(response.json().case.timeline).toMatchObject([{ id: key }]);
  });

  it('stays usable after a conflict', async () => {
    const { client, ownCase } = await signInWithCase('officer');
    const changedCase = await server.control.changeCase(ownCase.id, {
      actorId: client.user.id,
      status: 'OnHold',
    });
    const headers = { 'idempotency-key': randomUUID() };
    await postChange(client, ownCase, 'stage', { stage: 'Review' }, headers);

    const response = await postChange(
      client,
      changedCase,
      'stage',
      { stage: 'Review' },
      headers,
    );

    expect(response.json().case).toMatchObject({
      stage: 'Review',
      status: 'OnHold',
    });
  });

  it('cannot be reused for another kind of write', async () => {
    const { client, ownCase, key } = await createUsedKey();

    const response = await postChange(
      client,
      ownCase,
      'status',
      { status: 'OnHold' },
      { 'idempotency-key': key },
    );

    expect(response.json()).toMatchObject(KEY_REUSED);
  });

  it('cannot be reused on another case', async () => {
    const { client, key } = await createUsedKey();
    const otherCase = await createCase(client);

    const response = await postKeyedNote(client, otherCase.id, key);

    expect(response.json()).toMatchObject(KEY_REUSED);
  });

  it('cannot be reused by another actor', async () => {
    const { ownCase, key } = await createUsedKey();
    const manager = await server.signIn({
      role: 'manager',
      teamId: ownCase.teamId,
    });

    const response = await postKeyedNote(manager, ownCase.id, key);

    expect(response.json()).toMatchObject(KEY_REUSED);
  });

  it('cannot be reused by a user who may not read its entry', async () => {
    const { key } = await createUsedKey();
    const { client, ownCase } = await signInWithCase('officer');

    const response = await postKeyedNote(client, ownCase.id, key);

    expect(response.json()).toMatchObject(KEY_REUSED);
  });
});
