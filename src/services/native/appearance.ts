import { Appearance, type ColorSchemeName } from 'react-native';
import type { AppLifecycle, SystemAppearance } from '../device';

export function createAppearance(lifecycle: AppLifecycle): SystemAppearance {
  let nativeColorScheme: ColorSchemeName = 'unspecified';

  // iOS applies the scheme to existing windows only, and a background launch has none.
  lifecycle.onChange(isForeground => {
    if (isForeground) {
      Appearance.setColorScheme(nativeColorScheme);
    }
  });

  return {
    setColorScheme(colorScheme) {
      nativeColorScheme =
        colorScheme === 'system' ? 'unspecified' : colorScheme;
      Appearance.setColorScheme(nativeColorScheme);
    },
  };
}
