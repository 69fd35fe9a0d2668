import type { Role } from '../../../src/auth/models.ts';
import { ODataError } from '../odata/errors.ts';
import { getEffectiveRole } from '../store/directory.ts';
import { CASE_LOOKUP_COLUMNS, CHILD_LOOKUP_COLUMNS } from '../store/schemas.ts';
import type { Store } from '../store/store.ts';
import type { Row, Table } from '../store/table.ts';

/** The store and the user on whose behalf a request runs. */
export interface RequestContext {
  store: Store;
  userId: string;
  teamId: string;
  role: Role;
}

export function createRequestContext(
  store: Store,
  userId: string,
): RequestContext {
  const user = store.usersById.get(userId);
  if (!user) {
    throw new ODataError(
      'unknownUser',
      `User ${userId} is not a member of the organization`,
    );
  }
  const role = getEffectiveRole(store, user);
  if (!role) {
    throw new ODataError('noRoles', `User ${userId} has no security role`);
  }
  return { store, userId, teamId: user.teamId, role };
}

export function canReadRow(
  context: RequestContext,
  table: Table,
  row: Row,
): boolean {
  const { cases, entries, documents } = context.store.tables;
  if (table === cases) {
    return (
      (context.role !== 'officer' &&
        row[CASE_LOOKUP_COLUMNS.team] === context.teamId) ||
      row[CASE_LOOKUP_COLUMNS.owner] === context.userId
    );
  }
  if (table === entries || table === documents) {
    const caseRow = cases.findRow(row[CHILD_LOOKUP_COLUMNS.case]);
    return caseRow !== undefined && canReadRow(context, cases, caseRow);
  }
  return true;
}

export function getTable({ store }: RequestContext, entitySet: string): Table {
  const table = Object.values(store.tables).find(
    ({ schema }) => schema.entitySet === entitySet,
  );
  if (!table) {
    throw new ODataError(
      'unknownResource',
      `Resource not found for the segment "${entitySet}"`,
    );
  }
  return table;
}

export function getReadableRow(
  context: RequestContext,
  table: Table,
  id: string,
): Row {
  const { logicalName } = table.schema;
  const row = table.findRow(id);
  if (!row) {
    throw new ODataError('rowMissing', `${logicalName} ${id} does not exist`);
  }
  if (!canReadRow(context, table, row)) {
    throw new ODataError(
      'rowUnreadable',
      `User ${context.userId} has no access to ${logicalName} ${id}`,
    );
  }
  return row;
}
