import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { CASES_URL, startFakeCrm } from './support.ts';

const teamId = randomUUID();
const { createUser } = await startFakeCrm(
  Array.from({ length: 50_001 }, (_, index) => ({
    id: randomUUID(),
    title: `Case ${index}`,
    teamId,
    timeline: [],
    documents: [],
  })),
);
const manager = await createUser('manager', teamId);

function createCountUrl(filter) {
  return `plc_cases?$apply=filter(${filter})/aggregate($count as count)`;
}

describe('fake CRM limits', () => {
  it('returns at most 5,000 rows', async () => {
    expect(await manager.listRows(CASES_URL)).toHaveLength(5000);
  });

  it('aggregates 50,000 rows', async () => {
    const rows = await manager.listRows(
      createCountUrl("plc_title ne 'Case 0'"),
    );

    expect(rows).toEqual([{ count: 50_000 }]);
  });

  it('refuses to aggregate more than 50,000 rows', async () => {
    const response = await manager.sendRequest(
      createCountUrl('plc_title ne null'),
    );

    expect(response.status).toBe(400);
    expect((await response.json()).error.code).toBe('0x8004E023');
  });
});
