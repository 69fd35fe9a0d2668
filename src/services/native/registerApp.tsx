import 'react-native-get-random-values';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppRegistry } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type { Services } from '..';
import { App } from '../../../App';
import { name as appName } from '../../../app.json';
import { createRuntime, type Runtime } from '../../runtime/createRuntime';
import { registerBackgroundTasks } from './background/backgroundTasks';

/**
 * React passes an uncaught render error directly to native code, message
 * included. This sends it to the global handler instead, which redacts it.
 */
function reportFatalError(error: unknown): void {
  ErrorUtils.getGlobalHandler()(error, true);
}

/** Creates the runtime, and registers the root component and the background tasks that share it. */
export function registerApp(services: Services): Runtime {
  const runtime = createRuntime(services);
  const backgroundTasks = registerBackgroundTasks(runtime);

  const Root = (): ReactElement => {
    useEffect(() => backgroundTasks.startScheduling(), []);

    return (
      <ErrorBoundary fallback={null} onError={reportFatalError}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <App runtime={runtime} />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ErrorBoundary>
    );
  };
  AppRegistry.registerComponent(appName, () => Root);
  return runtime;
}
