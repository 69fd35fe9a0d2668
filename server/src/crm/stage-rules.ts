import { STAGES, type Stage, type StageRule } from '../cases/models.ts';
import { ROLE_CHOICES, STAGE_CHOICES, STAGE_RULE_TABLE } from './mapping.ts';
import { buildQuery, buildSelect } from './odata.ts';
import { parseRows } from './responses.ts';
import { readChoices, readLines, type Row } from './row-values.ts';
import type { WebApi } from './transport.ts';

const { entitySet, columns } = STAGE_RULE_TABLE;

export const STAGE_RULES_QUERY = buildQuery(entitySet, {
  select: buildSelect(STAGE_RULE_TABLE),
});

export async function listStageRules(api: WebApi): Promise<StageRule[]> {
  return readStageRules(parseRows(await api.sendQuery(STAGE_RULES_QUERY)));
}

/** Returns the rules of mapped stages in process order; the CRM would sort a choice by its label. */
export function readStageRules(rows: Row[]): StageRule[] {
  return STAGES.flatMap(stage => {
    const ruleRow = rows.find(
      row => row[columns.stage] === STAGE_CHOICES[stage],
    );
    return ruleRow ? readStageRule(stage, ruleRow) : [];
  });
}

function readStageRule(stage: Stage, row: Row): StageRule {
  return {
    stage,
    nextStages: readNextStages(stage, row),
    uploadsAllowed: row[columns.uploadsAllowed] === true,
    requiredCategories: readLines(row, columns.requiredCategories),
    optionalCategories: readLines(row, columns.optionalCategories),
    rolesAllowed: readChoices(row, columns.rolesAllowed, ROLE_CHOICES),
  };
}

/** Lists forward moves first, because a multi-select column has no order of its own. */
function readNextStages(stage: Stage, row: Row): Stage[] {
  const nextStages = readChoices(row, columns.nextStages, STAGE_CHOICES);
  const stageIndex = STAGES.indexOf(stage);
  return [
    ...STAGES.slice(stageIndex + 1),
    ...STAGES.slice(0, stageIndex),
  ].filter(candidate => nextStages.includes(candidate));
}
