import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServerTime } from '../../hooks/useServerTime';
import { spacing } from '../../theme';
import type { OutboxItem } from '../../types/outbox';
import { getIntendedState } from '../../utils/conflicts';
import { formatDateTime } from '../../utils/formatDate';
import { ConflictRow } from '../cases/sheets/ConflictRow';
import { Card, ListCard, Text, UserText } from '../ui';
import { getTypedText } from './itemText';
import { UploadSummary } from './UploadSummary';

interface ItemContentProps {
  item: OutboxItem;
}

export const ItemContent = ({ item }: ItemContentProps): ReactElement => {
  const { t } = useTranslation();
  const now = useServerTime();
  const caption = t('outbox.caption', {
    time: formatDateTime(item.createdAt, now, t),
  });
  const text = getTypedText(item);
  const typedText = text ? <UserText selectable>{text}</UserText> : null;

  if (item.kind === 'note' || item.kind === 'upload') {
    return (
      <Card style={styles.card}>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
        {item.kind === 'upload' ? <UploadSummary item={item} /> : typedText}
      </Card>
    );
  }
  return (
    <ListCard>
      <ConflictRow
        caption={caption}
        kind={item.kind}
        oldState={item.baseState}
        newState={getIntendedState(item)}
      >
        {typedText}
      </ConflictRow>
    </ListCard>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
});
