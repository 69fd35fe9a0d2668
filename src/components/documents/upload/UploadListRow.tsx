import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UploadDraft } from '../../../types/drafts';
import { formatByteSize } from '../../../utils/formatNumber';
import { Icon, ListRow } from '../../ui';
import { formatFileName, formatFileType, joinDetails } from '../fileText';
import { FileThumbnail, PendingThumbnail } from '../FileThumbnail';
import { UploadItemRow } from '../UploadItemRow';
import type { ItemRequest } from '../UploadItemSheets';
import type { UploadRow } from './uploadRows';

interface UploadListRowProps {
  row: UploadRow;
  onEditDraft(draft: UploadDraft): void;
  onItemRequest(request: ItemRequest): void;
}

export const UploadListRow = ({
  row,
  onEditDraft,
  onItemRequest,
}: UploadListRowProps): ReactElement => {
  const { t } = useTranslation();

  switch (row.kind) {
    case 'import':
      return (
        <ListRow
          title={formatFileName(
            row.fileImport.source?.fileName ?? t('documents.import.unnamed'),
          )}
          subtitle={t('documents.import.running')}
          leading={<PendingThumbnail size="regular" />}
        />
      );
    case 'draft':
      return (
        <ListRow
          title={formatFileName(row.file.fileName)}
          subtitle={joinDetails(
            formatFileType(row.file.mimeType),
            formatByteSize(row.draft.sizeBytes),
          )}
          aria-label={t('documents.draft.edit', {
            fileName: row.file.fileName,
          })}
          leading={<FileThumbnail file={row.file} size="regular" />}
          trailing={<Icon name="create-outline" size={22} color="primary" />}
          onPress={() => onEditDraft(row.draft)}
        />
      );
    case 'item':
      return (
        <UploadItemRow
          item={row.item}
          thumbnailSize="regular"
          onRequest={onItemRequest}
        />
      );
    case 'sent':
      return (
        <ListRow
          title={formatFileName(row.file.fileName)}
          subtitle={joinDetails(
            t('documents.item.states.sent'),
            formatByteSize(row.document.sizeBytes),
          )}
          leading={<FileThumbnail file={row.file} size="regular" />}
          trailing={<Icon name="checkmark-circle" size={24} color="success" />}
        />
      );
  }
};
