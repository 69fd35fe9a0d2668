import type { NewDocument } from '../crm/crm-client.ts';
import type { CaseStatus, Stage } from './models.ts';

export interface NoteCommand {
  kind: 'note';
  text: string;
}

export interface StageCommand {
  kind: 'stage';
  stage: Stage;
  comment?: string;
  baseRowVersion: string;
}

export interface StatusCommand {
  kind: 'status';
  status: CaseStatus;
  comment?: string;
  baseRowVersion: string;
}

export interface AssignCommand {
  kind: 'assign';
  ownerId: string;
  baseRowVersion: string;
}

export interface UploadCommand {
  kind: 'upload';
  document: NewDocument;
  /** Makes the contents durable. Runs after every check and before the row is committed. */
  storeContents: () => Promise<void>;
}

/** A change to a case, as the client asked for it. */
export type WriteCommand = { capturedAt?: string } & (
  NoteCommand | StageCommand | StatusCommand | AssignCommand | UploadCommand
);
