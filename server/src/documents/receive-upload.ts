import type { FastifyMultipartBaseOptions } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { fileTypeFromFile } from 'file-type';
import type { NewDocument } from '../crm/crm-client.ts';
import { HttpError } from '../http/errors.ts';
import {
  ACCEPTED_MIME_TYPES,
  MAX_FILE_BYTES,
  UploadFields,
} from './schemas.ts';
import { type ContentDigest, writeTempFile } from './storage.ts';

export const MULTIPART_OPTIONS: FastifyMultipartBaseOptions = {
  // A truncated field still exceeds its `maxLength`, so it is refused and never stored.
  limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 4096 },
  isPartAFile: fieldName => fieldName === 'file',
  throwFileSizeLimit: false,
};

interface ReceivedUpload {
  document: NewDocument;
  capturedAt?: string;
}

/**
 * Streams the request's file to `tempPath` and validates the upload. The checks
 * follow the whole body, because a client that is still sending sees an early
 * refusal as a network error.
 */
export async function receiveUpload(
  request: FastifyRequest,
  tempPath: string,
): Promise<ReceivedUpload> {
  if (!request.isMultipart()) {
    throw new HttpError(
      'unsupported_media_type',
      'Content-Type must be multipart/form-data',
    );
  }
  const fields: Record<string, unknown> = {};
  let digest: ContentDigest | undefined;
  let isTruncated = false;
  for await (const part of mapParserErrors(request.parts())) {
    if (part.type === 'field') {
      fields[part.fieldname] = part.value;
    } else {
      digest = await writeTempFile(
        tempPath,
        mapParserErrors<Buffer>(part.file),
      );
      isTruncated = part.file.truncated;
    }
  }

  const { category, fileName, capturedAt } = validateFields(request, fields);
  if (!digest) {
    throw new HttpError(
      'invalid_request',
      "body must have required property 'file'",
    );
  }
  if (isTruncated) {
    throw new HttpError(
      'payload_too_large',
      `file exceeds ${MAX_FILE_BYTES} bytes (25 MB)`,
    );
  }
  if (digest.sizeBytes === 0) {
    throw new HttpError('empty_file', 'file is empty');
  }
  const mimeType = await detectMimeType(tempPath);
  return { document: { ...digest, category, fileName, mimeType }, capturedAt };
}

/** Reports a failure of `source` as the client's. Failures of the consumer, such as a full disk, stay as they are. */
async function* mapParserErrors<Item>(
  source: AsyncIterable<Item>,
): AsyncGenerator<Item> {
  try {
    yield* source;
  } catch {
    throw new HttpError(
      'invalid_request',
      'body must be complete multipart data with category, fileName and one file',
    );
  }
}

function validateFields(
  request: FastifyRequest,
  fields: Record<string, unknown>,
): UploadFields {
  const validate = request.compileValidationSchema(UploadFields, 'body');
  if (!validate(fields)) {
    const messages = (validate.errors ?? []).map(
      error => `body${error.instancePath} ${error.message}`,
    );
    throw new HttpError('invalid_request', messages.join(', '));
  }
  return fields as UploadFields;
}

async function detectMimeType(path: string): Promise<string> {
  const fileType = await fileTypeFromFile(path);
  if (!fileType || !ACCEPTED_MIME_TYPES.includes(fileType.mime)) {
    throw new HttpError(
      'unsupported_media_type',
      `file contents are ${fileType?.mime ?? 'of an unknown type'}, expected one of ${ACCEPTED_MIME_TYPES.join(', ')}`,
    );
  }
  return fileType.mime;
}
