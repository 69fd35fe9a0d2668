import type { TFunction } from 'i18next';
import type { TimelineEntry } from '../../../types/api';
import { isDecision } from '../../../utils/decisions';
import {
  formatDateTime,
  formatShortDate,
  formatTime,
  getDayOffset,
} from '../../../utils/formatDate';
import type { TimelineGroup } from '../../../utils/timelineGroups';
import { isStage, isStatus } from './entryAppearance';

/** A shorter delay between `capturedAt` and `createdAt` is ordinary latency. */
const MIN_REPORTED_DELAY_MS = 2 * 60 * 1000;

interface EntryText {
  title: string;
  /** Upload categories, or the previous owner. */
  detail?: string | null;
  /** A note or a comment. */
  body?: string;
}

function formatValue(value: string, t: TFunction): string {
  if (isStage(value)) {
    return t(`common.stages.${value}`);
  }
  return isStatus(value) ? t(`common.statuses.${value}`) : value;
}

function formatTransition(
  { kind, oldValue, newValue }: TimelineEntry,
  t: TFunction,
): string {
  if (isDecision(newValue)) {
    return t('caseDetail.timeline.decided', {
      status: formatValue(newValue, t),
    });
  }
  return oldValue && newValue
    ? t('caseDetail.timeline.transition', {
        oldValue: formatValue(oldValue, t),
        newValue: formatValue(newValue, t),
      })
    : t(`caseDetail.timeline.kinds.${kind}`);
}

export function getEntryText(group: TimelineGroup, t: TFunction): EntryText {
  const [entry] = group;
  const { text, oldValue, newValue } = entry;
  switch (entry.kind) {
    case 'note':
      return { title: t('caseDetail.timeline.kinds.note'), body: text };
    case 'stage':
    case 'status':
      return { title: formatTransition(entry, t), body: text };
    case 'assign':
      return {
        title: newValue
          ? t('caseDetail.timeline.assigned', { name: newValue })
          : t('caseDetail.timeline.kinds.assign'),
        detail:
          oldValue &&
          t('caseDetail.timeline.previousOwner', { name: oldValue }),
        body: text,
      };
    case 'upload':
      return {
        title:
          group.length === 1
            ? t('caseDetail.timeline.fileAdded', { fileName: text })
            : t('caseDetail.timeline.filesAdded', { total: group.length }),
        detail: [...new Set(group.map(upload => upload.newValue))].join(', '),
      };
  }
}

/** Omits the date if it is the day of `referenceTime`. */
function formatTimeFrom(timestamp: number, referenceTime: number): string {
  return getDayOffset(timestamp, referenceTime) === 0
    ? formatTime(timestamp)
    : `${formatShortDate(timestamp, referenceTime)}, ${formatTime(timestamp)}`;
}

/** "Yesterday, 16:20", or "written 5 Jan, 11:10 · sent 15:46" for an entry that waited on the phone. */
export function formatEntryTime(
  entry: TimelineEntry,
  now: number,
  t: TFunction,
): string {
  const sentAt = Date.parse(entry.createdAt);
  const capturedAt = Date.parse(entry.capturedAt ?? entry.createdAt);
  if (sentAt - capturedAt < MIN_REPORTED_DELAY_MS) {
    return formatDateTime(sentAt, now, t);
  }
  const key = entry.kind === 'note' ? 'writtenAndSent' : 'recordedAndSent';
  return t(`caseDetail.timeline.${key}`, {
    capturedTime: formatTimeFrom(capturedAt, now),
    sentTime: formatTimeFrom(sentAt, capturedAt),
  });
}
