import Type, { type Static } from 'typebox';
import { Role } from '../auth/models.ts';
import { CaseDocument } from '../documents/models.ts';
import {
  createNullableString,
  createRef,
  createStringEnum,
  DateTime,
  NullableDateTime,
} from '../http/schemas.ts';

export const STAGES = [
  'Intake',
  'Review',
  'Inspection',
  'Decision',
  'Closed',
] as const;
export const Stage = createStringEnum(STAGES, { $id: 'Stage' });
export type Stage = Static<typeof Stage>;

export const CASE_STATUSES = [
  'Open',
  'OnHold',
  'AwaitingApplicant',
  'Approved',
  'Rejected',
  'Withdrawn',
] as const;
export const CaseStatus = createStringEnum(CASE_STATUSES, {
  $id: 'CaseStatus',
});
export type CaseStatus = Static<typeof CaseStatus>;

export const WRITE_KINDS = [
  'stage',
  'status',
  'assign',
  'note',
  'upload',
] as const;
export const WriteKind = createStringEnum(WRITE_KINDS, { $id: 'WriteKind' });
export type WriteKind = Static<typeof WriteKind>;

const caseProperties = {
  id: Type.String(),
  reference: Type.String(),
  title: Type.String(),
  applicantName: Type.String(),
  licenceType: Type.String(),
  premisesAddress: Type.String(),
  stage: createRef(Stage),
  status: createRef(CaseStatus),
  teamId: Type.String(),
  ownerId: createNullableString(),
  ownerName: createNullableString(),
  submittedAt: DateTime,
  dueAt: NullableDateTime,
  closedAt: NullableDateTime,
  modifiedOn: DateTime,
  rowVersion: Type.String(),
};

export const Case = Type.Object(caseProperties, { $id: 'Case' });
export type Case = Static<typeof Case>;

export const TimelineEntry = Type.Object(
  {
    id: Type.String(),
    caseId: Type.String(),
    kind: createRef(WriteKind),
    text: Type.String(),
    oldValue: createNullableString(),
    newValue: createNullableString(),
    actorId: Type.String(),
    actorName: Type.String(),
    createdAt: DateTime,
    capturedAt: NullableDateTime,
  },
  {
    $id: 'TimelineEntry',
    description:
      '`text` is the note, the comment (possibly empty) or the file name. ' +
      '`oldValue` and `newValue` hold stages, statuses or owner names; ' +
      'for an upload, `newValue` is the category.',
  },
);
export type TimelineEntry = Static<typeof TimelineEntry>;

export const CaseDetail = Type.Object(
  {
    ...caseProperties,
    timeline: Type.Array(createRef(TimelineEntry), {
      description: 'Newest first.',
    }),
    documents: Type.Array(createRef(CaseDocument), {
      description: 'Newest first.',
    }),
  },
  { $id: 'CaseDetail' },
);
export type CaseDetail = Static<typeof CaseDetail>;

export const EvaluatedStageRule = Type.Object(
  {
    stage: createRef(Stage),
    nextStages: Type.Array(createRef(Stage)),
    uploadsAllowed: Type.Boolean(),
    requiredCategories: Type.Array(Type.String()),
    optionalCategories: Type.Array(Type.String()),
    rolesAllowed: Type.Array(createRef(Role)),
    allowedActions: Type.Array(createRef(WriteKind), {
      description: 'The writes that the caller may make at this stage.',
    }),
    statusOptions: Type.Array(
      Type.Object({
        status: createRef(CaseStatus),
        resultingStage: createRef(Stage),
      }),
      { description: 'The statuses that the caller may set at this stage.' },
    ),
    blockingCategories: Type.Array(Type.String(), {
      description: 'The categories that must be provided to leave this stage.',
    }),
  },
  { $id: 'StageRule' },
);
export type EvaluatedStageRule = Static<typeof EvaluatedStageRule>;

/** A rule as the CRM stores it, before evaluation for a caller. */
export type StageRule = Omit<
  EvaluatedStageRule,
  'allowedActions' | 'statusOptions' | 'blockingCategories'
>;

export const WriteResult = Type.Object(
  {
    entryId: Type.String(),
    case: Type.Unsafe<CaseDetail | null>({
      type: 'object',
      nullable: true,
      properties: CaseDetail.properties,
      required: CaseDetail.required,
      description: 'Null if the caller can no longer read the case.',
    }),
  },
  { $id: 'WriteResult' },
);
export type WriteResult = Static<typeof WriteResult>;
