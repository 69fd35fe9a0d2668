import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildEntry, startFakeCrm } from './fake-crm-harness.ts';
import {
  buildBatchResponse,
  buildRowsResponse,
  startMockCrm,
} from './mock-crm.ts';

const { crm, control, createOwnedCase } = await startFakeCrm();

function buildContextQuery(fields = {}) {
  return { caseId: randomUUID(), entryId: randomUUID(), ...fields };
}

describe('getWriteContext', () => {
  it('returns the case and the rules for a new write', async () => {
    const officer = await control.createUser({ role: 'officer' });
    const created = await createOwnedCase(officer);

    expect(
      await crm.getWriteContext(
        officer.id,
        buildContextQuery({ caseId: created.id }),
      ),
    ).toEqual({
      case: created,
      rules: await crm.listStageRules(officer.id),
      assignee: null,
      existingEntry: null,
    });
  });

  it('returns no case when it is unreadable', async () => {
    const officer = await control.createUser({ role: 'officer' });
    const { id } = await control.createCase({ teamId: officer.teamId });

    const context = await crm.getWriteContext(
      officer.id,
      buildContextQuery({ caseId: id }),
    );

    expect(context.case).toBeNull();
  });

  it('returns the entry of a committed write', async () => {
    const officer = await control.createUser({ role: 'officer' });
    const { id: caseId } = await createOwnedCase(officer);
    const entry = buildEntry({
      caseId,
      kind: 'assign',
      oldValue: 'Amal',
      newValue: 'Zara',
      previousOwnerId: officer.id,
      ownerId: randomUUID(),
      capturedAt: '2026-05-01T09:00:00Z',
    });
    await crm.commitChange(officer.id, { entry });

    const { existingEntry } = await crm.getWriteContext(officer.id, {
      caseId,
      entryId: entry.id,
    });

    expect(existingEntry).toMatchObject({
      ...entry,
      actorId: officer.id,
      actorName: officer.displayName,
    });
  });

  it("returns the assignee's role and teams", async () => {
    const coordinator = await control.createUser({ role: 'coordinator' });
    const { id, displayName, teamId } = await control.createUser({
      role: 'officer',
    });

    const { assignee } = await crm.getWriteContext(
      coordinator.id,
      buildContextQuery({ assigneeId: id }),
    );

    expect(assignee).toMatchObject({
      id,
      displayName,
      role: 'officer',
      teamIds: expect.arrayContaining([teamId]),
    });
  });

  it('returns no assignee for an unknown user', async () => {
    const coordinator = await control.createUser({ role: 'coordinator' });

    const { assignee } = await crm.getWriteContext(
      coordinator.id,
      buildContextQuery({ assigneeId: randomUUID() }),
    );

    expect(assignee).toBeNull();
  });

  it('reads the entry last', async () => {
    const mock = await startMockCrm(
      buildBatchResponse(...Array(5).fill(buildRowsResponse())),
    );

    await mock.crm.getWriteContext(
      'token',
      buildContextQuery({ assigneeId: randomUUID() }),
    );

    expect(mock.requests[0].body.match(/^GET [^?]+/gm).at(-1)).toBe(
      'GET /api/data/v9.2/plc_timelineentries',
    );
  });
});
