import type { Role } from '../auth/models.ts';
import type {
  Assignee,
  CaseChange,
  CaseUpdate,
  NewEntry,
} from '../crm/crm-client.ts';
import { HttpError } from '../http/errors.ts';
import { assertRole, SUPERVISOR_ROLES } from '../team/access.ts';
import type {
  AssignCommand,
  NoteCommand,
  StageCommand,
  StatusCommand,
  UploadCommand,
  WriteCommand,
} from './commands.ts';
import { DAY_MS } from './dates.ts';
import { isSameId } from './ids.ts';
import type {
  CaseDetail,
  EvaluatedStageRule,
  Stage,
  StageRule,
} from './models.ts';
import { evaluateStageRule, isKnownCategory } from './stage-rules.ts';

const LATE_NOTE_WINDOW_MS = 7 * DAY_MS;

interface PlanContext {
  currentCase: CaseDetail;
  rules: StageRule[];
  assignee: Assignee | null;
  role: Role;
  capturedAt: Date | undefined;
  now: Date;
}

type WritePlan = Pick<NewEntry, 'text' | 'oldValue' | 'newValue'> &
  Omit<CaseChange, 'entry'>;

/** Returns what `command` changes, or throws the `HttpError` of the first process rule that it breaks. */
export function planWrite(
  command: WriteCommand,
  context: PlanContext,
): WritePlan {
  const { currentCase, rules, role } = context;
  const isLateNote = command.kind === 'note' && isInLateNoteWindow(context);
  if (currentCase.stage === 'Closed' && !isLateNote) {
    throw new HttpError(
      'case_closed',
      `A case at stage Closed accepts no ${command.kind} write`,
    );
  }
  const rule = evaluateStageRule(rules, currentCase.stage, role);
  switch (command.kind) {
    case 'note':
      return planNote(command);
    case 'stage':
      return planStageChange(command, rule, context);
    case 'status':
      return planStatusChange(command, rule, context);
    case 'assign':
      return planAssignment(command, context);
    case 'upload':
      return planUpload(command, rule, context);
  }
}

function isInLateNoteWindow({
  currentCase,
  capturedAt,
  now,
}: PlanContext): boolean {
  if (capturedAt === undefined || currentCase.closedAt === null) {
    return false;
  }
  const closedAtMs = Date.parse(currentCase.closedAt);
  return (
    capturedAt.getTime() < closedAtMs &&
    now.getTime() - closedAtMs <= LATE_NOTE_WINDOW_MS
  );
}

function getStageUpdate(stage: Stage, now: Date): Partial<CaseUpdate> {
  return stage === 'Closed'
    ? { stage, closedAt: now.toISOString() }
    : { stage };
}

function planNote({ text }: NoteCommand): WritePlan {
  if (text.trim() === '') {
    throw new HttpError('invalid_request', 'body/text must not be blank');
  }
  return { text, oldValue: null, newValue: null };
}

function planStageChange(
  { stage, comment = '', baseRowVersion }: StageCommand,
  rule: EvaluatedStageRule,
  { currentCase, role, now }: PlanContext,
): WritePlan {
  assertRole(role, rule.rolesAllowed, `A stage change at ${rule.stage}`);
  if (!rule.nextStages.includes(stage)) {
    throw new HttpError(
      'stage_not_allowed',
      `stage ${stage} is not among the nextStages of ${rule.stage}`,
    );
  }
  const missingCategories = rule.blockingCategories.filter(
    category =>
      !currentCase.documents.some(document => document.category === category),
  );
  if (missingCategories.length > 0) {
    throw new HttpError(
      'required_documents_missing',
      `Leaving ${rule.stage} requires documents in: ${missingCategories.join(', ')}`,
      { missingCategories },
    );
  }
  return {
    text: comment,
    oldValue: currentCase.stage,
    newValue: stage,
    update: { baseRowVersion, ...getStageUpdate(stage, now) },
  };
}

function planStatusChange(
  { status, comment = '', baseRowVersion }: StatusCommand,
  rule: EvaluatedStageRule,
  { currentCase, role, now }: PlanContext,
): WritePlan {
  assertRole(role, rule.rolesAllowed, `A status change at ${rule.stage}`);
  const option = rule.statusOptions.find(
    candidate => candidate.status === status,
  );
  if (!option) {
    throw new HttpError(
      'status_not_allowed',
      `status ${status} is not allowed at stage ${rule.stage}`,
    );
  }
  if (status === currentCase.status) {
    throw new HttpError('status_not_allowed', `status is already ${status}`);
  }
  const stageUpdate =
    option.resultingStage === rule.stage
      ? {}
      : getStageUpdate(option.resultingStage, now);
  return {
    text: comment,
    oldValue: currentCase.status,
    newValue: status,
    update: { baseRowVersion, status, ...stageUpdate },
  };
}

function planAssignment(
  { baseRowVersion }: AssignCommand,
  { currentCase, assignee, role }: PlanContext,
): WritePlan {
  assertRole(role, SUPERVISOR_ROLES, 'An assignment');
  if (!assignee?.teamIds.some(id => isSameId(id, currentCase.teamId))) {
    throw new HttpError(
      'owner_not_allowed',
      "ownerId is not an enabled member of the case's team",
    );
  }
  if (assignee.role === null) {
    throw new HttpError('owner_not_allowed', 'ownerId has no licensing role');
  }
  if (isSameId(assignee.id, currentCase.ownerId)) {
    throw new HttpError('owner_not_allowed', 'ownerId already owns the case');
  }
  return {
    text: '',
    oldValue: currentCase.ownerName,
    newValue: assignee.displayName,
    update: { baseRowVersion, ownerId: assignee.id },
  };
}

function planUpload(
  { document }: UploadCommand,
  rule: EvaluatedStageRule,
  { rules }: PlanContext,
): WritePlan {
  const { fileName, category } = document;
  if (!rule.allowedActions.includes('upload')) {
    throw new HttpError(
      'uploads_not_allowed',
      `Stage ${rule.stage} does not allow uploads`,
    );
  }
  if (!isKnownCategory(rules, category)) {
    throw new HttpError('unknown_category', 'category is in no stage rule');
  }
  return { text: fileName, oldValue: null, newValue: category, document };
}
