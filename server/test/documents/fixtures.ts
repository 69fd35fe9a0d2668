import { readdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { TestClient } from '../support/test-client.ts';
import type { TestServer } from '../support/test-server.ts';

export function createPdf(sizeBytes = 2048) {
  const contents = Buffer.alloc(sizeBytes, 'page text \r\n--');
  contents.write('%PDF-1.7\n');
  return contents;
}

/** Returns a valid upload with `overrides` applied. An undefined value omits the part. */
export function createUploadForm(
  overrides: Record<string, string | Buffer | undefined> = {},
) {
  const parts = {
    category: 'Trade licence',
    fileName: 'Licence.pdf',
    file: createPdf(),
    ...overrides,
  };
  const form = new FormData();
  for (const [name, value] of Object.entries(parts)) {
    if (value !== undefined) {
      form.append(
        name,
        typeof value === 'string'
          ? value
          : new Blob([value], { type: 'application/pdf' }),
      );
    }
  }
  return form;
}

export async function encodeForm(form: FormData) {
  const response = new Response(form);
  return {
    body: Buffer.from(await response.arrayBuffer()),
    headers: { 'content-type': response.headers.get('content-type')! },
  };
}

export async function postUpload(
  client: TestClient,
  caseId: string,
  overrides = {},
  extraHeaders = {},
) {
  const { body, headers } = await encodeForm(createUploadForm(overrides));
  return client.post(`/cases/${caseId}/documents`, body, {
    headers: { ...headers, ...extraHeaders },
  });
}

/** Lists the stored files of the case and all temp files, relative to the document directory. */
export async function listFiles(server: TestServer, caseId: string) {
  const paths = await readdir(server.app.config.documentDirectory, {
    recursive: true,
  });
  return paths.filter(path => [caseId, 'tmp'].includes(dirname(path)));
}
