import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildCaseRow,
  buildEntryRow,
  buildRowsResponse,
  startMockCrm,
} from './mock-crm.ts';

async function getCase(columns: object) {
  const { crm } = await startMockCrm(buildRowsResponse(buildCaseRow(columns)));
  return crm.getCase('token', randomUUID());
}

async function listStageRules(...rows: object[]) {
  const { crm } = await startMockCrm(buildRowsResponse(...rows));
  return crm.listStageRules('token');
}

describe('a case row', () => {
  it('may have null or absent optional columns', async () => {
    expect(await getCase({ plc_title: null, plc_dueon: null })).toMatchObject({
      title: '',
      premisesAddress: '',
      dueAt: null,
      closedAt: null,
    });
  });

  it('without a submission date uses its creation time', async () => {
    const createdon = '2026-01-05T10:00:00Z';

    expect(await getCase({ plc_submittedon: null, createdon })).toMatchObject({
      submittedAt: createdon,
    });
  });

  it.each([
    ['plc_stage', 7],
    ['plc_status', null],
    ['@odata.etag', undefined],
  ])(
    'with %s = %s fails with an error that names the property',
    async (property, value) => {
      await expect(getCase({ [property]: value })).rejects.toMatchObject({
        code: 'upstream_failed',
        message: expect.stringContaining(property),
      });
    },
  );
});

describe('an entry row', () => {
  it('of an unmapped kind reads as a note', async () => {
    const entryRow = buildEntryRow({
      plc_kind: 7,
      plc_text: 'Phoned the applicant.',
    });

    const { timeline } = await getCase({
      plc_case_timelineentries: [entryRow],
    });

    expect(timeline).toMatchObject([
      { kind: 'note', text: 'Phoned the applicant.' },
    ]);
  });
});

describe('a document row', () => {
  it('is withheld if its case is unreadable', async () => {
    const id = randomUUID();
    const { crm } = await startMockCrm(
      buildRowsResponse({
        plc_documentid: id,
        _plc_case_value: randomUUID(),
        createdon: '2026-01-05T10:00:00Z',
        plc_case: null,
      }),
    );

    expect(await crm.getDocument('token', id)).toBeNull();
  });
});

describe('stage rule rows', () => {
  it('are returned in process order, without unmapped stages', async () => {
    const rules = await listStageRules(
      { plc_stage: 100000004 },
      { plc_stage: 7 },
      { plc_stage: 100000000 },
    );

    expect(rules.map(rule => rule.stage)).toEqual(['Intake', 'Closed']);
  });

  it('may list categories with stray spaces, blank lines and repeats', async () => {
    const [rule] = await listStageRules({
      plc_stage: 100000000,
      plc_requiredcategories:
        ' Trade licence \r\n\r\nHealth, safety\nTrade licence\n',
    });

    expect(rule.requiredCategories).toEqual([
      'Trade licence',
      'Health, safety',
    ]);
  });

  it('skip unmapped next stages', async () => {
    const [rule] = await listStageRules({
      plc_stage: 100000000,
      plc_nextstages: '7,100000001',
    });

    expect(rule.nextStages).toEqual(['Review']);
  });

  it('list forward moves before backward ones', async () => {
    const [rule] = await listStageRules({
      plc_stage: 100000001,
      plc_nextstages: '100000000,100000002,100000004',
    });

    expect(rule.nextStages).toEqual(['Inspection', 'Closed', 'Intake']);
  });
});
