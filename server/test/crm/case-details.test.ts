import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getIds, startFakeCrm } from './fake-crm-harness.ts';

const { crm, control, createOwnedCase } = await startFakeCrm();

describe('getCase', () => {
  it('returns the case with its timeline and documents', async () => {
    const officer = await control.createUser({ role: 'officer' });
    const created = await createOwnedCase(officer, {
      notes: ['Visited the site.'],
      documentCategories: ['Trade licence', 'Floor plan'],
    });

    expect(await crm.getCase(officer.id, created.id)).toEqual(created);
  });

  it('orders entries of the same second newest first', async () => {
    const officer = await control.createUser({ role: 'officer' });
    const notes = Array.from({ length: 12 }, (_, index) => `Note ${index}`);
    const { id } = await createOwnedCase(officer, { notes });

    const { timeline } = await crm.getCase(officer.id, id);

    expect(timeline.map(entry => entry.text)).toEqual(notes.toReversed());
  });

  it('returns null for a missing case', async () => {
    const officer = await control.createUser({ role: 'officer' });

    expect(await crm.getCase(officer.id, randomUUID())).toBeNull();
  });

  it('returns null for an unreadable case', async () => {
    const officer = await control.createUser({ role: 'officer' });
    const { id } = await control.createCase({ teamId: officer.teamId });

    expect(await crm.getCase(officer.id, id)).toBeNull();
  });
});

describe('listCaseload', () => {
  it('returns cases in full', async () => {
    const officer = await control.createUser({ role: 'officer' });
    const created = await createOwnedCase(officer, {
      notes: ['Visited the site.'],
      documentCategories: ['Other'],
    });

    expect(await crm.listCaseload(officer.id, { ownerId: officer.id })).toEqual(
      { items: [created], nextCursor: null },
    );
  });

  it("lists only the owner's open cases", async () => {
    const coordinator = await control.createUser({ role: 'coordinator' });
    const open = await createOwnedCase(coordinator);
    await createOwnedCase(coordinator, { stage: 'Closed' });
    await control.createCase({ teamId: coordinator.teamId });

    const { items } = await crm.listCaseload(coordinator.id, {
      ownerId: coordinator.id,
    });

    expect(getIds(items)).toEqual([open.id]);
  });
});

describe('getDocument', () => {
  it('returns the document with its hash', async () => {
    const officer = await control.createUser({ role: 'officer' });
    const { documents } = await createOwnedCase(officer, {
      documentCategories: ['Other'],
    });

    expect(await crm.getDocument(officer.id, documents[0].id)).toEqual({
      ...documents[0],
      sha256: expect.stringMatching(/^[0-9a-f]{64}$/),
    });
  });

  it('returns null for an unreadable document', async () => {
    const officer = await control.createUser({ role: 'officer' });
    const { documents } = await control.createCase({
      teamId: officer.teamId,
      documentCategories: ['Other'],
    });

    expect(await crm.getDocument(officer.id, documents[0].id)).toBeNull();
  });
});

describe('listStageRules', () => {
  it('returns the rule of each stage', async () => {
    const officer = await control.createUser({ role: 'officer' });

    const rules = await crm.listStageRules(officer.id);

    expect(rules).toMatchObject([
      {
        stage: 'Intake',
        nextStages: ['Review', 'Closed'],
        uploadsAllowed: true,
        requiredCategories: ['Trade licence'],
        optionalCategories: [
          'Site photo',
          'Floor plan',
          'Correspondence',
          'Other',
        ],
        rolesAllowed: ['officer', 'coordinator'],
      },
      { stage: 'Review' },
      { stage: 'Inspection' },
      { stage: 'Decision', uploadsAllowed: false },
      {
        stage: 'Closed',
        nextStages: [],
        requiredCategories: [],
        rolesAllowed: [],
      },
    ]);
  });
});
