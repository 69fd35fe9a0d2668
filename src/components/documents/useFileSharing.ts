import { useServices } from '../../context/RuntimeContext';
import { useShowToast } from '../../hooks/storeHooks';
import type { NamedFile } from '../../services/files';
import { useRunAfterSheet } from '../ui';

/** Returns a function that opens the system's share sheet once the app's own sheet has closed. */
export function useFileSharing(): (file: NamedFile) => void {
  const { files } = useServices();
  const runAfterSheet = useRunAfterSheet();
  const showToast = useShowToast();

  return file =>
    runAfterSheet(() =>
      files
        .shareFile(file)
        .catch(() =>
          showToast({ messageKey: 'documents.shareError', tone: 'error' }),
        ),
    );
}
