import { buildCountQuery, sumCounts } from './case-counts.ts';
import { buildCaseFilter, buildIdCursorFilter } from './case-filters.ts';
import { CASE_SELECT, readCase } from './case-rows.ts';
import type { CasePage, CaseQuery } from './crm-client.ts';
import {
  createPage,
  decodeCursor,
  ROW_LIMIT,
  type CursorPosition,
} from './cursors.ts';
import { CASE_TABLE } from './mapping.ts';
import {
  buildQuery,
  formatDateTime,
  joinWithAnd,
  joinWithOr,
} from './odata.ts';
import { isSuccessful, parseRows, type CrmResponse } from './responses.ts';
import type { Row } from './row-values.ts';
import type { WebApi } from './transport.ts';

const { entitySet, columns } = CASE_TABLE;

export async function listCases(
  api: WebApi,
  query: CaseQuery,
): Promise<CasePage> {
  const position = decodeCursor(query.cursor, query.sort);
  if (query.stages.length === 0) {
    return { items: [], nextCursor: null, totalCount: 0 };
  }
  const filter = buildCaseFilter(query);
  const pageQueries =
    query.sort === 'dueAt'
      ? buildDueDateQueries(filter, position)
      : [buildTimeOrderedQuery(filter, position, columns.modifiedOn, 'desc')];
  // The count runs last, so its failure above the aggregate limit leaves the page intact.
  const countQueries = position ? [] : [buildCountQuery(filter)];

  const responses = await api.sendBatch({
    queries: [...pageQueries, ...countQueries],
  });

  const rows = parsePageRows(responses.slice(0, pageQueries.length));
  const page = createPage(rows.map(readCase), query.sort);
  const countResponse = responses[pageQueries.length];
  return countResponse && isSuccessful(countResponse)
    ? { ...page, totalCount: sumCounts(parseRows(countResponse)) }
    : page;
}

/** Undated cases have a query of their own, so they come last however the CRM sorts nulls. */
function buildDueDateQueries(
  filter: string,
  position: CursorPosition | null,
): string[] {
  if (position?.timestampMs === null) {
    return [buildUndatedQuery(filter, position)];
  }
  const datedFilter = joinWithAnd([filter, `${columns.dueAt} ne null`]);
  return [
    buildTimeOrderedQuery(datedFilter, position, columns.dueAt, 'asc'),
    buildUndatedQuery(filter, null),
  ];
}

function buildUndatedQuery(
  filter: string,
  position: CursorPosition | null,
): string {
  return buildPageQuery(
    joinWithAnd([
      filter,
      `${columns.dueAt} eq null`,
      buildIdCursorFilter(position),
    ]),
    `${columns.id} asc`,
  );
}

function buildTimeOrderedQuery(
  filter: string,
  position: CursorPosition | null,
  column: string,
  direction: 'asc' | 'desc',
): string {
  const orderby = `${column} ${direction},${columns.id} asc`;
  if (position === null || position.timestampMs === null) {
    return buildPageQuery(filter, orderby);
  }
  const time = formatDateTime(position.timestampMs);
  const cursorFilter = joinWithOr([
    `${column} ${direction === 'asc' ? 'gt' : 'lt'} ${time}`,
    `(${column} eq ${time} and ${buildIdCursorFilter(position)})`,
  ]);
  return buildPageQuery(joinWithAnd([filter, cursorFilter]), orderby);
}

function buildPageQuery(filter: string, orderby: string): string {
  return buildQuery(entitySet, {
    select: CASE_SELECT,
    filter,
    orderby,
    top: ROW_LIMIT,
  });
}

/** Parses only as many responses as the page needs. */
function parsePageRows(responses: CrmResponse[]): Row[] {
  const rows: Row[] = [];
  for (const response of responses) {
    if (rows.length < ROW_LIMIT) {
      rows.push(...parseRows(response));
    }
  }
  return rows.slice(0, ROW_LIMIT);
}
