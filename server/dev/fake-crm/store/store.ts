import type { Role } from '../../../src/auth/models.ts';
import {
  CASE_SNAPSHOT_COLUMNS,
  CASE_TABLE,
  ENTRY_TABLE,
  TEAM_TABLE,
  USER_TABLE,
} from '../../../src/crm/mapping.ts';
import type { SeedUser } from '../../seed/types.ts';
import {
  CASE_LOOKUP_COLUMNS,
  CHILD_LOOKUP_COLUMNS,
  SCHEMAS,
} from './schemas.ts';
import { Table, VERSION_COLUMN, type Row, type TableName } from './table.ts';

const SEQUENCE_DIGIT_COUNT = 10;

/** The CRM's data. Its methods fill in the columns that the CRM derives. */
export class Store {
  readonly tables: Record<TableName, Table> = {
    cases: new Table(SCHEMAS.cases),
    entries: new Table(SCHEMAS.entries),
    documents: new Table(SCHEMAS.documents),
    stageRules: new Table(SCHEMAS.stageRules),
    users: new Table(SCHEMAS.users),
    teams: new Table(SCHEMAS.teams),
    roles: new Table(SCHEMAS.roles),
  };
  readonly usersById = new Map<string, SeedUser>();
  readonly rolesByTeamId = new Map<string, Role | null>();
  #lastVersion = 468000;

  putRow(tableName: TableName, values: Row): Row {
    this.#lastVersion += 1;
    const row = { ...values, [VERSION_COLUMN]: this.#lastVersion };
    this.tables[tableName].putRow(row);
    return row;
  }

  putCase(values: Row): Row {
    const ownerId = values[CASE_LOOKUP_COLUMNS.owner];
    return this.putRow('cases', {
      ...values,
      [CASE_LOOKUP_COLUMNS.owningUser]: this.tables.users.findRow(ownerId)
        ? ownerId
        : null,
    });
  }

  putChild(tableName: 'entries' | 'documents', values: Row): Row {
    const caseRow = this.tables.cases.findRow(
      values[CHILD_LOOKUP_COLUMNS.case],
    );
    return this.putRow(tableName, {
      ...values,
      [ENTRY_TABLE.columns.sequence]: String(this.#lastVersion).padStart(
        SEQUENCE_DIGIT_COUNT,
        '0',
      ),
      [CASE_SNAPSHOT_COLUMNS.reference]:
        caseRow?.[CASE_TABLE.columns.reference],
      [CASE_SNAPSHOT_COLUMNS.title]: caseRow?.[CASE_TABLE.columns.title],
      [CHILD_LOOKUP_COLUMNS.caseOwner]:
        caseRow?.[CASE_LOOKUP_COLUMNS.owningUser],
    });
  }

  /** Returns the primary name of the user, team or case with primary key `id`. */
  getRowName(id: Row[string]): string {
    const { users, teams, cases } = this.tables;
    return String(
      users.findRow(id)?.[USER_TABLE.columns.displayName] ??
        teams.findRow(id)?.[TEAM_TABLE.columns.name] ??
        cases.findRow(id)?.[CASE_TABLE.columns.reference] ??
        '',
    );
  }
}
