import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutSheet } from '../../components/settings/SignOutSheet';
import { Button, Callout, MessageScreen } from '../../components/ui';
import { useAppSelector } from '../../hooks/storeHooks';
import { useSignOut } from '../../hooks/useSignOut';
import { selectOutboxItems } from '../../store/selectors';
import { SignInProblem } from './SignInProblem';
import { useSignIn } from './useSignIn';

export const NoAccessScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { requestSignOut, sheetProps } = useSignOut();
  const { status, signIn } = useSignIn();
  const unsentCount = useAppSelector(selectOutboxItems).length;

  return (
    <MessageScreen
      icon="lock-closed-outline"
      tone="danger"
      title={t('auth.noAccess.title')}
      message={t('auth.noAccess.message')}
    >
      {/* Signing out deletes unsent work, so it must not be the only way back in. */}
      {unsentCount > 0 && (
        <>
          <Callout
            icon="cloud-upload-outline"
            message={t('auth.noAccess.unsent', { count: unsentCount })}
          />
          <SignInProblem hasFailed={status === 'failed'} />
          <Button
            label={t('auth.noAccess.signInAgain')}
            isBusy={status === 'busy'}
            onPress={signIn}
          />
        </>
      )}
      <Button
        variant="soft"
        label={t('common.signOut')}
        onPress={requestSignOut}
      />
      <SignOutSheet {...sheetProps} />
    </MessageScreen>
  );
};
