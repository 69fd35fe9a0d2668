import glyphMap from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';

export type IconName = keyof typeof glyphMap;

interface IconProps {
  name: IconName;
}

export const Icon = ({ name }: IconProps): ReactElement => (
  <span className="icon" aria-hidden>
    {String.fromCodePoint(glyphMap[name])}
  </span>
);
