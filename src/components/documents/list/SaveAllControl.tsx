import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUserSession } from '../../../context/UserSessionContext';
import { useAppSelector, useShowToast } from '../../../hooks/storeHooks';
import type { ToastContent } from '../../../store/uiSlice';
import type { DownloadOutcome } from '../../../sync/files/downloader';
import { spacing } from '../../../theme';
import type { CaseDetail } from '../../../types/api';
import { Icon, Text, Touchable } from '../../ui';
import { useStoredPaths } from '../useStoredPaths';

function getResultToast(
  outcomes: DownloadOutcome[],
  reference: string,
): ToastContent | null {
  if (outcomes.every(outcome => outcome === 'saved')) {
    return {
      messageKey: 'documents.download.completed',
      values: { reference },
      tone: 'success',
    };
  }
  if (outcomes.every(outcome => outcome === 'offline')) {
    return { messageKey: 'documents.download.needsSignal', tone: 'error' };
  }
  if (outcomes.includes('storage_full')) {
    return {
      messageKey: 'documents.download.failures.storage_full',
      tone: 'error',
    };
  }
  const count = outcomes.filter(
    outcome => outcome !== 'saved' && outcome !== 'cancelled',
  ).length;
  return count > 0
    ? {
        messageKey: 'documents.download.incomplete',
        values: { count, reference },
        tone: 'error',
      }
    : null;
}

type SaveAllControlProps = Pick<CaseDetail, 'documents' | 'reference'>;

export const SaveAllControl = ({
  documents,
  reference,
}: SaveAllControlProps): ReactElement => {
  const { t } = useTranslation();
  const { downloader } = useUserSession();
  const showToast = useShowToast();
  const getStoredPath = useStoredPaths();
  const isSaving = useAppSelector(state =>
    documents.some(({ id }) => id in state.downloads),
  );
  const unsavedDocuments = documents.filter(
    document => !getStoredPath(document),
  );

  async function saveDocuments(): Promise<void> {
    const toast = getResultToast(
      await downloader.saveDocuments(unsavedDocuments),
      reference,
    );
    if (toast) {
      showToast(toast);
    }
  }

  function stopSaving(): void {
    downloader.cancelDownloads(documents.map(({ id }) => id));
  }

  if (unsavedDocuments.length === 0) {
    return (
      <View style={styles.content}>
        <Icon name="checkmark-circle" size={15} color="success" />
        <Text variant="caption" weight="semibold" color="success">
          {t('documents.download.allSaved')}
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t(`documents.download.${isSaving ? 'stop' : 'saveAll'}`)}
      style={[styles.content, styles.button]}
      onPress={isSaving ? stopSaving : saveDocuments}
    >
      <Text variant="caption" weight="semibold" color="primary">
        {isSaving
          ? t('documents.download.saving', {
              savedCount: documents.length - unsavedDocuments.length,
              totalCount: documents.length,
            })
          : t('documents.download.saveAll')}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // The touch target overflows, so that it takes the height of one line.
  button: { marginVertical: -13, paddingVertical: 13 },
});
