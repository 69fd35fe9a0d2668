import assert from 'node:assert/strict';
import type { CaseHistory, WriteHistory } from '../history';
import {
  describeWrite,
  FIELD_BY_KIND,
  isAcknowledged,
  isEntryOf,
} from './timeline';

function getExpectedContent(write: WriteHistory): unknown[] {
  switch (write.kind) {
    case 'note':
      return [write.payload.text, null];
    case 'stage':
      return [write.payload.comment, write.payload.stage];
    case 'status':
      return [write.payload.comment, write.payload.status];
    case 'assign':
      return ['', write.payload.ownerName];
    case 'upload':
      return [
        write.payload.fileName,
        write.payload.category,
        write.payload.sizeBytes,
      ];
  }
}

export function assertAtMostOnce({ writes, finalCase }: CaseHistory): void {
  for (const write of writes) {
    const entries = finalCase.timeline.filter(entry => isEntryOf(entry, write));
    assert(
      entries.length <= 1,
      `${describeWrite(write)} is in the CRM ${entries.length} times`,
    );
  }
}

export function assertNoLostWrite({ writes, finalCase }: CaseHistory): void {
  for (const write of writes.filter(isAcknowledged)) {
    assert(
      finalCase.timeline.some(entry => isEntryOf(entry, write)),
      `${describeWrite(write)} is neither in the CRM nor in its user's outbox`,
    );
  }
}

export function assertNoLostFile({ writes }: CaseHistory): void {
  for (const write of writes.filter(({ item }) => item?.kind === 'upload')) {
    assert(write.hasUnsentFile, `${describeWrite(write)} has lost its file`);
  }
}

/** A user who believes that a committed write was not sent enters it a second time. */
export function assertNoSilentCommit({ writes, finalCase }: CaseHistory): void {
  for (const write of writes) {
    const item = write.item ?? write.discardedItem;
    if (item && finalCase.timeline.some(entry => isEntryOf(entry, write))) {
      assert(
        item.mayBeSaved || item.state === 'sending',
        `${describeWrite(write)} is in the CRM, but its ${item.state} item has mayBeSaved false`,
      );
    }
  }
}

export function assertEntriesMatchWrites({
  writes,
  finalCase,
}: CaseHistory): void {
  for (const entry of finalCase.timeline) {
    const write = writes.find(candidate => isEntryOf(entry, candidate));
    assert(write, `${entry.kind} entry ${entry.id} belongs to no saved write`);
    const documentSizes = finalCase.documents
      .filter(({ fileName }) => fileName.includes(write.id))
      .map(({ sizeBytes }) => sizeBytes);
    assert.deepEqual(
      [entry.actorId, entry.kind, entry.text, entry.newValue, ...documentSizes],
      [write.userId, write.kind, ...getExpectedContent(write)],
    );
  }
}

/** A stage, status or assign write never overtakes an earlier write of its user and case. */
export function assertSendOrder({ writes, finalCase }: CaseHistory): void {
  const entries = finalCase.timeline.toReversed();
  const getCommitIndex = (write: WriteHistory): number => {
    const index = entries.findIndex(entry => isEntryOf(entry, write));
    return index === -1 ? Infinity : index;
  };
  writes.forEach((write, index) => {
    const overtakenWrite = writes
      .slice(0, index)
      .filter(
        ({ userId, discardedItem }) =>
          userId === write.userId && !discardedItem,
      )
      .find(earlier => getCommitIndex(earlier) > getCommitIndex(write));
    assert(
      !FIELD_BY_KIND[write.kind] || !overtakenWrite,
      `${describeWrite(write)} was applied before the earlier write ${overtakenWrite?.id}`,
    );
  });
}
