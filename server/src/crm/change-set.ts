import { HttpError } from '../http/errors.ts';
import type { WriteOperation } from './batch.ts';
import type {
  CaseChange,
  CaseUpdate,
  NewDocument,
  NewEntry,
} from './crm-client.ts';
import {
  CASE_TABLE,
  DOCUMENT_TABLE,
  ENTRY_KIND_CHOICES,
  ENTRY_TABLE,
  STAGE_CHOICES,
  STATUS_CHOICES,
  USER_TABLE,
} from './mapping.ts';
import { formatDateTime, formatGuid, formatRowPath } from './odata.ts';

/** Excludes line breaks, which would add headers, and `*`, which matches every version. */
const ETAG_PATTERN = /^(W\/)?"[!#-~]+"$/;

/** The entry comes first, so a repeated write fails as a duplicate and not as a stale version. */
export function buildChangeSet({
  entry,
  document,
  update,
}: CaseChange): WriteOperation[] {
  return [
    buildEntryCreate(entry),
    ...(document ? [buildDocumentCreate(entry, document)] : []),
    ...(update ? [buildCaseUpdate(entry, update)] : []),
  ];
}

function buildEntryCreate(entry: NewEntry): WriteOperation {
  const { entitySet, columns, lookups } = ENTRY_TABLE;
  return {
    method: 'POST',
    path: entitySet,
    body: {
      [columns.id]: formatGuid(entry.id),
      [columns.kind]: ENTRY_KIND_CHOICES[entry.kind],
      [columns.text]: entry.text,
      [columns.oldValue]: entry.oldValue,
      [columns.newValue]: entry.newValue,
      [columns.previousOwnerId]: entry.previousOwnerId,
      [columns.ownerId]: entry.ownerId,
      [columns.capturedAt]:
        entry.capturedAt && formatDateTime(entry.capturedAt),
      ...bindLookup(lookups.case, CASE_TABLE.entitySet, entry.caseId),
    },
  };
}

function buildDocumentCreate(
  entry: NewEntry,
  document: NewDocument,
): WriteOperation {
  const { entitySet, columns, lookups } = DOCUMENT_TABLE;
  return {
    method: 'POST',
    path: entitySet,
    body: {
      [columns.id]: formatGuid(entry.id),
      [columns.fileName]: document.fileName,
      [columns.mimeType]: document.mimeType,
      [columns.sizeBytes]: document.sizeBytes,
      [columns.category]: document.category,
      [columns.sha256]: document.sha256,
      ...bindLookup(lookups.case, CASE_TABLE.entitySet, entry.caseId),
    },
  };
}

function buildCaseUpdate(entry: NewEntry, update: CaseUpdate): WriteOperation {
  const { entitySet, columns, lookups } = CASE_TABLE;
  const { baseRowVersion, stage, status, closedAt, ownerId } = update;
  if (!ETAG_PATTERN.test(baseRowVersion)) {
    throw new HttpError('invalid_request', 'baseRowVersion must be an ETag');
  }
  return {
    method: 'PATCH',
    path: formatRowPath(entitySet, entry.caseId),
    headers: { 'If-Match': baseRowVersion },
    body: {
      [columns.lastEntryId]: formatGuid(entry.id),
      ...(stage && { [columns.stage]: STAGE_CHOICES[stage] }),
      ...(status && { [columns.status]: STATUS_CHOICES[status] }),
      ...(closedAt && { [columns.closedAt]: formatDateTime(closedAt) }),
      ...(ownerId && bindLookup(lookups.owner, USER_TABLE.entitySet, ownerId)),
    },
  };
}

function bindLookup(
  lookup: string,
  entitySet: string,
  id: string,
): Record<string, string> {
  return { [`${lookup}@odata.bind`]: `/${formatRowPath(entitySet, id)}` };
}
