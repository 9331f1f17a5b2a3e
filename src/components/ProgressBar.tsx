import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampProgress, getProgressAccessibilityProps } from './progressAccessibility';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Palette } from '../theme/palette';

type Props = {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
};

const BAR_HEIGHT = 6;

export default function ProgressBar({ progress, label }: Props): ReactElement {
  const styles = useThemedStyles(createStyles);
  const fraction = clampProgress(progress);
  return (
    <View {...getProgressAccessibilityProps(label, fraction)} style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    track: { alignSelf: 'stretch', borderRadius: BAR_HEIGHT / 2, backgroundColor: palette.border },
    fill: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, backgroundColor: palette.primary },
  });
