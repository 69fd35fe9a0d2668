import type { Case, CaseDetail, TimelineEntry } from '../cases/models.ts';
import type { CaseDocument } from '../documents/models.ts';
import type { StoredDocument, StoredEntry } from './crm-client.ts';
import {
  CASE_TABLE,
  DOCUMENT_TABLE,
  ENTRY_KIND_CHOICES,
  ENTRY_TABLE,
  STAGE_CHOICES,
  STATUS_CHOICES,
} from './mapping.ts';
import {
  buildSelect,
  FORMATTED_VALUE_ANNOTATION,
  getLookupProperty,
} from './odata.ts';
import {
  findChoiceName,
  readChoice,
  readNullableString,
  readNumber,
  readRows,
  readString,
  readText,
  type Row,
} from './row-values.ts';

const CASE_TEAM = getLookupProperties(CASE_TABLE.lookups.team);
const CASE_OWNER = getLookupProperties(CASE_TABLE.lookups.owner);
const CASE_OWNING_USER = getLookupProperties(CASE_TABLE.lookups.owningUser);
const ENTRY_CASE = getLookupProperties(ENTRY_TABLE.lookups.case);
const ENTRY_ACTOR = getLookupProperties(ENTRY_TABLE.lookups.actor);
const DOCUMENT_CASE = getLookupProperties(DOCUMENT_TABLE.lookups.case);
const DOCUMENT_ACTOR = getLookupProperties(DOCUMENT_TABLE.lookups.actor);

/** Excludes the columns that only webhooks use. */
export const CASE_SELECT = buildSelect(CASE_TABLE, [
  CASE_TABLE.columns.lastEntryId,
  getLookupProperty(CASE_TABLE.lookups.actor),
]);

/** The columns of a `TimelineEntry`. */
export const ENTRY_SELECT = buildSelect(ENTRY_TABLE, [
  ENTRY_TABLE.columns.sequence,
  ENTRY_TABLE.columns.previousOwnerId,
  ENTRY_TABLE.columns.ownerId,
]);

/** The columns of a `CaseDocument`. */
export const DOCUMENT_SELECT = buildSelect(DOCUMENT_TABLE, [
  DOCUMENT_TABLE.columns.sequence,
  DOCUMENT_TABLE.columns.sha256,
]);

export function readCase(row: Row): Case {
  const { columns } = CASE_TABLE;
  const ownerId = readNullableString(row, CASE_OWNING_USER.id);
  return {
    id: readString(row, columns.id),
    reference: readText(row, columns.reference),
    title: readText(row, columns.title),
    applicantName: readText(row, columns.applicantName),
    licenceType: readText(row, columns.licenceType),
    premisesAddress: readText(row, columns.premisesAddress),
    stage: readChoice(row, columns.stage, STAGE_CHOICES),
    status: readChoice(row, columns.status, STATUS_CHOICES),
    teamId: readText(row, CASE_TEAM.id),
    ownerId,
    ownerName: ownerId === null ? null : readText(row, CASE_OWNER.name),
    submittedAt:
      readNullableString(row, columns.submittedAt) ??
      readString(row, columns.createdAt),
    dueAt: readNullableString(row, columns.dueAt),
    closedAt: readNullableString(row, columns.closedAt),
    modifiedOn: readString(row, columns.modifiedOn),
    rowVersion: readString(row, '@odata.etag'),
  };
}

export function readCaseDetail(row: Row): CaseDetail {
  const { entries, documents } = CASE_TABLE.collections;
  return {
    ...readCase(row),
    timeline: readRows(row, entries).map(readEntry),
    documents: readRows(row, documents).map(readDocument),
  };
}

export function readStoredEntry(row: Row): StoredEntry {
  const { columns } = ENTRY_TABLE;
  return {
    ...readEntry(row),
    previousOwnerId: readNullableString(row, columns.previousOwnerId),
    ownerId: readNullableString(row, columns.ownerId),
  };
}

export function readStoredDocument(row: Row): StoredDocument {
  return {
    ...readDocument(row),
    sha256: readText(row, DOCUMENT_TABLE.columns.sha256),
  };
}

function readEntry(row: Row): TimelineEntry {
  const { columns } = ENTRY_TABLE;
  return {
    id: readString(row, columns.id),
    caseId: readString(row, ENTRY_CASE.id),
    // An entry of an unmapped kind still has text, an actor and a time to show.
    kind: findChoiceName(ENTRY_KIND_CHOICES, row[columns.kind]) ?? 'note',
    text: readText(row, columns.text),
    oldValue: readNullableString(row, columns.oldValue),
    newValue: readNullableString(row, columns.newValue),
    actorId: readText(row, ENTRY_ACTOR.id),
    actorName: readText(row, ENTRY_ACTOR.name),
    createdAt: readString(row, columns.createdAt),
    capturedAt: readNullableString(row, columns.capturedAt),
  };
}

function readDocument(row: Row): CaseDocument {
  const { columns } = DOCUMENT_TABLE;
  return {
    id: readString(row, columns.id),
    caseId: readString(row, DOCUMENT_CASE.id),
    fileName: readText(row, columns.fileName),
    mimeType:
      readNullableString(row, columns.mimeType) ?? 'application/octet-stream',
    sizeBytes: readNumber(row, columns.sizeBytes),
    category: readText(row, columns.category),
    uploadedBy: readText(row, DOCUMENT_ACTOR.id),
    uploadedByName: readText(row, DOCUMENT_ACTOR.name),
    uploadedAt: readString(row, columns.createdAt),
  };
}

function getLookupProperties(lookup: string): { id: string; name: string } {
  const id = getLookupProperty(lookup);
  return { id, name: `${id}@${FORMATTED_VALUE_ANNOTATION}` };
}
