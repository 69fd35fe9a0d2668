import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useStageRules } from '../../../hooks/useStageRules';
import type { CaseView } from '../../../types/outbox';
import { CaseCard } from '../../cases/list/CaseCard';
import { useSheet } from '../../ui';
import { isAssignable } from '../assign/assignmentPlan';
import { AssignSheet } from '../AssignSheet';
import { AssignmentSummary } from '../summary/AssignmentSummary';
import { useAssignmentBatch } from '../summary/useAssignmentBatch';
import { PagedCaseList } from './PagedCaseList';
import { SelectionBar } from './SelectionBar';
import type { CaseSelection } from './useCaseSelection';
import type { TeamCases } from './useTeamCases';

interface AssignableCaseListProps {
  list: TeamCases;
  selection: CaseSelection;
  now: number;
  isOwnerShown: boolean;
  fallback: ReactElement;
}

/** A list whose cases are assigned by long-press or in select mode, with the results below it. */
export const AssignableCaseList = ({
  list,
  selection,
  now,
  isOwnerShown,
  fallback,
}: AssignableCaseListProps): ReactElement => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { data: rules } = useStageRules();
  const batch = useAssignmentBatch();
  const { open: openAssignSheet, ...assignSheet } = useSheet<CaseView[]>();
  const assignCase = useCallback(
    (caseView: CaseView) => openAssignSheet([caseView]),
    [openAssignSheet],
  );
  const openCase = useCallback(
    ({ id }: CaseView) => navigation.navigate('CaseDetail', { caseId: id }),
    [navigation],
  );

  const renderCase = (caseItem: CaseView): ReactElement => {
    const cardProps = { caseItem, now, isOwnerShown };
    return selection.isActive ? (
      <CaseCard
        {...cardProps}
        isSelected={selection.cases.includes(caseItem)}
        onPress={selection.toggleCase}
      />
    ) : (
      <CaseCard
        {...cardProps}
        onPress={openCase}
        onLongPress={isAssignable(caseItem, rules) ? assignCase : undefined}
      />
    );
  };

  return (
    <>
      <PagedCaseList list={list} fallback={fallback} renderCase={renderCase} />
      {selection.isActive && (
        <SelectionBar
          selection={selection}
          onAssign={() => openAssignSheet(selection.cases)}
        />
      )}
      <AssignmentSummary batch={batch} isHidden={selection.isActive} />
      {assignSheet.value && (
        <AssignSheet
          key={assignSheet.key}
          cases={assignSheet.value}
          isVisible={assignSheet.isVisible && isFocused}
          onClose={assignSheet.close}
          onEnqueued={requests => {
            selection.endSelection();
            batch.addRequests(requests);
          }}
        />
      )}
    </>
  );
};
