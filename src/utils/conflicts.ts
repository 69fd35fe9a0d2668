import type { CaseDetail, StageRule, TimelineEntry } from '../types/api';
import type { CaseState, OutboxItem } from '../types/outbox';
import { isDecision } from './decisions';
import { listMissingCategories } from './documentSlots';

const STATE_FIELDS = {
  stage: 'stage',
  status: 'status',
  assign: 'ownerId',
} as const;

export type StateChangeKind = keyof typeof STATE_FIELDS;
export type StateChangeItem = Extract<OutboxItem, { kind: StateChangeKind }>;

interface RemoteChange {
  kind: StateChangeKind;
  /** Absent for a change made in the CRM itself, which writes no timeline entry. */
  entry: TimelineEntry | undefined;
}

type ReapplyBlocker =
  | 'alreadyApplied'
  | 'closed'
  | 'roleNotAllowed'
  | 'valueNotAllowed'
  | 'documentsMissing';

/** Returns the state that `item` would have produced from the state that its user saw. */
export function getIntendedState(item: StateChangeItem): CaseState {
  return { ...item.baseState, ...item.payload };
}

/** Returns the entry that set the current value, unless it predates the case that the user saw. */
function findChangeEntry(
  kind: StateChangeKind,
  item: OutboxItem,
  serverCase: CaseDetail,
): TimelineEntry | undefined {
  const value = kind === 'assign' ? serverCase.ownerName : serverCase[kind];
  const entry = serverCase.timeline.find(candidate => candidate.kind === kind);
  return entry?.newValue === value &&
    Date.parse(entry.createdAt) >= Date.parse(item.baseModifiedOn)
    ? entry
    : undefined;
}

/** Lists the differences between the `baseState` of `item` and `serverCase`. */
export function listRemoteChanges(
  item: OutboxItem,
  serverCase: CaseDetail,
): RemoteChange[] {
  // A decision closes the case in the same write, so it is listed as one change.
  const kinds: StateChangeKind[] =
    serverCase.stage === 'Closed' && isDecision(serverCase.status)
      ? ['status', 'assign']
      : ['stage', 'status', 'assign'];
  return kinds
    .filter(
      kind =>
        item.baseState[STATE_FIELDS[kind]] !== serverCase[STATE_FIELDS[kind]],
    )
    .map(kind => ({ kind, entry: findChangeEntry(kind, item, serverCase) }));
}

function isValueAllowed(item: StateChangeItem, rule: StageRule): boolean {
  switch (item.kind) {
    case 'stage':
      return rule.nextStages.includes(item.payload.stage);
    case 'status':
      return rule.statusOptions.some(
        option => option.status === item.payload.status,
      );
    case 'assign':
      return true;
  }
}

/** Returns why the server would reject `item` on `serverCase`, whose stage has `rule`; null if it would not. */
export function getReapplyBlocker(
  item: StateChangeItem,
  serverCase: CaseDetail,
  rule: StageRule,
): ReapplyBlocker | null {
  const field = STATE_FIELDS[item.kind];
  if (getIntendedState(item)[field] === serverCase[field]) {
    return 'alreadyApplied';
  }
  if (!rule.allowedActions.includes(item.kind)) {
    return serverCase.stage === 'Closed' ? 'closed' : 'roleNotAllowed';
  }
  if (!isValueAllowed(item, rule)) {
    return 'valueNotAllowed';
  }
  const isMissingDocuments =
    item.kind === 'stage' &&
    listMissingCategories(serverCase, rule.blockingCategories).length > 0;
  return isMissingDocuments ? 'documentsMissing' : null;
}
