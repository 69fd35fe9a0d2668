import type { RelativePath } from '../services/files';
import type { UploadPayload } from './outbox';

interface DraftIdentity {
  /** Becomes the id of the outbox item, which then replaces the draft. */
  id: string;
  caseId: string;
}

export interface NoteDraft extends DraftIdentity {
  kind: 'note';
  text: string;
}

export interface UploadDraft
  extends DraftIdentity, Omit<UploadPayload, 'category'> {
  kind: 'upload';
  category: string | null;
  localFilePath: RelativePath;
  capturedAt: string;
}

export type Draft = NoteDraft | UploadDraft;
