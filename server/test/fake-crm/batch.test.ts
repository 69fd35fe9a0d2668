import { describe, expect, it } from 'vitest';
import {
  CASES_URL,
  createNoteOperation,
  createUpdateOperation,
  serializeBatch,
  startFakeCrm,
} from './support.ts';

const { control, createUser } = await startFakeCrm();
const officer = await createUser('officer');

describe('fake CRM ETags', () => {
  it('changes the ETag when the case is updated', async () => {
    const original = await officer.createCase();

    await officer.sendBatch([[createUpdateOperation(original)]]);

    const updated = await control.getCase(original.id);
    expect(updated.stage).toBe('Review');
    expect(updated.rowVersion).not.toBe(original.rowVersion);
  });

  it('keeps the ETag when a child row is created', async () => {
    const { id, rowVersion } = await officer.createCase();

    await officer.sendBatch([[createNoteOperation(id)]]);

    expect(await control.getCase(id)).toMatchObject({
      rowVersion,
      timeline: [{ actorId: officer.id }],
    });
  });
});

describe('fake CRM batches', () => {
  it('rolls back the entry when the update is stale', async () => {
    const original = await officer.createCase();
    const expected = await control.changeCase(original.id, {
      actorId: officer.id,
      status: 'OnHold',
    });

    const response = await officer.sendBatch([
      [createNoteOperation(original.id), createUpdateOperation(original)],
    ]);

    expect(response.status).toBe(412);
    expect(await response.text()).toContain('0x80060882');
    expect(await control.getCase(original.id)).toEqual(expected);
  });

  it('rolls back the update when the entry is a duplicate', async () => {
    const original = await officer.createCase({ notes: ['Visited'] });

    const response = await officer.sendBatch([
      [
        createUpdateOperation(original),
        createNoteOperation(original.id, original.timeline[0].id),
      ],
    ]);

    expect(response.status).toBe(412);
    expect(await response.text()).toContain('0x80040237');
    expect(await control.getCase(original.id)).toEqual(original);
  });

  it('stops at a failing GET and keeps the change set before it', async () => {
    const { id } = await officer.createCase();

    const response = await officer.sendBatch([
      [createNoteOperation(id)],
      { url: 'unknown_rows' },
      { url: CASES_URL },
    ]);

    expect(response.status).toBe(404);
    expect((await response.text()).match(/HTTP\/1\.1 \d+/g)).toEqual([
      'HTTP/1.1 204',
      'HTTP/1.1 404',
    ]);
    expect((await control.getCase(id)).timeline).toHaveLength(1);
  });

  it('succeeds and executes nothing when the boundary does not match', async () => {
    const { id } = await officer.createCase();
    const body = serializeBatch([[createNoteOperation(id)]], 'mismatched');

    const response = await officer.sendRequest('$batch', body);

    expect(response.status).toBe(200);
    expect((await control.getCase(id)).timeline).toEqual([]);
  });

  it('refuses a new owner who has no role', async () => {
    const owner = await createUser(null, officer.teamId);
    const operation = createUpdateOperation(await officer.createCase(), {
      'ownerid@odata.bind': `/systemusers(${owner.id})`,
    });

    const response = await officer.sendBatch([[operation]]);

    expect(response.status).toBe(403);
    expect(await response.text()).toContain('0x80040299');
  });

  it.each([
    [
      'LF line endings',
      serializeBatch([{ url: CASES_URL }]).replaceAll('\r', ''),
    ],
    ['a GET in a change set', serializeBatch([[{ url: CASES_URL }]])],
  ])('returns 400 for %s', async (_description, body) => {
    expect((await officer.sendRequest('$batch', body)).status).toBe(400);
  });

  it.each([
    { plc_stage: 'Review' },
    { plc_stage: 7 },
    { plc_unknown: 1 },
    { createdon: '2027-01-01T00:00:00Z' },
  ])('returns 400 for the update %j', async body => {
    const operation = createUpdateOperation(await officer.createCase(), body);

    expect((await officer.sendBatch([[operation]])).status).toBe(400);
  });
});
