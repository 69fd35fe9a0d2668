import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.ts';
import { createCaseFixtures } from './fixtures.ts';

const server = await startTestServer();
const { signInWithCase } = createCaseFixtures(server);

describe('GET /cases/:id', () => {
  it('returns the case with its documents and its timeline, newest first', async () => {
    const { client, ownCase } = await signInWithCase('officer', {
      documentCategories: ['Trade licence'],
    });
    await client.post(`/cases/${ownCase.id}/notes`, { text: 'first' });
    await client.post(`/cases/${ownCase.id}/notes`, { text: 'second' });

    const response = await client.get(`/cases/${ownCase.id}`);

    expect(response.json()).toMatchObject({
      reference: ownCase.reference,
      ownerName: client.user.displayName,
      timeline: [{ text: 'second' }, { text: 'first' }],
      documents: [{ category: 'Trade licence' }],
    });
  });

  it("lets a manager read an officer's case", async () => {
    const { ownCase } = await signInWithCase('officer');
    const manager = await server.signIn({
      role: 'manager',
      teamId: ownCase.teamId,
    });

    const response = await manager.get(`/cases/${ownCase.id}`);

    expect(response.json().id).toBe(ownCase.id);
  });

  it("hides a colleague's case from an officer", async () => {
    const { ownCase } = await signInWithCase('officer');
    const colleague = await server.signIn({
      role: 'officer',
      teamId: ownCase.teamId,
    });

    const response = await colleague.get(`/cases/${ownCase.id}`);

    expect(response.statusCode).toBe(404);
  });

  it("answers another team's case exactly like a missing one", async () => {
    const { ownCase } = await signInWithCase('officer');
    const otherManager = await server.signIn('manager');

    const hiddenResponse = await otherManager.get(`/cases/${ownCase.id}`);
    const missingResponse = await otherManager.get(`/cases/${randomUUID()}`);

    expect(hiddenResponse.statusCode).toBe(404);
    expect(hiddenResponse.body).toBe(missingResponse.body);
  });
});
