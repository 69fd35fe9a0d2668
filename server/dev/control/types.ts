import type { Role } from '../../src/auth/models.ts';
import type { Case, CaseStatus, Stage } from '../../src/cases/models.ts';

export interface NewUser {
  role: Role | null;
  /** Defaults to a new team. */
  teamId?: string;
  displayName?: string;
}

/** Defaults to an unassigned Open case at Intake, with a unique reference and no due date, timeline or documents. */
export interface NewCase extends Partial<
  Omit<Case, 'id' | 'ownerName' | 'rowVersion'>
> {
  teamId: string;
  /** Adds one document that can be downloaded per element, without a timeline entry. */
  documentCategories?: string[];
  /** Adds one note per element. */
  notes?: string[];
  /** Creates the case as this user would in the CRM itself, which triggers the webhook. */
  actorId?: string;
}

/** A change that `actorId` makes in the CRM itself. It triggers the webhook. */
export interface OfficeChange {
  actorId: string;
  stage?: Stage;
  status?: CaseStatus;
  ownerId?: string | null;
  dueAt?: string | null;
  note?: string;
  documentCategory?: string;
}

export type FaultEffect =
  | { kind: 'status'; statusCode: number; retryAfterSeconds?: number }
  /** Waits, then executes the request, even if the client has disconnected. */
  | { kind: 'delay'; delayMs: number }
  /** Executes the request, then closes the connection without a response. */
  | { kind: 'dropResponse' };

export type Fault = FaultEffect & {
  /** Defaults to every user. */
  userId?: string;
  /** `commit` matches only requests with a change set. Defaults to `any`. */
  target?: 'any' | 'commit';
  /** The number of requests to affect. Defaults to all until `clearFaults`. */
  count?: number;
};

export type WebhookDelivery = 'once' | 'twice' | 'never';
