import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import {
  selectUnsubmittedFiles,
  submitUploads,
} from '../../src/sync/files/uploadBatch';
import type { Case } from '../../src/types/api';
import type { Fixture } from './fixtures';
import type { TestPhone } from './phone/createTestPhone';
import { getSession } from './phone/runtimeAccess';

export const UPLOAD_REQUEST = /^POST .*\/documents$/;
export const DOWNLOAD_REQUEST = /^GET \/documents\/.*\/content$/;

/** Imports `fixtures` and submits them, as the Upload screen does. */
export async function queueUploads(
  phone: TestPhone,
  target: Case,
  fixtures: Fixture[],
  category: string = 'Site photo',
): Promise<void> {
  const session = getSession(phone);
  for (const { name, mimeType, buffer } of fixtures) {
    session.importer.importFile(
      { caseId: target.id, category },
      {
        uri: phone.files.writeTemporaryFile(buffer, extname(name)),
        fileName: name,
        mimeType,
        sizeBytes: buffer.length,
      },
    );
  }
  const fileIds = selectUnsubmittedFiles(
    session.store.getState(),
    target.id,
  ).map(file => file.id);
  await submitUploads(session, { target, category, fileIds });
}

/** Returns the server's copy of a document, whatever the phone has stored. */
export async function fetchDocumentContent(
  phone: TestPhone,
  documentId: string,
): Promise<Buffer> {
  const localFilePath = randomUUID();
  await getSession(phone).api.downloadDocument(documentId, {
    localFilePath,
    onProgress() {},
  });
  const content = readFileSync(
    fileURLToPath(phone.files.getUri(localFilePath)),
  );
  await phone.files.deletePath(localFilePath);
  return content;
}
