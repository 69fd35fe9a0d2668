import assert from 'node:assert/strict';
import type { CaseHistory, WriteHistory } from './history';
import { listExpectedNotices } from './invariants/notices';

/** The names of counts, by group. */
export type CountNames = Record<string, string[]>;

export interface Counts {
  addCount(group: string, name: string): void;
  formatCounts(): string;
  assertCoverage(requiredCounts: CountNames): void;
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
    assertCoverage(requiredCounts) {
      for (const [group, names] of Object.entries(requiredCounts)) {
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

function getOutcome({ item, discardedItem }: WriteHistory): string {
  if (item) {
    return item.state === 'pending' ? 'blocked' : item.state;
  }
  return discardedItem ? 'discarded' : 'acknowledged';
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
