import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentsFallback } from '../../components/documents/DocumentsFallback';
import { formatUploadBlocker } from '../../components/documents/fileText';
import { ImportFailures } from '../../components/documents/ImportFailures';
import { CategoryField } from '../../components/documents/upload/CategoryField';
import { CategorySheet } from '../../components/documents/upload/CategorySheet';
import { SourceTiles } from '../../components/documents/upload/SourceTiles';
import { UploadActionBar } from '../../components/documents/upload/UploadActionBar';
import { UploadList } from '../../components/documents/upload/UploadList';
import { useUploadBatch } from '../../components/documents/upload/useUploadBatch';
import { UnsubmittedBatches } from '../../components/documents/UnsubmittedBatches';
import {
  Callout,
  EmptyState,
  Screen,
  StackHeader,
  Text,
  useSheet,
} from '../../components/ui';
import { useCase } from '../../hooks/useCase';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useStageRule, useStageRules } from '../../hooks/useStageRules';
import type { ScreenProps } from '../../navigation/routes';

export const UploadScreen = ({
  route,
}: ScreenProps<'Upload'>): ReactElement => {
  const { caseId, category } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const isFocused = useIsFocused();
  const caseQuery = useCase(caseId);
  const caseView = caseQuery.data;
  const rulesQuery = useStageRules();
  const rule = useStageRule(caseView?.stage);
  const batch = useUploadBatch(caseId, category);
  const categorySheet = useSheet();
  const canUpload = rule?.allowedActions.includes('upload') ?? false;
  const isBlocked = caseView === null || (rule !== undefined && !canUpload);
  const blocker = formatUploadBlocker(caseView?.stage, t);

  function renderEmptyState(): ReactElement {
    if (!rule) {
      return <DocumentsFallback query={caseView ? rulesQuery : caseQuery} />;
    }
    return canUpload ? (
      <EmptyState
        icon="cloud-upload-outline"
        title={t('documents.upload.emptyTitle')}
        message={t('documents.upload.emptyMessage')}
      />
    ) : (
      <EmptyState
        icon="lock-closed-outline"
        tone="neutral"
        title={t('documents.upload.blocked.title')}
        message={blocker}
        action={{ label: t('common.goBack'), onPress: closeScreen }}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={t('documents.upload.title')} onBack={closeScreen} />
      <UploadList
        caseView={caseView}
        batch={batch}
        canUpload={canUpload}
        emptyState={renderEmptyState()}
      >
        {caseView && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {caseView.reference} · {caseView.title}
          </Text>
        )}
        {rule && canUpload && (
          <>
            <SourceTiles caseId={caseId} rule={rule} batch={batch} />
            <CategoryField
              category={batch.category}
              isDisabled={batch.isSubmitting}
              onPress={categorySheet.open}
            />
          </>
        )}
        {isBlocked && batch.files.length > 0 && (
          <Callout
            tone="warning"
            icon="lock-closed"
            title={blocker}
            message={t('documents.upload.blocked.kept')}
          />
        )}
        <ImportFailures caseId={caseId} />
        <UnsubmittedBatches
          files={batch.otherFiles}
          onSelect={batch.selectBatch}
        />
      </UploadList>
      {caseView && rule && canUpload && (
        <>
          <UploadActionBar
            caseView={caseView}
            batch={batch}
            onChooseCategory={categorySheet.open}
            onDone={closeScreen}
          />
          <CategorySheet
            caseView={caseView}
            rule={rule}
            selectedCategory={batch.category}
            isVisible={categorySheet.isVisible && isFocused}
            onSelect={batch.changeCategory}
            onClose={categorySheet.close}
          />
        </>
      )}
    </Screen>
  );
};
