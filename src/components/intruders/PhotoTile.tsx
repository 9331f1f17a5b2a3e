import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { usePalette } from '../../hooks/usePalette';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { IntruderPhoto } from '../../services/intruders/photoFiles';
import { selectNewPhotoIds } from '../../store/intruders/intruderSelectors';
import { loadPhotoUri } from '../../store/intruders/photoThunks';
import type { Palette } from '../../theme/palette';
import { radius, spacing } from '../../theme/spacing';
import { formatClockTime } from '../../utils/formatTime';
import AppText from '../AppText';
import Badge from '../Badge';
import Icon from '../Icon';
import Touchable from '../Touchable';
import { useImageUri } from '../viewer/useImageUri';

type Props = { photo: IntruderPhoto; onPress: () => void };

export default function PhotoTile({ photo, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  const isNew = useAppSelector((state) => selectNewPhotoIds(state).includes(photo.id));
  const image = useImageUri(photo.id, () => dispatch(loadPhotoUri(photo)));

  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <View style={styles.picture}>
        {image.status === 'loaded' && (
          <Image
            source={{ uri: image.uri }}
            accessibilityLabel=""
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        )}
        {image.status === 'loading' && (
          <Icon name="person-outline" size={32} color={palette.mutedGraphic} />
        )}
        {image.status === 'damaged' && (
          <>
            <Icon name="alert-circle-outline" size={32} />
            <AppText variant="caption" isCentered>
              {t('intruders.damagedTile')}
            </AppText>
          </>
        )}
      </View>
      <View style={styles.caption}>
        <View style={styles.titleRow}>
          <AppText variant="rowTitle">{formatClockTime(photo.takenAtMs)}</AppText>
          {isNew && <Badge tone="dangerous" label={t('intruders.newBadge')} />}
        </View>
        <AppText variant="caption" isMuted>
          {t(`intruders.triggers.${photo.trigger}`)}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      overflow: 'hidden',
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    picture: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.tiny,
      backgroundColor: palette.secondaryFill,
    },
    caption: { paddingHorizontal: spacing.medium, paddingVertical: 10 },
    titleRow: {
      minHeight: 22,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
  });
