import { writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { CaseHistory, History } from '../history';
import {
  assertAppliedOverSeenState,
  assertCompleteTimeline,
} from './conflicts';
import {
  assertAtMostOnce,
  assertEntriesMatchWrites,
  assertNoLostFile,
  assertNoLostWrite,
  assertNoSilentCommit,
  assertSendOrder,
} from './delivery';
import { assertNoticesExistOnce } from './notices';
import { assertDiscardsPersist, assertNoStalledItem } from './progress';

/** Throws if the case's history violates the invariant. */
export type Invariant = (caseHistory: CaseHistory, history: History) => void;

export const INVARIANTS: Invariant[] = [
  assertAtMostOnce,
  assertNoLostWrite,
  assertNoLostFile,
  assertNoSilentCommit,
  assertEntriesMatchWrites,
  assertSendOrder,
  assertCompleteTimeline,
  assertAppliedOverSeenState,
  assertNoStalledItem,
  assertDiscardsPersist,
  assertNoticesExistOnce,
];

/** Throws for the first violation, after saving the case's history to a temporary file. */
export function assertInvariants(
  invariants: Invariant[],
  history: History,
): void {
  for (const assertInvariant of invariants) {
    for (const caseHistory of history.cases) {
      try {
        assertInvariant(caseHistory, history);
      } catch (cause) {
        const historyPath = path.join(
          tmpdir(),
          `placard-history-${caseHistory.finalCase.id}.json`,
        );
        writeFileSync(historyPath, JSON.stringify(caseHistory, null, 2));
        throw new Error(
          `${assertInvariant.name} failed for the case in ${historyPath}`,
          { cause },
        );
      }
    }
  }
}
