import { useSyncExternalStore } from 'react';
import { useServices } from '../context/RuntimeContext';

export function useIsForeground(): boolean {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.onChange, lifecycle.isForeground);
}
