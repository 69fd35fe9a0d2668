import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserSession } from '../../context/UserSessionContext';
import type { OutboxItem } from '../../types/outbox';
import { RowButton } from '../documents/RowButton';
import { IconTile, ListRow, Text } from '../ui';
import { formatItemTitle } from './itemText';
import { canRetry, SEND_STATUS_APPEARANCE } from './sendStatus';
import { useSendStatus } from './useSendStatus';

interface OutboxRowProps {
  item: OutboxItem;
  onPress(itemId: string): void;
}

export const OutboxRow = memo(
  ({ item, onPress }: OutboxRowProps): ReactElement => {
    const { t } = useTranslation();
    const { outbox } = useUserSession();
    const { status, label } = useSendStatus(item);
    const { icon, tone } = SEND_STATUS_APPEARANCE[status];
    const title = formatItemTitle(item, t);

    return (
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        titleWeight="semibold"
        aria-label={`${title}, ${item.caseTitle}, ${label}`}
        hasChevron={!canRetry(status)}
        onPress={() => onPress(item.id)}
        action={
          canRetry(status) && (
            <RowButton
              compactIcon="refresh"
              label={t('common.retry')}
              aria-label={t('settings.unsent.retryItem', { title })}
              onPress={() => outbox.retryItems([item.id])}
            />
          )
        }
      >
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {item.caseTitle}
        </Text>
        <Text variant="caption" weight="medium" color={tone}>
          {label}
        </Text>
      </ListRow>
    );
  },
);
