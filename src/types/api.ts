import type { components, operations } from '../api/schema.generated';

type Schemas = components['schemas'];

export type Case = Schemas['Case'];
export type CaseDetail = Schemas['CaseDetail'];
export type CaseDocument = Schemas['Document'];
export type CaseStatus = Schemas['CaseStatus'];
export type Dashboard = Schemas['Dashboard'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type Notice = Schemas['Notice'];
export type NoticeEvent = Schemas['NoticeEvent'];
export type NotificationPrefs = Schemas['NotificationPrefs'];
export type PushMessage = Schemas['PushMessage'];
export type Role = Schemas['Role'];
export type SessionGrant = Schemas['SessionGrant'];
export type Stage = Schemas['Stage'];
export type StageRule = Schemas['StageRule'];
export type TeamMember = Schemas['TeamMember'];
export type TimelineEntry = Schemas['TimelineEntry'];
export type UserProfile = Schemas['UserProfile'];
export type WriteKind = Schemas['WriteKind'];
export type WriteResult = Schemas['WriteResult'];

export type CaseListParams = Omit<
  NonNullable<operations['listCases']['parameters']['query']>,
  'cursor'
>;

interface JsonContent<Body> {
  content: { 'application/json': Body };
}

export type RequestBody<Name extends keyof operations> =
  NonNullable<operations[Name]['requestBody']> extends JsonContent<infer Body>
    ? Body
    : never;

export type ResponseBody<Name extends keyof operations> =
  operations[Name]['responses'] extends { 200: JsonContent<infer Body> }
    ? Body
    : never;
