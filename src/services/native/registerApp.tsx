import 'react-native-get-random-values';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppRegistry } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import type { Services } from '..';
import { App } from '../../../App';
import { name as appName } from '../../../app.json';
import { createRuntime, type Runtime } from '../../runtime/createRuntime';
import { registerBackgroundTasks } from './background/backgroundTasks';

/**
 * When iOS launches the app in the background, it has no window. Without
 * metrics the navigator would not mount, and would miss the next link.
 */
const INITIAL_METRICS: Metrics = initialWindowMetrics ?? {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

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
          <SafeAreaProvider initialMetrics={INITIAL_METRICS}>
            <App runtime={runtime} />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ErrorBoundary>
    );
  };
  AppRegistry.registerComponent(appName, () => Root);
  return runtime;
}
