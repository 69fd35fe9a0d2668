import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, IconMessage } from '../../ui';

interface DiscardDraftSheetProps {
  isVisible: boolean;
  onClose(): void;
  onDiscard(): void;
}

export const DiscardDraftSheet = ({
  onDiscard,
  ...sheetProps
}: DiscardDraftSheetProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={t('common.discardPrompt.keepEditing')}
            onPress={sheetProps.onClose}
          />
          <Button
            variant="danger"
            label={t('common.discard')}
            onPress={onDiscard}
          />
        </>
      }
    >
      <IconMessage
        icon="trash-outline"
        tone="danger"
        title={t('caseDetail.note.discardTitle')}
        message={t('caseDetail.note.discardMessage')}
      />
    </BottomSheet>
  );
};
