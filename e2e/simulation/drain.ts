import type { TestPhone } from '../support/phone/createTestPhone';
import { listOutboxItems } from '../support/phone/runtimeAccess';
import { waitUntil } from '../support/waitUntil';
import { ensureSession, type SimulatedUser, type Team } from './team';

const MAX_BACKOFF_MS = 32_000;
const SYNC_INTERVAL_MS = 5 * 60 * 1000;
const MAX_INTERVAL_COUNT = 10;
const SEND_TIMEOUT_MS = 60_000;

function waitForSends(phone: TestPhone): Promise<boolean> {
  return waitUntil(
    () =>
      !phone.runtime.session.getUserSession() ||
      listOutboxItems(phone).every(({ state }) => state !== 'sending'),
    SEND_TIMEOUT_MS,
  );
}

/** Lets the phone send until it pauses, moves its clock past the backoff, and lets it send again. */
export async function skipBackoff(phone: TestPhone): Promise<void> {
  await waitForSends(phone);
  phone.clock.advance(MAX_BACKOFF_MS);
  await waitForSends(phone);
}

/**
 * Ends the user's faults and lets time pass until the phone stops sending.
 * Nothing else prompts the outbox, so a stalled item stays stalled.
 */
export async function drainPhone(
  user: SimulatedUser,
  { crm }: Team,
): Promise<void> {
  const { phone } = user;
  const countSends = (): number => phone.network.getRequests('POST ').length;
  await crm.clearFaults(user.id);
  phone.network.clearFaults();
  phone.setAirplaneMode(false);

  for (let index = 0; index < MAX_INTERVAL_COUNT; index += 1) {
    const sendCount = countSends();
    const { queryClient, signal } = await ensureSession(user);
    await waitForSends(phone);
    phone.clock.advance(SYNC_INTERVAL_MS);
    await waitForSends(phone);
    await waitUntil(() => queryClient.isFetching() === 0);
    // The first interval can consist of timeouts of requests that were in flight.
    if (index > 0 && countSends() === sendCount && !signal.aborted) {
      return;
    }
  }
  throw new Error(
    `The phone of ${user.login} still sends after ${MAX_INTERVAL_COUNT} intervals without faults`,
  );
}
