import assert from 'node:assert/strict';
import type { CaseHistory, ObservedState, WriteHistory } from '../history';
import {
  describeWrite,
  FIELD_BY_KIND,
  isEntryOf,
  pickState,
  replayTimeline,
  type Transition,
} from './timeline';

/**
 * Lists the values of `field` that the user accepted for `write`: the one on
 * screen, and those that follow from later decisions about the user's own earlier
 * writes. Discarding one restores the value it was made over, and resending one sets its value.
 */
function listAcceptedValues(
  write: WriteHistory,
  field: keyof ObservedState,
  writes: WriteHistory[],
  earlierTransitions: Transition[],
): (string | null)[] {
  const values = [write.seenState[field]];
  const ownWrites = writes
    .slice(0, writes.indexOf(write))
    .filter(({ userId }) => userId === write.userId)
    .filter(({ kind }) => FIELD_BY_KIND[kind] === field);

  for (const ownWrite of ownWrites.toReversed()) {
    const transition = earlierTransitions.find(({ entry }) =>
      isEntryOf(entry, ownWrite),
    );
    if (transition) {
      return write.seenItemIds.includes(ownWrite.id)
        ? [...values, transition.after[field]]
        : values;
    }
    values.push(ownWrite.seenState[field]);
  }
  return values;
}

export function assertAppliedOverSeenState(history: CaseHistory): void {
  const { writes } = history;
  const transitions = replayTimeline(history);
  transitions.forEach(({ entry, before }, index) => {
    const write = writes.find(candidate => isEntryOf(entry, candidate));
    if (!write || !FIELD_BY_KIND[write.kind]) {
      return;
    }
    for (const field of Object.values(FIELD_BY_KIND)) {
      const acceptedValues = listAcceptedValues(
        write,
        field,
        writes,
        transitions.slice(0, index),
      );
      assert(
        acceptedValues.includes(before[field]),
        `${describeWrite(write)} was applied over ${field} ${before[field]}, expected ${acceptedValues.join(' or ')}`,
      );
    }
  });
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
