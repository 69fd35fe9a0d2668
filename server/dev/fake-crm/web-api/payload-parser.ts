import { CASE_TABLE, ENTRY_TABLE } from '../../../src/crm/mapping.ts';
import { ODataError } from '../odata/errors.ts';
import { GUID_PATTERN } from '../odata/filter-tokens.ts';
import type { ODataRequest } from '../odata/messages.ts';
import { parseResourcePath } from '../odata/resource-path.ts';
import {
  CASE_LOOKUP_COLUMNS,
  CHILD_LOOKUP_COLUMNS,
  CHOICES_BY_COLUMN,
  getLookupColumn,
} from '../store/schemas.ts';
import type { ColumnType, Row, TableSchema, Value } from '../store/table.ts';
import { parseTimestamp } from '../store/timestamps.ts';
import { getReadableRow, getTable, type RequestContext } from './access.ts';
import { getColumnType } from './properties.ts';

const BIND_SUFFIX = '@odata.bind';

const GUID_EXPRESSION = new RegExp(`^${GUID_PATTERN}$`);

const READ_ONLY_COLUMNS = new Set([
  CASE_TABLE.columns.createdAt,
  CASE_TABLE.columns.modifiedOn,
  ENTRY_TABLE.columns.sequence,
  CASE_LOOKUP_COLUMNS.actor,
  CASE_LOOKUP_COLUMNS.owningUser,
  CHILD_LOOKUP_COLUMNS.actor,
  CHILD_LOOKUP_COLUMNS.caseOwner,
]);

/** Each returns the stored form of a JSON value, or undefined if it has another type. */
const VALUE_PARSERS: Record<ColumnType, (value: unknown) => Value | undefined> =
  {
    string: value => (typeof value === 'string' ? value || null : undefined),
    guid: value =>
      typeof value === 'string' && GUID_EXPRESSION.test(value)
        ? value.toLowerCase()
        : undefined,
    integer: value => (Number.isInteger(value) ? Number(value) : undefined),
    boolean: value => (typeof value === 'boolean' ? value : undefined),
    dateTime: value =>
      typeof value === 'string' && !Number.isNaN(Date.parse(value))
        ? parseTimestamp(value)
        : undefined,
  };

function createValueError(property: string, value: unknown): ODataError {
  return new ODataError(
    'invalidPayload',
    `Cannot set "${property}" to ${JSON.stringify(value)}`,
  );
}

function parseColumnValue(
  schema: TableSchema,
  column: string,
  value: unknown,
): Value {
  const parseValue = VALUE_PARSERS[getColumnType(schema, column)];
  const storedValue = value === null ? null : parseValue(value);
  const isUnknownChoice =
    CHOICES_BY_COLUMN.get(column)?.includes(Number(value)) === false;
  if (
    storedValue === undefined ||
    isUnknownChoice ||
    schema.lookupsByColumn.has(column)
  ) {
    throw createValueError(column, value);
  }
  return storedValue;
}

/** Returns the primary key in `reference`, which must address a readable row. */
function resolveBinding(
  context: RequestContext,
  schema: TableSchema,
  column: string,
  reference: unknown,
): string {
  const { entitySet, id } = parseResourcePath(
    String(reference).replace(/^\//, ''),
  );
  const table = getTable(context, entitySet);
  const targets = schema.lookupsByColumn.get(column)?.targets ?? [];
  if (
    id === undefined ||
    !targets.some(target => context.store.tables[target] === table)
  ) {
    throw createValueError(column, reference);
  }
  getReadableRow(context, table, id);
  return id;
}

function parseJsonProperties({
  headers,
  body,
}: ODataRequest): [string, unknown][] {
  if (!headers['content-type']?.startsWith('application/json')) {
    throw new ODataError(
      'invalidPayload',
      `Content-Type "${headers['content-type']}" is not application/json`,
    );
  }
  try {
    return Object.entries(JSON.parse(body) as object);
  } catch {
    throw new ODataError('invalidPayload', 'The body is not a JSON object');
  }
}

/** Returns the column values that the body of a create or an update sets. */
export function parsePayload(
  context: RequestContext,
  schema: TableSchema,
  request: ODataRequest,
): Row {
  const values: Record<string, Value> = {};
  for (const [property, value] of parseJsonProperties(request)) {
    const isBinding = property.endsWith(BIND_SUFFIX);
    const column = isBinding
      ? getLookupColumn(property.slice(0, -BIND_SUFFIX.length))
      : property;
    if (READ_ONLY_COLUMNS.has(column)) {
      throw new ODataError('invalidPayload', `Column "${column}" is read-only`);
    }
    values[column] = isBinding
      ? resolveBinding(context, schema, column, value)
      : parseColumnValue(schema, column, value);
  }
  return values;
}
