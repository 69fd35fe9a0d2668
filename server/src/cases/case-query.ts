import type { Static } from 'typebox';
import type { UserProfile } from '../auth/models.ts';
import type { CaseQuery } from '../crm/crm-client.ts';
import { assertRole, SUPERVISOR_ROLES } from '../team/access.ts';
import { parseDateTime } from './dates.ts';
import { isSameId } from './ids.ts';
import { STAGES } from './models.ts';
import type { listCasesSchema } from './schemas.ts';

type ListParameters = Static<typeof listCasesSchema.querystring>;

function resolveScope(
  { scope = 'mine', ownerId }: ListParameters,
  { id, role, teamId }: UserProfile,
): Pick<CaseQuery, 'teamId' | 'ownerId'> | null {
  if (scope === 'mine') {
    return isSameId(id, ownerId ?? id) ? { ownerId: id } : null;
  }
  assertRole(role, SUPERVISOR_ROLES, `scope=${scope}`);
  if (scope === 'unassigned') {
    return ownerId === undefined ? { teamId, ownerId: null } : null;
  }
  return { teamId, ownerId: ownerId?.toLowerCase() };
}

/** Returns null if `ownerId` contradicts `scope`, so that no case can match. */
export function buildCaseQuery(
  parameters: ListParameters,
  profile: UserProfile,
  now: Date,
): CaseQuery | null {
  const scope = resolveScope(parameters, profile);
  if (scope === null) {
    return null;
  }
  const mayIncludeClosed =
    parameters.stage !== undefined && !parameters.overdue;
  const stages = (parameters.stage ?? STAGES).filter(
    stage => stage !== 'Closed' || mayIncludeClosed,
  );
  return {
    ...scope,
    stages,
    statuses: parameters.status,
    search: parameters.search,
    dueBefore: parameters.overdue ? now : undefined,
    dueFrom: parseDateTime(parameters.dueFrom, 'querystring/dueFrom'),
    dueTo: parseDateTime(parameters.dueTo, 'querystring/dueTo'),
    closedFrom: parseDateTime(parameters.closedFrom, 'querystring/closedFrom'),
    sort: parameters.sort ?? 'dueAt',
    cursor: parameters.cursor,
  };
}
