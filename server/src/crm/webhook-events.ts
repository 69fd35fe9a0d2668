import type {
  CrmEvent,
  CrmEventChange,
  CrmEventContext,
} from './crm-client.ts';
import {
  CASE_SNAPSHOT_COLUMNS,
  CASE_TABLE,
  DOCUMENT_TABLE,
  ENTRY_KIND_CHOICES,
  ENTRY_TABLE,
  STAGE_CHOICES,
  STATUS_CHOICES,
} from './mapping.ts';
import {
  getChoice,
  getReference,
  getRequiredText,
  getText,
  getUser,
  parsePayload,
  parseStepName,
  type Image,
  type WebhookPayload,
} from './webhook-payload.ts';

const { columns, lookups } = CASE_TABLE;

const EVENT_READERS = new Map([
  [`Update ${CASE_TABLE.logicalName}`, readCaseUpdate],
  [`Create ${CASE_TABLE.logicalName}`, readCaseCreation],
  [`Create ${ENTRY_TABLE.logicalName}`, readEntryCreation],
  [`Create ${DOCUMENT_TABLE.logicalName}`, readDocumentCreation],
]);

export function parseEvent(body: unknown): CrmEvent[] {
  const readEvents = EVENT_READERS.get(parseStepName(body));
  if (readEvents === undefined) {
    return [];
  }
  const payload = parsePayload(body);
  return payload ? readEvents(payload) : [];
}

/** Compares the images, because `Target` also holds columns that were submitted unchanged. */
function readCaseUpdate(payload: WebhookPayload): CrmEvent[] {
  const { preImage, postImage } = payload;
  if (preImage === null) {
    return [];
  }
  const context = readCaseContext(payload);
  const entryId = getText(postImage, columns.lastEntryId);
  const isAppWrite =
    entryId !== '' && entryId !== getText(preImage, columns.lastEntryId);
  const sourceId = isAppWrite ? entryId : context.sourceId;
  return listChanges(preImage, postImage).map(change => ({
    ...context,
    sourceId,
    ...change,
  }));
}

function readCaseCreation(payload: WebhookPayload): CrmEvent[] {
  const context = readCaseContext(payload);
  return context.ownerId === null
    ? []
    : [{ ...context, kind: 'assigned', previousOwnerId: null }];
}

/** Entries of other kinds accompany a case update or a document row, which has its own event. */
function readEntryCreation(payload: WebhookPayload): CrmEvent[] {
  const kind = getChoice(
    payload.postImage,
    ENTRY_TABLE.columns.kind,
    ENTRY_KIND_CHOICES,
  );
  return kind === 'note'
    ? [{ ...readChildContext(payload, ENTRY_TABLE.lookups), kind: 'noteAdded' }]
    : [];
}

function readDocumentCreation(payload: WebhookPayload): CrmEvent[] {
  return [
    {
      ...readChildContext(payload, DOCUMENT_TABLE.lookups),
      kind: 'documentAdded',
      category: getText(payload.postImage, DOCUMENT_TABLE.columns.category),
    },
  ];
}

function listChanges(preImage: Image, postImage: Image): CrmEventChange[] {
  const images = [preImage, postImage];
  const [oldOwner, newOwner] = images.map(image =>
    getUser(image, lookups.owner),
  );
  const [oldStage, newStage] = images.map(image =>
    getChoice(image, columns.stage, STAGE_CHOICES),
  );
  const [oldStatus, newStatus] = images.map(image =>
    getChoice(image, columns.status, STATUS_CHOICES),
  );

  const changes: CrmEventChange[] = [];
  if (oldOwner?.id !== newOwner?.id) {
    changes.push({ kind: 'assigned', previousOwnerId: oldOwner?.id ?? null });
  }
  if (oldStage && newStage && oldStage !== newStage) {
    changes.push({
      kind: 'stageChanged',
      oldValue: oldStage,
      newValue: newStage,
    });
  }
  if (oldStatus && newStatus && oldStatus !== newStatus) {
    changes.push({
      kind: 'statusChanged',
      oldValue: oldStatus,
      newValue: newStatus,
    });
  }
  return changes;
}

function readCaseContext(payload: WebhookPayload): CrmEventContext {
  const { rowId, correlationId, postImage } = payload;
  return {
    // A bulk operation has one correlation id for all its rows.
    sourceId: `${correlationId}:${rowId}`,
    caseId: rowId,
    caseReference: getText(postImage, columns.reference),
    caseTitle: getText(postImage, columns.title),
    ...readOwnerAndActor(payload, lookups.owner, lookups.actor),
  };
}

function readChildContext(
  payload: WebhookPayload,
  childLookups: { case: string; actor: string },
): CrmEventContext {
  const { rowId, postImage } = payload;
  const { reference, title, owner } = CASE_SNAPSHOT_COLUMNS;
  return {
    sourceId: rowId,
    caseId: getReference(postImage, childLookups.case).id,
    // Required, so a CRM that does not fill the snapshot columns fails visibly instead of notifying nobody.
    caseReference: getRequiredText(postImage, reference),
    caseTitle: getText(postImage, title),
    ...readOwnerAndActor(payload, owner, childLookups.actor),
  };
}

function readOwnerAndActor(
  { actorId, postImage }: WebhookPayload,
  ownerAttribute: string,
  actorAttribute: string,
): Pick<CrmEventContext, 'ownerId' | 'ownerName' | 'actorId' | 'actorName'> {
  const owner = getUser(postImage, ownerAttribute);
  const recordedActor = getUser(postImage, actorAttribute);
  return {
    ownerId: owner?.id ?? null,
    ownerName: owner?.name ?? null,
    actorId,
    // A workflow can write as a user other than the one who triggered it.
    actorName: recordedActor?.id === actorId ? recordedActor.name : null,
  };
}
