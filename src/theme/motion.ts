import { Animated, Easing, type EasingFunction } from 'react-native';

export const TRANSITION_DURATION_MS = 200;

type TimingOptions = { toValue?: number; durationMs?: number; easing?: EasingFunction };

/** Runs on the UI thread, so it stays smooth while a scan or an import occupies JavaScript. */
export function createTiming(
  value: Animated.Value,
  {
    toValue = 1,
    durationMs = TRANSITION_DURATION_MS,
    easing = Easing.out(Easing.cubic),
  }: TimingOptions = {},
): Animated.CompositeAnimation {
  return Animated.timing(value, { toValue, duration: durationMs, easing, useNativeDriver: true });
}
