import type { CaseDetail } from '../cases/models.ts';
import { HttpError, type ErrorCode } from '../http/errors.ts';
import { buildCaseDetailQuery } from './case-details.ts';
import { readCaseDetail, readStoredEntry } from './case-rows.ts';
import { buildChangeSet } from './change-set.ts';
import type {
  CaseChange,
  CommitResult,
  WriteContext,
  WriteContextQuery,
} from './crm-client.ts';
import type { FailureReason } from './errors.ts';
import { ENTRY_TABLE } from './mapping.ts';
import { buildQuery, buildSelect, formatGuid } from './odata.ts';
import { findError, parseRows, type CrmResponse } from './responses.ts';
import { readStageRules, STAGE_RULES_QUERY } from './stage-rules.ts';
import type { WebApi } from './transport.ts';
import { buildUserQuery, readUser, TEAM_ROLES_QUERY } from './users.ts';

const WRITE_ERROR_CODES = new Map<FailureReason | undefined, ErrorCode>([
  ['staleVersion', 'stale_row_version'],
  ['rowUnavailable', 'not_found'],
  ['ownerCannotRead', 'owner_not_allowed'],
]);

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
  const code = WRITE_ERROR_CODES.get(error.reason);
  throw code ? new HttpError(code, error.message) : error;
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
