import { randomUUID } from 'node:crypto';
import {
  CASE_SNAPSHOT_COLUMNS,
  CASE_TABLE,
  DOCUMENT_TABLE,
  ENTRY_TABLE,
  WEBHOOK_IMAGE_ALIASES,
} from '../../../src/crm/mapping.ts';
import {
  CASE_LOOKUP_COLUMNS,
  CHILD_LOOKUP_COLUMNS,
  CHOICES_BY_COLUMN,
  SCHEMAS,
} from '../store/schemas.ts';
import type { Store } from '../store/store.ts';
import type { Row, TableSchema, Value } from '../store/table.ts';
import type { RowChange } from '../store/transaction.ts';

const CHILD_IMAGE_COLUMNS = [
  ...Object.values(CHILD_LOOKUP_COLUMNS),
  CASE_SNAPSHOT_COLUMNS.reference,
  CASE_SNAPSHOT_COLUMNS.title,
];

/** The columns with which each table's images are registered. */
const IMAGE_COLUMNS: Record<RowChange['tableName'], string[]> = {
  cases: [
    CASE_TABLE.columns.reference,
    CASE_TABLE.columns.title,
    CASE_TABLE.columns.stage,
    CASE_TABLE.columns.status,
    CASE_TABLE.columns.lastEntryId,
    CASE_LOOKUP_COLUMNS.owner,
    CASE_LOOKUP_COLUMNS.actor,
  ],
  entries: [ENTRY_TABLE.columns.kind, ...CHILD_IMAGE_COLUMNS],
  documents: [DOCUMENT_TABLE.columns.category, ...CHILD_IMAGE_COLUMNS],
};

function encodeAttributeValue(
  store: Store,
  schema: TableSchema,
  column: string,
  value: Value,
): unknown {
  if (value === null) {
    return null;
  }
  const target = schema.lookupsByColumn
    .get(column)
    ?.targets.find(tableName => store.tables[tableName].findRow(value));
  if (target) {
    return {
      Id: value,
      LogicalName: SCHEMAS[target].logicalName,
      Name: store.getRowName(value),
    };
  }
  if (CHOICES_BY_COLUMN.has(column)) {
    return { Value: value };
  }
  return schema.columnTypes.get(column) === 'dateTime'
    ? `/Date(${value})/`
    : value;
}

/** Returns the execution context that the CRM posts for one created or updated row. */
export function createWebhookPayload(
  store: Store,
  { tableName, submittedValues, previousRow, row }: RowChange,
  { actorId, correlationId }: { actorId: string; correlationId: string },
): object {
  const schema = SCHEMAS[tableName];
  const id = row[schema.idColumn];

  function encodeEntity(key: string, values: Row, columns: string[]): object {
    const attributes = columns.map(column => ({
      key: schema.lookupsByColumn.get(column)?.name ?? column,
      value: encodeAttributeValue(
        store,
        schema,
        column,
        values[column] ?? null,
      ),
    }));
    return {
      key,
      value: {
        Id: id,
        LogicalName: schema.logicalName,
        Attributes: attributes,
      },
    };
  }

  function encodeImage(alias: string, values: Row): object {
    const columns = IMAGE_COLUMNS[tableName].filter(
      column => (values[column] ?? null) !== null,
    );
    return encodeEntity(alias, values, columns);
  }

  return {
    MessageName: previousRow ? 'Update' : 'Create',
    PrimaryEntityName: schema.logicalName,
    PrimaryEntityId: id,
    InitiatingUserId: actorId,
    CorrelationId: correlationId,
    OperationId: randomUUID(),
    InputParameters: [
      encodeEntity('Target', submittedValues, Object.keys(submittedValues)),
    ],
    PreEntityImages: previousRow
      ? [encodeImage(WEBHOOK_IMAGE_ALIASES.pre, previousRow)]
      : [],
    PostEntityImages: [encodeImage(WEBHOOK_IMAGE_ALIASES.post, row)],
  };
}
