import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';

const ENTER_DURATION_MS = 260;
const EXIT_DURATION_MS = 180;

interface TransitionProgress {
  /** Moves to 1 while `isActive`, and back to 0 afterwards. */
  progress: Animated.Value;
  /** True while `isActive`, and until the exit animation ends. */
  isPresent: boolean;
}

export function useTransitionProgress(
  isActive: boolean,
  initialProgress: number = 0,
): TransitionProgress {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(initialProgress));
  const [isPresent, setIsPresent] = useState(isActive);

  if (isActive && !isPresent) {
    setIsPresent(true);
  }

  useEffect(() => {
    if (!isPresent) {
      return;
    }
    const durationMs = isActive ? ENTER_DURATION_MS : EXIT_DURATION_MS;
    const animation = Animated.timing(progress, {
      toValue: isActive ? 1 : 0,
      duration: isMotionReduced ? 0 : durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    // An interrupted exit must end too, unless this effect was superseded.
    let isCurrent = true;
    animation.start(() => {
      if (isCurrent && !isActive) {
        setIsPresent(false);
      }
    });
    return () => {
      isCurrent = false;
      animation.stop();
    };
  }, [isActive, isPresent, isMotionReduced, progress]);

  return { progress, isPresent };
}
