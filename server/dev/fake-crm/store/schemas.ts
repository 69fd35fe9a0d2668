import {
  CASE_SNAPSHOT_COLUMNS,
  CASE_TABLE,
  DOCUMENT_TABLE,
  ENTRY_KIND_CHOICES,
  ENTRY_TABLE,
  ROLE_TABLE,
  STAGE_CHOICES,
  STAGE_RULE_TABLE,
  STATUS_CHOICES,
  TEAM_TABLE,
  USER_TABLE,
} from '../../../src/crm/mapping.ts';
import type { ColumnType, TableName, TableSchema } from './table.ts';

interface TableMapping {
  logicalName: string;
  entitySet: string;
  columns: Record<string, string> & { id: string };
}

interface SchemaOptions<Mapping extends TableMapping> {
  /** A column that is not listed holds a string. */
  types?: Partial<Record<keyof Mapping['columns'], ColumnType>>;
  lookups?: Record<string, TableName[]>;
  indexedColumns?: string[];
}

export function getLookupColumn(lookupName: string): string {
  return `_${lookupName}_value`;
}

export const CASE_LOOKUP_COLUMNS = {
  team: getLookupColumn(CASE_TABLE.lookups.team),
  owner: getLookupColumn(CASE_TABLE.lookups.owner),
  owningUser: getLookupColumn(CASE_TABLE.lookups.owningUser),
  actor: getLookupColumn(CASE_TABLE.lookups.actor),
};

/** Entries and documents share these columns. */
export const CHILD_LOOKUP_COLUMNS = {
  case: getLookupColumn(ENTRY_TABLE.lookups.case),
  actor: getLookupColumn(ENTRY_TABLE.lookups.actor),
  caseOwner: getLookupColumn(CASE_SNAPSHOT_COLUMNS.owner),
};

export const CHOICES_BY_COLUMN = new Map<string, number[]>([
  [CASE_TABLE.columns.stage, Object.values(STAGE_CHOICES)],
  [CASE_TABLE.columns.status, Object.values(STATUS_CHOICES)],
  [ENTRY_TABLE.columns.kind, Object.values(ENTRY_KIND_CHOICES)],
]);

function createSchema<Mapping extends TableMapping>(
  { logicalName, entitySet, columns }: Mapping,
  {
    types = {},
    lookups = {},
    indexedColumns = [],
  }: SchemaOptions<Mapping> = {},
): TableSchema {
  const lookupsByColumn = new Map(
    Object.entries(lookups).map(([name, targets]) => [
      getLookupColumn(name),
      { name, targets },
    ]),
  );
  const columnTypes = new Map<string, ColumnType>(
    Object.entries(columns).map(([key, column]) => [
      column,
      types[key] ?? 'string',
    ]),
  );
  for (const column of [columns.id, ...lookupsByColumn.keys()]) {
    columnTypes.set(column, 'guid');
  }
  return {
    logicalName,
    entitySet,
    idColumn: columns.id,
    columnTypes,
    lookupsByColumn,
    indexedColumns,
  };
}

const CHILD_OPTIONS: SchemaOptions<TableMapping> = {
  lookups: {
    [ENTRY_TABLE.lookups.case]: ['cases'],
    [ENTRY_TABLE.lookups.actor]: ['users'],
    [CASE_SNAPSHOT_COLUMNS.owner]: ['users'],
  },
  indexedColumns: [CHILD_LOOKUP_COLUMNS.case],
};

export const SCHEMAS: Record<TableName, TableSchema> = {
  cases: createSchema(CASE_TABLE, {
    types: {
      stage: 'integer',
      status: 'integer',
      submittedAt: 'dateTime',
      dueAt: 'dateTime',
      closedAt: 'dateTime',
      modifiedOn: 'dateTime',
      createdAt: 'dateTime',
    },
    lookups: {
      [CASE_TABLE.lookups.team]: ['teams'],
      [CASE_TABLE.lookups.owner]: ['users', 'teams'],
      [CASE_TABLE.lookups.owningUser]: ['users'],
      [CASE_TABLE.lookups.actor]: ['users'],
    },
    indexedColumns: [CASE_LOOKUP_COLUMNS.team, CASE_LOOKUP_COLUMNS.owner],
  }),
  entries: createSchema(ENTRY_TABLE, {
    ...CHILD_OPTIONS,
    types: { kind: 'integer', capturedAt: 'dateTime', createdAt: 'dateTime' },
  }),
  documents: createSchema(DOCUMENT_TABLE, {
    ...CHILD_OPTIONS,
    types: { sizeBytes: 'integer', createdAt: 'dateTime' },
  }),
  stageRules: createSchema(STAGE_RULE_TABLE, {
    types: { stage: 'integer', uploadsAllowed: 'boolean' },
  }),
  users: createSchema(USER_TABLE, { types: { isDisabled: 'boolean' } }),
  teams: createSchema(TEAM_TABLE, {
    types: { isDefault: 'boolean', type: 'integer' },
  }),
  roles: createSchema(ROLE_TABLE),
};
