import { Role, SessionGrant, UserProfile } from '../auth/models.ts';
import {
  Case,
  CaseDetail,
  CaseStatus,
  EvaluatedStageRule,
  Stage,
  TimelineEntry,
  WriteKind,
  WriteResult,
} from '../cases/models.ts';
import { CaseDocument } from '../documents/models.ts';
import { Notice, NoticeEvent, NotificationPrefs } from '../notices/models.ts';
import { PushMessage } from '../push/models.ts';
import { Dashboard, TeamMember } from '../team/models.ts';
import { ErrorResponse } from './errors.ts';

/** The targets of `createRef`; they become the OpenAPI components. */
export const SHARED_SCHEMAS = [
  Case,
  CaseDetail,
  CaseDocument,
  CaseStatus,
  Dashboard,
  ErrorResponse,
  EvaluatedStageRule,
  Notice,
  NoticeEvent,
  NotificationPrefs,
  PushMessage,
  Role,
  SessionGrant,
  Stage,
  TeamMember,
  TimelineEntry,
  UserProfile,
  WriteKind,
  WriteResult,
];
