import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReducedMotion } from './useReducedMotion';
import { createTiming } from '../theme/motion';

const PULSE_PERIOD_MS = 1600;

/** Oscillates between 1 and `minimum` while `isActive`; stays at 1 when motion is reduced. */
export function usePulse(minimum: number, isActive = true): Animated.AnimatedInterpolation<number> {
  const [phase] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isActive || isMotionReduced) {
      return;
    }
    const loop = Animated.loop(
      createTiming(phase, { durationMs: PULSE_PERIOD_MS, easing: Easing.inOut(Easing.sin) }),
    );
    loop.start();
    return () => {
      loop.stop();
      phase.setValue(0);
    };
  }, [isActive, isMotionReduced, phase]);

  return phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, minimum, 1] });
}
