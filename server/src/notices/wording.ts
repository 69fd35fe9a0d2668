import type { CaseStatus } from '../cases/models.ts';
import type { CrmEvent } from '../crm/crm-client.ts';
import type { Notice } from './models.ts';

const STATUS_TITLES: Record<CaseStatus, string> = {
  Open: 'Now open',
  OnHold: 'Now on hold',
  AwaitingApplicant: 'Now awaiting applicant',
  Approved: 'Approved',
  Rejected: 'Rejected',
  Withdrawn: 'Withdrawn',
};

/** Categories are configured in the CRM, and only some take an article: "a floor plan", but not "an other". */
const COUNTABLE_CATEGORY =
  /^[A-Z][a-z ]+ (certificate|form|letter|licence|permit|photo|plan|report)$/;

export function formatNotice(
  event: CrmEvent,
  recipientId: string,
): Pick<Notice, 'title' | 'body'> {
  const [title, action] = describeEvent(event, recipientId);
  const sentence = `${event.actorName || 'Someone'} ${action}`;
  return { title, body: sentence.endsWith('.') ? sentence : `${sentence}.` };
}

function describeEvent(
  event: CrmEvent,
  recipientId: string,
): [title: string, action: string] {
  const reference = event.caseReference || 'a case';
  const caseLabel = event.caseTitle
    ? `${reference}, ${event.caseTitle}`
    : reference;
  switch (event.kind) {
    case 'assigned':
      return event.ownerId === recipientId
        ? ['Assigned to you', `assigned ${caseLabel}`]
        : [`Reassigned to ${describeOwner(event)}`, `reassigned ${caseLabel}`];
    case 'stageChanged':
      return event.newValue === 'Closed'
        ? ['Case closed', `closed ${caseLabel}`]
        : [`Moved to ${event.newValue}`, `moved ${caseLabel}`];
    case 'statusChanged':
      return [
        STATUS_TITLES[event.newValue],
        `changed the status of ${reference}`,
      ];
    case 'documentAdded':
      return [
        'Document added',
        `added ${describeDocument(event.category)} to ${reference}`,
      ];
    case 'noteAdded':
      return ['Note added', `left a note on ${caseLabel}`];
  }
}

function describeOwner({ ownerId, ownerName }: CrmEvent): string {
  return ownerId === null ? 'the team' : ownerName || 'a colleague';
}

function describeDocument(category: string): string {
  if (!COUNTABLE_CATEGORY.test(category)) {
    return 'a document';
  }
  return `${/^[AEIO]/.test(category) ? 'an' : 'a'} ${category.toLowerCase()}`;
}
