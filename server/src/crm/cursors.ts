import type { Case } from '../cases/models.ts';
import { HttpError } from '../http/errors.ts';
import type { CaseQuery, Page } from './crm-client.ts';

const PAGE_SIZE = 50;
/** The extra row shows whether another page follows, so no page is ever empty. */
export const ROW_LIMIT = PAGE_SIZE + 1;

const CURSOR_PATTERN =
  /^(\w+):(-?\d{1,15})?:([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/i;

type SortKey = CaseQuery['sort'] | 'id';

/** The last case of the previous page. The id breaks ties between equal timestamps. */
export interface CursorPosition {
  /** Null for a case without a due date, and when sorting by id. */
  timestampMs: number | null;
  id: string;
}

/** `cases` holds at least `ROW_LIMIT` elements if another page follows. */
export function createPage<Item extends Case>(
  cases: Item[],
  sortKey: SortKey,
): Page<Item> {
  const items = cases.slice(0, PAGE_SIZE);
  const lastCase = items.at(-1);
  return {
    items,
    nextCursor:
      lastCase && cases.length > PAGE_SIZE
        ? encodeCursor(lastCase, sortKey)
        : null,
  };
}

export function decodeCursor(
  cursor: string | undefined,
  sortKey: SortKey,
): CursorPosition | null {
  if (cursor === undefined) {
    return null;
  }
  const [, cursorSortKey, timestamp, id] =
    CURSOR_PATTERN.exec(Buffer.from(cursor, 'base64url').toString()) ?? [];
  const lacksTimestamp = sortKey === 'modifiedOn' && timestamp === undefined;
  if (id === undefined || cursorSortKey !== sortKey || lacksTimestamp) {
    throw new HttpError(
      'invalid_request',
      `cursor is not valid for a list sorted by ${sortKey}`,
    );
  }
  return {
    timestampMs: timestamp === undefined ? null : Number(timestamp),
    id,
  };
}

function encodeCursor(lastCase: Case, sortKey: SortKey): string {
  const time = sortKey === 'id' ? null : lastCase[sortKey];
  const timestamp = time === null ? '' : Date.parse(time);
  return Buffer.from(`${sortKey}:${timestamp}:${lastCase.id}`).toString(
    'base64url',
  );
}
