import type { Case, CaseStatus, Stage } from '../cases/models.ts';
import type {
  CrmEvent,
  CrmEventChange,
  StoredEntry,
} from '../crm/crm-client.ts';

/**
 * Returns the event that the CRM's webhook reports for the write of `entry`.
 * `entryCase` is null on a replay by a user who can no longer read the case.
 */
export function convertEntryToEvent(
  entry: StoredEntry,
  entryCase: Pick<Case, 'reference' | 'title'> | null,
): CrmEvent {
  return {
    sourceId: entry.id,
    caseId: entry.caseId,
    caseReference: entryCase?.reference ?? '',
    caseTitle: entryCase?.title ?? '',
    ownerId: entry.ownerId,
    ownerName: entry.kind === 'assign' ? entry.newValue : null,
    actorId: entry.actorId,
    actorName: entry.actorName,
    ...getChange(entry),
  };
}

function getChange(entry: StoredEntry): CrmEventChange {
  switch (entry.kind) {
    case 'assign':
      return { kind: 'assigned', previousOwnerId: entry.previousOwnerId };
    case 'stage':
      return {
        kind: 'stageChanged',
        oldValue: entry.oldValue as Stage,
        newValue: entry.newValue as Stage,
      };
    case 'status':
      return {
        kind: 'statusChanged',
        oldValue: entry.oldValue as CaseStatus,
        newValue: entry.newValue as CaseStatus,
      };
    case 'upload':
      return { kind: 'documentAdded', category: entry.newValue ?? '' };
    case 'note':
      return { kind: 'noteAdded' };
  }
}
