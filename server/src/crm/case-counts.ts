import { CASE_TABLE } from './mapping.ts';
import { buildQuery } from './odata.ts';
import { readNumber, type Row } from './row-values.ts';

const COUNT_ALIAS = 'count';

/** Counts by aggregation, because `$count` stops at 5,000. The query fails above 50,000 cases. */
export function buildCountQuery(
  filter: string,
  groupProperty?: string,
): string {
  const count = `aggregate($count as ${COUNT_ALIAS})`;
  const aggregation = groupProperty
    ? `groupby((${groupProperty}),${count})`
    : count;
  return buildQuery(CASE_TABLE.entitySet, {
    apply: `filter(${filter})/${aggregation}`,
  });
}

export function sumCounts(rows: Row[]): number {
  return rows.reduce((sum, row) => sum + readNumber(row, COUNT_ALIAS), 0);
}
