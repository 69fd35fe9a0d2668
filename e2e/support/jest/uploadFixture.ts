import type { CaseDocument } from '../../../src/types/api';
import type { Fixture } from '../fixtures';
import { fetchDocumentContent, queueUploads } from '../uploads';
import { createSyncedPhone } from './syncedPhone';
import { waitForTimeline } from './waitForTimeline';

/** Uploads `fixture` from a new phone, and returns the server's document with its content. */
export async function uploadFixture(
  fixture: Fixture,
): Promise<CaseDocument & { content: Buffer }> {
  const { phone, testCase } = await createSyncedPhone();
  await queueUploads(phone, testCase, [fixture]);
  const document = (await waitForTimeline(testCase.id)).documents[0]!;
  return {
    ...document,
    content: await fetchDocumentContent(phone, document.id),
  };
}
