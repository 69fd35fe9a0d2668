import { HttpError } from '../http/errors.ts';

export const API_PATH = '/api/data/v9.2/';

export const FORMATTED_VALUE_ANNOTATION =
  'OData.Community.Display.V1.FormattedValue';

/** The headers of a GET, whether sent alone or in a batch. */
export const READ_HEADERS = {
  Accept: 'application/json',
  'If-None-Match': 'null',
  Prefer: `odata.include-annotations="${FORMATTED_VALUE_ANNOTATION}"`,
};

/** The headers of every HTTP request, except `Authorization`. */
export const REQUEST_HEADERS = {
  ...READ_HEADERS,
  'OData-MaxVersion': '4.0',
  'OData-Version': '4.0',
};

const GUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const MIN_TIMESTAMP_MS = Date.parse('1753-01-01T00:00:00Z');
const MAX_TIMESTAMP_MS = Date.parse('9999-12-30T23:59:59Z');

type QueryOptions = Partial<
  Record<
    'select' | 'expand' | 'filter' | 'orderby' | 'top' | 'apply',
    string | number
  >
>;

export function buildQuery(resource: string, options: QueryOptions): string {
  const parameters = Object.entries(options).map(
    ([name, value]) => `$${name}=${encodeURIComponent(value)}`,
  );
  return `${resource}?${parameters.join('&')}`;
}

/** Returns the `$select` value for the mapped columns and lookups of `table`. */
export function buildSelect(
  {
    columns,
    lookups = {},
  }: { columns: Record<string, string>; lookups?: Record<string, string> },
  excludedProperties: string[] = [],
): string {
  return [
    ...Object.values(columns),
    ...Object.values(lookups).map(getLookupProperty),
  ]
    .filter(property => !excludedProperties.includes(property))
    .join(',');
}

/** Skips falsy conditions. */
export function joinWithAnd(
  conditions: (string | false | null | undefined)[],
): string {
  return conditions.filter(Boolean).join(' and ');
}

export function joinWithOr(conditions: string[]): string {
  return `(${conditions.join(' or ')})`;
}

export function getLookupProperty(lookup: string): string {
  return `_${lookup}_value`;
}

/** A GUID literal has no quotes and no escape sequence, so validation is its only protection. */
export function formatGuid(id: string): string {
  if (!GUID_PATTERN.test(id)) {
    throw new HttpError('invalid_request', 'id must be a UUID');
  }
  return id.toLowerCase();
}

/** Clamps `time` to the CRM's range, outside which it rejects the request. */
export function formatDateTime(time: Date | string | number): string {
  const timestampMs = new Date(time).getTime();
  if (Number.isNaN(timestampMs)) {
    throw new HttpError('invalid_request', 'date-time must be a valid instant');
  }
  return new Date(
    Math.min(Math.max(timestampMs, MIN_TIMESTAMP_MS), MAX_TIMESTAMP_MS),
  ).toISOString();
}

export function formatString(text: string): string {
  return `'${text.replaceAll("'", "''")}'`;
}

export function formatRowPath(entitySet: string, id: string): string {
  return `${entitySet}(${formatGuid(id)})`;
}
