import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { Freeze } from './Freeze';
import { useTransitionProgress } from './useTransitionProgress';

interface SlideInProps {
  isVisible: boolean;
  edge: 'top' | 'bottom';
  /** Distance from the safe area's `edge`. */
  offset?: number;
  children: ReactNode;
}

/** Floats its children over the screen, fading and sliding them in and out. */
export const SlideIn = ({
  isVisible,
  edge,
  offset = spacing.sm,
  children,
}: SlideInProps): ReactElement | null => {
  const insets = useSafeAreaInsets();
  const { progress, isPresent } = useTransitionProgress(isVisible);

  if (!isPresent) {
    return null;
  }

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [edge === 'top' ? -spacing.xl : spacing.xl, 0],
  });

  return (
    <Animated.View
      style={[
        styles.container,
        {
          [edge]: insets[edge] + offset,
          opacity: progress,
          transform: [{ translateY }],
        },
      ]}
    >
      <Freeze isFrozen={!isVisible}>{children}</Freeze>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    pointerEvents: 'box-none',
  },
});
