import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../useAnnouncement';
import { RemovalPrompt } from './RemovalPrompt';
import { SheetBody, type SheetBodyProps } from './SheetBody';
import { SheetHeader } from './SheetHeader';
import { SheetModal } from './SheetModal';

interface BottomSheetProps extends SheetBodyProps {
  isVisible: boolean;
  /** Must set `isVisible` to false. */
  onClose(): void;
  /** Omit it for a confirmation, whose `IconMessage` holds the heading. */
  title?: string;
  subtitle?: string;
  /** Makes every dismissal ask before it calls `onClose`. */
  hasUnsavedText?: boolean;
  /** Ignores every dismissal, such as during a save. */
  isBusy?: boolean;
}

export const BottomSheet = ({
  isVisible,
  onClose,
  title,
  subtitle,
  hasUnsavedText,
  isBusy,
  ...bodyProps
}: BottomSheetProps): ReactElement => {
  const { t } = useTranslation();
  const [isPrompting, setIsPrompting] = useState(false);
  useAnnouncement(isPrompting ? t('common.discardPrompt.title') : undefined);

  if (isPrompting && !isVisible) {
    setIsPrompting(false);
  }

  const requestClose = (): boolean => {
    if (isBusy) {
      return false;
    }
    Keyboard.dismiss();
    if (hasUnsavedText) {
      // Dismissing the prompt itself returns to the form.
      setIsPrompting(!isPrompting);
      return false;
    }
    onClose();
    return true;
  };

  return (
    <SheetModal
      isVisible={isVisible}
      onRequestClose={requestClose}
      header={
        title && !isPrompting ? (
          <SheetHeader
            title={title}
            subtitle={subtitle}
            onClose={requestClose}
          />
        ) : null
      }
    >
      <View style={isPrompting ? styles.hidden : styles.body}>
        <SheetBody {...bodyProps} />
      </View>
      {isPrompting && (
        <RemovalPrompt
          title={t('common.discardPrompt.title')}
          message={t('common.discardPrompt.message')}
          keepLabel={t('common.discardPrompt.keepEditing')}
          removeLabel={t('common.discard')}
          onKeep={() => setIsPrompting(false)}
          onRemove={onClose}
        />
      )}
    </SheetModal>
  );
};

const styles = StyleSheet.create({
  body: { flexShrink: 1 },
  hidden: { display: 'none' },
});
