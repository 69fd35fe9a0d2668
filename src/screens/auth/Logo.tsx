import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { lightColors } from '../../theme';

const CORD_COLOR = '#A9C4FF';
const STROKE_PROPS = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

interface LogoProps {
  size: number;
}

/** The app icon, which has the same colours in both themes. */
export const Logo = ({ size }: LogoProps): ReactElement => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 1024 1024">
    <Rect width={1024} height={1024} rx={232} fill={lightColors.primary} />
    <Path
      d="M372 372 512 226l140 146"
      stroke={CORD_COLOR}
      strokeWidth={30}
      {...STROKE_PROPS}
    />
    <Circle cx={512} cy={226} r={38} fill={lightColors.onPrimary} />
    <Rect
      x={212}
      y={360}
      width={600}
      height={420}
      rx={76}
      fill={lightColors.onPrimary}
    />
    <Path
      d="m392 574 84 84 160-176"
      stroke={lightColors.primary}
      strokeWidth={60}
      {...STROKE_PROPS}
    />
  </Svg>
);
