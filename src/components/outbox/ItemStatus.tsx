import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectOutboxItemsByCaseId } from '../../store/selectors';
import { needsAttention } from '../../sync/outbox/itemRules';
import type { OutboxItem } from '../../types/outbox';
import { Callout } from '../ui';
import { describeSendStatus } from './itemText';
import { SEND_STATUS_APPEARANCE, type SendStatus } from './sendStatus';

interface ItemStatusProps {
  item: OutboxItem;
  status: SendStatus;
  label: string;
  onShowBlocker(itemId: string): void;
}

export const ItemStatus = ({
  item,
  status,
  label,
  onShowBlocker,
}: ItemStatusProps): ReactElement => {
  const { t } = useTranslation();
  const blocker = useAppSelector(state =>
    status === 'blocked'
      ? selectOutboxItemsByCaseId(state).get(item.caseId)?.find(needsAttention)
      : undefined,
  );
  const { icon, tone } = SEND_STATUS_APPEARANCE[status];

  return (
    <>
      <Callout
        icon={icon}
        tone={tone === 'primary' ? 'info' : tone}
        title={label}
        message={describeSendStatus(item, status, t)}
        action={
          blocker && {
            label: t('outbox.showBlocker'),
            onPress: () => onShowBlocker(blocker.id),
          }
        }
      />
      {status === 'failed' && item.mayBeSaved && (
        <Callout tone="neutral" message={t('outbox.mayBeSaved')} />
      )}
    </>
  );
};
