import assert from 'node:assert/strict';
import type { CaseHistory, WriteHistory } from '../history';
import { describeWrite } from './timeline';

const REJECTION_STATUS_CODES = [403, 404, 422];

/** True if the server's last answer refused the write, and the app shows that to its user. */
function needsDecision({ item, statusCodes }: WriteHistory): boolean {
  const statusCode = statusCodes.findLast(code => code !== undefined) ?? 0;
  return item?.state === 'conflict'
    ? statusCode === 412
    : item?.state === 'failed' && REJECTION_STATUS_CODES.includes(statusCode);
}

function canBlock(earlierWrite: WriteHistory, write: WriteHistory): boolean {
  return (
    earlierWrite.userId === write.userId &&
    write.kind !== 'note' &&
    (write.kind !== 'upload' || earlierWrite.kind === 'stage')
  );
}

/** Each remaining item needs a decision, or is blocked by an earlier one that does. */
export function assertNoStalledItem({ writes }: CaseHistory): void {
  const remainingWrites = writes.filter(({ item }) => item);
  remainingWrites.forEach((write, index) => {
    const isBlocked = remainingWrites
      .slice(0, index)
      .some(earlierWrite => canBlock(earlierWrite, write));
    assert(
      needsDecision(write) || isBlocked,
      `${describeWrite(write)} remains ${write.item?.state} with lastError ${write.item?.lastError}, but needs no decision`,
    );
  });
}

export function assertDiscardsPersist({ writes }: CaseHistory): void {
  for (const write of writes.filter(({ discardedItem }) => discardedItem)) {
    assert(!write.item, `${describeWrite(write)} returned after its discard`);
  }
}
