import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/ui';
import { useIsOnline } from '../../hooks/storeHooks';

interface SignInProblemProps {
  hasFailed: boolean;
}

export const SignInProblem = ({
  hasFailed,
}: SignInProblemProps): ReactElement | null => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <Callout
        tone="warning"
        icon="cloud-offline-outline"
        message={t('auth.offline')}
      />
    );
  }
  return hasFailed ? (
    <Callout tone="danger" message={t('auth.failed')} />
  ) : null;
};
