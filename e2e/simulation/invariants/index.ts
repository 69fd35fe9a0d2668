import type { CaseHistory, History } from '../history';
import {
  assertAppliedOverSeenState,
  assertCompleteTimeline,
} from './conflicts';
import {
  assertAtMostOnce,
  assertEntriesMatchWrites,
  assertNoLostWrite,
  assertSendOrder,
} from './delivery';
import { assertNoticesExistOnce } from './notices';
import { assertDiscardsPersist, assertNoStalledItem } from './progress';

/** Throws if the case's history violates the invariant. */
export type Invariant = (caseHistory: CaseHistory, history: History) => void;

export const INVARIANTS: Invariant[] = [
  assertAtMostOnce,
  assertNoLostWrite,
  assertEntriesMatchWrites,
  assertSendOrder,
  assertCompleteTimeline,
  assertAppliedOverSeenState,
  assertNoStalledItem,
  assertDiscardsPersist,
  assertNoticesExistOnce,
];
