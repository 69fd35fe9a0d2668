import { useEffect, type ReactElement } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { ThemeProvider } from '../context/ThemeContext';
import { useAppSelector } from '../hooks/storeHooks';
import { AuthNavigator } from '../navigation/AuthNavigator';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import { StorageErrorScreen } from '../screens/auth/StorageErrorScreen';
import { ToastHost } from './ToastHost';
import { SheetProvider } from './ui';

export const AppShell = (): ReactElement => {
  const runtime = useRuntime();
  const launchStatus = useAppSelector(state => state.ui.launchStatus);
  const appearance = useAppSelector(state => state.preferences.appearance);

  useEffect(() => {
    runtime.start();
  }, [runtime]);

  useEffect(() => {
    runtime.services.appearance.setColorScheme(appearance);
  }, [runtime, appearance]);

  return (
    <ThemeProvider appearance={appearance}>
      <SheetProvider>
        {launchStatus === 'restoring' && <LaunchScreen />}
        {launchStatus === 'failed' && (
          <StorageErrorScreen onRetry={runtime.start} />
        )}
        {launchStatus === 'ready' && <AuthNavigator />}
        <ToastHost />
      </SheetProvider>
    </ThemeProvider>
  );
};
