import type { CaseDetail } from '../../../src/types/api';
import { waitUntil } from '../waitUntil';
import { crm } from './testData';

/** Resolves the CRM's case once its timeline has at least `entryCount` entries. */
export async function waitForTimeline(
  caseId: string,
  entryCount: number = 1,
): Promise<CaseDetail> {
  await waitUntil(
    async () => (await crm.getCase(caseId)).timeline.length >= entryCount,
  );
  return crm.getCase(caseId);
}
