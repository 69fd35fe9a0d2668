import type { CaseScript, ScriptAction } from './case-script.ts';
import { createSeedId } from './ids.ts';
import { writeSampleDocument } from './sample-documents.ts';
import type { SeedCase, SeedEntry } from './types.ts';
import { USERS } from './users.ts';

/** The end of the day, so that a case due today is not overdue yet. */
const DUE_TIME = '23:59:59';
const SUBMISSION_TIME = '08:15';

interface BuildOptions {
  rowNumber: number;
  now: Date;
  documentDirectory: string;
}

type EntryValues = Partial<Pick<SeedEntry, 'text' | 'oldValue' | 'newValue'>>;

function getTimestamp(now: Date, dayOffset: number, time: string): string {
  const [hours, minutes, seconds = 0] = time.split(':').map(Number);
  return new Date(
    now.getFullYear(),
    now.getMonth(),
    now.getDate() + dayOffset,
    hours,
    minutes,
    seconds,
  ).toISOString();
}

/** Applies `action` to `seedCase` and returns the values that its timeline entry records. */
async function applyAction(
  seedCase: SeedCase,
  action: ScriptAction,
  entry: SeedEntry,
  documentDirectory: string,
): Promise<EntryValues> {
  const { stage, status, ownerId } = seedCase;
  switch (action.kind) {
    case 'note':
      return { text: action.text };
    case 'assign': {
      const owner = Object.values(USERS).find(user => user.id === ownerId);
      seedCase.ownerId = action.owner.id;
      return {
        oldValue: owner?.displayName ?? null,
        newValue: action.owner.displayName,
      };
    }
    case 'stage':
      seedCase.stage = action.stage;
      return { text: action.text, oldValue: stage, newValue: action.stage };
    case 'status':
      seedCase.status = action.status;
      if (action.status === 'Approved' || action.status === 'Rejected') {
        seedCase.stage = 'Closed';
      }
      return { text: action.text, oldValue: status, newValue: action.status };
    case 'upload': {
      const file = await writeSampleDocument({
        documentDirectory,
        caseId: seedCase.id,
        category: action.category,
        fileName: action.fileName,
        subjectLines: [
          `Reference: ${seedCase.reference}`,
          `Premises: ${seedCase.premisesAddress}`,
          '',
        ],
      });
      seedCase.documents.push({
        ...file,
        id: entry.id,
        category: action.category,
        uploadedBy: entry.actorId,
        uploadedAt: entry.createdAt,
      });
      return { text: file.fileName, newValue: action.category };
    }
  }
}

/** Replays a script on a new, unassigned case and writes its documents' contents. */
export async function buildCase(
  { submittedDaysAgo, dueInDays, events, ...details }: CaseScript,
  { rowNumber, now, documentDirectory }: BuildOptions,
): Promise<SeedCase> {
  const submittedAt = getTimestamp(now, -submittedDaysAgo, SUBMISSION_TIME);
  const seedCase: SeedCase = {
    id: createSeedId('case', rowNumber),
    stage: 'Intake',
    status: 'Open',
    ownerId: null,
    submittedAt,
    dueAt: dueInDays === null ? null : getTimestamp(now, dueInDays, DUE_TIME),
    closedAt: null,
    modifiedOn: submittedAt,
    timeline: [],
    documents: [],
    ...details,
  };
  for (const [index, [daysAgo, time, actor, action]] of events.entries()) {
    const entry: SeedEntry = {
      id: createSeedId('entry', rowNumber, index + 1),
      kind: action.kind,
      text: '',
      oldValue: null,
      newValue: null,
      actorId: actor.id,
      createdAt: getTimestamp(now, -daysAgo, time),
      capturedAt:
        action.kind === 'note' && action.capturedTime
          ? getTimestamp(now, -daysAgo, action.capturedTime)
          : null,
    };
    const values = await applyAction(
      seedCase,
      action,
      entry,
      documentDirectory,
    );
    seedCase.timeline.push({ ...entry, ...values });
    seedCase.modifiedOn = entry.createdAt;
    if (seedCase.stage === 'Closed') {
      seedCase.closedAt ??= entry.createdAt;
    }
  }
  return seedCase;
}
