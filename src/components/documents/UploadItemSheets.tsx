import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectOutboxItems } from '../../store/selectors';
import { OutboxItemSheet } from '../outbox/OutboxItemSheet';
import type { UploadItem } from './caseFiles';
import { ConfirmRemovalSheet } from './ConfirmRemovalSheet';
import { useFileRemoval } from './useFileRemoval';

export interface ItemRequest {
  action: 'inspect' | 'cancel';
  item: UploadItem;
}

interface UploadItemSheetsProps extends ItemRequest {
  isVisible: boolean;
  onClose(): void;
}

/** The sheets that an `UploadItemRow` opens. They sit outside the list, which can unmount the row. */
export const UploadItemSheets = ({
  action,
  item,
  isVisible,
  onClose,
}: UploadItemSheetsProps): ReactElement => {
  const { t } = useTranslation();
  const { cancelUpload } = useFileRemoval();
  const isUnsent = useAppSelector(state =>
    selectOutboxItems(state).some(({ id }) => id === item.id),
  );

  return (
    <>
      <OutboxItemSheet
        itemId={item.id}
        isVisible={isVisible && action === 'inspect'}
        onClose={onClose}
      />
      <ConfirmRemovalSheet
        isVisible={isVisible && isUnsent && action === 'cancel'}
        title={t('documents.item.cancelTitle')}
        message={t(
          item.mayBeSaved || item.state === 'sending'
            ? 'documents.item.cancelMaybeSavedMessage'
            : 'documents.item.cancelMessage',
          { fileName: item.payload.fileName },
        )}
        keepLabel={t('documents.item.keep')}
        removeLabel={t('documents.item.confirmCancel')}
        onRemove={() => cancelUpload(item.id)}
        onClose={onClose}
      />
    </>
  );
};
