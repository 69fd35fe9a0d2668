import Type, { type Static } from 'typebox';
import { createRef } from '../http/schemas.ts';
import { NoticeEvent } from '../notices/models.ts';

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
