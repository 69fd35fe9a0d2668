import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isDecision } from '../../../utils/decisions';
import type { CaseSheetProps } from './stateChange';
import { StateChangeSheet } from './StateChangeSheet';
import { listStatusOptions } from './statusOptions';

export const ChangeStatusSheet = ({
  rule,
  ...sheetProps
}: CaseSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { reference, status } = sheetProps.target;

  return (
    <StateChangeSheet
      {...sheetProps}
      title={t('caseDetail.actions.status')}
      subtitle={t('caseDetail.status.subtitle', {
        reference,
        status: t(`common.statuses.${status}`),
      })}
      commentLabel={t('caseDetail.form.comment')}
      prompt={t('caseDetail.status.choose')}
      options={listStatusOptions(rule, status, t).filter(
        option => !isDecision(option.value),
      )}
    />
  );
};
