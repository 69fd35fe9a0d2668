import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** Names what could not be loaded. */
  title: string;
  onRetry(): void;
  isRetrying?: boolean;
  /** Explains that the data is not on the phone, in place of the failure. */
  isOffline?: boolean;
}

export const ErrorState = ({
  title,
  onRetry,
  isRetrying,
  isOffline,
}: ErrorStateProps): ReactElement => {
  const { t } = useTranslation();

  return isOffline ? (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('common.loadError.offlineTitle')}
      message={t('common.loadError.offlineMessage')}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={t('common.loadError.message')}
      action={{
        label: t('common.tryAgain'),
        onPress: onRetry,
        isBusy: isRetrying,
      }}
    />
  );
};
