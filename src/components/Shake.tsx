import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';

import { useReducedMotion } from '../hooks/useReducedMotion';
import { createTiming } from '../theme/motion';

type Props = {
  /** Each increase shakes `children` once. */
  triggerCount: number;
  children: ReactNode;
};

const SHAKE_DURATION_MS = 360;

export default function Shake({ triggerCount, children }: Props): ReactElement {
  const [phase] = useState(() => new Animated.Value(0));
  const previousTriggerCount = useRef(triggerCount);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (triggerCount > previousTriggerCount.current && !isMotionReduced) {
      phase.setValue(0);
      createTiming(phase, { durationMs: SHAKE_DURATION_MS, easing: Easing.linear }).start();
    }
    previousTriggerCount.current = triggerCount;
  }, [isMotionReduced, phase, triggerCount]);

  const translateX = phase.interpolate({
    inputRange: [0, 0.15, 0.35, 0.55, 0.75, 1],
    outputRange: [0, -12, 12, -8, 6, 0],
  });
  return (
    <Animated.View style={[styles.frame, { transform: [{ translateX }] }]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch' },
});
