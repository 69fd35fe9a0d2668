import { CASE_TABLE, ENTRY_TABLE } from '../../../src/crm/mapping.ts';
import { CASE_LOOKUP_COLUMNS, CHILD_LOOKUP_COLUMNS } from './schemas.ts';
import type { Store } from './store.ts';
import type { Row } from './table.ts';
import { getCurrentTimestamp } from './timestamps.ts';

export interface RowChange {
  tableName: 'cases' | 'entries' | 'documents';
  caseId: string;
  submittedValues: Row;
  /** Undefined for a create. */
  previousRow?: Row;
  row: Row;
}

/**
 * One user's writes, applied at once and recorded for rollback and webhooks.
 * Callers must not await between writes, since that is the only isolation.
 */
export class Transaction {
  readonly actorId: string;
  readonly changes: RowChange[] = [];
  readonly #store: Store;

  constructor(store: Store, actorId: string) {
    this.#store = store;
    this.actorId = actorId;
  }

  createChild(tableName: 'entries' | 'documents', submittedValues: Row): void {
    const row = this.#store.putChild(tableName, {
      ...submittedValues,
      [ENTRY_TABLE.columns.createdAt]: getCurrentTimestamp(),
      [CHILD_LOOKUP_COLUMNS.actor]: this.actorId,
    });
    const caseId = String(row[CHILD_LOOKUP_COLUMNS.case]);
    this.changes.push({ tableName, caseId, submittedValues, row });
  }

  /** Updates the case whose primary key is in `submittedValues`, or creates it. */
  upsertCase(submittedValues: Row): void {
    const caseId = String(submittedValues[CASE_TABLE.columns.id]);
    const previousRow = this.#store.tables.cases.findRow(caseId);
    const row = this.#store.putCase({
      ...previousRow,
      ...submittedValues,
      [CASE_TABLE.columns.modifiedOn]: getCurrentTimestamp(),
      [CASE_LOOKUP_COLUMNS.actor]: this.actorId,
    });
    this.changes.push({
      tableName: 'cases',
      caseId,
      submittedValues,
      previousRow,
      row,
    });
  }

  rollBack(): void {
    for (const { tableName, previousRow, row } of this.changes
      .splice(0)
      .reverse()) {
      const table = this.#store.tables[tableName];
      if (previousRow) {
        table.putRow(previousRow);
      } else {
        table.deleteRow(row[table.schema.idColumn]);
      }
    }
  }
}
