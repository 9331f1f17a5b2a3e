import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import type { Tone } from '../theme/palette';
import { radius, spacing } from '../theme/spacing';

type Props = ViewProps & {
  /** Colours the border. */
  tone?: Tone;
};

export default function Card({ tone = 'neutral', style, ...viewProps }: Props): ReactElement {
  const palette = usePalette();
  const colors = { backgroundColor: palette.card, borderColor: palette.tones[tone].border };
  return <View {...viewProps} style={[styles.card, colors, style]} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.large, gap: spacing.medium, borderRadius: radius.card, borderWidth: 1 },
});
