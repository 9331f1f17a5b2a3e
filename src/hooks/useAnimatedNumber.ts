import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';

import { useReducedMotion } from './useReducedMotion';
import { createTiming } from '../theme/motion';

/** Follows `targetValue` with a short transition, or immediately when motion is reduced. */
export function useAnimatedNumber(targetValue: number, initialValue = targetValue): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));
  const previousTargetValue = useRef(initialValue);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) {
      value.setValue(targetValue);
    } else if (targetValue !== previousTargetValue.current) {
      createTiming(value, { toValue: targetValue }).start();
    }
    previousTargetValue.current = targetValue;
  }, [isMotionReduced, targetValue, value]);

  return value;
}
