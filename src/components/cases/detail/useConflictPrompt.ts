import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectOutboxItemsByCaseId } from '../../../store/selectors';
import { toastHidden } from '../../../store/uiSlice';
import type { OutboxItem } from '../../../types/outbox';

/** Calls `openItem` once for each conflict of the case, as soon as the screen is focused. */
export function useConflictPrompt(
  caseId: string,
  openItem: (itemId: string) => void,
): void {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const promptedItem = useRef<OutboxItem>(undefined);
  const conflictItem = useAppSelector(state =>
    selectOutboxItemsByCaseId(state)
      .get(caseId)
      ?.find(item => item.state === 'conflict'),
  );

  useEffect(() => {
    if (isFocused && conflictItem && conflictItem !== promptedItem.current) {
      promptedItem.current = conflictItem;
      openItem(conflictItem.id);
      // The toast reports the same conflict, and would outlast the user's decision.
      dispatch(toastHidden());
    }
  }, [conflictItem, dispatch, isFocused, openItem]);
}
