import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Refetches the stale queries under the constant `queryKey` on focus: a tab stays mounted, so `refetchOnMount` runs once. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();

  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries(
        { queryKey, type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient, queryKey]),
  );
}
