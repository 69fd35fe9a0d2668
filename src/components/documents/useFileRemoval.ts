import { useUserSession } from '../../context/UserSessionContext';
import { getThumbnailPath } from '../../sync/files/thumbnails';
import type { UploadDraft } from '../../types/drafts';

interface FileRemoval {
  removeDraft(draft: UploadDraft): Promise<void>;
  cancelUpload(itemId: string): Promise<void>;
}

export function useFileRemoval(): FileRemoval {
  const { drafts, outbox, reportError, services, userId } = useUserSession();

  function deleteThumbnail(fileId: string): Promise<void> {
    return services.files
      .deletePath(getThumbnailPath(userId, fileId))
      .catch(reportError);
  }

  return {
    async removeDraft(draft) {
      await drafts.deleteDraft(draft);
      await deleteThumbnail(draft.id);
    },
    async cancelUpload(itemId) {
      await outbox.discardItem(itemId);
      await deleteThumbnail(itemId);
    },
  };
}
