import type { ReactElement } from 'react';
import { RemovalPrompt, type RemovalText } from './RemovalPrompt';
import { SheetModal } from './SheetModal';

interface ConfirmRemovalSheetProps extends RemovalText {
  isVisible: boolean;
  onRemove(): void;
  onClose(): void;
}

export const ConfirmRemovalSheet = ({
  isVisible,
  onRemove,
  onClose,
  ...textProps
}: ConfirmRemovalSheetProps): ReactElement => (
  <SheetModal
    isVisible={isVisible}
    onRequestClose={() => {
      onClose();
      return true;
    }}
  >
    <RemovalPrompt
      {...textProps}
      onKeep={onClose}
      onRemove={() => {
        onClose();
        onRemove();
      }}
    />
  </SheetModal>
);
