import type { FastifyInstance } from 'fastify';
import type { Caller } from '../auth/models.ts';
import type {
  CaseChange,
  CrmClient,
  StoredEntry,
  WriteContext,
} from '../crm/crm-client.ts';
import { HttpError } from '../http/errors.ts';
import { convertEntryToEvent } from '../notices/entry-event.ts';
import { publishNotices } from '../notices/publish-notices.ts';
import type { WriteCommand } from './commands.ts';
import { parseDateTime } from './dates.ts';
import { isSameId } from './ids.ts';
import type { CaseDetail, WriteResult } from './models.ts';
import { planWrite } from './plan-write.ts';
import { requireCase } from './require-case.ts';

interface WriteRequest {
  caller: Caller;
  params: { id: string };
  headers: { 'idempotency-key': string };
}

interface Write {
  caller: Caller;
  caseId: string;
  entryId: string;
  capturedAt: Date | undefined;
  command: WriteCommand;
}

interface AppliedWrite {
  entry: StoredEntry;
  /** Null if the caller can no longer read the case. */
  updatedCase: CaseDetail | null;
}

/**
 * Applies `command` exactly once. The `Idempotency-Key` becomes the primary
 * key of the timeline entry, so the CRM itself refuses a second application.
 */
export async function applyWrite(
  app: FastifyInstance,
  { caller, params, headers }: WriteRequest,
  command: WriteCommand,
): Promise<WriteResult> {
  const write: Write = {
    caller,
    caseId: params.id.toLowerCase(),
    entryId: headers['idempotency-key'].toLowerCase(),
    capturedAt: parseDateTime(command.capturedAt, 'body/capturedAt'),
    command,
  };
  const context = await readContext(app.crm, write);
  const { entry, updatedCase } = context.existingEntry
    ? resolveReplay(write, context)
    : await commitWrite(app.crm, write, context);
  // A failure here answers 5xx, so the app retries and the replay stores the notice.
  await publishNotices(app.db, [convertEntryToEvent(entry, context.case)]);
  return { entryId: entry.id, case: updatedCase };
}

function readContext(
  crm: CrmClient,
  { caller, caseId, entryId, command }: Write,
): Promise<WriteContext> {
  return crm.getWriteContext(caller.crmAccessToken, {
    caseId,
    entryId,
    assigneeId:
      command.kind === 'assign' ? command.ownerId.toLowerCase() : undefined,
  });
}

/** An entry that exists but is unreadable belongs to a case that the caller cannot see. */
function resolveReplay(write: Write, context: WriteContext): AppliedWrite {
  const entry = context.existingEntry;
  if (
    entry?.kind !== write.command.kind ||
    !isSameId(entry.caseId, write.caseId) ||
    !isSameId(entry.actorId, write.caller.profile.id)
  ) {
    throw new HttpError(
      'idempotency_key_reused',
      'Idempotency-Key was used for a write with a different case, actor or kind',
    );
  }
  return { entry, updatedCase: context.case };
}

async function commitWrite(
  crm: CrmClient,
  write: Write,
  context: WriteContext,
): Promise<AppliedWrite> {
  const { caller, command } = write;
  const now = new Date();
  const change = buildChange(write, context, now);
  if (command.kind === 'upload') {
    await command.storeContents();
  }
  const result = await crm.commitChange(caller.crmAccessToken, change);
  if (result.outcome === 'duplicate') {
    return resolveReplay(write, await readContext(crm, write));
  }
  return {
    entry: {
      ...change.entry,
      actorId: caller.profile.id,
      actorName: caller.profile.displayName,
      createdAt: now.toISOString(),
    },
    updatedCase: result.case,
  };
}

function buildChange(
  { caller, caseId, entryId, capturedAt, command }: Write,
  context: WriteContext,
  now: Date,
): CaseChange {
  const currentCase = requireCase(context.case);
  if (
    'baseRowVersion' in command &&
    command.baseRowVersion !== currentCase.rowVersion
  ) {
    throw new HttpError(
      'stale_row_version',
      `baseRowVersion is ${command.baseRowVersion}, expected ${currentCase.rowVersion}`,
    );
  }
  const { update, document, ...entryValues } = planWrite(command, {
    currentCase,
    rules: context.rules,
    assignee: context.assignee,
    role: caller.profile.role,
    capturedAt,
    now,
  });
  // A device whose clock runs ahead must not record a time in the future.
  const boundedCapturedAt = capturedAt && capturedAt > now ? now : capturedAt;
  return {
    entry: {
      ...entryValues,
      id: entryId,
      caseId,
      kind: command.kind,
      capturedAt: boundedCapturedAt?.toISOString() ?? null,
      previousOwnerId: currentCase.ownerId,
      ownerId: update?.ownerId ?? currentCase.ownerId,
    },
    update,
    document,
  };
}
