import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useUserSession } from '../../../context/UserSessionContext';
import { useShowToast } from '../../../hooks/storeHooks';
import { getDocumentFilePath } from '../../../sync/files/filePaths';
import type { CaseDocument } from '../../../types/api';
import { useFileViewer } from '../useFileViewer';

/** Downloads a document if needed. The viewer opens only for the latest request, and only if the user is still on the screen. */
export function useDocumentOpener(): (document: CaseDocument) => Promise<void> {
  const navigation = useNavigation();
  const { downloader, services, userId } = useUserSession();
  const showToast = useShowToast();
  const viewFile = useFileViewer();
  const requestCount = useRef(0);

  return useCallback(
    async document => {
      const requestNumber = ++requestCount.current;
      const outcome = await downloader.saveDocument(document);
      if (outcome !== 'saved' && outcome !== 'cancelled') {
        showToast({
          messageKey: `documents.download.failures.${outcome}`,
          tone: 'error',
        });
      }
      const shouldOpenViewer =
        outcome === 'saved' &&
        requestNumber === requestCount.current &&
        navigation.isFocused() &&
        services.lifecycle.isForeground();
      if (shouldOpenViewer) {
        await viewFile({
          ...document,
          path: getDocumentFilePath(userId, document),
        });
      }
    },
    [downloader, navigation, services, showToast, userId, viewFile],
  );
}
