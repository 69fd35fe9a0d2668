import { describe, expect, it } from 'vitest';
import { CASES_URL, createNoteOperation, startFakeCrm } from './support.ts';

const { control, createUser } = await startFakeCrm();

const OUTAGE = { kind: 'status', statusCode: 503 };

describe('fake CRM faults', () => {
  it('affects only the given user', async () => {
    const officer = await createUser('officer');
    const colleague = await createUser('officer');

    await control.addFault({ ...OUTAGE, userId: officer.id });

    expect(await officer.getStatus()).toBe(503);
    expect(await colleague.getStatus()).toBe(200);
  });

  it('ends after count requests', async () => {
    const officer = await createUser('officer');

    await control.addFault({ ...OUTAGE, userId: officer.id, count: 1 });

    expect(await officer.getStatus()).toBe(503);
    expect(await officer.getStatus()).toBe(200);
  });

  it('clears the faults of one user', async () => {
    const officer = await createUser('officer');
    const colleague = await createUser('officer');
    await control.addFault({ ...OUTAGE, userId: officer.id });
    await control.addFault({ ...OUTAGE, userId: colleague.id });

    await control.clearFaults(officer.id);

    expect(await officer.getStatus()).toBe(200);
    expect(await colleague.getStatus()).toBe(503);
  });

  it('sends Retry-After with a 429', async () => {
    const officer = await createUser('officer');
    await control.addFault({
      kind: 'status',
      statusCode: 429,
      retryAfterSeconds: 7,
      userId: officer.id,
    });

    const response = await officer.sendRequest(CASES_URL);

    expect(response.headers.get('retry-after')).toBe('7');
  });

  it('applies a commit fault only to a batch with a change set', async () => {
    const officer = await createUser('officer');
    const { id } = await officer.createCase();

    await control.addFault({ ...OUTAGE, userId: officer.id, target: 'commit' });

    expect((await officer.sendBatch([{ url: CASES_URL }])).status).toBe(200);
    expect((await officer.sendBatch([[createNoteOperation(id)]])).status).toBe(
      503,
    );
  });

  it('commits a request whose response it drops', async () => {
    const officer = await createUser('officer');
    const { id } = await officer.createCase();
    await control.addFault({ kind: 'dropResponse', userId: officer.id });

    await expect(
      officer.sendBatch([[createNoteOperation(id)]]),
    ).rejects.toThrow('fetch failed');

    expect((await control.getCase(id)).timeline).toHaveLength(1);
  });

  it('rejects a delay without delayMs', async () => {
    await expect(control.addFault({ kind: 'delay' })).rejects.toThrow(
      'returned 400',
    );
  });
});

describe('fake CRM request count', () => {
  it('counts a batch as one round trip', async () => {
    const officer = await createUser('officer');

    await officer.sendBatch([{ url: CASES_URL }, { url: CASES_URL }]);

    expect(await control.getRequestCount(officer.id)).toBe(1);
  });
});
