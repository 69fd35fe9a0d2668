import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserSession } from '../../context/UserSessionContext';
import { useAppSelector } from '../../hooks/storeHooks';
import type { OutboxItem } from '../../types/outbox';
import { SectionHeader } from '../ui';
import { canRetry, selectSendStatus } from './sendStatus';

interface OutboxHeaderProps {
  items: OutboxItem[];
}

export const OutboxHeader = ({ items }: OutboxHeaderProps): ReactElement => {
  const { t } = useTranslation();
  const { outbox } = useUserSession();
  const hasRetryableItem = useAppSelector(state =>
    items.some(item => canRetry(selectSendStatus(state, item))),
  );
  const retryAction = {
    label: t('settings.unsent.retryAll'),
    onPress: () => outbox.retryItems(items.map(item => item.id)),
  };

  return (
    <SectionHeader
      title={
        items.length > 0
          ? t('settings.unsent.countedTitle', { total: items.length })
          : t('settings.unsent.title')
      }
      action={hasRetryableItem ? retryAction : undefined}
    />
  );
};
