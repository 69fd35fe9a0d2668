import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getIds, listAllPages, startFakeCrm } from './fake-crm-harness.ts';

const DUE_DATES = ['2026-05-02T09:00:00Z', null, '2026-05-01T09:00:00Z'];
const MODIFIED_DATES = ['2026-04-01T09:00:00Z', '2026-04-02T09:00:00Z'];

/** Starts a CRM in which one officer owns `caseCount` cases that share a few timestamps. */
async function startCrmWithCases(caseCount: number) {
  const team = { id: randomUUID(), name: 'Coast' };
  const officer = {
    id: randomUUID(),
    login: 'officer',
    displayName: 'Amal Haddad',
    email: 'amal@example.org',
    role: 'officer',
    teamId: team.id,
  };
  const cases = Array.from({ length: caseCount }, (_, index) => ({
    id: randomUUID(),
    reference: `TL-${index}`,
    title: 'Hotel licence',
    applicantName: 'Harbour Hotels',
    licenceType: 'Hotel',
    premisesAddress: '1 Quay Street',
    stage: 'Intake',
    status: 'Open',
    teamId: team.id,
    ownerId: officer.id,
    submittedAt: '2026-03-01T09:00:00Z',
    dueAt: DUE_DATES[index % DUE_DATES.length],
    closedAt: null,
    modifiedOn: MODIFIED_DATES[index % MODIFIED_DATES.length],
    timeline: [],
    documents: [],
  }));
  const { crm, control } = await startFakeCrm({
    teams: [team],
    users: [officer],
    cases,
  });
  const ownerId = officer.id;
  return {
    cases,
    changeCase: (caseId, change) =>
      control.changeCase(caseId, { actorId: ownerId, ...change }),
    listCases: (sort, cursor) =>
      crm.listCases(ownerId, { ownerId, stages: ['Intake'], sort, cursor }),
    listCaseload: cursor => crm.listCaseload(ownerId, { ownerId, cursor }),
  };
}

function getItems(pages) {
  return pages.flatMap(page => page.items);
}

// With 150 cases the dated ones end at a page boundary; with 220 they end inside a page.
describe.each([
  [50, [50]],
  [51, [50, 1]],
  [150, [50, 50, 50]],
  [220, [50, 50, 50, 50, 20]],
])('with %i cases', async (caseCount, expectedPageSizes) => {
  const { cases, listCases, listCaseload } = await startCrmWithCases(caseCount);

  describe.each([
    ['the list by due date', cursor => listCases('dueAt', cursor)],
    ['the list by last update', cursor => listCases('modifiedOn', cursor)],
    ['the caseload', listCaseload],
  ])('%s', (_name, getPage) => {
    it('yields every case once', async () => {
      const pages = await listAllPages(getPage);

      expect(getIds(getItems(pages)).sort()).toEqual(getIds(cases).sort());
    });

    it('has full pages and no empty last page', async () => {
      const pages = await listAllPages(getPage);

      expect(pages.map(page => page.items.length)).toEqual(expectedPageSizes);
    });
  });

  it('keeps undated cases last across pages', async () => {
    const pages = await listAllPages(cursor => listCases('dueAt', cursor));

    const dueDates = getItems(pages).map(item => item.dueAt ?? 'undated');
    expect(dueDates).toEqual(dueDates.toSorted());
  });

  it('counts on the first page only', async () => {
    const pages = await listAllPages(cursor => listCases('dueAt', cursor));

    expect(pages.flatMap(page => page.totalCount ?? [])).toEqual([caseCount]);
  });
});

describe('caseload pages', async () => {
  const { listCaseload, changeCase } = await startCrmWithCases(120);

  it('are byte-identical while nothing changes', async () => {
    const pages = await listAllPages(listCaseload);

    expect(JSON.stringify(await listAllPages(listCaseload))).toBe(
      JSON.stringify(pages),
    );
  });

  it('are unaffected by an update on another page', async () => {
    const [firstPage, ...laterPages] = await listAllPages(listCaseload);

    await changeCase(firstPage.items.at(-1).id, {
      dueAt: '2030-01-01T00:00:00Z',
    });

    expect((await listAllPages(listCaseload)).slice(1)).toEqual(laterPages);
  });
});

describe('at the aggregate limit', async () => {
  const { listCases } = await startCrmWithCases(50_000);

  it('counts exactly', async () => {
    expect((await listCases('dueAt')).totalCount).toBe(50_000);
  });
});

describe('above the aggregate limit', async () => {
  const { listCases } = await startCrmWithCases(50_001);

  it('returns the page without a count', async () => {
    const page = await listCases('dueAt');

    expect(page.items).toHaveLength(50);
    expect(page).not.toHaveProperty('totalCount');
  });
});
