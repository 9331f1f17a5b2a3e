import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import MediaGrid from './MediaGrid';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Palette } from '../../theme/palette';
import { radius } from '../../theme/spacing';

const SECTIONS = [{ items: Array.from({ length: 12 }, (_, index) => index) }];

export default function GridPlaceholder(): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View accessible role="status" aria-label={t('common.loading')} style={styles.frame}>
      <MediaGrid sections={SECTIONS} renderTile={() => <View style={styles.tile} />} />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    frame: { flex: 1 },
    tile: { flex: 1, borderRadius: radius.chip, backgroundColor: palette.border },
  });
