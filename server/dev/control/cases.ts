import { randomUUID } from 'node:crypto';
import type { FakeCrmState } from '../fake-crm/state.ts';
import { SYSTEM_USER_ID } from '../fake-crm/store/directory.ts';
import {
  encodeCase,
  encodeDocument,
  encodeEntry,
} from '../fake-crm/store/row-encoders.ts';
import { loadChildren } from '../fake-crm/store/seed-loader.ts';
import { Transaction } from '../fake-crm/store/transaction.ts';
import { writeSampleDocument } from '../seed/sample-documents.ts';
import type { SeedCase, SeedDocument, SeedEntry } from '../seed/types.ts';
import { getCaseDetail } from './case-detail.ts';
import { getExistingRow } from './rows.ts';
import type { NewCase, OfficeChange } from './types.ts';

function createNote(actorId: string, text: string): SeedEntry {
  return {
    id: randomUUID(),
    kind: 'note',
    text,
    oldValue: null,
    newValue: null,
    actorId,
    createdAt: new Date().toISOString(),
    capturedAt: null,
  };
}

async function createDocument(
  { documentDirectory }: FakeCrmState,
  {
    caseId,
    category,
    uploadedBy,
  }: { caseId: string; category: string; uploadedBy: string },
): Promise<SeedDocument> {
  const file = await writeSampleDocument({
    documentDirectory,
    caseId,
    category,
  });
  return {
    ...file,
    id: randomUUID(),
    category,
    uploadedBy,
    uploadedAt: new Date().toISOString(),
  };
}

function assertUsersExist(
  { store }: FakeCrmState,
  userIds: (string | null | undefined)[],
): void {
  for (const userId of userIds) {
    if (typeof userId === 'string') {
      getExistingRow(store.tables.users, userId);
    }
  }
}

/** Resolves the id of the new case. */
export async function createCase(
  state: FakeCrmState,
  newCase: NewCase,
): Promise<string> {
  const { store, webhooks } = state;
  const { actorId, notes = [], documentCategories = [], ...fields } = newCase;
  getExistingRow(store.tables.teams, fields.teamId);
  assertUsersExist(state, [actorId, fields.ownerId]);

  const caseId = randomUUID();
  const authorId = actorId ?? fields.ownerId ?? SYSTEM_USER_ID;
  const documents = await Promise.all(
    documentCategories.map(category =>
      createDocument(state, { caseId, category, uploadedBy: authorId }),
    ),
  );
  const caseNumber = String(store.tables.cases.rowCount + 1).padStart(6, '0');
  const now = new Date().toISOString();
  const seedCase: SeedCase = {
    reference: `TEST-${caseNumber}`,
    title: 'Sample premises',
    applicantName: 'Sample Applicant Ltd',
    licenceType: 'Hotel',
    premisesAddress: 'Sample Street',
    stage: 'Intake',
    status: 'Open',
    ownerId: null,
    submittedAt: now,
    dueAt: null,
    closedAt: fields.stage === 'Closed' ? now : null,
    modifiedOn: now,
    ...fields,
    id: caseId,
    timeline: notes.map(text => createNote(authorId, text)),
    documents,
  };

  if (actorId === undefined) {
    store.putCase(encodeCase(seedCase));
  } else {
    const transaction = new Transaction(store, actorId);
    transaction.upsertCase(encodeCase(seedCase));
    webhooks.sendWebhooks(transaction);
  }
  loadChildren(store, seedCase);
  return caseId;
}

/** Applies no process rule, and writes no timeline entry other than the note. */
export async function applyOfficeChange(
  state: FakeCrmState,
  caseId: string,
  change: OfficeChange,
): Promise<void> {
  const { store, webhooks } = state;
  const { actorId, note, documentCategory: category, ...fields } = change;
  getExistingRow(store.tables.cases, caseId);
  assertUsersExist(state, [actorId, fields.ownerId]);
  const document =
    category &&
    (await createDocument(state, { caseId, category, uploadedBy: actorId }));

  const transaction = new Transaction(store, actorId);
  if (Object.keys(fields).length > 0) {
    const changedCase = { ...getCaseDetail(store, caseId), ...fields };
    const closedAt =
      changedCase.stage === 'Closed'
        ? (changedCase.closedAt ?? new Date().toISOString())
        : null;
    transaction.upsertCase(encodeCase({ ...changedCase, closedAt }));
  }
  if (note !== undefined) {
    transaction.createChild(
      'entries',
      encodeEntry(caseId, createNote(actorId, note)),
    );
  }
  if (document) {
    transaction.createChild('documents', encodeDocument(caseId, document));
  }
  webhooks.sendWebhooks(transaction);
}
