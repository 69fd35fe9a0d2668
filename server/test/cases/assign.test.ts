import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.ts';
import { createCaseFixtures, postChange } from './fixtures.ts';

const server = await startTestServer();
const { createColleague, signInWithCase } = createCaseFixtures(server);

describe('POST /cases/:id/assign', () => {
  it.each(['coordinator', 'manager'])(
    'lets a %s assign an unassigned case',
    async role => {
      const { client, ownCase } = await signInWithCase(role, { ownerId: null });
      const { id: ownerId } = await createColleague(
        client,
        'officer',
        'Priya Nair',
      );

      const response = await postChange(client, ownCase, 'assign', { ownerId });

      expect(response.json().case).toMatchObject({
        ownerId,
        ownerName: 'Priya Nair',
        timeline: [{ kind: 'assign', oldValue: null, newValue: 'Priya Nair' }],
      });
    },
  );

  it('records the previous owner of a reassigned case', async () => {
    const { client, ownCase } = await signInWithCase('coordinator');
    const { id: ownerId } = await createColleague(client);

    const response = await postChange(client, ownCase, 'assign', { ownerId });

    const { existingEntry } = await server.app.crm.getWriteContext(
      await server.getCrmAccessToken(client),
      {
        caseId: ownCase.id,
        entryId: response.json().entryId,
      },
    );
    expect(existingEntry).toMatchObject({
      oldValue: client.user.displayName,
      previousOwnerId: client.user.id,
      ownerId,
    });
  });

  it('returns no case if the assignment ends the read access of the caller', async () => {
    const { client, ownCase } = await signInWithCase('coordinator');
    const { id: ownerId } = await createColleague(client);
    await server.control.setRole(client.user.id, 'officer');

    const response = await postChange(client, ownCase, 'assign', { ownerId });

    expect(response.json()).toEqual({
      entryId: expect.any(String),
      case: null,
    });
  });

  it('refuses an officer', async () => {
    const { client, ownCase } = await signInWithCase('officer');
    const { id: ownerId } = await createColleague(client);

    const response = await postChange(client, ownCase, 'assign', { ownerId });

    expect(response.json()).toMatchObject({
      statusCode: 403,
      code: 'role_not_allowed',
    });
  });

  it.each([
    [
      'is in another team',
      () => server.control.createUser({ role: 'officer' }),
      "case's team",
    ],
    ['does not exist', () => ({ id: randomUUID() }), "case's team"],
    [
      'has no licensing role',
      client => createColleague(client, null),
      'no licensing role',
    ],
    [
      'already owns the case',
      client => ({ id: client.user.id.toUpperCase() }),
      'already owns',
    ],
  ])(
    'refuses an owner who %s',
    async (_description, getAssignee, expectedReason) => {
      const { client, ownCase } = await signInWithCase('coordinator');
      const { id: ownerId } = await getAssignee(client);

      const response = await postChange(client, ownCase, 'assign', { ownerId });

      expect(response.json()).toEqual({
        statusCode: 422,
        code: 'owner_not_allowed',
        message: expect.stringContaining(expectedReason),
      });
    },
  );
});
