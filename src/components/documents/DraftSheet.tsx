import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { z } from 'zod/v3';
import { useTheme } from '../../context/ThemeContext';
import { useUserSession } from '../../context/UserSessionContext';
import { useShowToast } from '../../hooks/storeHooks';
import { getExtension, getStem, isImage } from '../../sync/files/fileNames';
import { layout, radius } from '../../theme';
import type { UploadDraft } from '../../types/drafts';
import { formatByteSize } from '../../utils/formatNumber';
import { BottomSheet, Button, TextField, useRunAfterSheet } from '../ui';
import { getDraftFile } from './caseFiles';
import { createFileNameSchema } from './fileNameSchema';
import { formatFileType, joinDetails } from './fileText';
import { useFileRemoval } from './useFileRemoval';

interface DraftSheetProps {
  draft: UploadDraft;
  isVisible: boolean;
  /** Offers Share, as the way out for a file that cannot be uploaded. */
  isShareable?: boolean;
  onClose(): void;
}

export const DraftSheet = ({
  draft,
  isVisible,
  isShareable,
  onClose,
}: DraftSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { drafts, reportError, services } = useUserSession();
  const { removeDraft } = useFileRemoval();
  const runAfterSheet = useRunAfterSheet();
  const showToast = useShowToast();
  const { control, formState, handleSubmit, setError } = useForm({
    mode: 'onChange',
    defaultValues: { fileName: getStem(draft.fileName) },
    resolver: zodResolver(
      z.object({
        fileName: createFileNameSchema(getExtension(draft.fileName), t),
      }),
    ),
  });
  const { field, fieldState } = useController({ control, name: 'fileName' });

  const saveName = handleSubmit(async ({ fileName }) => {
    try {
      await drafts.saveDraft({ ...draft, fileName });
      onClose();
    } catch (error) {
      reportError(error);
      setError('fileName', { message: t('caseDetail.form.saveError') });
    }
  });

  function shareFile(): void {
    onClose();
    runAfterSheet(() =>
      services.files.shareFile(getDraftFile(draft)).catch(() =>
        showToast({
          messageKey: 'documents.draft.shareError',
          tone: 'error',
        }),
      ),
    );
  }

  function removeFile(): void {
    onClose();
    removeDraft(draft);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('documents.draft.title')}
      subtitle={joinDetails(
        formatFileType(draft.mimeType),
        formatByteSize(draft.sizeBytes),
      )}
      hasUnsavedText={formState.isDirty}
      isBusy={formState.isSubmitting}
      onClose={onClose}
      footer={
        <>
          <TextField
            selectTextOnFocus
            label={t('documents.draft.name')}
            enterKeyHint="done"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={() => saveName()}
          />
          {isShareable && (
            <Button
              variant="soft"
              icon="share-outline"
              label={t('documents.draft.share')}
              onPress={shareFile}
            />
          )}
          <View style={styles.buttons}>
            <Button
              variant="danger"
              label={t('documents.draft.remove')}
              style={styles.button}
              onPress={removeFile}
            />
            <Button
              label={t('documents.draft.save')}
              style={styles.button}
              onPress={saveName}
            />
          </View>
        </>
      }
    >
      {isImage(draft) && (
        <Image
          alt={draft.fileName}
          resizeMode="contain"
          source={{ uri: services.files.getUri(draft.localFilePath) }}
          style={[styles.photo, { backgroundColor: colors.surfaceMuted }]}
        />
      )}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.card },
  buttons: { flexDirection: 'row', gap: layout.cardGap },
  button: { flex: 1 },
});
