import type { Dashboard, TeamMember } from '../team/models.ts';
import { buildCaseFilter, OPEN_STAGES } from './case-filters.ts';
import { buildCountQuery, sumCounts } from './case-counts.ts';
import type { TeamQuery } from './crm-client.ts';
import { CASE_TABLE, STAGE_CHOICES } from './mapping.ts';
import { getLookupProperty } from './odata.ts';
import { parseRows } from './responses.ts';
import type { Row } from './row-values.ts';
import type { WebApi } from './transport.ts';
import { buildMembersQuery, readUser, TEAM_ROLES_QUERY } from './users.ts';

const OWNER_PROPERTY = getLookupProperty(CASE_TABLE.lookups.owner);
const STAGE_PROPERTY = CASE_TABLE.columns.stage;

export async function listTeamMembers(
  api: WebApi,
  query: TeamQuery,
): Promise<TeamMember[]> {
  const responses = await api.sendBatch({
    queries: buildWorkloadQueries(query),
  });
  return readWorkload(responses.map(parseRows)).workload;
}

export async function getDashboard(
  api: WebApi,
  query: TeamQuery & { closedFrom: Date },
): Promise<Dashboard> {
  const { teamId, closedFrom } = query;
  const responses = await api.sendBatch({
    queries: [
      buildCountQuery(
        buildCaseFilter({ teamId, stages: OPEN_STAGES }),
        STAGE_PROPERTY,
      ),
      buildCountQuery(
        buildCaseFilter({ teamId, stages: ['Closed'], closedFrom }),
      ),
      ...buildWorkloadQueries(query),
    ],
  });
  const [stageRows = [], closedRows = [], ...workloadResults] =
    responses.map(parseRows);
  return {
    stageCounts: OPEN_STAGES.map(stage => ({
      stage,
      count: getGroupCount(stageRows, STAGE_PROPERTY, STAGE_CHOICES[stage]),
    })),
    closedCount: sumCounts(closedRows),
    closedFrom: closedFrom.toISOString(),
    ...readWorkload(workloadResults),
  };
}

function buildWorkloadQueries({ teamId, now }: TeamQuery): string[] {
  const openCases = { teamId, stages: OPEN_STAGES };
  return [
    buildMembersQuery(teamId),
    TEAM_ROLES_QUERY,
    buildCountQuery(buildCaseFilter(openCases), OWNER_PROPERTY),
    buildCountQuery(
      buildCaseFilter({ ...openCases, dueBefore: now }),
      OWNER_PROPERTY,
    ),
  ];
}

/** `results` follows the order of `buildWorkloadQueries`. */
function readWorkload(
  results: Row[][],
): Pick<Dashboard, 'workload' | 'overdueCount'> {
  const [userRows = [], teamRoleRows = [], openRows = [], overdueRows = []] =
    results;
  const workload = userRows.flatMap(row => {
    const { id, displayName, email, role } = readUser(row, teamRoleRows);
    if (role === null) {
      return [];
    }
    const openCount = getGroupCount(openRows, OWNER_PROPERTY, id);
    const overdueCount = getGroupCount(overdueRows, OWNER_PROPERTY, id);
    return { id, displayName, email, role, openCount, overdueCount };
  });
  return { overdueCount: sumCounts(overdueRows), workload };
}

function getGroupCount(
  rows: Row[],
  property: string,
  value: string | number,
): number {
  return sumCounts(rows.filter(row => row[property] === value));
}
