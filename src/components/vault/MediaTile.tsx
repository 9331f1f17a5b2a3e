import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { VaultItem } from '../../services/vault/vaultItem';
import { darkPalette, type Palette } from '../../theme/palette';
import { radius, spacing } from '../../theme/spacing';
import { LARGE_TEXT_MAX_SCALE } from '../../theme/typography';
import { formatTimer } from '../../utils/formatTimer';
import AppText from '../AppText';
import Icon from '../Icon';

type Props = {
  media: Pick<VaultItem, 'durationMs' | 'kind' | 'name'>;
  /** Null while nothing can be selected. */
  isSelected: boolean | null;
  onPress: () => void;
  onLongPress?: () => void;
  /** The picture, which fills the tile. */
  children: ReactNode;
};

const MARK_SIZE = 24;
const OVERLAY_INSET = 6;

export default function MediaTile({
  media,
  isSelected,
  onPress,
  onLongPress,
  children,
}: Props): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  return (
    <Pressable
      role={isSelected === null ? 'button' : 'checkbox'}
      aria-checked={isSelected ?? undefined}
      aria-label={media.name}
      onPress={onPress}
      onLongPress={onLongPress}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
    >
      {children}
      {media.kind === 'video' && (
        <View style={styles.duration}>
          <Icon name="play" size={11} color={darkPalette.text} />
          {media.durationMs !== null && (
            <AppText
              variant="label"
              isLatin
              maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
              style={styles.durationText}
            >
              {formatTimer(media.durationMs)}
            </AppText>
          )}
        </View>
      )}
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.outline]} />}
      {isSelected !== null && (
        <View style={[styles.mark, isSelected && styles.selectedMark]}>
          {isSelected && <Icon name="checkmark" size={16} color={palette.onPrimary} />}
        </View>
      )}
    </Pressable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    tile: {
      flex: 1,
      overflow: 'hidden',
      borderRadius: radius.chip,
      backgroundColor: palette.border,
    },
    pressed: { opacity: 0.7 },
    outline: { borderWidth: 3, borderRadius: radius.chip, borderColor: palette.primary },
    duration: {
      position: 'absolute',
      left: OVERLAY_INSET,
      bottom: OVERLAY_INSET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.tiny,
      paddingHorizontal: OVERLAY_INSET,
      paddingVertical: 3,
      borderRadius: radius.badge,
      backgroundColor: darkPalette.background,
    },
    durationText: { color: darkPalette.text },
    mark: {
      position: 'absolute',
      top: OVERLAY_INSET,
      right: OVERLAY_INSET,
      width: MARK_SIZE,
      height: MARK_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderRadius: MARK_SIZE / 2,
      borderColor: darkPalette.text,
      backgroundColor: palette.ripple,
    },
    selectedMark: { borderColor: palette.primary, backgroundColor: palette.primary },
  });
