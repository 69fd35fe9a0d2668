import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUserSession } from '../../context/UserSessionContext';
import { useAppSelector } from '../../hooks/storeHooks';
import type { RootState } from '../../store/createStore';
import { spacing } from '../../theme';
import { formatByteSize } from '../../utils/formatNumber';
import { describeSendStatus } from '../outbox/itemText';
import { canRetry } from '../outbox/sendStatus';
import { useSendStatus } from '../outbox/useSendStatus';
import { Button, Icon, ListRow, ProgressBar, Text } from '../ui';
import { getItemFile, type UploadItem } from './caseFiles';
import { formatFileName, formatTransferredSize, joinDetails } from './fileText';
import { FileThumbnail } from './FileThumbnail';
import { RowButton } from './RowButton';
import type { ItemRequest } from './UploadItemSheets';

/** A fraction, because `totalBytes` can include the multipart framing. */
function selectProgress({ sync }: RootState, itemId: string): number {
  const progress = sync.uploadProgress;
  return progress?.itemId === itemId && progress.totalBytes > 0
    ? progress.transferredBytes / progress.totalBytes
    : 0;
}

interface UploadItemRowProps {
  item: UploadItem;
  thumbnailSize: 'small' | 'regular';
  titleWeight?: 'regular' | 'semibold';
  onRequest(request: ItemRequest): void;
}

export const UploadItemRow = memo(
  ({
    item,
    thumbnailSize,
    titleWeight,
    onRequest,
  }: UploadItemRowProps): ReactElement => {
    const { t } = useTranslation();
    const { outbox } = useUserSession();
    const { status, label } = useSendStatus(item);
    const progress = useAppSelector(state => selectProgress(state, item.id));
    const { fileName, sizeBytes } = item.payload;
    const hasFailed = status === 'failed';
    const isRetryable = canRetry(status);
    const details = joinDetails(
      status === 'sending' || status === 'queued'
        ? t(`documents.item.states.${status}`)
        : label,
      status === 'sending'
        ? formatTransferredSize(progress * sizeBytes, sizeBytes, t)
        : formatByteSize(sizeBytes),
    );
    const reason = hasFailed ? describeSendStatus(item, status, t) : null;

    const cancelAction = {
      label: t('common.cancel'),
      'aria-label': t('documents.item.cancel', { fileName }),
      onPress: () => onRequest({ action: 'cancel', item }),
    };

    return (
      <>
        <ListRow
          title={formatFileName(fileName)}
          titleWeight={titleWeight}
          subtitle={
            <Text variant="caption" color={hasFailed ? 'danger' : 'textMuted'}>
              {details}
            </Text>
          }
          aria-label={[fileName, details, reason].filter(Boolean).join(', ')}
          leading={
            <FileThumbnail file={getItemFile(item)} size={thumbnailSize} />
          }
          trailing={
            hasFailed && <Icon name="alert-circle" size={22} color="danger" />
          }
          action={
            !isRetryable && <RowButton compactIcon="close" {...cancelAction} />
          }
          onPress={() => onRequest({ action: 'inspect', item })}
        >
          {reason && (
            <Text variant="caption" color="textMuted">
              {reason}
            </Text>
          )}
          {status === 'sending' && (
            <ProgressBar
              progress={progress}
              label={t('documents.item.progress', { fileName })}
              style={styles.progress}
            />
          )}
        </ListRow>
        {isRetryable && (
          <View style={styles.buttons}>
            <Button
              variant="soft"
              size="small"
              icon="refresh"
              label={t('common.retry')}
              aria-label={t('documents.item.retry', { fileName })}
              style={styles.wideButton}
              onPress={() => outbox.retryItems([item.id])}
            />
            <Button
              variant="soft"
              size="small"
              tone="neutral"
              style={styles.wideButton}
              {...cancelAction}
            />
          </View>
        )}
      </>
    );
  },
);

const styles = StyleSheet.create({
  progress: { marginTop: spacing.xs },
  buttons: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: -spacing.xs,
    paddingBottom: spacing.sm,
  },
  wideButton: { flex: 1 },
});
