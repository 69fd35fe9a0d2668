import type { ReactElement } from 'react';
import { BottomSheet, Button, IconMessage } from '../ui';

interface ConfirmRemovalSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  keepLabel: string;
  removeLabel: string;
  onRemove(): void;
  onClose(): void;
}

export const ConfirmRemovalSheet = ({
  isVisible,
  title,
  message,
  keepLabel,
  removeLabel,
  onRemove,
  onClose,
}: ConfirmRemovalSheetProps): ReactElement => (
  <BottomSheet
    isVisible={isVisible}
    onClose={onClose}
    footer={
      <>
        <Button label={keepLabel} onPress={onClose} />
        <Button
          variant="danger"
          label={removeLabel}
          onPress={() => {
            onClose();
            onRemove();
          }}
        />
      </>
    }
  >
    <IconMessage
      icon="trash-outline"
      tone="danger"
      title={title}
      message={message}
    />
  </BottomSheet>
);
