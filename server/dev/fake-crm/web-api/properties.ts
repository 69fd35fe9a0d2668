import {
  CASE_TABLE,
  ROLE_TABLE,
  TEAM_TABLE,
  USER_TABLE,
} from '../../../src/crm/mapping.ts';
import { ODataError } from '../odata/errors.ts';
import {
  listRoleTeamIds,
  listTeamMemberIds,
  listUserRoleIds,
  listUserTeamIds,
} from '../store/directory.ts';
import { CHILD_LOOKUP_COLUMNS } from '../store/schemas.ts';
import type { Store } from '../store/store.ts';
import type {
  ColumnType,
  Row,
  Table,
  TableName,
  TableSchema,
} from '../store/table.ts';

interface Relationship {
  target: TableName;
  /** Undefined for the children of a case, which are found by index. */
  listIds?: (store: Store, sourceId: string) => string[];
}

/** Keyed by the source's logical name, then by navigation property. */
const RELATIONSHIPS: Record<string, Record<string, Relationship>> = {
  [CASE_TABLE.logicalName]: {
    [CASE_TABLE.collections.entries]: { target: 'entries' },
    [CASE_TABLE.collections.documents]: { target: 'documents' },
  },
  [USER_TABLE.logicalName]: {
    [USER_TABLE.collections.roles]: {
      target: 'roles',
      listIds: listUserRoleIds,
    },
    [USER_TABLE.collections.teams]: {
      target: 'teams',
      listIds: listUserTeamIds,
    },
  },
  [TEAM_TABLE.logicalName]: {
    [TEAM_TABLE.collections.members]: {
      target: 'users',
      listIds: listTeamMemberIds,
    },
  },
  [ROLE_TABLE.logicalName]: {
    [ROLE_TABLE.collections.teams]: {
      target: 'teams',
      listIds: listRoleTeamIds,
    },
  },
};

interface CollectionProperty {
  table: Table;
  listRows: (sourceId: string) => Iterable<Row>;
}

function createPropertyError(
  schema: TableSchema,
  property: string,
): ODataError {
  return new ODataError(
    'invalidQuery',
    `Could not find a property named "${property}" on type ${schema.logicalName}`,
  );
}

export function getColumnType(schema: TableSchema, column: string): ColumnType {
  const type = schema.columnTypes.get(column);
  if (!type) {
    throw createPropertyError(schema, column);
  }
  return type;
}

export function getCollectionProperty(
  store: Store,
  schema: TableSchema,
  property: string,
): CollectionProperty {
  const relationship = RELATIONSHIPS[schema.logicalName]?.[property];
  if (!relationship) {
    throw createPropertyError(schema, property);
  }
  const { target, listIds } = relationship;
  const table = store.tables[target];
  return {
    table,
    listRows: sourceId =>
      listIds
        ? listIds(store, sourceId)
            .map(id => table.findRow(id))
            .filter(row => row !== undefined)
        : (table.findIndexedRows(CHILD_LOOKUP_COLUMNS.case, sourceId) ?? []),
  };
}
