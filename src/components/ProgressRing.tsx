import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { clampProgress, getProgressAccessibilityProps } from './progressAccessibility';
import { usePalette } from '../hooks/usePalette';
import { LARGE_TEXT_MAX_SCALE } from '../theme/typography';

type Props = {
  /** The diameter in dp at normal text size. It grows with the text inside it. */
  size: number;
  /** From 0 to 1. */
  progress: number;
  /** Defaults to the accent colour. */
  color?: string;
  /** Read by screen readers in place of `children`. */
  label: string;
  children?: ReactNode;
};

const MAX_STROKE_WIDTH = 12;

export default function ProgressRing({
  size,
  progress,
  color,
  label,
  children,
}: Props): ReactElement {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const fraction = clampProgress(progress);
  const diameter = size * Math.min(fontScale, LARGE_TEXT_MAX_SCALE);
  const strokeWidth = Math.min(MAX_STROKE_WIDTH, Math.round(diameter / 10));
  const center = diameter / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View
      {...getProgressAccessibilityProps(label, fraction)}
      style={[styles.frame, { width: diameter, height: diameter }]}
    >
      <View style={styles.drawing}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={palette.border} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={color ?? palette.accent}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at its rightmost point; the ring starts at the top.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
