import type { Case } from '../types/api';

/** `now` is the server's time in epoch milliseconds. */
export function isOverdue(
  { dueAt, stage }: Pick<Case, 'dueAt' | 'stage'>,
  now: number,
): boolean {
  return stage !== 'Closed' && dueAt !== null && Date.parse(dueAt) < now;
}
