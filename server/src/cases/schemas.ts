import Type, { type TProperties } from 'typebox';
import { ERROR_RESPONSES } from '../http/errors.ts';
import {
  createListProperties,
  createRef,
  createStringEnum,
  createText,
  Cursor,
  DateTime,
  Id,
  IdParams,
} from '../http/schemas.ts';
import {
  Case,
  CaseDetail,
  CaseStatus,
  EvaluatedStageRule,
  Stage,
  WriteResult,
} from './models.ts';

const MAX_TEXT_LENGTH = 2000;

/** Printable ASCII only, because the value becomes an `If-Match` header inside a CRM batch. */
const RowVersion = Type.String({ pattern: '^(W/)?"[!#-~]{1,64}"$' });

const Comment = Type.Optional(createText({ maxLength: MAX_TEXT_LENGTH }));

export const WriteHeaders = Type.Object({ 'idempotency-key': Id });

export const WRITE_RESPONSES = {
  200: createRef(WriteResult),
  ...ERROR_RESPONSES,
};

export const listCasesSchema = {
  operationId: 'listCases',
  summary: 'Lists cases; closed ones only when `stage` includes Closed',
  querystring: Type.Object({
    scope: Type.Optional(
      createStringEnum(['mine', 'team', 'unassigned'], { default: 'mine' }),
    ),
    search: Type.Optional(createText({ maxLength: 200 })),
    stage: Type.Optional(Type.Array(createRef(Stage), { maxItems: 10 })),
    status: Type.Optional(Type.Array(createRef(CaseStatus), { maxItems: 10 })),
    ownerId: Type.Optional(Id),
    overdue: Type.Optional(
      Type.Boolean({
        description: 'True keeps only overdue cases; false is no filter.',
      }),
    ),
    dueFrom: Type.Optional(DateTime),
    dueTo: Type.Optional(DateTime),
    closedFrom: Type.Optional(DateTime),
    sort: Type.Optional(
      createStringEnum(['dueAt', 'modifiedOn'], { default: 'dueAt' }),
    ),
    cursor: Type.Optional(Cursor),
  }),
  response: {
    200: Type.Object({
      ...createListProperties(Case),
      totalCount: Type.Optional(
        Type.Integer({ description: 'On the first page only.' }),
      ),
    }),
    ...ERROR_RESPONSES,
  },
};

export const getCaseSchema = {
  operationId: 'getCase',
  summary: 'Returns a case with its timeline and documents',
  params: IdParams,
  response: { 200: createRef(CaseDetail), ...ERROR_RESPONSES },
};

export const getCaseloadSchema = {
  operationId: 'getCaseload',
  summary: "Returns a page of the caller's open cases in full",
  querystring: Type.Object({ cursor: Type.Optional(Cursor) }),
  response: {
    200: Type.Object(createListProperties(CaseDetail)),
    304: Type.Null({ description: 'The page matches `If-None-Match`.' }),
    ...ERROR_RESPONSES,
  },
};

export const listStageRulesSchema = {
  operationId: 'listStageRules',
  summary: 'Returns the stage rules, evaluated for the caller',
  response: {
    200: Type.Object(createListProperties(EvaluatedStageRule)),
    ...ERROR_RESPONSES,
  },
};

function createWriteSchema<Properties extends TProperties>(
  operationId: string,
  summary: string,
  properties: Properties,
) {
  return {
    operationId,
    summary,
    params: IdParams,
    headers: WriteHeaders,
    body: Type.Object({ ...properties, capturedAt: Type.Optional(DateTime) }),
    response: WRITE_RESPONSES,
  };
}

export const addNoteSchema = createWriteSchema('addNote', 'Adds a note', {
  text: createText({ minLength: 1, maxLength: MAX_TEXT_LENGTH }),
});

export const changeStageSchema = createWriteSchema(
  'changeStage',
  'Moves the case to another stage',
  {
    stage: createRef(Stage),
    comment: Comment,
    baseRowVersion: RowVersion,
  },
);

export const changeStatusSchema = createWriteSchema(
  'changeStatus',
  'Sets the status; Approved and Rejected also close the case',
  {
    status: createRef(CaseStatus),
    comment: Comment,
    baseRowVersion: RowVersion,
  },
);

export const assignCaseSchema = createWriteSchema(
  'assignCase',
  'Sets the owner',
  {
    ownerId: Id,
    baseRowVersion: RowVersion,
  },
);
