import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { usePalette } from '../hooks/usePalette';
import type { Tone } from '../theme/palette';
import { radius, spacing } from '../theme/spacing';
import { fontFamilies } from '../theme/typography';

type Props = { label: string; tone?: Tone };

export default function Badge({ label, tone = 'neutral' }: Props): ReactElement {
  const palette = usePalette();
  // Muted text has a contrast below 4.5 on the dark neutral tint.
  const isMuted = tone === 'neutral' && !palette.isDark;
  const color = isMuted ? palette.mutedText : palette.tones[tone].text;
  return (
    <View style={[styles.badge, { backgroundColor: palette.tones[tone].tint }]}>
      <AppText variant="label" style={[styles.label, { color }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: radius.badge,
  },
  label: { fontFamily: fontFamilies.extraBold, letterSpacing: 0.2 },
});
