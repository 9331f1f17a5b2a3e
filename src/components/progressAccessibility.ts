import type { AccessibilityProps } from 'react-native';

/** Limits `progress` to 0..1. NaN, the result of 0 of 0 items, counts as 0. */
export function clampProgress(progress: number): number {
  return Number.isNaN(progress) ? 0 : Math.min(1, Math.max(0, progress));
}

export function getProgressAccessibilityProps(label: string, fraction: number): AccessibilityProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
  };
}
