import type { CaseDetail } from '../cases/models.ts';
import {
  buildCaseFilter,
  buildIdCursorFilter,
  OPEN_STAGES,
} from './case-filters.ts';
import {
  CASE_SELECT,
  DOCUMENT_SELECT,
  ENTRY_SELECT,
  readCaseDetail,
  readStoredDocument,
} from './case-rows.ts';
import type { Page, StoredDocument } from './crm-client.ts';
import { createPage, decodeCursor, ROW_LIMIT } from './cursors.ts';
import { CASE_TABLE, DOCUMENT_TABLE, ENTRY_TABLE } from './mapping.ts';
import { buildQuery, buildSelect, formatGuid, joinWithAnd } from './odata.ts';
import { parseRows } from './responses.ts';
import { isRow } from './row-values.ts';
import type { WebApi } from './transport.ts';

const { entries, documents } = CASE_TABLE.collections;

const DETAIL_OPTIONS = {
  select: CASE_SELECT,
  expand: [
    buildChildExpand(entries, ENTRY_TABLE, ENTRY_SELECT),
    buildChildExpand(documents, DOCUMENT_TABLE, DOCUMENT_SELECT),
  ].join(','),
};

/**
 * Filters by id instead of addressing the row, so a missing or unreadable case
 * is an empty result and not a failure that stops a batch.
 */
export function buildCaseDetailQuery(caseId: string): string {
  return buildQuery(CASE_TABLE.entitySet, {
    ...DETAIL_OPTIONS,
    filter: `${CASE_TABLE.columns.id} eq ${formatGuid(caseId)}`,
  });
}

export async function getCase(
  api: WebApi,
  caseId: string,
): Promise<CaseDetail | null> {
  const [row] = parseRows(await api.sendQuery(buildCaseDetailQuery(caseId)));
  return row ? readCaseDetail(row) : null;
}

export async function listCaseload(
  api: WebApi,
  { ownerId, cursor }: { ownerId: string; cursor?: string },
): Promise<Page<CaseDetail>> {
  const query = buildQuery(CASE_TABLE.entitySet, {
    ...DETAIL_OPTIONS,
    filter: joinWithAnd([
      buildCaseFilter({ ownerId, stages: OPEN_STAGES }),
      buildIdCursorFilter(decodeCursor(cursor, 'id')),
    ]),
    orderby: `${CASE_TABLE.columns.id} asc`,
    top: ROW_LIMIT,
  });
  const rows = parseRows(await api.sendQuery(query));
  return createPage(rows.map(readCaseDetail), 'id');
}

export async function getDocument(
  api: WebApi,
  documentId: string,
): Promise<StoredDocument | null> {
  const { entitySet, columns, lookups } = DOCUMENT_TABLE;
  const query = buildQuery(entitySet, {
    select: buildSelect(DOCUMENT_TABLE),
    filter: `${columns.id} eq ${formatGuid(documentId)}`,
    // An uploader can keep access to the row after losing access to its case.
    expand: `${lookups.case}($select=${CASE_TABLE.columns.id})`,
  });
  const [row] = parseRows(await api.sendQuery(query));
  return row && isRow(row[lookups.case]) ? readStoredDocument(row) : null;
}

/** Orders newest first. Timestamps are whole seconds, so the autonumber breaks ties. */
function buildChildExpand(
  collection: string,
  table: typeof ENTRY_TABLE | typeof DOCUMENT_TABLE,
  select: string,
): string {
  const { createdAt, sequence } = table.columns;
  return `${collection}($select=${select};$orderby=${createdAt} desc,${sequence} desc)`;
}
