import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { useAppSelector } from '../../../hooks/storeHooks';
import { toastHidden } from '../../../store/uiSlice';
import { useConflictPrompt } from '../../cases/detail/useConflictPrompt';
import { OutboxItemSheet } from '../../outbox/OutboxItemSheet';
import { useSheet } from '../../ui';
import { SummaryPanel } from './SummaryPanel';
import type { AssignmentBatch } from './useAssignmentBatch';

interface AssignmentSummaryProps {
  batch: AssignmentBatch;
  isHidden: boolean;
}

export const AssignmentSummary = ({
  batch,
  isHidden,
}: AssignmentSummaryProps): ReactElement => {
  const { progress, singleCaseId = '', dismissBatch } = batch;
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const itemSheet = useSheet<string>();
  const toastReference = useAppSelector(
    state => state.ui.toast?.values?.reference,
  );
  useConflictPrompt(singleCaseId, itemSheet.open);

  const isShown = !isHidden && progress.totalCount > 0;
  const isToastRedundant =
    isShown &&
    isFocused &&
    progress.blockingItems.some(item => item.caseReference === toastReference);

  // A failure's toast would cover the row that names the same case.
  useEffect(() => {
    if (isToastRedundant) {
      dispatch(toastHidden());
    }
  }, [dispatch, isToastRedundant]);

  return (
    <>
      {isShown && (
        <SummaryPanel
          progress={progress}
          onOpenItem={itemSheet.open}
          onDismiss={dismissBatch}
        />
      )}
      {itemSheet.value && (
        <OutboxItemSheet
          key={itemSheet.key}
          itemId={itemSheet.value}
          isVisible={itemSheet.isVisible && isFocused}
          onClose={itemSheet.close}
        />
      )}
    </>
  );
};
