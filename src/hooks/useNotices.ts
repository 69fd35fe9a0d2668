import { useFocusEffect, useNavigationState } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { useUserSession } from '../context/UserSessionContext';
import {
  dropOlderPages,
  getNoticesQueryOptions,
  refreshNotices,
} from '../sync/notices/noticeCache';
import type { Notice } from '../types/api';
import { useQueryView, type QueryView } from './useQueryView';

export type NoticesResult = QueryView<Notice[]> & {
  hasNextPage: boolean;
  /** Does nothing at the end of the list or during a fetch. */
  loadNextPage(): void;
};

/** Returns the notices for the Notifications tab, newest first, and refreshes them whenever it opens. */
export function useNotices(): NoticesResult {
  const session = useUserSession();
  const { queryClient } = session;
  const query = useInfiniteQuery({
    ...getNoticesQueryOptions(session),
    refetchOnMount: false,
  });
  const { data, hasNextPage, fetchNextPage } = query;
  const notices = useMemo(
    () => data?.pages.flatMap(page => page.items),
    [data],
  );
  // Unlike focus, this stays true under an opened case, which keeps the scroll position.
  const isTabSelected = useNavigationState(
    ({ routes, index }) => String(routes[index]?.name) === 'Notifications',
  );

  useFocusEffect(
    useCallback(() => {
      refreshNotices(queryClient);
    }, [queryClient]),
  );

  useEffect(() => {
    if (!isTabSelected) {
      dropOlderPages(queryClient);
    }
  }, [isTabSelected, queryClient]);

  return {
    ...useQueryView(query, notices),
    hasNextPage,
    loadNextPage() {
      if (hasNextPage) {
        fetchNextPage({ cancelRefetch: false });
      }
    },
  };
}
