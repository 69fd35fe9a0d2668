import Type from 'typebox';
import { ROLES, type Role } from '../../src/auth/models.ts';
import { CASE_STATUSES, STAGES } from '../../src/cases/models.ts';
import {
  createNullableString,
  createStringEnum,
  DateTime,
  Id,
  NullableDateTime,
} from '../../src/http/schemas.ts';

const role = Type.Unsafe<Role | null>({ enum: [...ROLES, null] });

const changeableProperties = {
  stage: Type.Optional(createStringEnum(STAGES)),
  status: Type.Optional(createStringEnum(CASE_STATUSES)),
  ownerId: Type.Optional(createNullableString()),
  dueAt: Type.Optional(NullableDateTime),
};

export const RoleBody = Type.Object({ role });

export const NewUserBody = Type.Object({
  role,
  teamId: Type.Optional(Id),
  displayName: Type.Optional(Type.String({ minLength: 1 })),
});

export const NewCaseBody = Type.Object({
  ...changeableProperties,
  teamId: Id,
  actorId: Type.Optional(Id),
  reference: Type.Optional(Type.String()),
  title: Type.Optional(Type.String()),
  applicantName: Type.Optional(Type.String()),
  licenceType: Type.Optional(Type.String()),
  premisesAddress: Type.Optional(Type.String()),
  submittedAt: Type.Optional(DateTime),
  closedAt: Type.Optional(NullableDateTime),
  modifiedOn: Type.Optional(DateTime),
  documentCategories: Type.Optional(Type.Array(Type.String())),
  notes: Type.Optional(Type.Array(Type.String())),
});

export const OfficeChangeBody = Type.Object({
  ...changeableProperties,
  actorId: Id,
  note: Type.Optional(Type.String()),
  documentCategory: Type.Optional(Type.String()),
});

export const WebhookDeliveryBody = Type.Object({
  delivery: createStringEnum(['once', 'twice', 'never']),
});

export const FaultQuery = Type.Object({ userId: Type.Optional(Id) });

const faultScopeProperties = {
  ...FaultQuery.properties,
  target: Type.Optional(createStringEnum(['any', 'commit'])),
  count: Type.Optional(Type.Integer({ minimum: 1 })),
};

export const FaultBody = Type.Union([
  Type.Object({
    ...faultScopeProperties,
    kind: Type.Literal('status'),
    statusCode: Type.Integer({ minimum: 400, maximum: 599 }),
    retryAfterSeconds: Type.Optional(Type.Integer({ minimum: 0 })),
  }),
  Type.Object({
    ...faultScopeProperties,
    kind: Type.Literal('delay'),
    delayMs: Type.Integer({ minimum: 0 }),
  }),
  Type.Object({ ...faultScopeProperties, kind: Type.Literal('dropResponse') }),
]);
