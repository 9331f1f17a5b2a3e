import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Palette } from '../theme/palette';
import { spacing } from '../theme/spacing';

type Props = { digitCount: number };

const DOT_SIZE = 14;

/** Shows one dot per entered digit. Empty slots would disclose the length of the PIN. */
export default function PinDots({ digitCount }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={t('common.digitsEntered', { count: digitCount })}
      style={styles.row}
    >
      {Array.from({ length: digitCount }, (_, index) => (
        <View key={index} style={styles.dot} />
      ))}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { height: DOT_SIZE, flexDirection: 'row', justifyContent: 'center', gap: spacing.large },
    dot: { width: DOT_SIZE, borderRadius: DOT_SIZE / 2, backgroundColor: palette.primary },
  });
