import type { ReactElement, ReactNode } from 'react';
import { useTheme } from '../../context/ThemeContext';
import { KeyboardAvoider } from './KeyboardAvoider';

interface ScreenProps {
  children: ReactNode;
}

/** The root of every screen. `ScrollBody`, `useScrollProps` and `ActionBar` apply the bottom inset. */
export const Screen = ({ children }: ScreenProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <KeyboardAvoider style={{ backgroundColor: colors.background }}>
      {children}
    </KeyboardAvoider>
  );
};
