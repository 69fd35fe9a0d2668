import type { ReactElement } from 'react';
import { Image } from 'react-native';
import logoImage from './logo.png';

const CORNER_RADIUS_RATIO = 0.225;

interface LogoProps {
  /** At most 96: the image has 384 pixels, for screens of up to 4× density. */
  size: number;
}

/** The app icon, which has the same colours in both themes. */
export const Logo = ({ size }: LogoProps): ReactElement => (
  <Image
    aria-hidden
    source={logoImage}
    fadeDuration={0}
    style={{
      width: size,
      height: size,
      borderRadius: size * CORNER_RADIUS_RATIO,
    }}
  />
);
