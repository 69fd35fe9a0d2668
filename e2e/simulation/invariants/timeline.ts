import type { TimelineEntry, WriteKind } from '../../../src/types/api';
import type { CaseHistory, ObservedState, WriteHistory } from '../history';

export const FIELD_BY_KIND: Partial<Record<WriteKind, keyof ObservedState>> = {
  stage: 'stage',
  status: 'status',
  assign: 'ownerName',
};

interface Transition {
  entry: TimelineEntry;
  before: ObservedState;
  after: ObservedState;
}

function applyEntry(
  state: ObservedState,
  { kind, newValue }: TimelineEntry,
): ObservedState {
  const field = FIELD_BY_KIND[kind];
  const isDecision = newValue === 'Approved' || newValue === 'Rejected';
  return {
    ...state,
    ...(field && { [field]: newValue }),
    ...(isDecision && { stage: 'Closed' }),
  };
}

export function pickState({
  stage,
  status,
  ownerName,
}: ObservedState): ObservedState {
  return { stage, status, ownerName };
}

/** Returns the CRM's entries in commit order, each with the state before and after it. */
export function replayTimeline({
  initialCase,
  finalCase,
}: CaseHistory): Transition[] {
  let state = pickState(initialCase);
  return finalCase.timeline.toReversed().map(entry => {
    const before = state;
    state = applyEntry(before, entry);
    return { entry, before, after: state };
  });
}

export function isEntryOf(entry: TimelineEntry, write: WriteHistory): boolean {
  return entry.id === write.id || entry.text.includes(write.id);
}

/** True if the app removed the write from the outbox, which tells its user that it was sent. */
export function isAcknowledged(write: WriteHistory): boolean {
  return !write.item && !write.discardedItem;
}

export function describeWrite(write: WriteHistory): string {
  return `${write.kind} write ${write.id} (responses ${JSON.stringify(write.statusCodes)})`;
}
