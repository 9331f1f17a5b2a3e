import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Palette } from '../../theme/palette';
import { spacing } from '../../theme/spacing';
import AppText from '../AppText';

export type LegendEntry = { label: string; color: string };

type Props = { entries: readonly LegendEntry[]; gapLabel?: string };

export default function ChartLegend({ entries, gapLabel }: Props): ReactElement {
  const styles = useThemedStyles(createStyles);

  function renderEntry(label: string, markerStyle: ViewStyle): ReactElement {
    return (
      <View key={label} style={styles.entry}>
        <View style={[styles.marker, markerStyle]} />
        <AppText variant="caption" isMuted style={styles.label}>
          {label}
        </AppText>
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ label, color }) => renderEntry(label, { backgroundColor: color }))}
      {gapLabel ? renderEntry(gapLabel, styles.gapMarker) : null}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.medium },
    entry: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
    label: { flexShrink: 1 },
    marker: { width: 7, height: 7, borderRadius: 4 },
    gapMarker: {
      width: 9,
      height: 12,
      borderRadius: 2,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: palette.mutedGraphic,
    },
  });
