import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasFailedTransiently } from '../../../sync/outbox/itemRules';
import type { OutboxItem } from '../../../types/outbox';
import { Divider, ListRow, Text } from '../../ui';

interface BlockedCaseRowProps {
  item: OutboxItem;
  onPress(): void;
}

function getReason(item: OutboxItem): 'conflict' | 'unsent' | 'rejected' {
  if (item.state === 'conflict') {
    return 'conflict';
  }
  return hasFailedTransiently(item) ? 'unsent' : 'rejected';
}

export const BlockedCaseRow = ({
  item,
  onPress,
}: BlockedCaseRowProps): ReactElement => {
  const { t } = useTranslation();
  const reason = getReason(item);

  return (
    <>
      <Divider />
      <ListRow
        title={item.caseTitle}
        titleWeight="medium"
        subtitle={
          <>
            {item.caseReference} ·{' '}
            <Text
              variant="caption"
              color={reason === 'conflict' ? 'warning' : 'danger'}
            >
              {t(`team.summary.${reason}`)}
            </Text>
          </>
        }
        hasChevron
        onPress={onPress}
      />
    </>
  );
};
