import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 360;

/** True on a narrow screen, or once larger text leaves as little space. */
export function useIsCompactLayout(): boolean {
  const { width } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
