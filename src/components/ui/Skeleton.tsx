import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  StyleSheet,
  View,
  type DimensionValue,
  type ViewProps,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { layout, radius } from '../../theme';

const PULSE_DURATION_MS = 1600;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export const Skeleton = ({
  width = '100%',
  height = 12,
  borderRadius = radius.chip,
}: SkeletonProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <View
      style={{
        width,
        height,
        borderRadius,
        backgroundColor: colors.surfaceMuted,
      }}
    />
  );
};

/** Pulses the skeletons inside it together, and reads as one "Loading" element. */
export const SkeletonGroup = ({
  style,
  ...viewProps
}: ViewProps): ReactElement => {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
        isInteraction: false,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, phase]);

  const opacity = phase.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.55, 1],
  });

  return (
    <Animated.View
      accessible
      aria-busy
      aria-label={t('common.loading')}
      style={[styles.group, { opacity }, style]}
      {...viewProps}
    />
  );
};

const styles = StyleSheet.create({
  group: { gap: layout.cardGap },
});
