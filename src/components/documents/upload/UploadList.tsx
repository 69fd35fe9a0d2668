import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useUserSession } from '../../../context/UserSessionContext';
import { getUnsentFilePath } from '../../../sync/files/filePaths';
import { isDraft } from '../../../sync/files/uploadBatch';
import { layout } from '../../../theme';
import type { UploadDraft } from '../../../types/drafts';
import type { CaseDetailView } from '../../../types/outbox';
import {
  ConfirmRemovalSheet,
  SectionHeader,
  useScrollProps,
  useSheet,
} from '../../ui';
import { CardSegment } from '../CardSegment';
import { DraftSheet } from '../DraftSheet';
import { UploadItemSheets, type ItemRequest } from '../UploadItemSheets';
import { useStoredPaths } from '../useStoredPaths';
import { FilePager } from './FilePager';
import { UploadListRow } from './UploadListRow';
import { createUnsubmittedRow, listSubmittedRows } from './uploadRows';
import type { UploadBatch } from './useUploadBatch';

interface UploadListProps {
  caseView: CaseDetailView | null | undefined;
  batch: UploadBatch;
  canUpload: boolean;
  emptyState: ReactElement;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

export const UploadList = ({
  caseView,
  batch,
  canUpload,
  emptyState,
  children,
}: UploadListProps): ReactElement => {
  const { t } = useTranslation();
  const { drafts, userId } = useUserSession();
  const isFocused = useIsFocused();
  const scrollProps = useScrollProps();
  const getStoredPath = useStoredPaths();
  const draftSheet = useSheet<UploadDraft>();
  const removalSheet = useSheet();
  const itemSheet = useSheet<ItemRequest>();

  const unsubmittedRows = batch.files.map(createUnsubmittedRow);
  const submittedRows = caseView
    ? listSubmittedRows(
        caseView,
        batch.submittedIds,
        // A file is moved shortly after its upload is acknowledged.
        document =>
          getStoredPath(document) ?? getUnsentFilePath(userId, document),
      )
    : [];
  const previewFiles = [...unsubmittedRows, ...submittedRows].flatMap(row =>
    row.kind === 'import' ? [] : row.file,
  );
  const canRemoveAll = batch.files.length > 1 && batch.files.every(isDraft);
  const sections = [
    {
      key: 'unsubmitted',
      title: t('documents.upload.unsubmitted', { count: batch.files.length }),
      action: canRemoveAll
        ? { label: t('documents.draft.removeAll'), onPress: removalSheet.open }
        : undefined,
      data: unsubmittedRows,
    },
    {
      key: 'submitted',
      title: t('caseDetail.documents.fileCount', {
        count: submittedRows.length,
      }),
      data: submittedRows,
    },
  ];

  return (
    <>
      <SectionList
        {...scrollProps}
        sections={sections.filter(section => section.data.length > 0)}
        stickySectionHeadersEnabled={false}
        windowSize={7}
        renderSectionHeader={({ section }) => (
          <SectionHeader title={section.title} action={section.action} />
        )}
        renderItem={({ item, index, section }) => (
          <CardSegment index={index} rowCount={section.data.length}>
            <UploadListRow
              row={item}
              onEditDraft={draftSheet.open}
              onItemRequest={itemSheet.open}
            />
          </CardSegment>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {children}
            {previewFiles.length > 0 && <FilePager files={previewFiles} />}
          </View>
        }
        ListEmptyComponent={emptyState}
      />
      {draftSheet.value && (
        <DraftSheet
          key={draftSheet.key}
          draft={draftSheet.value}
          // A submission that was waiting for imports can take the draft while its sheet is open.
          isVisible={
            draftSheet.isVisible &&
            batch.files.some(file => file.id === draftSheet.value?.id)
          }
          isShareable={!canUpload}
          onClose={draftSheet.close}
        />
      )}
      <ConfirmRemovalSheet
        isVisible={removalSheet.isVisible && isFocused}
        title={t('documents.draft.removeAllTitle', {
          total: batch.files.length,
        })}
        message={t('documents.draft.removeAllMessage')}
        keepLabel={t('documents.draft.keepAll')}
        removeLabel={t('documents.draft.removeAll')}
        onRemove={() => batch.files.filter(isDraft).forEach(drafts.deleteDraft)}
        onClose={removalSheet.close}
      />
      {itemSheet.value && (
        <UploadItemSheets
          {...itemSheet.value}
          isVisible={itemSheet.isVisible}
          onClose={itemSheet.close}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: { gap: layout.cardGap, paddingBottom: layout.cardGap },
});
