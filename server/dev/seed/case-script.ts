import type { Case, CaseStatus, Stage } from '../../src/cases/models.ts';
import type { SeedUser } from './types.ts';

export type ScriptAction =
  | { kind: 'assign'; owner: SeedUser }
  | { kind: 'stage'; stage: Stage; text: string }
  | { kind: 'status'; status: CaseStatus; text: string }
  | { kind: 'note'; text: string; capturedTime?: string }
  | { kind: 'upload'; category: string; fileName?: string };

/** `time` is local, as HH:MM. `daysAgo` is at least 1, so that no event lies in the future. */
export type ScriptEvent = [
  daysAgo: number,
  time: string,
  actor: SeedUser,
  action: ScriptAction,
];

/** A case as its history. Stage, status, owner and documents result from `events`, so they agree with the timeline. */
export interface CaseScript extends Pick<
  Case,
  | 'reference'
  | 'title'
  | 'applicantName'
  | 'licenceType'
  | 'premisesAddress'
  | 'teamId'
> {
  submittedDaysAgo: number;
  dueInDays: number | null;
  /** Oldest first. */
  events: ScriptEvent[];
}

export function assignOwner(owner: SeedUser): ScriptAction {
  return { kind: 'assign', owner };
}

export function setStage(stage: Stage, text = ''): ScriptAction {
  return { kind: 'stage', stage, text };
}

export function setStatus(status: CaseStatus, text = ''): ScriptAction {
  return { kind: 'status', status, text };
}

/** `capturedTime` is when the note was written, earlier on the day of the event. */
export function addNote(text: string, capturedTime?: string): ScriptAction {
  return { kind: 'note', text, capturedTime };
}

export function addDocument(category: string, fileName?: string): ScriptAction {
  return { kind: 'upload', category, fileName };
}
