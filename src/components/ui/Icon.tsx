import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or adjacent text carries the meaning. */
export const Icon = ({
  name,
  size = 20,
  color = 'textMuted',
}: IconProps): ReactElement => {
  const { colors } = useTheme();

  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
};
