import { useCallback } from 'react';
import { useServices } from '../../context/RuntimeContext';
import { useShowToast } from '../../hooks/storeHooks';
import type { NamedFile } from '../../services/files';

export function useFileViewer(): (file: NamedFile) => Promise<void> {
  const { files } = useServices();
  const showToast = useShowToast();

  return useCallback(
    file =>
      files
        .openInViewer(file)
        .catch(() =>
          showToast({ messageKey: 'documents.viewerError', tone: 'error' }),
        ),
    [files, showToast],
  );
}
