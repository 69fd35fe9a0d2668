import type { RowQuery } from '../odata/query-options.ts';
import { getLookupColumn } from '../store/schemas.ts';
import type { Store } from '../store/store.ts';
import { getEtag, type Row, type TableSchema } from '../store/table.ts';
import { formatTimestamp } from '../store/timestamps.ts';
import { getCollectionProperty, getColumnType } from './properties.ts';
import { createRowSorter } from './row-selection.ts';

export const FORMATTED_VALUE_ANNOTATION =
  'OData.Community.Display.V1.FormattedValue';

interface SerializerOptions {
  store: Store;
  includeAnnotations: boolean;
}

type Entity = Record<string, unknown>;

type PropertyWriter = (row: Row, entity: Entity) => void;

function createColumnWriter(
  { store, includeAnnotations }: SerializerOptions,
  schema: TableSchema,
  column: string,
): PropertyWriter {
  const isTimestamp = getColumnType(schema, column) === 'dateTime';
  const isAnnotated = includeAnnotations && schema.lookupsByColumn.has(column);
  const annotationKey = `${column}@${FORMATTED_VALUE_ANNOTATION}`;
  return (row, entity) => {
    const value = row[column] ?? null;
    if (isAnnotated && value !== null) {
      entity[annotationKey] = store.getRowName(value);
    }
    entity[column] =
      isTimestamp && value !== null ? formatTimestamp(Number(value)) : value;
  };
}

/** Checks no access: every row that a readable row relates to is readable. */
function createExpansionWriter(
  options: SerializerOptions,
  schema: TableSchema,
  { property, query }: RowQuery['expand'][number],
): PropertyWriter {
  const lookupColumn = getLookupColumn(property);
  const [target] = schema.lookupsByColumn.get(lookupColumn)?.targets ?? [];
  if (target) {
    const table = options.store.tables[target];
    const serializeRow = createRowSerializer(options, table.schema, query);
    return (row, entity) => {
      const relatedRow = table.findRow(row[lookupColumn]);
      entity[property] = relatedRow ? serializeRow(relatedRow) : null;
    };
  }
  const { table, listRows } = getCollectionProperty(
    options.store,
    schema,
    property,
  );
  const sortRows = createRowSorter(table.schema, query);
  const serializeRow = createRowSerializer(options, table.schema, query);
  return (row, entity) => {
    entity[property] = sortRows(listRows(String(row[schema.idColumn]))).map(
      serializeRow,
    );
  };
}

/** Validates `$select` and `$expand`, and returns the function that applies them to a row. */
export function createRowSerializer(
  options: SerializerOptions,
  schema: TableSchema,
  query: RowQuery,
): (row: Row) => Entity {
  const columns = [...new Set([...query.select, schema.idColumn])];
  const writers = [
    ...columns.map(column => createColumnWriter(options, schema, column)),
    ...query.expand.map(expansion =>
      createExpansionWriter(options, schema, expansion),
    ),
  ];
  return row => {
    const entity: Entity = { '@odata.etag': getEtag(row) };
    for (const writeProperty of writers) {
      writeProperty(row, entity);
    }
    return entity;
  };
}
