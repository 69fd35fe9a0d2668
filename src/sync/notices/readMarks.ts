import type { InfiniteData } from '@tanstack/react-query';
import type { ResponseBody } from '../../types/api';

export type NoticePage = ResponseBody<'listNotices'>;
export type NoticePages = InfiniteData<NoticePage, string | null>;

/** `throughId` selects that notice and every older one. */
export type ReadMark = { ids: string[] } | { throughId: string };

/** Returns `data` as the server will report it once it has received `mark`. */
export function applyReadMark(
  data: NoticePages,
  mark: ReadMark,
  readAt: string,
): NoticePages {
  const notices = data.pages.flatMap(page => page.items);
  const unreadIds = new Set(
    notices.filter(notice => !notice.readAt).map(notice => notice.id),
  );
  let unreadCount = data.pages[0]?.unreadCount ?? 0;

  if ('ids' in mark) {
    unreadCount -= mark.ids.filter(id => unreadIds.has(id)).length;
    mark.ids.forEach(id => unreadIds.delete(id));
  } else {
    const index = notices.findIndex(notice => notice.id === mark.throughId);
    if (index === -1) {
      return data;
    }
    notices.slice(index).forEach(notice => unreadIds.delete(notice.id));
    unreadCount = unreadIds.size;
  }

  return {
    ...data,
    pages: data.pages.map(page => ({
      ...page,
      unreadCount,
      items: page.items.map(notice =>
        notice.readAt || unreadIds.has(notice.id)
          ? notice
          : { ...notice, readAt },
      ),
    })),
  };
}
