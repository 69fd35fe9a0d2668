import { render, within } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';
import { App } from '../../../App';
import { PHONE_INSETS, PHONE_SIZE } from '../../../dev/fakes/display';
import type { Runtime } from '../../../src/runtime/createRuntime';
import type { TestPhone } from '../phone/createTestPhone';
import { createUserActions, type UserActions } from './userActions';

const PHONE_METRICS: Metrics = {
  frame: { x: 0, y: 0, ...PHONE_SIZE },
  insets: PHONE_INSETS,
};

export type RenderedApp = ReturnType<typeof within> &
  UserActions & { debug(): void };

function renderRoot(runtime: Runtime | null): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={PHONE_METRICS}>
        {runtime && <App runtime={runtime} />}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Renders the screen of `phone`. The result stays valid when the phone restarts. */
export function renderApp(phone: TestPhone): RenderedApp {
  const { root, rerender, debug } = render(
    renderRoot(phone.currentRuntime.getValue()),
  );
  phone.currentRuntime.subscribe(runtime => rerender(renderRoot(runtime)));
  return { ...within(root), ...createUserActions(root), debug };
}
