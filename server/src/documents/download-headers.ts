import { create as createContentDisposition } from 'content-disposition';
import type { CaseDocument } from './models.ts';
import { ACCEPTED_MIME_TYPES } from './schemas.ts';

const UNSAFE_FILE_NAME_CHARACTERS = /[/\\\p{Control}]/gu;

/** A row can be edited in the CRM, so neither its name nor its type is trusted. */
export function getDownloadHeaders({
  fileName,
  mimeType,
}: Pick<CaseDocument, 'fileName' | 'mimeType'>): Record<string, string> {
  return {
    'content-disposition': createContentDisposition(
      fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '_'),
    ),
    'content-type': ACCEPTED_MIME_TYPES.includes(mimeType)
      ? mimeType
      : 'application/octet-stream',
  };
}
