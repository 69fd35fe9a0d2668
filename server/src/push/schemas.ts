import Type from 'typebox';
import { ERROR_RESPONSES } from '../http/errors.ts';
import { DeviceRegistration } from './models.ts';

export const registerDeviceSchema = {
  operationId: 'registerDevice',
  summary: "Registers the session's phone for push",
  body: DeviceRegistration,
  response: { 204: Type.Null(), ...ERROR_RESPONSES },
};

export const openPushStreamSchema = {
  operationId: 'openPushStream',
  summary: 'Streams the pushes of an Android phone as server-sent events',
  security: [{ pushToken: [] }],
  headers: Type.Object({
    'last-event-id': Type.Optional(
      Type.String({
        pattern: '^\\d{1,15}$',
        description:
          'The last `id` received. Without it, the stream starts at the registration.',
      }),
    ),
  }),
  response: {
    200: {
      description:
        'One `ready` event, then a `notice` event per PushMessage, and a comment every 25 s.',
      content: { 'text/event-stream': { schema: Type.String() } },
    },
    ...ERROR_RESPONSES,
  },
};
