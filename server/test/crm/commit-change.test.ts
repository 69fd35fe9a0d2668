import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildEntry, startFakeCrm } from './fake-crm-harness.ts';

const { crm, control, createOwnedCase } = await startFakeCrm();

/** Creates an officer's case and a change that applies `update` to its current version. */
async function prepareUpdate(update: object) {
  const officer = await control.createUser({ role: 'officer' });
  const { id: caseId, rowVersion } = await createOwnedCase(officer);
  const change = {
    entry: buildEntry({ caseId, kind: 'status' }),
    update: { baseRowVersion: rowVersion, ...update },
  };
  return { officer, caseId, change };
}

describe('commitChange', () => {
  it('updates the case and adds the entry', async () => {
    const update = {
      stage: 'Closed',
      status: 'Approved',
      closedAt: '2026-05-01T09:00:00Z',
    };
    const { officer, change } = await prepareUpdate(update);

    expect(await crm.commitChange(officer.id, change)).toMatchObject({
      outcome: 'committed',
      case: {
        ...update,
        timeline: [
          { id: change.entry.id, kind: 'status', actorId: officer.id },
        ],
      },
    });
  });

  it("creates a document with the entry's id", async () => {
    const officer = await control.createUser({ role: 'officer' });
    const { id: caseId } = await createOwnedCase(officer);
    const entry = buildEntry({ caseId, kind: 'upload' });
    const document = {
      fileName: 'رخصة فندق 1.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 1024,
      category: 'Trade licence',
      sha256: 'a'.repeat(64),
    };

    await crm.commitChange(officer.id, { entry, document });

    expect(await crm.getDocument(officer.id, entry.id)).toMatchObject({
      ...document,
      caseId,
      uploadedBy: officer.id,
    });
  });

  it('reports a repeated update as a duplicate, although its version is stale', async () => {
    const { officer, change } = await prepareUpdate({ status: 'OnHold' });
    await crm.commitChange(officer.id, change);

    expect(await crm.commitChange(officer.id, change)).toEqual({
      outcome: 'duplicate',
    });
  });

  it('leaves one entry when the response is lost and the write is repeated', async () => {
    const { officer, caseId, change } = await prepareUpdate({
      status: 'OnHold',
    });
    await control.addFault({
      kind: 'dropResponse',
      userId: officer.id,
      count: 1,
    });
    await expect(crm.commitChange(officer.id, change)).rejects.toMatchObject({
      code: 'upstream_failed',
    });

    await crm.commitChange(officer.id, change);

    expect((await control.getCase(caseId)).timeline).toHaveLength(1);
  });

  it('rejects a stale version and changes nothing', async () => {
    const { officer, caseId, change } = await prepareUpdate({
      status: 'OnHold',
    });
    const changedCase = await control.changeCase(caseId, {
      actorId: officer.id,
      stage: 'Review',
    });

    await expect(crm.commitChange(officer.id, change)).rejects.toMatchObject({
      code: 'stale_row_version',
    });
    expect(await control.getCase(caseId)).toEqual(changedCase);
  });

  it.each(['*', 'W/"1"\r\nPrefer: return=representation'])(
    'rejects baseRowVersion %j',
    async baseRowVersion => {
      const { officer, change } = await prepareUpdate({
        status: 'OnHold',
        baseRowVersion,
      });

      await expect(crm.commitChange(officer.id, change)).rejects.toMatchObject({
        code: 'invalid_request',
      });
    },
  );

  it('returns no case when an assignment ends read access', async () => {
    const colleague = await control.createUser({ role: 'officer' });
    const { officer, caseId, change } = await prepareUpdate({
      ownerId: colleague.id,
    });

    expect(await crm.commitChange(officer.id, change)).toEqual({
      outcome: 'committed',
      case: null,
    });
    expect((await control.getCase(caseId)).ownerId).toBe(colleague.id);
  });

  it('rejects an owner who cannot read cases', async () => {
    const colleague = await control.createUser({ role: null });
    const { officer, change } = await prepareUpdate({ ownerId: colleague.id });

    await expect(crm.commitChange(officer.id, change)).rejects.toMatchObject({
      code: 'owner_not_allowed',
    });
  });

  it('rejects a missing case as not found', async () => {
    const officer = await control.createUser({ role: 'officer' });

    await expect(
      crm.commitChange(officer.id, { entry: buildEntry() }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  it('rejects an unreadable case exactly as it does a missing one', async () => {
    const officer = await control.createUser({ role: 'officer' });
    const { id: caseId } = await control.createCase({ teamId: officer.teamId });
    const missingCaseError = await crm
      .commitChange(officer.id, { entry: buildEntry() })
      .catch(error => error);

    await expect(
      crm.commitChange(officer.id, { entry: buildEntry({ caseId }) }),
    ).rejects.toEqual(missingCaseError);
  });

  it('records each of two concurrent writes under its own user', async () => {
    const officer = await control.createUser({ role: 'officer' });
    const manager = await control.createUser({
      role: 'manager',
      teamId: officer.teamId,
    });
    const { id: caseId } = await createOwnedCase(officer);

    await Promise.all(
      [officer, manager].map(user =>
        crm.commitChange(user.id, {
          entry: buildEntry({ caseId, text: user.role }),
        }),
      ),
    );

    const { timeline } = await control.getCase(caseId);
    expect(
      Object.fromEntries(timeline.map(entry => [entry.text, entry.actorId])),
    ).toEqual({
      officer: officer.id,
      manager: manager.id,
    });
  });

  it('stores and returns any note text unchanged', async () => {
    const officer = await control.createUser({ role: 'officer' });
    const unit = fc.oneof(
      fc.constantFrom(
        ...[
          '\r\n',
          '\r\n\r\n',
          '--batchresponse_1',
          '--changeset_1--',
          'HTTP/1.1 412 Failed',
        ],
        ...[
          'Content-ID: 1',
          '$1',
          '"',
          '\\',
          ' ',
          '\ufeff',
          '\u2028',
          '👩🏽‍🚒',
          'تمت المعاينة',
        ],
      ),
      fc.string({ unit: 'binary', maxLength: 5 }),
    );

    await fc.assert(
      fc.asyncProperty(
        fc.array(unit, { maxLength: 60, size: 'max' }),
        async units => {
          const text = units.join('');
          const { id: caseId } = await createOwnedCase(officer);

          const result = await crm.commitChange(officer.id, {
            entry: buildEntry({ caseId, text }),
          });

          expect(result.case.timeline).toMatchObject([{ text }]);
        },
      ),
      { seed: 2000, numRuns: 200 },
    );
  });
});
