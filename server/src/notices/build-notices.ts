import { DECISION_STATUSES } from '../cases/stage-rules.ts';
import type { CrmEvent } from '../crm/crm-client.ts';
import type { NewNotice } from './tables.ts';
import { formatNotice } from './wording.ts';

/** Returns the notices for the `events` of one change. */
export function buildNotices(events: CrmEvent[]): NewNotice[] {
  return omitImpliedClosure(events).flatMap(event =>
    listRecipientIds(event).map(userId => ({
      userId,
      event: event.kind,
      sourceId: event.sourceId,
      caseId: event.caseId,
      caseReference: event.caseReference,
      newValue: 'newValue' in event ? event.newValue : null,
      ...formatNotice(event, userId),
    })),
  );
}

/** A decision also closes the case, which the CRM reports as a second event. */
function omitImpliedClosure(events: CrmEvent[]): CrmEvent[] {
  const hasDecision = events.some(
    event =>
      event.kind === 'statusChanged' &&
      DECISION_STATUSES.includes(event.newValue),
  );
  return hasDecision
    ? events.filter(
        event => event.kind !== 'stageChanged' || event.newValue !== 'Closed',
      )
    : events;
}

function listRecipientIds(event: CrmEvent): string[] {
  const ownerIds =
    event.kind === 'assigned'
      ? [event.ownerId, event.previousOwnerId]
      : [event.ownerId];
  return ownerIds.filter(id => id !== null).filter(id => id !== event.actorId);
}
