import { useServices } from '../../context/RuntimeContext';
import { useShowToast } from '../../hooks/storeHooks';
import type { NamedFile } from '../../services/files';
import { useCallback } from 'react';

export function useFileViewer(): (file: NamedFile) => Promise<void> {
  const { files } = useServices();
  const showToast = useShowToast();

  return useCallback(
    ({ path, fileName, mimeType }) =>
      files
        .openInViewer({ path, fileName, mimeType })
        .catch(() =>
          showToast({ messageKey: 'documents.viewerError', tone: 'error' }),
        ),
    [files, showToast],
  );
}
