import { useEffect, useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { useIsOnline } from '../../hooks/storeHooks';

/** Returns null until the server has named a URL. Not a query: the query client exists only during a session. */
export function useUpdateUrl(): string | null {
  const { publicApi } = useRuntime();
  const isOnline = useIsOnline();
  const [updateUrl, setUpdateUrl] = useState<string | null>(null);

  useEffect(() => {
    if (isOnline) {
      publicApi.getAppRelease().then(
        release => setUpdateUrl(release.updateUrl),
        () => setUpdateUrl(null),
      );
    }
  }, [isOnline, publicApi]);

  return updateUrl;
}
