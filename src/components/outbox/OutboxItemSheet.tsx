import { useEffect, useState, type ReactElement } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectOutboxItems } from '../../store/selectors';
import type { OutboxItem } from '../../types/outbox';
import { ConflictSheet } from '../cases/sheets/ConflictSheet';
import { ItemDetailSheet } from './ItemDetailSheet';

/** Returns the last `item` that was defined, which a sheet needs during its exit animation. */
function useRetainedItem(item: OutboxItem | undefined): OutboxItem | undefined {
  const [retainedItem, setRetainedItem] = useState(item);
  if (item && item !== retainedItem) {
    setRetainedItem(item);
  }
  return item ?? retainedItem;
}

interface OutboxItemSheetProps {
  itemId: string | undefined;
  isVisible: boolean;
  /** Also called when the item is acknowledged. */
  onClose(): void;
}

export const OutboxItemSheet = ({
  itemId,
  isVisible,
  onClose,
}: OutboxItemSheetProps): ReactElement => {
  const [blockerId, setBlockerId] = useState<string>();
  const item = useAppSelector(state =>
    isVisible
      ? selectOutboxItems(state).find(({ id }) => id === (blockerId ?? itemId))
      : undefined,
  );
  const isConflict = item?.state === 'conflict';
  const conflictItem = useRetainedItem(isConflict ? item : undefined);
  const detailItem = useRetainedItem(isConflict ? undefined : item);

  if (blockerId && !isVisible) {
    setBlockerId(undefined);
  }

  useEffect(() => {
    if (isVisible && !item) {
      onClose();
    }
  }, [isVisible, item, onClose]);

  return (
    <>
      {detailItem && (
        <ItemDetailSheet
          item={detailItem}
          isVisible={item === detailItem}
          onShowBlocker={setBlockerId}
          onClose={onClose}
        />
      )}
      {conflictItem && (
        <ConflictSheet
          item={conflictItem}
          isVisible={item === conflictItem}
          onClose={onClose}
        />
      )}
    </>
  );
};
