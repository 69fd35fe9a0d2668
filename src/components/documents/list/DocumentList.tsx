import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { layout } from '../../../theme';
import type { StageRule } from '../../../types/api';
import type { CaseDetailView } from '../../../types/outbox';
import {
  EmptyState,
  SectionHeader,
  Text,
  useScrollProps,
  useSheet,
} from '../../ui';
import { CardSegment } from '../CardSegment';
import { UploadItemRow } from '../UploadItemRow';
import { UploadItemSheets, type ItemRequest } from '../UploadItemSheets';
import { useStoredPaths } from '../useStoredPaths';
import { useUnsubmittedFiles } from '../useUnsubmittedFiles';
import { UnsubmittedBatches } from '../UnsubmittedBatches';
import { formatUploadBlocker } from '../fileText';
import { DocumentRow } from './DocumentRow';
import {
  listDocumentSections,
  type DocumentListRow,
  type DocumentSection,
} from './documentSections';
import { DocumentsSummary } from './DocumentsSummary';
import { SlotHeader } from './SlotHeader';
import { useDocumentOpener } from './useDocumentOpener';

interface DocumentListProps {
  caseView: CaseDetailView;
  rule: StageRule;
  now: number;
  onUpload(category: string | null): void;
  onRefresh(): Promise<unknown>;
}

export const DocumentList = ({
  caseView,
  rule: { allowedActions, requiredCategories },
  now,
  onUpload,
  onRefresh,
}: DocumentListProps): ReactElement => {
  const { t } = useTranslation();
  const scrollProps = useScrollProps(onRefresh);
  const unsubmittedFiles = useUnsubmittedFiles(caseView.id);
  const getStoredPath = useStoredPaths();
  const openDocument = useDocumentOpener();
  const itemSheet = useSheet<ItemRequest>();
  const canUpload = allowedActions.includes('upload');

  function renderRow(
    row: DocumentListRow,
    section: DocumentSection,
  ): ReactElement {
    const titleWeight = section.key === 'required' ? 'regular' : 'semibold';
    switch (row.kind) {
      case 'slot':
        return (
          <SlotHeader
            slot={row.slot}
            canUpload={canUpload}
            onUpload={onUpload}
          />
        );
      case 'upload':
        return (
          <UploadItemRow
            item={row.item}
            thumbnailSize="small"
            titleWeight={titleWeight}
            onRequest={itemSheet.open}
          />
        );
      case 'document':
        return (
          <DocumentRow
            document={row.document}
            storedPath={getStoredPath(row.document)}
            titleWeight={titleWeight}
            now={now}
            onOpen={openDocument}
          />
        );
    }
  }

  return (
    <>
      <SectionList
        {...scrollProps}
        sections={listDocumentSections(caseView, requiredCategories)}
        stickySectionHeadersEnabled={false}
        initialNumToRender={18}
        windowSize={7}
        renderSectionHeader={({ section }) => (
          <SectionHeader
            title={
              requiredCategories.length > 0
                ? t(`documents.${section.key}`)
                : t('caseDetail.documents.fileCount', {
                    count: section.data.length,
                  })
            }
          />
        )}
        renderItem={({ item, index, section }) => (
          <CardSegment
            index={index}
            rowCount={section.data.length}
            hasDivider={section.key === 'other' || item.kind === 'slot'}
          >
            {renderRow(item, section)}
          </CardSegment>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <DocumentsSummary
              caseView={caseView}
              requiredCategories={requiredCategories}
            />
            <UnsubmittedBatches files={unsubmittedFiles} onSelect={onUpload} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="documents-outline"
            title={t('documents.list.emptyTitle')}
            message={t('documents.list.emptyMessage')}
          />
        }
        ListFooterComponent={
          canUpload ? null : (
            <Text variant="caption" color="textMuted" isCentered>
              {formatUploadBlocker(caseView.stage, t)}
            </Text>
          )
        }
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
  header: { gap: layout.cardPadding, paddingBottom: layout.cardGap },
});
