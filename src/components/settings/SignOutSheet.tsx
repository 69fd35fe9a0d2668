import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/storeHooks';
import type { SignOutSheetProps } from '../../hooks/useSignOut';
import { selectDrafts, selectOutboxItems } from '../../store/selectors';
import { BottomSheet, Button, IconMessage, useRunAfterSheet } from '../ui';
import { describeSignOutLoss } from './signOutWarning';

export const SignOutSheet = ({
  isVisible,
  onClose,
  onConfirm,
}: SignOutSheetProps): ReactElement => {
  const { t } = useTranslation();
  const runAfterSheet = useRunAfterSheet();
  const items = useAppSelector(selectOutboxItems);
  const drafts = useAppSelector(selectDrafts);
  const isSignedIn = useAppSelector(
    state => state.session.status === 'signedIn',
  );
  const count = items.length + drafts.length;

  const confirmSignOut = (): void => {
    onClose();
    runAfterSheet(onConfirm);
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t(isSignedIn ? 'auth.signOut.stay' : 'common.cancel')}
            onPress={onClose}
          />
          <Button
            variant="danger"
            label={t(count > 0 ? 'auth.signOut.confirm' : 'common.signOut')}
            onPress={confirmSignOut}
          />
        </>
      }
    >
      {count > 0 ? (
        <IconMessage
          icon="warning-outline"
          tone="danger"
          title={t('auth.signOut.unsentTitle', { count })}
          message={describeSignOutLoss(items, drafts, t)}
        />
      ) : (
        <IconMessage
          icon="log-out-outline"
          tone="warning"
          title={t('auth.signOut.title')}
          message={t('auth.signOut.message')}
        />
      )}
    </BottomSheet>
  );
};
