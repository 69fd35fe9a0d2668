import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinCaption } from '../../../utils/textDirection';
import { isBlank } from '../../../utils/textSchema';
import {
  BottomSheet,
  Button,
  Callout,
  IconMessage,
  IconTile,
  ListCard,
  OptionRow,
  TextField,
  useAnnouncement,
} from '../../ui';
import {
  useStateChangeForm,
  type StateChangeFormOptions,
} from './useStateChangeForm';

interface StateChangeSheetProps extends StateChangeFormOptions {
  isVisible: boolean;
  title: string;
  subtitle: string;
  commentLabel: string;
  /** Labels the disabled button until an option is selected. */
  prompt: string;
  isBlocked?: boolean;
  renderWarning?(comment: string): ReactNode;
}

/** The form that Change stage, Change status and Record decision share. */
export const StateChangeSheet = ({
  isVisible,
  title,
  subtitle,
  commentLabel,
  prompt,
  isBlocked,
  renderWarning,
  ...formOptions
}: StateChangeSheetProps): ReactElement => {
  const { t } = useTranslation();
  const form = useStateChangeForm(formOptions);
  const { target, options, onClose } = formOptions;
  const { selectedOption, confirmation, comment } = form;
  // The screen reader's focus stays on the button that now confirms.
  useAnnouncement(confirmation?.title);

  const sheetProps = {
    isVisible,
    onClose,
    isBusy: form.isSubmitting,
    hasUnsavedText: !isBlank(comment.field.value),
  };
  const saveError = form.hasFailed && (
    <Callout tone="danger" message={t('caseDetail.form.saveError')} />
  );
  const closesCase = (selectedOption ? [selectedOption] : options).every(
    option => option.confirmation,
  );
  const closureWarning = closesCase && (
    <Callout
      tone="neutral"
      icon="lock-closed-outline"
      message={t('caseDetail.form.closesCase')}
    />
  );

  if (selectedOption && confirmation) {
    // "Go back" takes the position of the form's button, so a double tap cannot confirm.
    return (
      <BottomSheet
        {...sheetProps}
        footer={
          <>
            {saveError}
            <Button
              label={confirmation.label}
              isBusy={form.isSubmitting}
              onPress={form.confirmChange}
            />
            <Button
              variant="soft"
              label={t('common.goBack')}
              onPress={form.cancelConfirmation}
            />
          </>
        }
      >
        <IconMessage
          icon={selectedOption.icon}
          tone={selectedOption.tone}
          title={confirmation.title}
          message={joinCaption(target.reference, target.title)}
        />
        {closureWarning}
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={title}
      subtitle={subtitle}
      footer={
        <>
          {saveError}
          <Button
            label={selectedOption?.submitLabel ?? prompt}
            isDisabled={
              !selectedOption || isBlocked || comment.fieldState.invalid
            }
            isBusy={form.isSubmitting}
            onPress={form.requestChange}
          />
        </>
      }
    >
      <ListCard role="radiogroup">
        {options.map(option => (
          <OptionRow
            key={option.value}
            title={option.title}
            subtitle={option.description}
            leading={<IconTile icon={option.icon} tone={option.tone} />}
            isSelected={option === selectedOption}
            onPress={() => form.selectOption(option.value)}
          />
        ))}
      </ListCard>
      {renderWarning?.(comment.field.value)}
      <TextField
        ref={comment.field.ref}
        multiline
        isLabelHidden
        label={commentLabel}
        placeholder={commentLabel}
        value={comment.field.value}
        error={comment.fieldState.error?.message}
        onChangeText={comment.field.onChange}
      />
      {closureWarning}
    </BottomSheet>
  );
};
