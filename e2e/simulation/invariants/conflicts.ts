import assert from 'node:assert/strict';
import type { CaseHistory, ObservedState, WriteHistory } from '../history';
import {
  describeWrite,
  FIELD_BY_KIND,
  isEntryOf,
  pickState,
  replayTimeline,
} from './timeline';

/**
 * Lists the values of `field` that the user saw for `write`: the one on screen,
 * and, if that came from a write which the user then discarded, the one before it.
 */
function listSeenValues(
  write: WriteHistory,
  field: keyof ObservedState,
  writes: WriteHistory[],
): (string | null)[] {
  const restoredValues = writes
    .filter(({ id }) => write.seenItemIds.includes(id))
    .filter(
      ({ kind, discardedItem }) =>
        discardedItem && FIELD_BY_KIND[kind] === field,
    )
    .flatMap(discardedWrite => listSeenValues(discardedWrite, field, writes));
  return [write.seenState[field], ...restoredValues];
}

export function assertAppliedOverSeenState(history: CaseHistory): void {
  const { writes } = history;
  for (const { entry, before } of replayTimeline(history)) {
    const write = writes.find(candidate => isEntryOf(entry, candidate));
    if (!write || !FIELD_BY_KIND[write.kind]) {
      continue;
    }
    for (const field of Object.values(FIELD_BY_KIND)) {
      const seenValues = listSeenValues(write, field, writes);
      assert(
        seenValues.includes(before[field]),
        `${describeWrite(write)} was applied over ${field} ${before[field]}, expected ${seenValues.join(' or ')}`,
      );
    }
  }
}

/** The case changed only through its timeline entries, which the other invariants rely on. */
export function assertCompleteTimeline(history: CaseHistory): void {
  assert.deepEqual(
    pickState(history.finalCase),
    replayTimeline(history).at(-1)?.after ?? pickState(history.initialCase),
  );
}

export function assertNoConflict({ writes }: CaseHistory): void {
  for (const write of writes) {
    assert(
      !write.statusCodes.includes(412),
      `${describeWrite(write)} conflicted, although no other user wrote`,
    );
  }
}
