import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import ListGroup from './ListGroup';
import { usePulse } from '../hooks/usePulse';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Palette } from '../theme/palette';
import { radius, ROW_PADDING, spacing } from '../theme/spacing';

type Props = { rowCount?: number };

const MIN_PULSE_OPACITY = 0.4;

export default function LoadingPlaceholder({ rowCount = 4 }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const opacity = usePulse(MIN_PULSE_OPACITY);
  return (
    <ListGroup accessible role="progressbar" aria-label={t('common.loading')} aria-busy>
      {Array.from({ length: rowCount }, (_, index) => (
        <Animated.View key={index} style={[styles.row, { opacity }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.titleLine]} />
            <View style={styles.line} />
          </View>
        </Animated.View>
      ))}
    </ListGroup>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      height: 64,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.medium,
      paddingHorizontal: ROW_PADDING,
    },
    tile: { width: 42, height: 42, borderRadius: radius.chip, backgroundColor: palette.border },
    lines: { flex: 1, gap: spacing.small },
    line: { width: '75%', height: 10, borderRadius: 6, backgroundColor: palette.border },
    titleLine: { width: '45%', height: 12 },
  });
