import Type from 'typebox';
import { ERROR_RESPONSES } from '../http/errors.ts';
import { createStringEnum } from '../http/schemas.ts';

/** Hexadecimal: an APNs device token, or the 256-bit secret of an Android phone. */
const PushToken = Type.String({ pattern: '^[0-9a-fA-F]{64,200}$' });

export const registerDeviceSchema = {
  operationId: 'registerDevice',
  summary: "Registers the session's phone for push",
  body: Type.Object({
    pushToken: PushToken,
    platform: createStringEnum(['ios', 'android']),
  }),
  response: { 204: Type.Null(), ...ERROR_RESPONSES },
};
