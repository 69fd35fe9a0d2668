import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { useAppSelector } from '../../../hooks/storeHooks';
import { toastHidden } from '../../../store/uiSlice';
import { useConflictPrompt } from '../../cases/detail/useConflictPrompt';
import { ConflictSheet } from '../../cases/sheets/ConflictSheet';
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
  const navigation = useNavigation();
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

  const conflictItem = progress.blockingItems.find(
    ({ id }) => id === itemSheet.value,
  );
  const openItem = (itemId: string): void => {
    const item = progress.blockingItems.find(({ id }) => id === itemId);
    if (item?.state === 'failed') {
      navigation.navigate('CaseDetail', { caseId: item.caseId });
    } else {
      itemSheet.open(itemId);
    }
  };

  return (
    <>
      {isShown && (
        <SummaryPanel
          progress={progress}
          onOpenItem={itemSheet.open}
          onDismiss={dismissBatch}
        />
      )}
      {conflictItem && (
        <ConflictSheet
          key={itemSheet.key}
          item={conflictItem}
          isVisible={itemSheet.isVisible && isFocused}
          onClose={itemSheet.close}
        />
      )}
    </>
  );
};
