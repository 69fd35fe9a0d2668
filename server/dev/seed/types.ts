import type { Role } from '../../src/auth/models.ts';
import type { Case, StageRule, TimelineEntry } from '../../src/cases/models.ts';
import type { StoredDocument } from '../../src/crm/crm-client.ts';

export interface SeedTeam {
  id: string;
  name: string;
}

export interface SeedUser {
  id: string;
  /** The account name at the identity provider. */
  login: string;
  displayName: string;
  email: string;
  role: Role | null;
  teamId: string;
}

export type SeedEntry = Omit<TimelineEntry, 'caseId' | 'actorName'>;

export type SeedDocument = Omit<StoredDocument, 'caseId' | 'uploadedByName'>;

export interface SeedCase extends Omit<Case, 'ownerName' | 'rowVersion'> {
  /** Oldest first. */
  timeline: SeedEntry[];
  documents: SeedDocument[];
}

export interface SeedData {
  teams: SeedTeam[];
  users: SeedUser[];
  stageRules: StageRule[];
  cases: SeedCase[];
}
