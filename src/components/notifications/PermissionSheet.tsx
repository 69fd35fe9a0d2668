import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useAppSelector } from '../../hooks/storeHooks';
import { usePermission } from '../../hooks/usePermission';
import { pushPromptDismissed } from '../../store/preferencesSlice';
import { BottomSheet, Button, IconMessage, useRunAfterSheet } from '../ui';

/** Gives the reason first, because iOS shows its own prompt only once. */
export const PermissionSheet = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const runAfterSheet = useRunAfterSheet();
  const { status, requestPermission } = usePermission('push');
  const isDismissed = useAppSelector(
    state => state.preferences.isPushPromptDismissed,
  );

  const dismissPrompt = (): void => {
    dispatch(pushPromptDismissed());
  };

  return (
    <BottomSheet
      isVisible={status === 'undetermined' && !isDismissed}
      onClose={dismissPrompt}
      footer={
        <>
          <Button
            label={t('notifications.prompt.accept')}
            onPress={() => {
              dismissPrompt();
              runAfterSheet(requestPermission);
            }}
          />
          <Button
            variant="soft"
            label={t('notifications.prompt.decline')}
            onPress={dismissPrompt}
          />
        </>
      }
    >
      <IconMessage
        icon="notifications-outline"
        title={t('notifications.prompt.title')}
        message={t('notifications.prompt.message')}
      />
    </BottomSheet>
  );
};
