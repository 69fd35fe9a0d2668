import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PrimaryAction,
  SecondaryActions,
} from '../../components/cases/detail/CaseActions';
import { CaseFallback } from '../../components/cases/detail/CaseFallback';
import { CaseHeader } from '../../components/cases/detail/CaseHeader';
import { ClosedNotice } from '../../components/cases/detail/ClosedNotice';
import { DetailsSection } from '../../components/cases/detail/DetailsSection';
import { DocumentsRow } from '../../components/cases/detail/DocumentsRow';
import { RulesNotice } from '../../components/cases/detail/RulesNotice';
import { Timeline } from '../../components/cases/detail/Timeline';
import { UnsentWork } from '../../components/cases/detail/UnsentWork';
import { useConflictPrompt } from '../../components/cases/detail/useConflictPrompt';
import {
  CaseActionSheet,
  type ActionRequest,
} from '../../components/cases/sheets/CaseActionSheet';
import { OutboxItemSheet } from '../../components/outbox/OutboxItemSheet';
import {
  OfflineBanner,
  Screen,
  ScrollBody,
  StackHeader,
  useSheet,
} from '../../components/ui';
import { useIsOnline } from '../../hooks/storeHooks';
import { useCase } from '../../hooks/useCase';
import { useServerTime } from '../../hooks/useServerTime';
import { useStageRule } from '../../hooks/useStageRules';
import type { ScreenProps } from '../../navigation/routes';
import type { CaseAction } from '../../utils/caseActions';

export const CaseDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'CaseDetail'>): ReactElement => {
  const { caseId } = route.params;
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const now = useServerTime();
  const query = useCase(caseId);
  const caseView = query.data;
  const rule = useStageRule(caseView?.stage);
  const actionSheet = useSheet<ActionRequest>();
  const itemSheet = useSheet<string>();
  useConflictPrompt(caseId, itemSheet.open);

  const startAction = (action: CaseAction): void => {
    if (action === 'note') {
      navigation.navigate('AddNote', { caseId });
    } else if (action === 'upload') {
      navigation.navigate('Camera', { caseId });
    } else if (caseView && rule) {
      actionSheet.open({ action, rule, target: caseView });
    }
  };

  const unsentWork = <UnsentWork caseId={caseId} onOpenItem={itemSheet.open} />;

  return (
    <Screen>
      <StackHeader
        title={caseView?.reference ?? t('caseDetail.title')}
        onBack={navigation.goBack}
      />
      {caseView && !isOnline && (
        <OfflineBanner savedAt={query.updatedAt} now={now} />
      )}
      {caseView ? (
        <Timeline
          entries={caseView.timeline}
          now={now}
          onOpenItem={itemSheet.open}
          onRefresh={query.refetch}
        >
          <CaseHeader caseView={caseView} now={now} />
          {caseView.stage === 'Closed' && (
            <ClosedNotice
              closedAt={caseView.closedAt}
              isPending={query.serverCase?.stage !== 'Closed'}
            />
          )}
          {rule ? (
            <SecondaryActions rule={rule} onSelect={startAction} />
          ) : (
            <RulesNotice />
          )}
          {unsentWork}
          <DocumentsRow
            caseView={caseView}
            requiredCategories={rule?.requiredCategories}
          />
          <DetailsSection caseView={caseView} now={now} />
        </Timeline>
      ) : (
        <ScrollBody onRefresh={query.refetch}>
          <CaseFallback query={query} />
          {unsentWork}
        </ScrollBody>
      )}
      {rule && <PrimaryAction rule={rule} onSelect={startAction} />}
      {actionSheet.value && (
        <CaseActionSheet
          {...actionSheet.value}
          formKey={actionSheet.key}
          isVisible={actionSheet.isVisible && isFocused}
          onClose={actionSheet.close}
        />
      )}
      <OutboxItemSheet
        itemId={itemSheet.value}
        isVisible={itemSheet.isVisible && isFocused}
        onClose={itemSheet.close}
      />
    </Screen>
  );
};
