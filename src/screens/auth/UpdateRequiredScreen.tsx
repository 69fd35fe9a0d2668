import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, MessageScreen } from '../../components/ui';
import { useServices } from '../../context/RuntimeContext';
import { useUpdateUrl } from './useUpdateUrl';

export const UpdateRequiredScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { system } = useServices();
  const updateUrl = useUpdateUrl();
  const [hasOpenFailed, setHasOpenFailed] = useState(false);

  return (
    <MessageScreen
      icon="arrow-up-circle-outline"
      title={t('auth.update.title')}
      message={t('auth.update.message')}
    >
      <Callout
        tone="success"
        icon="shield-checkmark-outline"
        message={t('auth.update.workKept')}
      />
      {hasOpenFailed && (
        <Callout tone="danger" message={t('auth.update.openFailed')} />
      )}
      {updateUrl ? (
        <Button
          label={t('auth.update.open')}
          onPress={() =>
            system.openUrl(updateUrl).catch(() => setHasOpenFailed(true))
          }
        />
      ) : (
        <Callout tone="neutral" message={t('auth.update.askAdministrator')} />
      )}
    </MessageScreen>
  );
};
