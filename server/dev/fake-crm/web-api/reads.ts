import { ODataError } from '../odata/errors.ts';
import {
  createJsonResponse,
  type ODataRequest,
  type ODataResponse,
} from '../odata/messages.ts';
import {
  parseAggregateQuery,
  parseRowQuery,
  type AggregateQuery,
} from '../odata/query-options.ts';
import { parseRequestUrl, type ResourcePath } from '../odata/resource-path.ts';
import type { Row, Table, Value } from '../store/table.ts';
import { getReadableRow, getTable, type RequestContext } from './access.ts';
import { getCollectionProperty, getColumnType } from './properties.ts';
import { createRowSorter, filterRows } from './row-selection.ts';
import {
  createRowSerializer,
  FORMATTED_VALUE_ANNOTATION,
} from './row-serializer.ts';

const MAX_AGGREGATE_ROW_COUNT = 50_000;

const ANNOTATION_PREFERENCE = `odata.include-annotations="${FORMATTED_VALUE_ANNOTATION}"`;

interface Collection {
  table: Table;
  /** Undefined for the whole table. */
  rows?: Iterable<Row>;
}

function resolveCollection(
  context: RequestContext,
  { entitySet, id, property }: ResourcePath,
): Collection {
  const sourceTable = getTable(context, entitySet);
  if (id === undefined) {
    return { table: sourceTable };
  }
  if (property === undefined) {
    throw new ODataError(
      'invalidQuery',
      `GET ${entitySet}(${id}) is unsupported; filter by primary key`,
    );
  }
  getReadableRow(context, sourceTable, id);
  const { table, listRows } = getCollectionProperty(
    context.store,
    sourceTable.schema,
    property,
  );
  return { table, rows: listRows(id) };
}

function aggregateRows(
  context: RequestContext,
  { table, rows }: Collection,
  { filter, groupBy, countAlias }: AggregateQuery,
): object[] {
  const matchingRows = filterRows(context, table, filter, rows);
  if (matchingRows.length > MAX_AGGREGATE_ROW_COUNT) {
    throw new ODataError(
      'aggregateLimitExceeded',
      `The aggregate has ${matchingRows.length} input rows; the limit is ${MAX_AGGREGATE_ROW_COUNT}`,
    );
  }
  if (groupBy === undefined) {
    return [{ [countAlias]: matchingRows.length }];
  }
  getColumnType(table.schema, groupBy);
  const countsByValue = new Map<Value, number>();
  for (const row of matchingRows) {
    const value = row[groupBy] ?? null;
    countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
  }
  return [...countsByValue].map(([value, count]) => ({
    [groupBy]: value,
    [countAlias]: count,
  }));
}

export function executeRead(
  context: RequestContext,
  { method, url, headers }: ODataRequest,
): ODataResponse {
  if (method !== 'GET') {
    throw new ODataError(
      'invalidPayload',
      `${method} is unsupported outside a change set`,
    );
  }
  const includeAnnotations = headers.prefer === ANNOTATION_PREFERENCE;
  if (headers.prefer !== undefined && !includeAnnotations) {
    throw new ODataError(
      'invalidQuery',
      `Unsupported Prefer header "${headers.prefer}"`,
    );
  }
  const { path, parameters } = parseRequestUrl(url);
  if (path.entitySet === 'WhoAmI') {
    return createJsonResponse(200, { UserId: context.userId });
  }
  const collection = resolveCollection(context, path);
  if (parameters.has('$apply')) {
    const value = aggregateRows(
      context,
      collection,
      parseAggregateQuery(parameters),
    );
    return createJsonResponse(200, { value });
  }
  const { table, rows } = collection;
  const query = parseRowQuery(parameters);
  const sortRows = createRowSorter(table.schema, query);
  const serializeRow = createRowSerializer(
    { store: context.store, includeAnnotations },
    table.schema,
    query,
  );
  const matchingRows = filterRows(context, table, query.filter, rows);
  return createJsonResponse(200, {
    value: sortRows(matchingRows).map(serializeRow),
  });
}
