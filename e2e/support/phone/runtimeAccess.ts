import { randomUUID } from 'node:crypto';
import type { UserSession } from '../../../src/runtime/userSession';
import {
  selectOutboxItems,
  selectOutboxItemsByCaseId,
} from '../../../src/store/selectors';
import {
  getCachedCase,
  type CachedCase,
} from '../../../src/sync/cache/caseCache';
import { applyPendingWrites } from '../../../src/sync/pendingOverlay';
import type { CaseDetail } from '../../../src/types/api';
import type { CaseView, OutboxItem, Write } from '../../../src/types/outbox';
import { waitUntil } from '../waitUntil';
import type { TestPhone } from './createTestPhone';

export function getSession(phone: TestPhone): UserSession {
  const session = phone.runtime.session.getUserSession();
  if (!session) {
    throw new Error('No user is signed in on the phone');
  }
  return session;
}

export function listOutboxItems(phone: TestPhone): OutboxItem[] {
  return selectOutboxItems(phone.runtime.store.getState());
}

export function readCachedCase(
  phone: TestPhone,
  caseId: string,
): CachedCase | undefined {
  return getCachedCase(getSession(phone).queryClient, caseId);
}

/** Returns the case as a screen would show it. */
export function readCaseView(
  phone: TestPhone,
  caseId: string,
): CaseView<CaseDetail> {
  const cachedCase = readCachedCase(phone, caseId);
  if (!cachedCase) {
    throw new Error(`Case ${caseId} is not cached`);
  }
  return applyPendingWrites(
    cachedCase,
    selectOutboxItemsByCaseId(phone.runtime.store.getState()).get(caseId),
  );
}

/** Saves `write` as a form would, and resolves with the item's id. */
export async function enqueueWrite(
  phone: TestPhone,
  caseId: string,
  write: Write,
): Promise<string> {
  const id = randomUUID();
  await getSession(phone).outbox.enqueueWrites([
    { ...write, id, target: readCaseView(phone, caseId) },
  ]);
  return id;
}

export function enqueueNote(
  phone: TestPhone,
  caseId: string,
  text: string = 'Exits are clear.',
): Promise<string> {
  return enqueueWrite(phone, caseId, { kind: 'note', payload: { text } });
}

/** Waits until the phone has no request or disk write in flight. */
export async function waitUntilSynced(phone: TestPhone): Promise<void> {
  const { outbox, queryClient, persister, store } = getSession(phone);
  await outbox.waitUntilIdle();
  await waitUntil(() => queryClient.isFetching() === 0);
  await persister.waitForWrites();
  await store.flushState();
}
