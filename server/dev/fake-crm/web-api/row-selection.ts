import type { Filter } from '../odata/filter-parser.ts';
import type { RowQuery, SortKey } from '../odata/query-options.ts';
import type { Row, Table, TableSchema } from '../store/table.ts';
import { canReadRow, type RequestContext } from './access.ts';
import { compileFilter } from './filter-compiler.ts';
import { getColumnType } from './properties.ts';

/** Returns the smallest index entry that holds every match of `filter`, if there is one. */
function findCandidateRows(
  table: Table,
  filter?: Filter,
): ReadonlySet<Row> | undefined {
  if (filter?.kind === 'comparison' && filter.operator === 'eq') {
    return table.findIndexedRows(filter.column, filter.literal.value);
  }
  if (filter?.kind !== 'and') {
    return undefined;
  }
  const left = findCandidateRows(table, filter.left);
  const right = findCandidateRows(table, filter.right);
  return (left?.size ?? Infinity) < (right?.size ?? Infinity) ? left : right;
}

/** Returns the `candidates` that match `filter` and that the user can read. */
export function filterRows(
  context: RequestContext,
  table: Table,
  filter: Filter | undefined,
  candidates: Iterable<Row> = findCandidateRows(table, filter) ??
    table.listRows(),
): Row[] {
  const matchesFilter = filter
    ? compileFilter(table.schema, filter)
    : () => true;
  return [...candidates].filter(
    row => matchesFilter(row) && canReadRow(context, table, row),
  );
}

/** Sorts nulls first ascending, and breaks ties by primary key, not by creation order. */
function createComparator(
  schema: TableSchema,
  orderBy: SortKey[],
): (left: Row, right: Row) => number {
  orderBy.forEach(({ column }) => getColumnType(schema, column));
  const sortKeys = [
    ...orderBy,
    { column: schema.idColumn, isDescending: false },
  ];
  return (leftRow, rightRow) => {
    for (const { column, isDescending } of sortKeys) {
      const left = leftRow[column] ?? null;
      const right = rightRow[column] ?? null;
      if (left !== right) {
        const isLess = left === null || (right !== null && left < right);
        return isLess === isDescending ? 1 : -1;
      }
    }
    return 0;
  };
}

/** Returns a function that applies `orderBy` and `top` while sorting at most `2 * top` rows at a time. */
export function createRowSorter(
  schema: TableSchema,
  { orderBy, top }: RowQuery,
): (rows: Iterable<Row>) => Row[] {
  const compareRows = createComparator(schema, orderBy);
  return rows => {
    let topRows: Row[] = [];
    let cutoffRow: Row | undefined;
    for (const row of rows) {
      if (!cutoffRow || compareRows(row, cutoffRow) < 0) {
        topRows.push(row);
      }
      if (topRows.length === 2 * top) {
        topRows = topRows.sort(compareRows).slice(0, top);
        cutoffRow = topRows.at(-1);
      }
    }
    return topRows.sort(compareRows).slice(0, top);
  };
}
