import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUserSession } from '../../../context/UserSessionContext';
import { useAppSelector } from '../../../hooks/storeHooks';
import type { RelativePath } from '../../../services/files';
import { spacing } from '../../../theme';
import type { CaseDocument } from '../../../types/api';
import { formatShortDate } from '../../../utils/formatDate';
import { formatByteSize } from '../../../utils/formatNumber';
import { Icon, IconButton, ListRow, ProgressBar } from '../../ui';
import {
  formatFileName,
  formatFileType,
  formatTransferredSize,
  joinDetails,
} from '../fileText';
import { FileThumbnail } from '../FileThumbnail';

interface DocumentRowProps {
  document: CaseDocument;
  storedPath: RelativePath | null;
  titleWeight: 'regular' | 'semibold';
  now: number;
  onOpen(document: CaseDocument): void;
}

export const DocumentRow = memo(
  ({
    document,
    storedPath,
    titleWeight,
    now,
    onOpen,
  }: DocumentRowProps): ReactElement => {
    const { id, fileName, mimeType, sizeBytes } = document;
    const { t } = useTranslation();
    const { downloader, userId } = useUserSession();
    const download = useAppSelector(state => state.downloads[id]);
    const rowProps = {
      title: formatFileName(fileName),
      titleWeight,
      leading: (
        <FileThumbnail file={{ mimeType, path: storedPath }} size="small" />
      ),
      onPress: () => onOpen(document),
    };

    if (download) {
      const { transferredBytes } = download;
      return (
        <ListRow
          {...rowProps}
          subtitle={
            transferredBytes === null
              ? joinDetails(
                  t('documents.download.queued'),
                  formatByteSize(sizeBytes),
                )
              : joinDetails(
                  t('documents.download.running'),
                  formatTransferredSize(transferredBytes, sizeBytes, t),
                )
          }
          action={
            <IconButton
              icon="close-circle"
              color="textMuted"
              size={22}
              label={t('documents.download.cancel', { fileName })}
              style={styles.cancelButton}
              onPress={() => downloader.cancelDownloads([id])}
            />
          }
        >
          {transferredBytes !== null && (
            <ProgressBar
              progress={transferredBytes / sizeBytes}
              label={t('documents.download.progress', { fileName })}
              style={styles.progress}
            />
          )}
        </ListRow>
      );
    }

    const details = [
      formatFileType(mimeType),
      formatByteSize(sizeBytes),
      document.uploadedBy === userId
        ? t('common.you')
        : document.uploadedByName,
      formatShortDate(document.uploadedAt, now),
    ];
    const availability = t(
      storedPath
        ? 'documents.download.allSaved'
        : 'documents.download.notSaved',
    );
    return (
      <ListRow
        {...rowProps}
        subtitle={joinDetails(...details)}
        aria-label={[fileName, ...details, availability].join(', ')}
        trailing={
          storedPath ? (
            <Icon name="checkmark-circle" size={22} color="success" />
          ) : (
            <Icon name="cloud-download-outline" size={22} />
          )
        }
      />
    );
  },
);

const styles = StyleSheet.create({
  progress: { marginTop: spacing.xs },
  // Centres the icon under the other rows' status icons.
  cancelButton: { marginHorizontal: -11 },
});
