import assert from 'node:assert/strict';
import type { NoticeEvent, WriteKind } from '../../../src/types/api';
import type { CaseHistory, History } from '../history';
import {
  FIELD_BY_KIND,
  isAcknowledged,
  isEntryOf,
  replayTimeline,
} from './timeline';

const EVENT_BY_KIND: Record<WriteKind, NoticeEvent> = {
  note: 'noteAdded',
  stage: 'stageChanged',
  status: 'statusChanged',
  assign: 'assigned',
  upload: 'documentAdded',
};

interface ExpectedNotice {
  recipientName: string;
  event: NoticeEvent;
  isRequired: boolean;
}

/**
 * A notice is optional in two races. A note or upload carries no version, so if
 * it overlaps an assignment, either owner may be notified. And without a
 * webhook, only an acknowledgement proves that the server saw the commit.
 */
export function listExpectedNotices(history: CaseHistory): ExpectedNotice[] {
  const transitions = replayTimeline(history);
  return transitions.flatMap(({ entry }, index) => {
    const write = history.writes.find(candidate =>
      isEntryOf(entry, candidate),
    )!;
    const isVersioned = entry.kind in FIELD_BY_KIND;
    const ownerNames = new Set(
      transitions
        .slice(isVersioned ? index : write.entryCountAtSave, index + 1)
        .flatMap(({ before, after }) => [before.ownerName, after.ownerName]),
    );
    const isRequired =
      (isVersioned || ownerNames.size === 1) &&
      (history.webhookDelivery !== 'never' || isAcknowledged(write));
    return [...ownerNames]
      .filter(name => name !== null)
      .filter(name => name !== entry.actorName)
      .map(recipientName => ({
        recipientName,
        event: EVENT_BY_KIND[entry.kind],
        isRequired,
      }));
  });
}

export function assertNoticesExistOnce(
  history: CaseHistory,
  { users }: History,
): void {
  const expectedNotices = listExpectedNotices(history);
  for (const { id, displayName } of users) {
    for (const event of Object.values(EVENT_BY_KIND)) {
      const allowedNotices = expectedNotices.filter(
        notice =>
          notice.recipientName === displayName && notice.event === event,
      );
      const minCount = allowedNotices.filter(
        notice => notice.isRequired,
      ).length;
      const noticeCount = history.notices.filter(
        notice => notice.userId === id && notice.event === event,
      ).length;
      assert(
        noticeCount >= minCount && noticeCount <= allowedNotices.length,
        `${displayName} has ${noticeCount} ${event} notices for ${history.finalCase.reference}, expected ${minCount} to ${allowedNotices.length}`,
      );
    }
  }
}
