import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getItemIcon } from './itemIcons';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { VaultItem } from '../../services/vault/vaultItem';
import { loadThumbnailUri } from '../../store/vault/viewThunks';
import type { Palette } from '../../theme/palette';
import { radius, spacing } from '../../theme/spacing';
import { LARGE_TEXT_MAX_SCALE, typography } from '../../theme/typography';
import AppText from '../AppText';
import IconTile from '../IconTile';
import { useImageUri } from '../viewer/useImageUri';

type Props = { item: VaultItem };

/** The item's decrypted thumbnail, or its icon and name when it has none. */
export default function ItemThumbnail({ item }: Props): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useThemedStyles(createStyles);
  const thumbnail = useImageUri(item.id, () => dispatch(loadThumbnailUri(item.id)));

  if (thumbnail.status === 'loading') {
    return null;
  }
  if (thumbnail.status === 'loaded') {
    return (
      <Image
        source={{ uri: thumbnail.uri }}
        accessibilityLabel=""
        cachePolicy="none"
        style={styles.image}
      />
    );
  }
  return (
    <View style={styles.card}>
      <IconTile
        icon={getItemIcon(item)}
        tone={item.isMetadataLost ? 'dangerous' : 'neutral'}
        size={34}
      />
      <AppText
        variant="caption"
        numberOfLines={2}
        maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
        isBold
        isCentered
        style={styles.name}
      >
        {item.isMetadataLost ? t('vault.unnamedItem') : item.name}
      </AppText>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    image: { flex: 1, pointerEvents: 'none' },
    card: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.tiny,
      padding: spacing.tiny,
      borderWidth: 1,
      borderRadius: radius.chip,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    name: { alignSelf: 'stretch', minHeight: 2 * typography.caption.lineHeight },
  });
