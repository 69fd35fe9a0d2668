import { HttpError } from '../http/errors.ts';

export const DAY_MS = 24 * 60 * 60 * 1000;

const MIN_YEAR = 1900;
const MAX_YEAR = 9999;

/** Refuses the `date-time` values that `Date` cannot parse, such as leap seconds, or that the CRM cannot store. */
export function parseDateTime(
  value: string | undefined,
  fieldPath: string,
): Date | undefined {
  if (value === undefined) {
    return undefined;
  }
  const date = new Date(value);
  const year = date.getUTCFullYear();
  if (Number.isNaN(year) || year < MIN_YEAR || year > MAX_YEAR) {
    throw new HttpError(
      'invalid_request',
      `${fieldPath} must be a date-time in the years ${MIN_YEAR} to ${MAX_YEAR}`,
    );
  }
  return date;
}
