import type { Role, UserProfile } from '../auth/models.ts';
import type {
  Case,
  CaseDetail,
  CaseStatus,
  Stage,
  StageRule,
  TimelineEntry,
} from '../cases/models.ts';
import type { CaseDocument } from '../documents/models.ts';
import type { Dashboard, TeamMember } from '../team/models.ts';

/**
 * The CRM in domain terms. Every method acts with the user's own `accessToken`
 * and, except `getCurrentUser`, costs one round trip.
 *
 * Methods reject with `HttpError`: `unauthorized` (token refused, or the user
 * lost all access), `role_not_allowed`, `invalid_request` (malformed cursor),
 * `rate_limited`, `unavailable`, `upstream_failed` or `upstream_timeout`.
 */
export interface CrmClient {
  /** Resolves null if the user is unknown, is disabled or has no licensing role. */
  getCurrentUser(accessToken: string): Promise<CrmUser | null>;
  listCases(accessToken: string, query: CaseQuery): Promise<CasePage>;
  /** Lists open cases in full, in an order that updates do not change. */
  listCaseload(
    accessToken: string,
    query: { ownerId: string; cursor?: string },
  ): Promise<Page<CaseDetail>>;
  /** Resolves null if the case is missing or unreadable. */
  getCase(accessToken: string, caseId: string): Promise<CaseDetail | null>;
  /** Resolves null if the document or its case is missing or unreadable. */
  getDocument(
    accessToken: string,
    documentId: string,
  ): Promise<StoredDocument | null>;
  listStageRules(accessToken: string): Promise<StageRule[]>;
  /** Lists the enabled members who have a licensing role, in any order. */
  listTeamMembers(accessToken: string, query: TeamQuery): Promise<TeamMember[]>;
  getDashboard(
    accessToken: string,
    query: TeamQuery & { closedFrom: Date },
  ): Promise<Dashboard>;
  /** Reads `existingEntry` last, so a case that reflects the write implies that the entry is found. */
  getWriteContext(
    accessToken: string,
    query: WriteContextQuery,
  ): Promise<WriteContext>;
  /**
   * Applies `change` atomically, then reads the case. Also rejects with
   * `stale_row_version`, `not_found` or `owner_not_allowed`.
   */
  commitChange(accessToken: string, change: CaseChange): Promise<CommitResult>;
  /**
   * Converts a webhook body to events, without I/O. A truncated or unknown
   * payload yields none; a malformed one throws `invalid_request`.
   */
  parseEvent(body: unknown): CrmEvent[];
  close(): Promise<void>;
}

export type CrmUser = Omit<UserProfile, 'lastSignInAt'>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface CasePage extends Page<Case> {
  /** On the first page only, and absent if the CRM cannot count the matches. */
  totalCount?: number;
}

/** Conditions combine with AND. `dueBefore` is exclusive; the other bounds are inclusive. */
export interface CaseQuery {
  teamId?: string;
  /** Null selects the unassigned cases of `teamId`. */
  ownerId?: string | null;
  /** Text as the user typed it, matched against reference, title, applicant and address. */
  search?: string;
  /** An empty list matches no case. */
  stages: Stage[];
  statuses?: CaseStatus[];
  dueBefore?: Date;
  dueFrom?: Date;
  dueTo?: Date;
  closedFrom?: Date;
  /** `dueAt` ascends, with undated cases last; `modifiedOn` descends. */
  sort: 'dueAt' | 'modifiedOn';
  cursor?: string;
}

export interface TeamQuery {
  teamId: string;
  /** An open case due before this instant counts as overdue. */
  now: Date;
}

export interface StoredDocument extends CaseDocument {
  sha256: string;
}

export interface WriteContextQuery {
  caseId: string;
  entryId: string;
  /** The proposed owner of an assignment. */
  assigneeId?: string;
}

export interface Assignee {
  id: string;
  displayName: string;
  role: Role | null;
  teamIds: string[];
}

export interface WriteContext {
  case: CaseDetail | null;
  rules: StageRule[];
  /** Null if `assigneeId` is absent, unknown or disabled. */
  assignee: Assignee | null;
  existingEntry: StoredEntry | null;
}

export interface StoredEntry extends TimelineEntry {
  /** The case's owner before the write. With `ownerId`, it lets a replay address the original recipients. */
  previousOwnerId: string | null;
  /** The case's owner after the write. */
  ownerId: string | null;
}

export type NewEntry = Omit<StoredEntry, 'actorId' | 'actorName' | 'createdAt'>;

export interface CaseUpdate {
  baseRowVersion: string;
  stage?: Stage;
  status?: CaseStatus;
  ownerId?: string;
  closedAt?: string;
}

export type NewDocument = Pick<
  StoredDocument,
  'fileName' | 'mimeType' | 'sizeBytes' | 'category' | 'sha256'
>;

export interface CaseChange {
  entry: NewEntry;
  update?: CaseUpdate;
  /** Created with `entry.id` as its primary key. */
  document?: NewDocument;
}

export type CommitResult =
  /** `case` is null if the user can no longer read it. */
  | { outcome: 'committed'; case: CaseDetail | null }
  /** An entry with this id exists; nothing was changed. */
  | { outcome: 'duplicate' };

/** What an event changed. `kind` uses the names of `NoticeEvent`. */
export type CrmEventChange =
  /** `previousOwnerId` is null if the case was unassigned or is new. */
  | { kind: 'assigned'; previousOwnerId: string | null }
  | { kind: 'stageChanged'; oldValue: Stage; newValue: Stage }
  | { kind: 'statusChanged'; oldValue: CaseStatus; newValue: CaseStatus }
  | { kind: 'documentAdded'; category: string }
  | { kind: 'noteAdded' };

export interface CrmEventContext {
  /**
   * Equal for every delivery of one change. For a change made through
   * `commitChange` it is `entry.id`, in lower case. It is not always a UUID.
   */
  sourceId: string;
  caseId: string;
  caseReference: string;
  caseTitle: string;
  /** The case's owner after the change; null if the case is unassigned. */
  ownerId: string | null;
  ownerName: string | null;
  actorId: string;
  actorName: string | null;
}

/**
 * A change that the CRM reports, whether made there or through `commitChange`.
 * An update yields one event per changed field, all with the same `sourceId`:
 * an approval yields both `stageChanged` and `statusChanged`.
 */
export type CrmEvent = CrmEventContext & CrmEventChange;
