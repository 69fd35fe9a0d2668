import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stage } from '../../../types/api';
import { listMissingCategories } from '../../../utils/documentSlots';
import { formatList } from '../../../utils/formatList';
import { Callout } from '../../ui';
import { STAGE_APPEARANCE, STAGES } from '../caseAppearance';
import type { CaseSheetProps, ChangeOption } from './stateChange';
import { StateChangeSheet } from './StateChangeSheet';

function createStageOption(
  stage: Stage,
  currentStage: Stage,
  t: TFunction,
): ChangeOption {
  const title = t(`common.stages.${stage}`);
  const option: ChangeOption = {
    ...STAGE_APPEARANCE[stage],
    value: stage,
    title,
    description: t('caseDetail.stage.next'),
    submitLabel: t('caseDetail.stage.submit', { stage: title }),
    createWrite: comment => ({ kind: 'stage', payload: { stage, comment } }),
  };
  if (stage === 'Closed') {
    return {
      ...option,
      description: t('caseDetail.stage.close'),
      submitLabel: t('caseDetail.stage.submitClosure'),
      confirmation: {
        title: t('caseDetail.stage.confirmTitle'),
        label: t('caseDetail.stage.confirm'),
      },
    };
  }
  if (STAGES.indexOf(stage) < STAGES.indexOf(currentStage)) {
    return {
      ...option,
      icon: 'arrow-undo-outline',
      description: t('caseDetail.stage.back'),
    };
  }
  return option;
}

interface ChangeStageSheetProps extends CaseSheetProps {
  defaultComment: string;
  onUpload(category: string, comment: string): void;
}

export const ChangeStageSheet = ({
  target,
  rule,
  defaultComment,
  onUpload,
  ...sheetProps
}: ChangeStageSheetProps): ReactElement => {
  const { t } = useTranslation();
  const stage = t(`common.stages.${target.stage}`);
  const blockingCategories = listMissingCategories(
    target,
    rule.blockingCategories,
  );
  const isBlocked = blockingCategories.length > 0;
  const missingCategories = isBlocked
    ? blockingCategories
    : listMissingCategories(target, rule.requiredCategories);
  const [firstCategory] = missingCategories;

  const renderWarning = (comment: string): ReactNode =>
    firstCategory !== undefined && (
      <Callout
        tone={isBlocked ? 'warning' : 'info'}
        title={t('caseDetail.stage.missingTitle', {
          count: missingCategories.length,
        })}
        message={t(`caseDetail.stage.${isBlocked ? 'blocked' : 'warning'}`, {
          stage,
          categories: formatList(missingCategories, t),
        })}
        action={{
          icon: 'add',
          label: t('caseDetail.stage.upload'),
          onPress: () => onUpload(firstCategory, comment),
        }}
      />
    );

  return (
    <StateChangeSheet
      {...sheetProps}
      target={target}
      title={t('caseDetail.actions.stage')}
      subtitle={t('caseDetail.stage.subtitle', {
        reference: target.reference,
        stage,
      })}
      commentLabel={t('caseDetail.form.comment')}
      prompt={t('caseDetail.stage.choose')}
      options={rule.nextStages.map(nextStage =>
        createStageOption(nextStage, target.stage, t),
      )}
      defaultValues={{
        selection: rule.nextStages[0] ?? '',
        comment: defaultComment,
      }}
      isBlocked={isBlocked}
      renderWarning={renderWarning}
    />
  );
};
