import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUserSession } from '../../context/UserSessionContext';
import { layout } from '../../theme';
import type { OutboxItem } from '../../types/outbox';
import { getItemFile } from '../documents/caseFiles';
import { useFileSharing } from '../documents/useFileSharing';
import { Button, CopyButton } from '../ui';
import { getTypedText } from './itemText';
import { canRetry, type SendStatus } from './sendStatus';

interface ItemActionsProps {
  item: OutboxItem;
  status: SendStatus;
  onDiscard(): void;
  onClose(): void;
}

export const ItemActions = ({
  item,
  status,
  onDiscard,
  onClose,
}: ItemActionsProps): ReactElement => {
  const { t } = useTranslation();
  const { outbox } = useUserSession();
  const shareFile = useFileSharing();
  const text = getTypedText(item);

  return (
    <>
      {(canRetry(status) || status === 'sending') && (
        <Button
          label={t(
            canRetry(status) ? 'common.retry' : 'outbox.statuses.sending',
          )}
          isBusy={status === 'sending'}
          onPress={() => outbox.retryItems([item.id])}
        />
      )}
      <View style={styles.row}>
        {text ? (
          <CopyButton
            variant="soft"
            label={t('outbox.copy')}
            text={text}
            style={styles.button}
          />
        ) : null}
        {item.kind === 'upload' && item.lastError !== 'file_missing' && (
          <Button
            variant="soft"
            icon="share-outline"
            label={t('documents.share')}
            style={styles.button}
            onPress={() => {
              onClose();
              shareFile(getItemFile(item));
            }}
          />
        )}
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('common.discard')}
          style={styles.button}
          onPress={onDiscard}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: layout.cardGap },
  button: { flexGrow: 1, minWidth: '45%' },
});
