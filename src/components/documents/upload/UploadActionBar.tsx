import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/storeHooks';
import { isSentAutomatically } from '../../../sync/outbox/itemRules';
import type { CaseDetailView } from '../../../types/outbox';
import { ActionBar, Button } from '../../ui';
import { listUploadItems } from '../caseFiles';
import type { UploadBatch } from './useUploadBatch';

interface UploadActionBarProps {
  caseView: CaseDetailView;
  batch: UploadBatch;
  onChooseCategory(): void;
  onDone(): void;
}

export const UploadActionBar = ({
  caseView,
  batch,
  onChooseCategory,
  onDone,
}: UploadActionBarProps): ReactElement | null => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { category, files } = batch;
  const offlineHint = isOnline ? undefined : t('documents.upload.offlineHint');

  if (files.length > 0) {
    return (
      <ActionBar hint={offlineHint}>
        {category ? (
          <Button
            icon="cloud-upload-outline"
            label={t('documents.upload.submit', { count: files.length })}
            isBusy={batch.isSubmitting}
            onPress={() => batch.submitFiles(caseView, category)}
          />
        ) : (
          <Button
            label={t('documents.upload.chooseCategory')}
            onPress={onChooseCategory}
          />
        )}
      </ActionBar>
    );
  }
  if (batch.submittedIds.length === 0) {
    return null;
  }
  const isSending = listUploadItems(caseView).some(isSentAutomatically);
  return (
    <ActionBar
      hint={
        isSending
          ? (offlineHint ?? t('documents.upload.sendingHint'))
          : undefined
      }
    >
      <Button label={t('common.done')} onPress={onDone} />
    </ActionBar>
  );
};
