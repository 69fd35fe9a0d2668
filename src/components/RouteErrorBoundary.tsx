import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../context/RuntimeContext';
import { Button, MessageScreen } from './ui';

const CrashFallback = ({ resetErrorBoundary }: FallbackProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <MessageScreen
      icon="construct-outline"
      tone="warning"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
    >
      <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
      {navigation.canGoBack() && (
        <Button
          variant="soft"
          label={t('common.goBack')}
          onPress={navigation.goBack}
        />
      )}
    </MessageScreen>
  );
};

interface RouteErrorBoundaryProps {
  children: ReactNode;
}

export const RouteErrorBoundary = ({
  children,
}: RouteErrorBoundaryProps): ReactElement => {
  const { reportError } = useRuntime();

  return (
    <ErrorBoundary FallbackComponent={CrashFallback} onError={reportError}>
      {children}
    </ErrorBoundary>
  );
};
