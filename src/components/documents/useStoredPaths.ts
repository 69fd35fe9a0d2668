import { useQuery } from '@tanstack/react-query';
import { useUserSession } from '../../context/UserSessionContext';
import type { RelativePath } from '../../services/files';
import { queryKeys } from '../../sync/cache/queryKeys';
import { MEMORY_ONLY } from '../../sync/cache/queryPersister';
import {
  getDocumentDirectory,
  getDocumentFilePath,
} from '../../sync/files/filePaths';
import type { CaseDocument } from '../../types/api';

/** Returns a function that gives the path of a document's offline copy, or null if it has none. */
export function useStoredPaths(): (
  document: CaseDocument,
) => RelativePath | null {
  const { services, userId } = useUserSession();
  const { data: storedPaths } = useQuery({
    queryKey: queryKeys.storedDocuments,
    meta: MEMORY_ONLY,
    async queryFn() {
      const files = await services.files.listFiles(
        getDocumentDirectory(userId),
      );
      return new Set(files.map(file => file.path));
    },
  });

  return document => {
    const path = getDocumentFilePath(userId, document);
    return storedPaths?.has(path) ? path : null;
  };
}
