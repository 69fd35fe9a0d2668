import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUserSession } from '../../context/UserSessionContext';
import { useAppSelector, useIsOnline } from '../../hooks/storeHooks';
import type { RootState } from '../../store/createStore';
import { needsAttention } from '../../sync/outbox/itemRules';
import { spacing } from '../../theme';
import { formatByteSize } from '../../utils/formatNumber';
import { Button, Icon, ListRow, ProgressBar, Text } from '../ui';
import { getItemFile, type UploadItem } from './caseFiles';
import { formatTransferredSize, joinDetails } from './fileText';
import { FileThumbnail } from './FileThumbnail';
import type { ItemRequest } from './UploadItemSheets';

type SendState = 'failed' | 'offline' | 'retrying' | 'sending' | 'waiting';

function getSendState(item: UploadItem, isOnline: boolean): SendState {
  if (needsAttention(item)) {
    return 'failed';
  }
  if (!isOnline) {
    return 'offline';
  }
  if (item.state === 'sending') {
    return 'sending';
  }
  return item.attempts > 0 ? 'retrying' : 'waiting';
}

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
    const sendState = getSendState(item, useIsOnline());
    const progress = useAppSelector(state => selectProgress(state, item.id));
    const { fileName, sizeBytes } = item.payload;
    const hasFailed = sendState === 'failed';
    const canRetry = hasFailed || sendState === 'retrying';
    const details = joinDetails(
      t(`documents.item.states.${sendState}`),
      sendState === 'sending'
        ? formatTransferredSize(progress * sizeBytes, sizeBytes, t)
        : formatByteSize(sizeBytes),
    );

    const cancelButton = (
      <Button
        variant="soft"
        size="small"
        tone={canRetry ? 'neutral' : 'primary'}
        label={t('common.cancel')}
        aria-label={t('documents.item.cancel', { fileName })}
        style={canRetry && styles.wideButton}
        onPress={() => onRequest({ action: 'cancel', item })}
      />
    );

    return (
      <>
        <ListRow
          title={fileName}
          titleWeight={titleWeight}
          subtitle={
            <Text variant="caption" color={hasFailed ? 'danger' : 'textMuted'}>
              {details}
            </Text>
          }
          aria-label={`${fileName}, ${details}`}
          leading={
            <FileThumbnail file={getItemFile(item)} size={thumbnailSize} />
          }
          trailing={
            hasFailed && <Icon name="alert-circle" size={22} color="danger" />
          }
          action={!canRetry && cancelButton}
          onPress={() => onRequest({ action: 'inspect', item })}
        >
          {sendState === 'sending' && (
            <ProgressBar
              progress={progress}
              label={t('documents.item.progress', { fileName })}
              style={styles.progress}
            />
          )}
        </ListRow>
        {canRetry && (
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
            {cancelButton}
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
