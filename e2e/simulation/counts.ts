import assert from 'node:assert/strict';
import type { CaseHistory, WriteHistory } from './history';
import { listExpectedNotices } from './invariants/notices';

/** A run in which one of these never happened has not exercised the invariants. */
const REQUIRED_COUNTS = {
  'Writes, assign': ['acknowledged'],
  'Writes, note': ['acknowledged'],
  'Writes, stage': ['acknowledged'],
  'Writes, status': ['acknowledged'],
  'Writes, upload': ['acknowledged'],
  Sends: ['200 replay', '401', '412', '429', '502', 'unanswered'],
  Decisions: ['retry', 're-apply', 'discard conflict', 'discard pending'],
  Notices: ['required'],
  Restarts: ['during a send'],
};

export interface Counts {
  addCount(group: string, name: string): void;
  formatCounts(): string;
  assertCoverage(): void;
}

export function createCounts(): Counts {
  const groups: Record<string, Record<string, number>> = {};
  return {
    addCount(group, name) {
      const counts = (groups[group] ??= {});
      counts[name] = (counts[name] ?? 0) + 1;
    },
    formatCounts: () =>
      Object.entries(groups)
        .map(([group, counts]) => formatGroup(group, counts))
        .sort()
        .join('\n'),
    assertCoverage() {
      for (const [group, names] of Object.entries(REQUIRED_COUNTS)) {
        for (const name of names) {
          assert(
            groups[group]?.[name],
            `The count "${group}: ${name}" is 0; increase --writes`,
          );
        }
      }
    },
  };
}

function formatGroup(group: string, counts: Record<string, number>): string {
  const total = Object.values(counts).reduce((sum, count) => sum + count);
  const parts = Object.entries(counts)
    .map(([name, count]) => `${name}: ${count}`)
    .sort();
  return `${group.padEnd(15)}${String(total).padStart(6)}  ${parts.join(', ')}`;
}

function getOutcome({ item, isDiscarded }: WriteHistory): string {
  if (item) {
    return item.state === 'pending' ? 'blocked' : item.state;
  }
  return isDiscarded ? 'discarded' : 'acknowledged';
}

export function countOutcomes(
  { addCount }: Counts,
  history: CaseHistory,
): void {
  for (const write of history.writes) {
    addCount(`Writes, ${write.kind}`, getOutcome(write));
    addCount('Writes', getOutcome(write));
    write.statusCodes.forEach((code, index) => {
      const isReplay = code === 200 && write.statusCodes.indexOf(200) < index;
      addCount('Sends', isReplay ? '200 replay' : String(code ?? 'unanswered'));
    });
  }
  for (const { isRequired } of listExpectedNotices(history)) {
    addCount('Notices', isRequired ? 'required' : 'optional');
  }
}
