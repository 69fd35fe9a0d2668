import Type from 'typebox';
import { ERROR_RESPONSES } from '../http/errors.ts';
import { createListProperties, createRef, Id } from '../http/schemas.ts';
import { EventToggles, Notice, NotificationPrefs } from './models.ts';

export const listNoticesSchema = {
  operationId: 'listNotices',
  summary: "Lists the caller's notices, newest first",
  querystring: Type.Object({ cursor: Type.Optional(Id) }),
  response: {
    200: Type.Object({
      ...createListProperties(Notice),
      unreadCount: Type.Integer(),
    }),
    ...ERROR_RESPONSES,
  },
};

export const markNoticesReadSchema = {
  operationId: 'markNoticesRead',
  summary: 'Marks notices as read; with an empty object, all of them',
  body: Type.Object(
    {
      ids: Type.Optional(Type.Array(Id, { maxItems: 500 })),
      throughId: Type.Optional(Id),
    },
    { description: '`throughId` selects that notice and every older one.' },
  ),
  response: {
    200: Type.Object({ unreadCount: Type.Integer() }),
    ...ERROR_RESPONSES,
  },
};

export const getNotificationPrefsSchema = {
  operationId: 'getNotificationPrefs',
  summary: 'Returns the events for which the caller gets a push',
  response: { 200: createRef(NotificationPrefs), ...ERROR_RESPONSES },
};

export const putNotificationPrefsSchema = {
  operationId: 'putNotificationPrefs',
  summary: 'Sets the events for which the caller gets a push',
  body: Type.Object({ events: EventToggles }),
  response: { 200: createRef(NotificationPrefs), ...ERROR_RESPONSES },
};

export const receiveCrmEventSchema = {
  operationId: 'receiveCrmEvent',
  summary: "Creates the notices for a change that the CRM's webhook reports",
  security: [{ webhookSecret: [] }],
  body: Type.Object({}, { additionalProperties: true }),
  response: { 204: Type.Null(), ...ERROR_RESPONSES },
};
