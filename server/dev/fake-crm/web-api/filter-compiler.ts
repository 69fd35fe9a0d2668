import { ODataError } from '../odata/errors.ts';
import type {
  Comparison,
  ComparisonOperator,
  Filter,
} from '../odata/filter-parser.ts';
import type { Row, TableSchema, Value } from '../store/table.ts';
import { getColumnType } from './properties.ts';

type Predicate = (row: Row) => boolean;

const OPERATORS: Record<
  ComparisonOperator,
  (left: NonNullable<Value>, right: NonNullable<Value>) => boolean
> = {
  eq: (left, right) => left === right,
  ne: (left, right) => left !== right,
  lt: (left, right) => left < right,
  le: (left, right) => left <= right,
  gt: (left, right) => left > right,
  ge: (left, right) => left >= right,
};

/** An unclosed `[` matches nothing. */
const WILDCARD_SOURCES: Record<string, string> = {
  '%': '.*',
  _: '.',
  '[': '[]',
};

/** Translates an SQL LIKE pattern with `%`, `_` and `[set]` to an unanchored expression. */
function compileLikePattern(pattern: string): RegExp {
  const source = pattern.replace(
    /\[([^\]]+)\]|[%_$()*+.?[\\\]^{|}]/g,
    (text, set?: string) =>
      set === undefined
        ? (WILDCARD_SOURCES[text] ?? `\\${text}`)
        : `[${set.replaceAll('\\', '\\\\')}]`,
  );
  return new RegExp(source, 'isu');
}

function assertColumnType(
  schema: TableSchema,
  column: string,
  literalType: string,
): void {
  const columnType = getColumnType(schema, column);
  if (literalType !== 'null' && literalType !== columnType) {
    throw new ODataError(
      'invalidQuery',
      `Cannot compare ${columnType} column "${column}" with a ${literalType} literal`,
    );
  }
}

function compileComparison(
  schema: TableSchema,
  { column, operator, literal }: Comparison,
): Predicate {
  assertColumnType(schema, column, literal.type);
  if (literal.type === 'null') {
    return row => operator === ((row[column] ?? null) === null ? 'eq' : 'ne');
  }
  const compareValues = OPERATORS[operator];
  const isString = literal.type === 'string';
  const operand = isString ? literal.value.toLowerCase() : literal.value;
  return row => {
    const value = row[column] ?? null;
    // As in SQL, a null column fails every comparison with a value, `ne` too.
    return (
      value !== null &&
      compareValues(isString ? String(value).toLowerCase() : value, operand)
    );
  };
}

export function compileFilter(schema: TableSchema, filter: Filter): Predicate {
  if (filter.kind === 'comparison') {
    return compileComparison(schema, filter);
  }
  if (filter.kind === 'contains') {
    assertColumnType(schema, filter.column, 'string');
    const pattern = compileLikePattern(filter.pattern);
    return row => {
      const value = row[filter.column];
      return typeof value === 'string' && pattern.test(value);
    };
  }
  const matchesLeft = compileFilter(schema, filter.left);
  const matchesRight = compileFilter(schema, filter.right);
  return filter.kind === 'and'
    ? row => matchesLeft(row) && matchesRight(row)
    : row => matchesLeft(row) || matchesRight(row);
}
