import Type, { type Static } from 'typebox';
import { createRef, createStringEnum } from '../http/schemas.ts';
import { NoticeEvent } from '../notices/models.ts';

export const DeviceRegistration = Type.Object({
  /** Hexadecimal: an APNs device token, or the 256-bit secret of an Android phone. */
  pushToken: Type.String({ pattern: '^[0-9a-fA-F]{64,200}$' }),
  platform: createStringEnum(['ios', 'android']),
});
export type DeviceRegistration = Static<typeof DeviceRegistration>;

export const PushMessage = Type.Object(
  {
    noticeId: Type.String(),
    userId: Type.String(),
    caseId: Type.String(),
    reference: Type.String(),
    event: createRef(NoticeEvent),
    isSilent: Type.Boolean({
      description:
        'True if the user was alerted moments ago: show it without sound or vibration.',
    }),
  },
  { $id: 'PushMessage' },
);
export type PushMessage = Static<typeof PushMessage>;
