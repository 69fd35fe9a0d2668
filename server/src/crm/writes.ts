import type { CaseDetail } from '../cases/models.ts';
import { HttpError } from '../http/errors.ts';
import { buildCaseDetailQuery } from './case-details.ts';
import { readCaseDetail, readStoredEntry } from './case-rows.ts';
import { buildChangeSet } from './change-set.ts';
import type {
  CaseChange,
  CommitResult,
  WriteContext,
  WriteContextQuery,
} from './crm-client.ts';
import type { CrmError } from './errors.ts';
import { ENTRY_TABLE } from './mapping.ts';
import { buildQuery, buildSelect, formatGuid } from './odata.ts';
import { findError, parseRows, type CrmResponse } from './responses.ts';
import { readStageRules, STAGE_RULES_QUERY } from './stage-rules.ts';
import type { WebApi } from './transport.ts';
import { buildUserQuery, readUser, TEAM_ROLES_QUERY } from './users.ts';

export async function getWriteContext(
  api: WebApi,
  { caseId, entryId, assigneeId }: WriteContextQuery,
): Promise<WriteContext> {
  const responses = await api.sendBatch({
    queries: [
      buildCaseDetailQuery(caseId),
      STAGE_RULES_QUERY,
      ...(assigneeId ? [buildUserQuery(assigneeId), TEAM_ROLES_QUERY] : []),
      buildEntryQuery(entryId),
    ],
  });
  const results = responses.map(parseRows);
  const [entryRow] = results.pop() ?? [];
  const [[caseRow] = [], ruleRows = [], [userRow] = [], teamRoleRows = []] =
    results;
  return {
    case: caseRow ? readCaseDetail(caseRow) : null,
    rules: readStageRules(ruleRows),
    assignee: userRow ? readUser(userRow, teamRoleRows) : null,
    existingEntry: entryRow ? readStoredEntry(entryRow) : null,
  };
}

export async function commitChange(
  api: WebApi,
  change: CaseChange,
): Promise<CommitResult> {
  const changeSet = buildChangeSet(change);
  const responses = await api.sendBatch({
    changeSet,
    queries: [buildCaseDetailQuery(change.entry.caseId)],
  });

  const error = findError(responses.slice(0, changeSet.length));
  if (error === null) {
    return {
      outcome: 'committed',
      case: parseCommittedCase(responses.slice(changeSet.length)),
    };
  }
  if (error.reason === 'duplicateKey') {
    return { outcome: 'duplicate' };
  }
  throw mapWriteError(error);
}

function mapWriteError(error: CrmError): HttpError {
  switch (error.reason) {
    case 'staleVersion':
      return new HttpError('stale_row_version', 'baseRowVersion is stale');
    case 'rowUnavailable':
      // The CRM's code would tell an unreadable case from a missing one.
      return new HttpError('not_found', 'Case not found');
    case 'ownerCannotRead':
      return new HttpError(
        'owner_not_allowed',
        'ownerId names a user who cannot read cases',
      );
    default:
      return error;
  }
}

function buildEntryQuery(entryId: string): string {
  return buildQuery(ENTRY_TABLE.entitySet, {
    select: buildSelect(ENTRY_TABLE),
    filter: `${ENTRY_TABLE.columns.id} eq ${formatGuid(entryId)}`,
  });
}

/**
 * The change is already committed, so a failed read must not look like a
 * rejection. `upstream_failed` makes the app retry, and the retry is a replay.
 */
function parseCommittedCase(responses: CrmResponse[]): CaseDetail | null {
  const error = findError(responses);
  if (error?.reason === 'rowUnavailable') {
    return null;
  }
  if (error) {
    throw new HttpError(
      'upstream_failed',
      `Reading the case after the commit failed: ${error.message}`,
    );
  }
  const [row] = responses.flatMap(parseRows);
  return row ? readCaseDetail(row) : null;
}
