import { QueryCache, QueryClient } from '@tanstack/react-query';
import { ApiError, hasErrorCode, OUTAGE_CODES } from '../../api/apiError';
import { toastShown } from '../../store/uiSlice';
import type { SyncContext } from '../syncContext';

export function createQueryClient({
  store,
  reportError,
}: Pick<SyncContext, 'store' | 'reportError'>): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The transport and `startSyncTriggers` own connectivity and focus, in
        // place of TanStack's global managers, so they work without React.
        networkMode: 'always',
        refetchOnWindowFocus: false,
        retry: false,
        staleTime: 30_000,
        // `removeExpiredQueries` decides how long data is kept.
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({
      onError(error) {
        if (hasErrorCode(error, ...OUTAGE_CODES, 'rate_limited')) {
          store.dispatch(
            toastShown({ messageKey: 'toasts.unreachable', tone: 'error' }),
          );
        } else if (!(error instanceof ApiError)) {
          reportError(error);
        }
      },
    }),
  });
}
