import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserSession } from '../../context/UserSessionContext';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectOutboxItems } from '../../store/selectors';
import { OutboxItemSheet } from '../outbox/OutboxItemSheet';
import { ConfirmRemovalSheet } from '../ui';
import type { UploadItem } from './caseFiles';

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
  const { outbox } = useUserSession();
  const isFocused = useIsFocused();
  const visibleAction = isVisible && isFocused ? action : null;
  const isUnsent = useAppSelector(state =>
    selectOutboxItems(state).some(({ id }) => id === item.id),
  );

  return (
    <>
      <OutboxItemSheet
        itemId={item.id}
        isVisible={visibleAction === 'inspect'}
        onClose={onClose}
      />
      <ConfirmRemovalSheet
        isVisible={isUnsent && visibleAction === 'cancel'}
        title={t('documents.item.cancelTitle')}
        message={t(
          item.mayBeSaved || item.state === 'sending'
            ? 'documents.item.cancelMaybeSavedMessage'
            : 'documents.item.cancelMessage',
          { fileName: item.payload.fileName },
        )}
        keepLabel={t('documents.item.keep')}
        removeLabel={t('documents.item.confirmCancel')}
        onRemove={() => outbox.discardItem(item.id)}
        onClose={onClose}
      />
    </>
  );
};
