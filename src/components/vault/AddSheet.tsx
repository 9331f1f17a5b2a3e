import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { selectPermissionStatus } from '../../store/permissions/permissionsSlice';
import { requestPermission } from '../../store/permissions/permissionThunks';
import { addFromFilePicker } from '../../store/vault/importThunks';
import type { Palette } from '../../theme/palette';
import { radius, spacing } from '../../theme/spacing';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import IconTile from '../IconTile';
import Touchable from '../Touchable';

type Props = { isVisible: boolean; onDismiss: () => void };

export default function AddSheet({ isVisible, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const mediaStatus = useAppSelector((state) => selectPermissionStatus(state, 'media'));

  async function openGallery(): Promise<void> {
    onDismiss();
    if (mediaStatus === 'denied') {
      await dispatch(requestPermission('media'));
    }
    navigation.navigate('GalleryPicker');
  }

  async function openFilePicker(): Promise<void> {
    onDismiss();
    await dispatch(addFromFilePicker());
  }

  const sources = [
    { name: 'gallery', icon: 'images-outline', onPress: openGallery },
    { name: 'files', icon: 'document-text-outline', onPress: openFilePicker },
  ] as const;
  return (
    <BottomSheet isVisible={isVisible} title={t('vault.add.title')} onDismiss={onDismiss}>
      <View style={styles.sources}>
        {sources.map(({ name, icon, onPress }) => (
          <Touchable key={name} onPress={onPress} style={styles.source}>
            <IconTile icon={icon} size={56} />
            <AppText variant="rowTitle" isCentered style={styles.title}>
              {t(`vault.add.${name}`)}
            </AppText>
            <AppText variant="caption" isMuted isCentered>
              {t(`vault.add.${name}Detail`)}
            </AppText>
          </Touchable>
        ))}
      </View>
      <Button variant="secondary" label={t('common.cancel')} onPress={onDismiss} />
    </BottomSheet>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    sources: { flexDirection: 'row', gap: spacing.medium },
    source: {
      flex: 1,
      alignItems: 'center',
      gap: 2,
      paddingHorizontal: spacing.tiny,
      paddingVertical: spacing.large,
      borderWidth: 1,
      borderRadius: radius.card,
      borderColor: palette.border,
    },
    title: { marginTop: spacing.small },
  });
