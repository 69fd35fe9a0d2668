import { describe, expect, it } from 'vitest';
import { STAGE_CHOICES } from '../../src/crm/mapping.ts';
import { CASES_URL, startFakeCrm } from './support.ts';

const { createUser } = await startFakeCrm();

describe('fake CRM queries', () => {
  it('sorts nulls first and returns the top rows', async () => {
    const officer = await createUser('officer');
    for (const day of [5, 9, 2, 8, null, 7, 6, 1, 4]) {
      await officer.createCase({ dueAt: day && `2027-03-0${day}T00:00:00Z` });
    }

    const rows = await officer.listRows(
      'plc_cases?$select=plc_dueon&$orderby=plc_dueon asc&$top=3',
    );

    expect(rows.map(row => row.plc_dueon)).toEqual([
      null,
      '2027-03-01T00:00:00Z',
      '2027-03-02T00:00:00Z',
    ]);
  });

  it('stores timestamps in whole seconds', async () => {
    const officer = await createUser('officer');
    await officer.createCase({ dueAt: '2027-03-01T10:20:30.999Z' });

    const [row] = await officer.listRows('plc_cases?$select=plc_dueon');

    expect(row.plc_dueon).toBe('2027-03-01T10:20:30Z');
  });

  it.each([
    ["O''NEIL", 1],
    ['o%inn', 1],
    ['n_il', 1],
    ['n[_]il', 0],
    ['100[%]', 1],
    ['[[]annex]', 1],
    ["o[''’]neil", 1],
    ['n.il', 0],
    ['[annex', 0],
  ])(
    'matches contains(%s) against %i rows as SQL LIKE does',
    async (pattern, expectedCount) => {
      const officer = await createUser('officer');
      await officer.createCase({ title: "O'Neil 100% Inn [annex]" });

      const rows = await officer.listRows(
        `${CASES_URL}&$filter=contains(plc_title,'${pattern}')`,
      );

      expect(rows).toHaveLength(expectedCount);
    },
  );

  it('gives "and" precedence over "or"', async () => {
    const officer = await createUser('officer');
    await officer.createCase({ title: 'A' });

    const rows = await officer.listRows(
      `${CASES_URL}&$filter=plc_title eq 'B' and plc_title eq 'C' or plc_title eq 'A'`,
    );

    expect(rows).toHaveLength(1);
  });

  it('aggregates only readable rows', async () => {
    const officer = await createUser('officer');
    await officer.createCase();
    await officer.createCase();
    await officer.createCase({ ownerId: null });

    const rows = await officer.listRows(
      `plc_cases?$apply=filter(_plc_team_value eq ${officer.teamId})/groupby((plc_stage),aggregate($count as count))`,
    );

    expect(rows).toEqual([{ plc_stage: STAGE_CHOICES.Intake, count: 2 }]);
  });

  it.each([
    '$skip=1',
    '$search=hotel',
    '$count=true',
    '$top=5001',
    '$orderby=plc_unknown asc',
    '$filter=plc_unknown eq 1',
    "$filter=plc_stage eq 'Intake'",
    '$filter=plc_stage in (1,2)',
    "$filter=not contains(plc_title,'a')",
    "$filter=contains(plc_title,'O'Neil')",
    '$expand=plc_case_documents($select=plc_unknown)',
    '$expand=plc_case_documents($expand=plc_case($select=plc_title))',
  ])('returns 400 for %s', async option => {
    const officer = await createUser('officer');

    expect(await officer.getStatus(`${CASES_URL}&${option}`)).toBe(400);
  });
});
