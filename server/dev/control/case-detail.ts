import type {
  Case,
  CaseDetail,
  TimelineEntry,
} from '../../src/cases/models.ts';
import {
  CASE_TABLE,
  DOCUMENT_TABLE,
  ENTRY_KIND_CHOICES,
  ENTRY_TABLE,
  STAGE_CHOICES,
  STATUS_CHOICES,
} from '../../src/crm/mapping.ts';
import type { CaseDocument } from '../../src/documents/models.ts';
import {
  CASE_LOOKUP_COLUMNS,
  CHILD_LOOKUP_COLUMNS,
} from '../fake-crm/store/schemas.ts';
import type { Store } from '../fake-crm/store/store.ts';
import { getEtag, type Row, type Table } from '../fake-crm/store/table.ts';
import { formatTimestamp } from '../fake-crm/store/timestamps.ts';
import { getExistingRow } from './rows.ts';

// These decoders share no code with the CRM client's, so that tests can compare the two.

const MAX_LISTED_CASE_COUNT = 500;

function decodeChoice<Name extends string>(
  choices: Record<Name, number>,
  value: Row[string],
): Name {
  return Object.keys(choices)[Object.values(choices).indexOf(value)] as Name;
}

function decodeText(value: Row[string]): string {
  return String(value ?? '');
}

function decodeNullableTimestamp(value: Row[string]): string | null {
  return typeof value === 'number' ? formatTimestamp(value) : null;
}

function decodeCase(store: Store, row: Row): Case {
  const { columns } = CASE_TABLE;
  const ownerId = decodeText(row[CASE_LOOKUP_COLUMNS.owningUser]) || null;
  return {
    id: decodeText(row[columns.id]),
    reference: decodeText(row[columns.reference]),
    title: decodeText(row[columns.title]),
    applicantName: decodeText(row[columns.applicantName]),
    licenceType: decodeText(row[columns.licenceType]),
    premisesAddress: decodeText(row[columns.premisesAddress]),
    stage: decodeChoice(STAGE_CHOICES, row[columns.stage]),
    status: decodeChoice(STATUS_CHOICES, row[columns.status]),
    teamId: decodeText(row[CASE_LOOKUP_COLUMNS.team]),
    ownerId,
    ownerName: ownerId && store.getRowName(ownerId),
    submittedAt: formatTimestamp(Number(row[columns.submittedAt])),
    dueAt: decodeNullableTimestamp(row[columns.dueAt]),
    closedAt: decodeNullableTimestamp(row[columns.closedAt]),
    modifiedOn: formatTimestamp(Number(row[columns.modifiedOn])),
    rowVersion: getEtag(row),
  };
}

function decodeEntry(store: Store, row: Row): TimelineEntry {
  const { columns } = ENTRY_TABLE;
  return {
    id: decodeText(row[columns.id]),
    caseId: decodeText(row[CHILD_LOOKUP_COLUMNS.case]),
    kind: decodeChoice(ENTRY_KIND_CHOICES, row[columns.kind]),
    text: decodeText(row[columns.text]),
    oldValue: decodeText(row[columns.oldValue]) || null,
    newValue: decodeText(row[columns.newValue]) || null,
    actorId: decodeText(row[CHILD_LOOKUP_COLUMNS.actor]),
    actorName: store.getRowName(row[CHILD_LOOKUP_COLUMNS.actor]),
    createdAt: formatTimestamp(Number(row[columns.createdAt])),
    capturedAt: decodeNullableTimestamp(row[columns.capturedAt]),
  };
}

function decodeDocument(store: Store, row: Row): CaseDocument {
  const { columns } = DOCUMENT_TABLE;
  return {
    id: decodeText(row[columns.id]),
    caseId: decodeText(row[CHILD_LOOKUP_COLUMNS.case]),
    fileName: decodeText(row[columns.fileName]),
    mimeType: decodeText(row[columns.mimeType]),
    sizeBytes: Number(row[columns.sizeBytes]),
    category: decodeText(row[columns.category]),
    uploadedBy: decodeText(row[CHILD_LOOKUP_COLUMNS.actor]),
    uploadedByName: store.getRowName(row[CHILD_LOOKUP_COLUMNS.actor]),
    uploadedAt: formatTimestamp(Number(row[columns.createdAt])),
  };
}

/** Returns the rows newest first. */
function listChildRows(table: Table, caseId: string): Row[] {
  const { createdAt } = ENTRY_TABLE.columns;
  const rows = table.findIndexedRows(CHILD_LOOKUP_COLUMNS.case, caseId) ?? [];
  return [...rows]
    .sort((left, right) => Number(left[createdAt]) - Number(right[createdAt]))
    .reverse();
}

export function getCaseDetail(store: Store, caseId: string): CaseDetail {
  const { cases, entries, documents } = store.tables;
  return {
    ...decodeCase(store, getExistingRow(cases, caseId)),
    timeline: listChildRows(entries, caseId).map(row =>
      decodeEntry(store, row),
    ),
    documents: listChildRows(documents, caseId).map(row =>
      decodeDocument(store, row),
    ),
  };
}

export function listOpenCases(store: Store, teamId: string): Case[] {
  const rows =
    store.tables.cases.findIndexedRows(CASE_LOOKUP_COLUMNS.team, teamId) ?? [];
  return [...rows]
    .filter(row => row[CASE_TABLE.columns.stage] !== STAGE_CHOICES.Closed)
    .slice(0, MAX_LISTED_CASE_COUNT)
    .map(row => decodeCase(store, row))
    .sort((left, right) => left.reference.localeCompare(right.reference));
}
