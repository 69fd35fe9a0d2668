import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../utils/formatDate';
import { Callout } from '../../ui';

interface ClosedNoticeProps {
  closedAt: string | null;
  /** True while the write that closes the case is unsent. */
  isPending: boolean;
}

export const ClosedNotice = ({
  closedAt,
  isPending,
}: ClosedNoticeProps): ReactElement => {
  const { t } = useTranslation();
  const closedMessage = closedAt
    ? t('caseDetail.closed.onDate', { date: formatDate(closedAt) })
    : t('caseDetail.closed.undated');

  return (
    <Callout
      tone="neutral"
      icon="lock-closed-outline"
      message={isPending ? t('caseDetail.closed.pending') : closedMessage}
    />
  );
};
