import Type, { type Static } from 'typebox';
import {
  createNullableString,
  createRef,
  createStringEnum,
  DateTime,
  NullableDateTime,
} from '../http/schemas.ts';

export const NOTICE_EVENTS = [
  'assigned',
  'stageChanged',
  'statusChanged',
  'documentAdded',
  'noteAdded',
] as const;
export const NoticeEvent = createStringEnum(NOTICE_EVENTS, {
  $id: 'NoticeEvent',
});
export type NoticeEvent = Static<typeof NoticeEvent>;

export const Notice = Type.Object(
  {
    id: Type.String(),
    userId: Type.String(),
    caseId: Type.String(),
    event: createRef(NoticeEvent),
    title: Type.String(),
    body: Type.String(),
    newValue: createNullableString(),
    createdAt: DateTime,
    readAt: NullableDateTime,
  },
  {
    $id: 'Notice',
    description:
      '`newValue` is the new stage or status, and null for other events.',
  },
);
export type Notice = Static<typeof Notice>;

export const EventToggles = Type.Object(
  {
    assigned: Type.Boolean(),
    stageChanged: Type.Boolean(),
    statusChanged: Type.Boolean(),
    documentAdded: Type.Boolean(),
    noteAdded: Type.Boolean(),
  },
  { additionalProperties: false },
);
export type EventToggles = Static<typeof EventToggles>;

export const NotificationPrefs = Type.Object(
  { userId: Type.String(), events: EventToggles },
  { $id: 'NotificationPrefs' },
);
