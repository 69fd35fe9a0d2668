import { ODataError } from '../odata/errors.ts';
import type { ODataRequest } from '../odata/messages.ts';
import { parseRequestUrl } from '../odata/resource-path.ts';
import { getEffectiveRole } from '../store/directory.ts';
import { CASE_LOOKUP_COLUMNS, CHILD_LOOKUP_COLUMNS } from '../store/schemas.ts';
import { getEtag } from '../store/table.ts';
import type { Transaction } from '../store/transaction.ts';
import { getReadableRow, getTable, type RequestContext } from './access.ts';
import { parsePayload } from './payload-parser.ts';

interface WriteContext extends RequestContext {
  transaction: Transaction;
}

function createChild(
  context: WriteContext,
  tableName: 'entries' | 'documents',
  request: ODataRequest,
): void {
  const table = context.store.tables[tableName];
  const { idColumn, logicalName } = table.schema;
  const values = parsePayload(context, table.schema, request);
  const id = values[idColumn];
  if (!id || !values[CHILD_LOOKUP_COLUMNS.case]) {
    throw new ODataError(
      'invalidPayload',
      `A ${logicalName} requires ${idColumn} and a case binding`,
    );
  }
  if (table.findRow(id)) {
    throw new ODataError('duplicateKey', `${logicalName} ${id} already exists`);
  }
  context.transaction.createChild(tableName, values);
}

function updateCase(
  context: WriteContext,
  caseId: string,
  request: ODataRequest,
): void {
  const { store, transaction } = context;
  const { cases } = store.tables;
  const expectedEtag = request.headers['if-match'];
  if (expectedEtag === undefined) {
    throw new ODataError(
      'invalidPayload',
      'PATCH without If-Match is an upsert, which is unsupported',
    );
  }
  const etag = getEtag(getReadableRow(context, cases, caseId));
  if (expectedEtag !== '*' && expectedEtag !== etag) {
    throw new ODataError(
      'staleVersion',
      `If-Match ${expectedEtag} does not match the row version ${etag}`,
    );
  }
  const values = parsePayload(context, cases.schema, request);
  const newOwner = store.usersById.get(
    String(values[CASE_LOOKUP_COLUMNS.owner]),
  );
  if (newOwner && !getEffectiveRole(store, newOwner)) {
    throw new ODataError(
      'ownerPrivilegeMissing',
      `Owner ${newOwner.id} cannot read ${cases.schema.logicalName}`,
    );
  }
  transaction.upsertCase({ ...values, [cases.schema.idColumn]: caseId });
}

/** Users may create entries and documents and update cases; they hold no other write privilege. */
export function executeWrite(
  context: WriteContext,
  request: ODataRequest,
): void {
  const { method, url, headers } = request;
  const { path, parameters } = parseRequestUrl(url);
  if (
    path.property ||
    parameters.size > 0 ||
    headers.prefer?.includes('return=')
  ) {
    throw new ODataError(
      'invalidQuery',
      `${method} supports no navigation property, query option or return preference`,
    );
  }
  const { cases, entries, documents } = context.store.tables;
  const table = getTable(context, path.entitySet);
  if (method === 'PATCH' && table === cases && path.id) {
    updateCase(context, path.id, request);
  } else if (method === 'POST' && table === entries && !path.id) {
    createChild(context, 'entries', request);
  } else if (method === 'POST' && table === documents && !path.id) {
    createChild(context, 'documents', request);
  } else {
    throw new ODataError(
      'privilegeMissing',
      `User ${context.userId} has no privilege for ${method} ${url}`,
    );
  }
}
