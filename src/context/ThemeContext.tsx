import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from '../theme';

interface Theme {
  colors: Colors;
  isDark: boolean;
}

const LIGHT_THEME: Theme = { colors: lightColors, isDark: false };
const DARK_THEME: Theme = { colors: darkColors, isDark: true };

const ThemeContext = createContext(LIGHT_THEME);

interface ThemeProviderProps {
  appearance: 'system' | 'light' | 'dark';
  children: ReactNode;
}

export const ThemeProvider = ({
  appearance,
  children,
}: ThemeProviderProps): ReactElement => {
  const systemScheme = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';

  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
};

export function useTheme(): Theme {
  return use(ThemeContext);
}
