import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useServices } from '../../../context/RuntimeContext';
import { useTheme } from '../../../context/ThemeContext';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import type { ViewfinderProps } from '../../../services/media';

const FEEDBACK_DURATION_MS = 220;

interface LiveViewProps extends Omit<ViewfinderProps, 'isActive'> {
  /** Each increase dims the view briefly, as feedback for the shutter. */
  pressCount: number;
}

export const LiveView = ({
  pressCount,
  ...viewfinderProps
}: LiveViewProps): ReactElement => {
  const { camera } = useServices();
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (pressCount > 0 && !isMotionReduced) {
      opacity.setValue(0.8);
      Animated.timing(opacity, {
        toValue: 0,
        duration: FEEDBACK_DURATION_MS,
        useNativeDriver: true,
      }).start();
    }
  }, [isMotionReduced, opacity, pressCount]);

  return (
    <View style={styles.view}>
      <camera.Viewfinder
        isActive={isFocused && isForeground}
        {...viewfinderProps}
      />
      <Animated.View
        style={[
          styles.overlay,
          { opacity, backgroundColor: colors.background },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
