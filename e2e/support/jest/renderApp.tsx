import { afterEach } from '@jest/globals';
import { NavigationIndependentTree } from '@react-navigation/native';
import { render, screen, within } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';
import { App } from '../../../App';
import { PHONE_INSETS, PHONE_SIZE } from '../../../dev/fakes/display';
import type { Unsubscribe } from '../../../src/services/subscription';
import type { TestPhone } from '../phone/createTestPhone';
import { createUserActions, type UserActions } from './userActions';

const PHONE_METRICS: Metrics = {
  frame: { x: 0, y: 0, ...PHONE_SIZE },
  insets: PHONE_INSETS,
};

export type RenderedApp = ReturnType<typeof within> &
  UserActions & { debug(): void };

const renderedPhones: { phone: TestPhone; unsubscribe: Unsubscribe }[] = [];

afterEach(() =>
  renderedPhones.splice(0).forEach(({ unsubscribe }) => unsubscribe()),
);

/** All phones share one tree, because Testing Library sends events only to the last tree that it rendered. */
function renderPhones(): ReactElement {
  const runtimes = renderedPhones.map(({ phone }) =>
    phone.currentRuntime.getValue(),
  );
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={PHONE_METRICS}>
        {runtimes.map((runtime, index) => (
          <View key={index} testID={`phone-${index}`}>
            <NavigationIndependentTree>
              {runtime && <App runtime={runtime} />}
            </NavigationIndependentTree>
          </View>
        ))}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Renders the screen of `phone`. The result stays valid when the phone restarts. */
export function renderApp(phone: TestPhone): RenderedApp {
  const index = renderedPhones.length;
  const unsubscribe = phone.currentRuntime.subscribe(() =>
    screen.rerender(renderPhones()),
  );
  renderedPhones.push({ phone, unsubscribe });
  if (index === 0) {
    render(renderPhones());
  } else {
    screen.rerender(renderPhones());
  }

  const root = screen.getByTestId(`phone-${index}`);
  return { ...within(root), ...createUserActions(root), debug: screen.debug };
}
