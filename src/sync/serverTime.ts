import type { SyncContext } from './syncContext';

/** Returns the server's current time in epoch milliseconds, by the last measured clock offset. */
export function getServerTime({
  services,
  store,
}: Pick<SyncContext, 'services' | 'store'>): number {
  return services.clock.getTime() + store.getState().clock.offsetMs;
}
