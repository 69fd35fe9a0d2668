import { useInfiniteQuery } from '@tanstack/react-query';
import { useUserSession } from '../context/UserSessionContext';
import { getNoticesQueryOptions } from '../sync/notices/noticeCache';

export function useUnreadCount(): number {
  const { data } = useInfiniteQuery(getNoticesQueryOptions(useUserSession()));
  return data?.pages[0]?.unreadCount ?? 0;
}
