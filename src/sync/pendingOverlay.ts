import { weakMapMemoize } from '@reduxjs/toolkit';
import type {
  Case,
  CaseDetail,
  TimelineEntry,
  UserProfile,
} from '../types/api';
import type { CaseView, OutboxItem, TimelineEntryView } from '../types/outbox';
import { isSentAutomatically } from './outbox/itemRules';

type ServerCase = Case & Partial<Pick<CaseDetail, 'timeline'>>;

function getCaseChanges(item: OutboxItem): Partial<Case> {
  const closure: Partial<Case> = { stage: 'Closed', closedAt: item.createdAt };
  switch (item.kind) {
    case 'stage':
      return item.payload.stage === 'Closed'
        ? closure
        : { stage: item.payload.stage };
    case 'status':
      return {
        status: item.payload.status,
        ...(item.payload.closesCase && closure),
      };
    case 'assign':
      return item.payload;
    case 'note':
    case 'upload':
      return {};
  }
}

/** Memoized on the case and each item, so a change to one case leaves the other cards' props identical. */
const createCaseView = weakMapMemoize(
  <Base extends ServerCase>(
    serverCase: Base,
    ...items: OutboxItem[]
  ): CaseView<Base> => {
    // A read can return a write's effect before its acknowledgement arrives.
    const recordedIds = new Set(serverCase.timeline?.map(entry => entry.id));
    const changes = items
      .filter(item => isSentAutomatically(item) && !recordedIds.has(item.id))
      .map(getCaseChanges);
    return Object.assign({ ...serverCase, unsentItems: items }, ...changes);
  },
);

/** Returns `serverCase` as it will be once `items`, its unsent writes, are sent. */
export function applyPendingWrites<Base extends ServerCase>(
  serverCase: Base,
  items: OutboxItem[] = [],
): CaseView<Base> {
  return items.length === 0 ? serverCase : createCaseView(serverCase, ...items);
}

function getEntryContent(
  item: OutboxItem,
): Pick<TimelineEntry, 'text' | 'oldValue' | 'newValue'> {
  const { baseState } = item;
  switch (item.kind) {
    case 'note':
      return { text: item.payload.text, oldValue: null, newValue: null };
    case 'stage':
      return {
        text: item.payload.comment ?? '',
        oldValue: baseState.stage,
        newValue: item.payload.stage,
      };
    case 'status':
      return {
        text: item.payload.comment ?? '',
        oldValue: baseState.status,
        newValue: item.payload.status,
      };
    case 'assign':
      return {
        text: '',
        oldValue: baseState.ownerName,
        newValue: item.payload.ownerName,
      };
    case 'upload':
      return {
        text: item.payload.fileName,
        oldValue: null,
        newValue: item.payload.category,
      };
  }
}

/** Returns the timeline, newest first, with exactly one entry for each unsent item. */
export function addPendingEntries(
  timeline: TimelineEntry[],
  items: OutboxItem[],
  author: UserProfile,
): TimelineEntryView[] {
  const pendingEntries = items.map(item => ({
    id: item.id,
    caseId: item.caseId,
    kind: item.kind,
    ...getEntryContent(item),
    actorId: author.id,
    actorName: author.displayName,
    createdAt: item.createdAt,
    capturedAt: null,
    unsentItem: item,
  }));
  const unsentIds = new Set(items.map(item => item.id));
  return [
    ...pendingEntries.reverse(),
    ...timeline.filter(entry => !unsentIds.has(entry.id)),
  ];
}
