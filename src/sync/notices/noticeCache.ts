import type {
  QueryClient,
  QueryKey,
  UseInfiniteQueryOptions,
} from '@tanstack/react-query';
import { hasErrorCode } from '../../api/apiError';
import { reloadCase } from '../cache/caseCache';
import { queryKeys } from '../cache/queryKeys';
import { getServerTime } from '../serverTime';
import type { SyncContext } from '../syncContext';
import {
  applyReadMark,
  type NoticePage,
  type NoticePages,
  type ReadMark,
} from './readMarks';

/** The queue is cached like a query, so marks made offline survive a restart. */
const UNSENT_MARKS_KEY = ['unsentReadMarks'];

function listUnsentMarks(queryClient: QueryClient): ReadMark[] {
  return queryClient.getQueryData(UNSENT_MARKS_KEY) ?? [];
}

async function sendReadMark(
  { api, queryClient }: SyncContext,
  mark: ReadMark,
): Promise<void> {
  try {
    await api.markNoticesRead(mark);
  } catch (error) {
    // A rejected mark is dropped, or it would block every later refresh.
    if (!hasErrorCode(error, 'invalid_request', 'not_found')) {
      throw error;
    }
  }
  queryClient.setQueryData(
    UNSENT_MARKS_KEY,
    listUnsentMarks(queryClient).filter(
      // Structural sharing does not preserve the identity of array elements.
      unsentMark => JSON.stringify(unsentMark) !== JSON.stringify(mark),
    ),
  );
}

export function getNoticesQueryOptions(
  context: SyncContext,
): UseInfiniteQueryOptions<
  NoticePage,
  Error,
  NoticePages,
  QueryKey,
  string | null
> {
  return {
    queryKey: queryKeys.notices,
    async queryFn({ pageParam }) {
      // Sent first, so that no response turns a read notice unread again.
      await Promise.all(
        listUnsentMarks(context.queryClient).map(mark =>
          sendReadMark(context, mark),
        ),
      );
      return context.api.listNotices({ cursor: pageParam ?? undefined });
    },
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
  };
}

/** Reads the notices with a new request, since one in flight may predate the reason for the refresh. */
export async function refreshNotices(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries({ queryKey: queryKeys.notices });
  await queryClient.invalidateQueries({ queryKey: queryKeys.notices });
}

/** Keeps the time at which the pages were received. */
function updatePages(
  queryClient: QueryClient,
  update: (data: NoticePages) => NoticePages,
): void {
  const state = queryClient.getQueryState<NoticePages>(queryKeys.notices);
  if (state?.data) {
    queryClient.setQueryData(queryKeys.notices, update(state.data), {
      updatedAt: state.dataUpdatedAt,
    });
  }
}

/** Takes effect at once, offline too; the server is told with the next refresh. */
export function markNoticesRead(context: SyncContext, mark: ReadMark): void {
  const { queryClient } = context;
  const readAt = new Date(getServerTime(context)).toISOString();
  queryClient.setQueryData(UNSENT_MARKS_KEY, [
    ...listUnsentMarks(queryClient),
    mark,
  ]);
  updatePages(queryClient, data => applyReadMark(data, mark, readAt));
  refreshNotices(queryClient);
}

/** Marks the tapped notices as read and reloads their case, since the cached one may predate them. */
export function recordNoticeTap(
  context: SyncContext,
  caseId: string,
  noticeIds: string[],
): Promise<void> {
  markNoticesRead(context, { ids: noticeIds });
  return reloadCase(context, caseId);
}

/** A refresh costs one request for each cached page. */
export function dropOlderPages(queryClient: QueryClient): void {
  updatePages(queryClient, ({ pages, pageParams }) => ({
    pages: pages.slice(0, 1),
    pageParams: pageParams.slice(0, 1),
  }));
}
