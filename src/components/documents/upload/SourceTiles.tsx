import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../context/RuntimeContext';
import { useShowToast } from '../../../hooks/storeHooks';
import type { PickedFile } from '../../../services/media';
import { isDiskFull } from '../../../sync/files/diskSpace';
import type { StageRule } from '../../../types/api';
import { ActionTile, ActionTileGroup } from '../../ui';
import { findPhotoCategory } from '../caseFiles';
import type { UploadBatch } from './useUploadBatch';

interface SourceTilesProps {
  caseId: string;
  rule: StageRule;
  batch: UploadBatch;
}

export const SourceTiles = ({
  caseId,
  rule,
  batch,
}: SourceTilesProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reportError, services } = useRuntime();
  const showToast = useShowToast();
  const [isPicking, setIsPicking] = useState(false);
  // Photos join the files on screen, even if those have no category yet.
  const photoCategory =
    batch.files.length > 0
      ? batch.category
      : (batch.category ?? findPhotoCategory(rule));

  function openCamera(): void {
    batch.selectBatch(photoCategory);
    navigation.navigate('Camera', { caseId, category: photoCategory });
  }

  async function addSelection(
    selection: Promise<PickedFile[]>,
    category: string | null,
  ): Promise<void> {
    setIsPicking(true);
    try {
      const pickedFiles = await selection;
      if (pickedFiles.length > 0) {
        batch.addFiles(pickedFiles, category);
      }
    } catch (error) {
      reportError(error);
      showToast({
        messageKey: (await isDiskFull(services))
          ? 'documents.import.failures.storage_full'
          : 'documents.upload.pickerError',
        tone: 'error',
      });
    }
    setIsPicking(false);
  }

  return (
    <ActionTileGroup>
      <ActionTile
        icon="camera-outline"
        label={t('documents.upload.camera')}
        isDisabled={isPicking}
        onPress={openCamera}
      />
      <ActionTile
        icon="images-outline"
        label={t('documents.upload.photoLibrary')}
        isDisabled={isPicking}
        onPress={() =>
          addSelection(services.filePicker.pickPhotos(), photoCategory)
        }
      />
      <ActionTile
        icon="folder-open-outline"
        label={t('documents.upload.files')}
        isDisabled={isPicking}
        onPress={() =>
          addSelection(services.filePicker.pickDocuments(), batch.category)
        }
      />
    </ActionTileGroup>
  );
};
