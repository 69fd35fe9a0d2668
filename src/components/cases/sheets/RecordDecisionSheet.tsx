import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isDecision } from '../../../utils/decisions';
import { joinCaption } from '../../../utils/textDirection';
import type { CaseSheetProps } from './stateChange';
import { StateChangeSheet } from './StateChangeSheet';
import { listStatusOptions } from './statusOptions';

export const RecordDecisionSheet = ({
  rule,
  ...sheetProps
}: CaseSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { reference, title, status } = sheetProps.target;

  return (
    <StateChangeSheet
      {...sheetProps}
      title={t('caseDetail.actions.decision')}
      subtitle={joinCaption(reference, title)}
      commentLabel={t('caseDetail.decision.reason')}
      prompt={t('caseDetail.decision.choose')}
      options={listStatusOptions(rule, status, t).filter(option =>
        isDecision(option.value),
      )}
    />
  );
};
