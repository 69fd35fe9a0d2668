import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAppSelector, useIsOnline } from './storeHooks';

/** What a screen needs to choose its state. Cached data is `ready` even if a refresh failed. */
export type QueryView<Data> = (
  | { status: 'ready'; data: Data }
  | { status: 'loading' | 'error' | 'offline'; data: undefined }
) & {
  /** The server time at which the data was received, in epoch milliseconds. */
  updatedAt: number | null;
  isFetching: boolean;
  refetch(): Promise<unknown>;
};

interface QuerySource extends Pick<
  UseQueryResult,
  'isError' | 'isFetching' | 'dataUpdatedAt'
> {
  refetch(): Promise<unknown>;
}

export function useQueryView<Data>(
  { isError, isFetching, dataUpdatedAt, refetch }: QuerySource,
  data: Data | undefined,
): QueryView<Data> {
  const isOnline = useIsOnline();
  const offsetMs = useAppSelector(state => state.clock.offsetMs);

  return useMemo(() => {
    const common = {
      updatedAt: dataUpdatedAt > 0 ? dataUpdatedAt + offsetMs : null,
      isFetching,
      refetch,
    };
    if (data !== undefined) {
      return { ...common, status: 'ready', data };
    }
    if (!isOnline) {
      return { ...common, status: 'offline', data: undefined };
    }
    return {
      ...common,
      status: isError ? 'error' : 'loading',
      data: undefined,
    };
  }, [data, dataUpdatedAt, isError, isFetching, isOnline, offsetMs, refetch]);
}
