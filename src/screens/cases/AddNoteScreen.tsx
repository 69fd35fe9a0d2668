import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NoteStatusLine } from '../../components/cases/notes/NoteStatusLine';
import { useNoteForm } from '../../components/cases/notes/useNoteForm';
import {
  ActionBar,
  Button,
  Callout,
  ConfirmRemovalSheet,
  CopyButton,
  HeaderButton,
  IconButton,
  Screen,
  StackHeader,
  Text,
  TextField,
  useRunAfterSheet,
  useSheet,
} from '../../components/ui';
import { useShowToast } from '../../hooks/storeHooks';
import { useCase } from '../../hooks/useCase';
import { useStageRule } from '../../hooks/useStageRules';
import type { ScreenProps } from '../../navigation/routes';
import { layout, spacing } from '../../theme';
import { joinCaption } from '../../utils/textDirection';
import { isBlank } from '../../utils/textSchema';

export const AddNoteScreen = ({
  navigation,
  route,
}: ScreenProps<'AddNote'>): ReactElement => {
  const { caseId } = route.params;
  const { t } = useTranslation();
  const showToast = useShowToast();
  const runAfterSheet = useRunAfterSheet();
  const discardSheet = useSheet();
  const caseView = useCase(caseId).data;
  const rule = useStageRule(caseView?.stage);
  const form = useNoteForm(caseId, () => {
    showToast({ messageKey: 'caseDetail.note.saved', tone: 'success' });
    closeScreen();
  });
  // Without the rule, the note is queued and the server decides.
  const isAllowed = caseView && (rule?.allowedActions.includes('note') ?? true);
  const hasText = !isBlank(form.text);

  /** A repeated tap must not also pop the screen below. */
  function closeScreen(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function discardDraft(): void {
    form.setText('');
    runAfterSheet(closeScreen);
  }

  return (
    <Screen>
      <StackHeader
        title={t('caseDetail.actions.note')}
        start={
          <HeaderButton label={t('common.cancel')} onPress={closeScreen} />
        }
        end={
          hasText && (
            <IconButton
              icon="trash-outline"
              size={22}
              label={t('caseDetail.note.discard')}
              onPress={discardSheet.open}
            />
          )
        }
      />
      <View style={styles.body}>
        {caseView && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {joinCaption(caseView.reference, caseView.title)}
          </Text>
        )}
        {!isAllowed && (
          <Callout
            tone="warning"
            message={t(
              `caseDetail.note.${caseView ? 'closed' : 'unavailable'}`,
            )}
          />
        )}
        <TextField
          autoFocus
          multiline
          isExpanded
          isLabelHidden
          label={t('caseDetail.note.label')}
          placeholder={t('caseDetail.note.placeholder')}
          value={form.text}
          error={
            form.validationError ??
            (form.hasFailed ? t('caseDetail.form.saveError') : undefined)
          }
          onChangeText={form.setText}
        />
        <NoteStatusLine text={form.text} autosaveStatus={form.autosaveStatus} />
      </View>
      <ActionBar isTransparent>
        {isAllowed ? (
          <Button
            label={t('caseDetail.note.save')}
            isDisabled={!hasText || form.validationError !== undefined}
            isBusy={form.isSubmitting}
            onPress={() => form.saveNote(caseView)}
          />
        ) : (
          <CopyButton
            label={t('caseDetail.note.copy')}
            text={form.text}
            isDisabled={!hasText}
          />
        )}
      </ActionBar>
      <ConfirmRemovalSheet
        isVisible={discardSheet.isVisible}
        title={t('caseDetail.note.discardTitle')}
        message={t('caseDetail.note.discardMessage')}
        keepLabel={t('common.discardPrompt.keepEditing')}
        removeLabel={t('common.discard')}
        onRemove={discardDraft}
        onClose={discardSheet.close}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  body: { flex: 1, gap: layout.cardGap, paddingHorizontal: spacing.lg },
});
