import { useEffect, useMemo, useRef } from 'react';
import {
  Animated,
  PanResponder,
  type GestureResponderHandlers,
} from 'react-native';

const CLOSE_DISTANCE = 90;
/** Points per millisecond. */
const CLOSE_VELOCITY = 0.8;

/** Returns handlers that move `progress` with a downward drag. `requestClose` returns whether the sheet closes. */
export function useDragToClose(
  progress: Animated.Value,
  sheetHeight: number,
  requestClose: () => boolean,
): GestureResponderHandlers {
  // A responder holds its gesture's state, so a render must not replace it.
  const latest = useRef({ sheetHeight, requestClose });
  useEffect(() => {
    latest.current = { sheetHeight, requestClose };
  });

  return useMemo(() => {
    const restorePosition = (): void =>
      Animated.spring(progress, {
        toValue: 1,
        overshootClamping: true,
        useNativeDriver: true,
      }).start();

    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_event, { dy }) =>
        progress.setValue(1 - Math.max(dy, 0) / latest.current.sheetHeight),
      onPanResponderRelease: (_event, { dy, vy }) => {
        const isCloseGesture = dy > CLOSE_DISTANCE || vy > CLOSE_VELOCITY;
        if (!isCloseGesture || !latest.current.requestClose()) {
          restorePosition();
        }
      },
      onPanResponderTerminate: restorePosition,
    }).panHandlers;
  }, [progress]);
}
