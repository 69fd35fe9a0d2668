import type { TimelineEntryView } from '../types/outbox';

const MAX_UPLOAD_INTERVAL_MS = 60 * 60 * 1000;

/** The entries of one timeline row, newest first. Only uploads share a row. */
export type TimelineGroup = [TimelineEntryView, ...TimelineEntryView[]];

/** An unsent upload keeps its own row, because it has its own state and actions. */
function isSentUpload(entry: TimelineEntryView): boolean {
  return entry.kind === 'upload' && !entry.unsentItem;
}

function getCaptureTime(entry: TimelineEntryView): number {
  return Date.parse(entry.capturedAt ?? entry.createdAt);
}

function belongsToGroup(
  entry: TimelineEntryView,
  [newestEntry]: TimelineGroup,
): boolean {
  return (
    isSentUpload(entry) &&
    isSentUpload(newestEntry) &&
    entry.actorId === newestEntry.actorId &&
    Math.abs(getCaptureTime(newestEntry) - getCaptureTime(entry)) <=
      MAX_UPLOAD_INTERVAL_MS
  );
}

/** Groups the consecutive uploads that one actor captured within an hour. */
export function groupTimelineEntries(
  timeline: TimelineEntryView[],
): TimelineGroup[] {
  const groups: TimelineGroup[] = [];
  for (const entry of timeline) {
    const lastGroup = groups.at(-1);
    if (lastGroup && belongsToGroup(entry, lastGroup)) {
      lastGroup.push(entry);
    } else {
      groups.push([entry]);
    }
  }
  return groups;
}
