import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserSession } from '../../context/UserSessionContext';
import type { OutboxItem } from '../../types/outbox';
import { BottomSheet, ConfirmRemovalSheet } from '../ui';
import { ItemActions } from './ItemActions';
import { ItemContent } from './ItemContent';
import { ItemStatus } from './ItemStatus';
import { formatItemTitle } from './itemText';
import { useSendStatus } from './useSendStatus';

interface ItemDetailSheetProps {
  item: OutboxItem;
  isVisible: boolean;
  onShowBlocker(itemId: string): void;
  onClose(): void;
}

export const ItemDetailSheet = ({
  item,
  isVisible,
  onShowBlocker,
  onClose,
}: ItemDetailSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { outbox } = useUserSession();
  const { status, label } = useSendStatus(item);
  const [isConfirming, setIsConfirming] = useState(false);

  if (isConfirming && !isVisible) {
    setIsConfirming(false);
  }

  return (
    <>
      <BottomSheet
        isVisible={isVisible && !isConfirming}
        onClose={onClose}
        title={formatItemTitle(item, t)}
        subtitle={`${item.caseReference} · ${item.caseTitle}`}
        footer={
          <ItemActions
            item={item}
            status={status}
            onDiscard={() => setIsConfirming(true)}
            onClose={onClose}
          />
        }
      >
        <ItemStatus
          item={item}
          status={status}
          label={label}
          onShowBlocker={onShowBlocker}
        />
        <ItemContent item={item} />
      </BottomSheet>
      <ConfirmRemovalSheet
        isVisible={isConfirming}
        title={t(`outbox.discard.titles.${item.kind}`)}
        message={t(
          item.mayBeSaved || status === 'sending'
            ? 'outbox.discard.mayBeSavedMessage'
            : 'outbox.discard.message',
        )}
        keepLabel={t('outbox.discard.keep')}
        removeLabel={t('outbox.discard.confirm')}
        onRemove={() => outbox.discardItem(item.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};
