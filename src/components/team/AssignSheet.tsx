import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CaseView } from '../../types/outbox';
import { joinCaption } from '../../utils/textDirection';
import { Button, Callout } from '../ui';
import { getCommonOwner, type AssignmentPlan } from './assign/assignmentPlan';
import { useAssignForm, type AssignRequest } from './assign/useAssignForm';
import { MemberPickerSheet } from './MemberPickerSheet';

interface AssignSheetProps {
  /** Read on mount: give the sheet a new `key` for each opening. */
  cases: CaseView[];
  isVisible: boolean;
  onClose(): void;
  /** Called once the assignments are on disk. */
  onEnqueued?(requests: AssignRequest[]): void;
}

function describeCases(cases: CaseView[], t: TFunction): string | undefined {
  const [firstCase] = cases;
  if (firstCase && cases.length === 1) {
    return joinCaption(firstCase.reference, firstCase.title);
  }
  const name = getCommonOwner(cases)?.ownerName;
  if (name === null) {
    return t('team.assign.fromNobody');
  }
  return name && t('team.assign.fromOwner', { name });
}

function describeSkippedCases(
  { alreadyOwnedCount, notAssignableCount }: AssignmentPlan,
  name: string,
  t: TFunction,
): string {
  return [
    alreadyOwnedCount > 0 &&
      t('team.assign.alreadyOwned', { count: alreadyOwnedCount, name }),
    notAssignableCount > 0 &&
      t('team.assign.notAssignable', { count: notAssignableCount }),
  ]
    .filter(Boolean)
    .join(' ');
}

export const AssignSheet = ({
  cases,
  isVisible,
  onClose,
  onEnqueued,
}: AssignSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { owner, plan, ...form } = useAssignForm(cases, requests => {
    onClose();
    onEnqueued?.(requests);
  });
  const name = owner?.displayName ?? '';
  const skippedText = describeSkippedCases(plan, name, t);

  return (
    <MemberPickerSheet
      isVisible={isVisible}
      onClose={onClose}
      isBusy={form.isSubmitting}
      title={t('team.assign.title', { count: cases.length })}
      subtitle={describeCases(cases, t)}
      selectedId={owner?.id}
      currentOwnerId={getCommonOwner(cases)?.ownerId}
      onSelect={form.selectOwner}
      footer={
        <>
          {skippedText !== '' && (
            <Callout tone="neutral" message={skippedText} />
          )}
          {form.hasFailed && (
            <Callout tone="danger" message={t('team.assign.saveError')} />
          )}
          <Button
            label={
              owner
                ? t('team.assign.submit', { name })
                : t('team.assign.prompt')
            }
            isDisabled={!owner || plan.targets.length === 0}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    />
  );
};
