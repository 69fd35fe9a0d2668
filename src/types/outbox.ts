import type { ApiErrorCode } from '../api/apiError';
import type { RelativePath } from '../services/files';
import type { Case, CaseDetail, CaseStatus, Stage, TimelineEntry } from './api';

export interface UploadPayload {
  category: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

export type Write =
  | { kind: 'note'; payload: { text: string } }
  | { kind: 'stage'; payload: { stage: Stage; comment?: string } }
  | {
      kind: 'status';
      payload: { status: CaseStatus; closesCase: boolean; comment?: string };
    }
  | { kind: 'assign'; payload: { ownerId: string; ownerName: string } }
  | { kind: 'upload'; payload: UploadPayload; localFilePath: RelativePath };

/** The fields that stage, status and assign writes change. */
export type CaseState = Pick<
  Case,
  'stage' | 'status' | 'ownerId' | 'ownerName'
>;

/** The case as the user saw it when making a write. */
export interface WriteBase {
  baseRowVersion: string;
  baseModifiedOn: string;
  /** Includes the effect of earlier unsent writes. */
  baseState: CaseState;
}

export type OutboxErrorCode = ApiErrorCode | 'file_missing' | 'device_error';

export type OutboxItem = Write &
  WriteBase & {
    /** Also the `Idempotency-Key`, and the id of the resulting timeline entry and document. */
    id: string;
    userId: string;
    caseId: string;
    /** Copied from the case, which can leave the cache while the item remains. */
    caseReference: string;
    caseTitle: string;
    localFilePath: RelativePath | null;
    state: 'pending' | 'sending' | 'failed' | 'conflict';
    /** The number of failed sends since the item was last queued. */
    attempts: number;
    lastError: OutboxErrorCode | null;
    /** Set when `lastError` is `required_documents_missing`. */
    missingCategories?: string[];
    /** True after a send whose outcome is unknown. */
    mayBeSaved: boolean;
    createdAt: string;
  };

/** A server case with the user's unsent writes applied. `unsentItems` is absent if there are none. */
export type CaseView<ServerCase extends Case = Case> = ServerCase & {
  unsentItems?: OutboxItem[];
};

export interface TimelineEntryView extends TimelineEntry {
  /** Present until the write is acknowledged. */
  unsentItem?: OutboxItem;
}

export interface CaseDetailView extends CaseView<CaseDetail> {
  timeline: TimelineEntryView[];
}

export type WriteRequest = Write & {
  /** Created when the form opens, so that repeated submits queue one item. */
  id: string;
  /** The case as it was on screen when the form opened. */
  target: CaseView;
  /** Defaults to now. */
  capturedAt?: string;
};
