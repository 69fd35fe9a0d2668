import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { hasErrorCode } from '../api/apiError';
import { useUserSession } from '../context/UserSessionContext';
import { queryKeys } from '../sync/cache/queryKeys';
import type { NoticeEvent, NotificationPrefs } from '../types/api';
import { useShowToast } from './storeHooks';
import { useQueryView, type QueryView } from './useQueryView';

type EventToggles = NotificationPrefs['events'];
type ToggleChange = Partial<EventToggles>;

type PrefsResult = QueryView<EventToggles> & {
  setEventEnabled(event: NoticeEvent, isEnabled: boolean): void;
};

/**
 * Returns the server's toggles with unsaved changes applied. A save replaces
 * all toggles, so saves run one at a time, each on the previous one's result.
 */
export function useNotificationPrefs(): PrefsResult {
  const { api, queryClient, signal } = useUserSession();
  const showToast = useShowToast();
  const queryKey = queryKeys.notificationPrefs;
  const options = {
    queryKey,
    queryFn: async () => (await api.getNotificationPrefs()).events,
  };
  const query = useQuery(options);
  const [unsavedChanges, setUnsavedChanges] = useState<ToggleChange[]>([]);
  const latestSave = useRef(Promise.resolve());

  async function saveChange(change: ToggleChange): Promise<void> {
    try {
      const savedEvents = await queryClient.query({
        ...options,
        staleTime: 'static',
      });
      const { events } = await api.putNotificationPrefs({
        events: { ...savedEvents, ...change },
      });
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, events);
    } catch (error) {
      if (!signal.aborted) {
        showToast({
          messageKey: hasErrorCode(error, 'offline')
            ? 'settings.notify.saveOffline'
            : 'settings.notify.saveError',
          tone: 'error',
        });
      }
    }
    setUnsavedChanges(changes => changes.slice(1));
  }

  return {
    ...useQueryView<EventToggles>(
      query,
      query.data && Object.assign({}, query.data, ...unsavedChanges),
    ),
    setEventEnabled(event, isEnabled) {
      const change = { [event]: isEnabled };
      setUnsavedChanges(changes => [...changes, change]);
      latestSave.current = latestSave.current.then(() => saveChange(change));
    },
  };
}
