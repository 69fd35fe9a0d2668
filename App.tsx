import { useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider as StoreProvider } from 'react-redux';
import { AppShell } from './src/components/AppShell';
import { RuntimeContext } from './src/context/RuntimeContext';
import { createI18n } from './src/i18n';
import type { Runtime } from './src/runtime/createRuntime';

interface AppProps {
  /** Created by the entry point, from its own services. */
  runtime: Runtime;
}

export const App = ({ runtime }: AppProps): ReactElement => {
  const [i18n] = useState(createI18n);

  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <I18nextProvider i18n={i18n}>
          <AppShell />
        </I18nextProvider>
      </StoreProvider>
    </RuntimeContext>
  );
};
