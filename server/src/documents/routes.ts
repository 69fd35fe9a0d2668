import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import multipart from '@fastify/multipart';
import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { scheduleCleanup } from '../background-tasks.ts';
import { applyWrite } from '../cases/apply-write.ts';
import { requireCase } from '../cases/require-case.ts';
import { HttpError } from '../http/errors.ts';
import { getDownloadHeaders } from './download-headers.ts';
import { MULTIPART_OPTIONS, receiveUpload } from './receive-upload.ts';
import {
  downloadDocumentSchema,
  listDocumentsSchema,
  uploadBodyDocumentation,
  uploadDocumentSchema,
} from './schemas.ts';
import {
  deleteStaleTempFiles,
  FILE_BUFFER_BYTES,
  getContentPath,
  storeTempFile,
  withTempPath,
} from './storage.ts';

export const documentRoutes: FastifyPluginAsyncTypebox = async app => {
  const { documentDirectory } = app.config;

  await app.register(multipart, MULTIPART_OPTIONS);

  scheduleCleanup(app, 'deleteStaleTempFiles', () =>
    deleteStaleTempFiles(documentDirectory),
  );

  app.get(
    '/cases/:id/documents',
    { schema: listDocumentsSchema },
    async ({ caller, params }) => {
      const { documents } = requireCase(
        await app.crm.getCase(caller.crmAccessToken, params.id),
      );
      return { items: documents, nextCursor: null };
    },
  );

  app.post(
    '/cases/:id/documents',
    {
      schema: uploadDocumentSchema,
      config: {
        swaggerTransform: ({ schema, url }) => ({
          schema: { ...schema, ...uploadBodyDocumentation },
          url,
        }),
      },
    },
    request =>
      withTempPath(documentDirectory, async tempPath => {
        const upload = await receiveUpload(request, tempPath);
        return applyWrite(app, request, {
          ...upload,
          kind: 'upload',
          storeContents: () =>
            storeTempFile(documentDirectory, tempPath, {
              caseId: request.params.id,
              sha256: upload.document.sha256,
            }),
        });
      }),
  );

  app.get(
    '/documents/:id/content',
    // Compression would drop `Content-Length`, which the app needs for progress.
    { schema: downloadDocumentSchema, compress: false },
    async ({ caller, params }, reply) => {
      const document = await app.crm.getDocument(
        caller.crmAccessToken,
        params.id,
      );
      if (!document) {
        throw new HttpError(
          'not_found',
          'params/id matches no readable document',
        );
      }
      const contentPath = getContentPath(documentDirectory, document);
      const { size } = await stat(contentPath);
      return reply
        .headers({ ...getDownloadHeaders(document), 'content-length': size })
        .send(
          createReadStream(contentPath, { highWaterMark: FILE_BUFFER_BYTES }),
        );
    },
  );
};
