import { HttpError } from '../../src/http/errors.ts';
import type { Row, Table } from '../fake-crm/store/table.ts';

/** Returns the row with primary key `id`, or throws a 404. */
export function getExistingRow(table: Table, id: string): Row {
  const row = table.findRow(id);
  if (!row) {
    throw new HttpError(
      'not_found',
      `${table.schema.logicalName} ${id} does not exist`,
    );
  }
  return row;
}
