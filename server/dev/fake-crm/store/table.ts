/** A timestamp is stored in milliseconds since the epoch, and a GUID in lower case. */
export type Value = string | number | boolean | null;

/** Keyed by Web API column name. An absent column is null. */
export type Row = Readonly<Record<string, Value | undefined>>;

export type ColumnType = 'string' | 'guid' | 'integer' | 'boolean' | 'dateTime';

export type TableName =
  | 'cases'
  | 'entries'
  | 'documents'
  | 'stageRules'
  | 'users'
  | 'teams'
  | 'roles';

interface Lookup {
  name: string;
  targets: TableName[];
}

export interface TableSchema {
  logicalName: string;
  entitySet: string;
  idColumn: string;
  columnTypes: Map<string, ColumnType>;
  lookupsByColumn: Map<string, Lookup>;
  indexedColumns: string[];
}

export const VERSION_COLUMN = 'versionnumber';

const NO_ROWS: ReadonlySet<Row> = new Set();

export function getEtag(row: Row): string {
  return `W/"${row[VERSION_COLUMN]}"`;
}

/** Immutable rows, indexed by primary key and by the schema's `indexedColumns`. */
export class Table {
  readonly schema: TableSchema;
  readonly #rowsById = new Map<Row[string], Row>();
  readonly #indexes = new Map<string, Map<Row[string], Set<Row>>>();

  constructor(schema: TableSchema) {
    this.schema = schema;
    for (const column of schema.indexedColumns) {
      this.#indexes.set(column, new Map());
    }
  }

  get rowCount(): number {
    return this.#rowsById.size;
  }

  findRow(id: Row[string]): Row | undefined {
    return this.#rowsById.get(id);
  }

  listRows(): Iterable<Row> {
    return this.#rowsById.values();
  }

  /** Returns the rows whose `column` equals `value`, or undefined if `column` has no index. */
  findIndexedRows(
    column: string,
    value: Row[string],
  ): ReadonlySet<Row> | undefined {
    if (column === this.schema.idColumn) {
      const row = this.findRow(value);
      return row ? new Set([row]) : NO_ROWS;
    }
    const index = this.#indexes.get(column);
    return index && (index.get(value) ?? NO_ROWS);
  }

  /** Inserts `row`, or replaces the row that has its primary key. */
  putRow(row: Row): void {
    const id = row[this.schema.idColumn];
    this.deleteRow(id);
    this.#rowsById.set(id, row);
    for (const [column, index] of this.#indexes) {
      index.set(
        row[column],
        (index.get(row[column]) ?? new Set<Row>()).add(row),
      );
    }
  }

  deleteRow(id: Row[string]): void {
    const row = this.findRow(id);
    if (!row) {
      return;
    }
    this.#rowsById.delete(id);
    for (const [column, index] of this.#indexes) {
      index.get(row[column])?.delete(row);
    }
  }
}
