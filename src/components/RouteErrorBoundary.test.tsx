import { NavigationContext } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { PHONE_INSETS } from '../../dev/fakes/display';
import { RuntimeContext } from '../context/RuntimeContext';
import { createI18n } from '../i18n';
import { RouteErrorBoundary } from './RouteErrorBoundary';
import { Text } from './ui';

function renderFailingRoute() {
  const error = new Error('render failed');
  const Route = jest.fn(() => {
    throw error;
  });
  const runtime = { reportError: jest.fn() };
  const navigation = { canGoBack: () => true, goBack: jest.fn() };
  render(
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={createI18n()}>
        <SafeAreaInsetsContext value={PHONE_INSETS}>
          <NavigationContext value={navigation}>
            <RouteErrorBoundary>
              <Route />
            </RouteErrorBoundary>
          </NavigationContext>
        </SafeAreaInsetsContext>
      </I18nextProvider>
    </RuntimeContext>,
  );
  return { error, Route, runtime, navigation };
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => console.error.mockRestore());

describe('RouteErrorBoundary', () => {
  it('reports a render error', () => {
    const { error, runtime } = renderFailingRoute();

    expect(runtime.reportError.mock.calls[0][0]).toBe(error);
  });

  it('renders the route again on Try again', () => {
    const { Route } = renderFailingRoute();
    Route.mockImplementation(() => <Text>Recovered</Text>);

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });

  it('leaves the route on Go back', () => {
    const { navigation } = renderFailingRoute();

    fireEvent.press(screen.getByRole('button', { name: 'Go back' }));

    expect(navigation.goBack).toHaveBeenCalledTimes(1);
  });
});
