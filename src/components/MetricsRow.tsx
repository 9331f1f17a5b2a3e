import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from './AppText';
import Card from './Card';
import IconTile from './IconTile';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { IconName } from '../theme/icons';
import type { Palette, Tone } from '../theme/palette';
import { ROW_PADDING, spacing } from '../theme/spacing';

export type Metric = { icon: IconName; tone?: Tone; value: string | number; label: string };

type Props = { metrics: readonly Metric[] };

/** Above this scale a label no longer fits a third of the card, so metrics become rows. */
const MAX_COLUMN_FONT_SCALE = 1.2;

export default function MetricsRow({ metrics }: Props): ReactElement {
  const styles = useThemedStyles(createStyles);
  const hasColumns = useWindowDimensions().fontScale <= MAX_COLUMN_FONT_SCALE;
  return (
    <Card style={[styles.card, hasColumns && styles.columns]}>
      {metrics.map(({ icon, tone, value, label }, index) => (
        <View
          key={label}
          accessible
          style={hasColumns ? [styles.column, index > 0 && styles.dividedColumn] : styles.row}
        >
          <IconTile icon={icon} tone={tone} size={34} />
          <AppText variant="heading" isCentered>
            {value}
          </AppText>
          <AppText variant="caption" isMuted isCentered={hasColumns}>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: { paddingHorizontal: 0, paddingVertical: spacing.medium },
    columns: { flexDirection: 'row', gap: 0, paddingHorizontal: spacing.tiny },
    column: { flex: 1, alignItems: 'center', gap: 3 },
    dividedColumn: { borderLeftWidth: 1, borderColor: palette.divider },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.medium,
      paddingHorizontal: ROW_PADDING,
    },
  });
