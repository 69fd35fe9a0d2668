import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { z } from 'zod/v3';
import { useTheme } from '../../context/ThemeContext';
import { useUserSession } from '../../context/UserSessionContext';
import { getExtension, getStem, isImage } from '../../sync/files/fileNames';
import { layout, radius } from '../../theme';
import type { UploadDraft } from '../../types/drafts';
import { formatByteSize } from '../../utils/formatNumber';
import { BottomSheet, Button, ConfirmRemovalSheet, TextField } from '../ui';
import { getDraftFile } from './caseFiles';
import { createFileNameSchema } from './fileNameSchema';
import { formatFileType, joinDetails } from './fileText';
import { useFileSharing } from './useFileSharing';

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
  const isFocused = useIsFocused();
  const shareFile = useFileSharing();
  const [step, setStep] = useState<'edit' | 'confirmRemoval'>('edit');
  const visibleStep = isVisible && isFocused ? step : null;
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

  return (
    <>
      <BottomSheet
        isVisible={visibleStep === 'edit'}
        title={t('documents.draft.title')}
        subtitle={joinDetails(
          formatFileType(draft.mimeType),
          formatByteSize(draft.sizeBytes),
        )}
        hasUnsavedText={formState.isDirty}
        isBusy={formState.isSubmitting}
        onClose={onClose}
        footer={
          <View style={styles.buttons}>
            <Button
              variant="danger"
              label={t('documents.draft.remove')}
              style={styles.button}
              onPress={() => setStep('confirmRemoval')}
            />
            <Button
              label={t('documents.draft.save')}
              style={styles.button}
              onPress={saveName}
            />
          </View>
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
        {isShareable && (
          <Button
            variant="soft"
            icon="share-outline"
            label={t('documents.share')}
            onPress={() => {
              onClose();
              shareFile(getDraftFile(draft));
            }}
          />
        )}
        <TextField
          selectTextOnFocus
          label={t('documents.draft.name')}
          enterKeyHint="done"
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onSubmitEditing={() => saveName()}
        />
      </BottomSheet>
      <ConfirmRemovalSheet
        isVisible={visibleStep === 'confirmRemoval'}
        title={t('documents.draft.removeTitle')}
        message={t('documents.draft.removeMessage', {
          fileName: draft.fileName,
        })}
        keepLabel={t('documents.draft.keep')}
        removeLabel={t('documents.draft.confirmRemoval')}
        onRemove={() => {
          onClose();
          drafts.deleteDraft(draft);
        }}
        onClose={() => setStep('edit')}
      />
    </>
  );
};

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.card },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: layout.cardGap },
  button: { flexGrow: 1, minWidth: '45%' },
});
