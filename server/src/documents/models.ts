import Type, { type Static } from 'typebox';
import { DateTime } from '../http/schemas.ts';

export const CaseDocument = Type.Object(
  {
    id: Type.String({
      description: 'For an upload, its `Idempotency-Key`.',
    }),
    caseId: Type.String(),
    fileName: Type.String(),
    mimeType: Type.String(),
    sizeBytes: Type.Integer(),
    category: Type.String(),
    uploadedBy: Type.String(),
    uploadedByName: Type.String(),
    uploadedAt: DateTime,
  },
  { $id: 'Document' },
);
export type CaseDocument = Static<typeof CaseDocument>;
