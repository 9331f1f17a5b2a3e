import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_SCALE, MIN_SCALE } from './zoomGeometry';
import { spacing } from '../../theme/spacing';
import { LARGE_TEXT_MAX_SCALE } from '../../theme/typography';
import AppText from '../AppText';
import IconButton from '../IconButton';

type Props = {
  index: number;
  itemCount: number;
  /** Null for a page that does not zoom. */
  scale: number | null;
  onIndexChange: (index: number) => void;
  onScaleChange: (scale: number) => void;
};

/** Offers every gesture of the viewer as a button. */
export default function ViewerToolbar({
  index,
  itemCount,
  scale,
  onIndexChange,
  onScaleChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.toolbar}>
      <IconButton
        icon="chevron-back"
        label={t('intruders.viewer.previous')}
        isDisabled={index === 0}
        onPress={() => onIndexChange(index - 1)}
      />
      {scale !== null && (
        <View style={styles.zoomControl}>
          <IconButton
            icon="remove"
            variant="plain"
            label={t('intruders.viewer.zoomOut')}
            isDisabled={scale <= MIN_SCALE}
            onPress={() => onScaleChange(Math.ceil(scale) - 1)}
          />
          <AppText
            variant="action"
            aria-live="polite"
            maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
            isCentered
            style={styles.zoomLevel}
          >
            {t('intruders.viewer.zoomLevel', { percent: Math.round(scale * 100) })}
          </AppText>
          <IconButton
            icon="add"
            variant="plain"
            label={t('intruders.viewer.zoomIn')}
            isDisabled={scale >= MAX_SCALE}
            onPress={() => onScaleChange(Math.floor(scale) + 1)}
          />
        </View>
      )}
      <IconButton
        icon="chevron-forward"
        label={t('intruders.viewer.next')}
        isDisabled={index === itemCount - 1}
        onPress={() => onIndexChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  zoomControl: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  zoomLevel: { minWidth: 48 },
});
