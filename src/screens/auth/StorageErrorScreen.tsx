import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, MessageScreen } from '../../components/ui';

interface StorageErrorScreenProps {
  onRetry(): void;
}

export const StorageErrorScreen = ({
  onRetry,
}: StorageErrorScreenProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <MessageScreen
      icon="folder-open-outline"
      tone="warning"
      title={t('auth.storageError.title')}
      message={t('auth.storageError.message')}
    >
      <Button label={t('common.tryAgain')} onPress={onRetry} />
    </MessageScreen>
  );
};
