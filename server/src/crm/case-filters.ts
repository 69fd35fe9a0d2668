import { STAGES } from '../cases/models.ts';
import type { CaseQuery } from './crm-client.ts';
import type { CursorPosition } from './cursors.ts';
import { CASE_TABLE, STAGE_CHOICES, STATUS_CHOICES } from './mapping.ts';
import {
  formatDateTime,
  formatGuid,
  getLookupProperty,
  joinWithAnd,
  joinWithOr,
} from './odata.ts';
import { buildSearchFilter } from './search.ts';

const { columns, lookups } = CASE_TABLE;

export const OPEN_STAGES = STAGES.filter(stage => stage !== 'Closed');

/** Lists and counts share this filter, so a count equals the length of its list. */
export function buildCaseFilter(
  query: Omit<CaseQuery, 'sort' | 'cursor'>,
): string {
  const { teamId, ownerId, dueBefore, dueFrom, dueTo, closedFrom } = query;
  return joinWithAnd([
    teamId !== undefined && buildLookupFilter(lookups.team, teamId),
    ownerId === null && `${getLookupProperty(lookups.owningUser)} eq null`,
    typeof ownerId === 'string' && buildLookupFilter(lookups.owner, ownerId),
    buildChoiceFilter(columns.stage, query.stages, STAGE_CHOICES),
    buildChoiceFilter(columns.status, query.statuses ?? [], STATUS_CHOICES),
    dueBefore && `${columns.dueAt} lt ${formatDateTime(dueBefore)}`,
    dueFrom && `${columns.dueAt} ge ${formatDateTime(dueFrom)}`,
    dueTo && `${columns.dueAt} le ${formatDateTime(dueTo)}`,
    closedFrom && `${columns.closedAt} ge ${formatDateTime(closedFrom)}`,
    query.search && buildSearchFilter(query.search),
  ]);
}

export function buildIdCursorFilter(
  position: CursorPosition | null,
): string | null {
  return position && `${columns.id} gt ${formatGuid(position.id)}`;
}

function buildLookupFilter(lookup: string, id: string): string {
  return `${getLookupProperty(lookup)} eq ${formatGuid(id)}`;
}

function buildChoiceFilter<Name extends string>(
  column: string,
  names: Name[],
  choices: Record<Name, number>,
): string | null {
  return names.length === 0
    ? null
    : joinWithOr(names.map(name => `${column} eq ${choices[name]}`));
}
