import { json } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { buildEntry, startFakeCrm } from './fake-crm-harness.ts';
import { startHttpServer } from './mock-crm.ts';

const { crm, control, fakeCrm, createOwnedCase } = await startFakeCrm();

/** Creates an officer's case and a coordinator, and records the webhooks that follow. */
async function prepareCase() {
  const bodies = [];
  const url = await startHttpServer(async (request, response) => {
    bodies.push(await json(request));
    response.end();
  });
  fakeCrm.setWebhookTarget({ url, secret: 'secret' });
  const officer = await control.createUser({ role: 'officer' });
  const coordinator = await control.createUser({
    role: 'coordinator',
    teamId: officer.teamId,
  });
  const ownedCase = await createOwnedCase(officer);

  function changeInOffice(change: object) {
    return control.changeCase(ownedCase.id, {
      actorId: coordinator.id,
      ...change,
    });
  }

  async function getEvents(caseId = ownedCase.id) {
    await control.waitForWebhooks(caseId);
    return bodies.flatMap(crm.parseEvent);
  }

  return { officer, coordinator, ownedCase, changeInOffice, getEvents };
}

describe('a change made in the CRM', () => {
  it.each([
    [
      { stage: 'Review' },
      { kind: 'stageChanged', oldValue: 'Intake', newValue: 'Review' },
    ],
    [
      { status: 'OnHold' },
      { kind: 'statusChanged', oldValue: 'Open', newValue: 'OnHold' },
    ],
    [{ note: 'Phoned the applicant.' }, { kind: 'noteAdded' }],
    [
      { documentCategory: 'Floor plan' },
      { kind: 'documentAdded', category: 'Floor plan' },
    ],
  ])('yields one event for %j', async (change, expectedChange) => {
    const { officer, coordinator, ownedCase, changeInOffice, getEvents } =
      await prepareCase();

    await changeInOffice(change);

    expect(await getEvents()).toMatchObject([
      {
        ...expectedChange,
        caseId: ownedCase.id,
        caseReference: ownedCase.reference,
        caseTitle: ownedCase.title,
        ownerId: officer.id,
        actorId: coordinator.id,
      },
    ]);
  });

  it('names both owners of a reassignment', async () => {
    const { officer, coordinator, changeInOffice, getEvents } =
      await prepareCase();

    await changeInOffice({ ownerId: coordinator.id });

    expect(await getEvents()).toMatchObject([
      {
        kind: 'assigned',
        previousOwnerId: officer.id,
        ownerId: coordinator.id,
      },
    ]);
  });

  it('has no owner when the case returns to its team', async () => {
    const { officer, changeInOffice, getEvents } = await prepareCase();

    await changeInOffice({ ownerId: null });

    expect(await getEvents()).toMatchObject([
      {
        kind: 'assigned',
        previousOwnerId: officer.id,
        ownerId: null,
        ownerName: null,
      },
    ]);
  });

  it('yields no event when owner, stage and status keep their values', async () => {
    const { officer, changeInOffice, getEvents } = await prepareCase();

    await changeInOffice({
      ownerId: officer.id,
      stage: 'Intake',
      status: 'Open',
      dueAt: '2030-01-01T00:00:00Z',
    });

    expect(await getEvents()).toEqual([]);
  });

  it('yields an assignment for a new case that a user owns', async () => {
    const { officer, coordinator, getEvents } = await prepareCase();

    const { id } = await createOwnedCase(officer, { actorId: coordinator.id });

    expect(await getEvents(id)).toMatchObject([
      {
        kind: 'assigned',
        caseId: id,
        previousOwnerId: null,
        ownerId: officer.id,
      },
    ]);
  });

  it('yields no event for a new unassigned case', async () => {
    const { coordinator, getEvents } = await prepareCase();

    const { id } = await control.createCase({
      teamId: coordinator.teamId,
      actorId: coordinator.id,
    });

    expect(await getEvents(id)).toEqual([]);
  });

  it('yields the same event when it is delivered twice', async () => {
    const { ownedCase, changeInOffice, getEvents } = await prepareCase();
    await control.setWebhookDelivery(ownedCase.id, 'twice');

    await changeInOffice({ stage: 'Review' });

    const events = await getEvents();
    expect(events).toEqual([events[0], events[0]]);
  });
});

describe('a change made through commitChange', () => {
  const document = {
    fileName: 'Plan.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 1,
    category: 'Floor plan',
    sha256: 'a'.repeat(64),
  };

  it.each([
    ['note', () => ({})],
    ['upload', () => ({ document })],
    [
      'stage',
      ({ rowVersion }) => ({
        update: { baseRowVersion: rowVersion, stage: 'Review' },
      }),
    ],
  ])(
    "of kind %s yields one event with the entry's id as source id",
    async (kind, buildChange) => {
      const { coordinator, ownedCase, getEvents } = await prepareCase();
      const entry = buildEntry({ caseId: ownedCase.id, kind });

      await crm.commitChange(coordinator.id, {
        entry,
        ...buildChange(ownedCase),
      });

      expect(await getEvents()).toMatchObject([{ sourceId: entry.id }]);
    },
  );

  it('does not share its source id with a later change in the CRM', async () => {
    const { coordinator, ownedCase, changeInOffice, getEvents } =
      await prepareCase();
    await crm.commitChange(coordinator.id, {
      entry: buildEntry({ caseId: ownedCase.id, kind: 'stage' }),
      update: { baseRowVersion: ownedCase.rowVersion, stage: 'Review' },
    });

    await changeInOffice({ stage: 'Intake' });

    const events = await getEvents();
    expect(new Set(events.map(event => event.sourceId)).size).toBe(2);
  });
});
