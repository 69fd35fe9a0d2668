import type { Readable } from 'node:stream';
import Type, { type Static } from 'typebox';
import { WRITE_RESPONSES, WriteHeaders } from '../cases/schemas.ts';
import { ERROR_RESPONSES } from '../http/errors.ts';
import {
  createListProperties,
  createText,
  DateTime,
  IdParams,
} from '../http/schemas.ts';
import { CaseDocument } from './models.ts';

export const MAX_FILE_BYTES = 25 * 1024 * 1024;

export const ACCEPTED_MIME_TYPES = [
  'application/pdf',
  'image/jpeg',
  'image/png',
];

export const UploadFields = Type.Object({
  category: createText({ minLength: 1, maxLength: 100 }),
  fileName: createText({ minLength: 1, maxLength: 255 }),
  capturedAt: Type.Optional(DateTime),
});
export type UploadFields = Static<typeof UploadFields>;

export const listDocumentsSchema = {
  operationId: 'listDocuments',
  summary: "Lists a case's documents, newest first",
  params: IdParams,
  response: {
    200: Type.Object(createListProperties(CaseDocument)),
    ...ERROR_RESPONSES,
  },
};

export const downloadDocumentSchema = {
  operationId: 'downloadDocument',
  summary: "Streams a document's contents",
  params: IdParams,
  response: {
    200: {
      description: 'The file, as an attachment.',
      content: Object.fromEntries(
        ACCEPTED_MIME_TYPES.map(mimeType => [
          mimeType,
          {
            schema: Type.Unsafe<Readable>({ type: 'string', format: 'binary' }),
          },
        ]),
      ),
    },
    ...ERROR_RESPONSES,
  },
};

export const uploadDocumentSchema = {
  operationId: 'uploadDocument',
  summary: 'Adds a document; its id is the `Idempotency-Key`',
  params: IdParams,
  headers: WriteHeaders,
  response: WRITE_RESPONSES,
};

/** For OpenAPI only: Fastify validates `body` before the handler, when a streamed one is still unread. */
export const uploadBodyDocumentation = {
  consumes: ['multipart/form-data'],
  body: Type.Object({
    ...UploadFields.properties,
    file: Type.String({
      format: 'binary',
      description: `PDF, JPEG or PNG by content, of at most ${MAX_FILE_BYTES} bytes.`,
    }),
  }),
};
