import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { monitorToggled, selectIsMonitorEnabled } from '../../store/hardware/hardwareSlice';
import { spacing } from '../../theme/spacing';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import IconTile from '../IconTile';

export default function NoHistoryCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectIsMonitorEnabled);
  return (
    <Card>
      <View style={styles.icons}>
        <IconTile icon="videocam-outline" size={48} />
        <IconTile icon="mic-outline" size={48} />
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" isCentered>
          {t('hardware.intro.title')}
        </AppText>
        <AppText variant="smallBody" isMuted isCentered>
          {t('hardware.intro.message')}
        </AppText>
      </View>
      {!isEnabled && (
        <Button label={t('hardware.intro.action')} onPress={() => dispatch(monitorToggled(true))} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  icons: { flexDirection: 'row', justifyContent: 'center', gap: spacing.small },
  texts: { gap: spacing.tiny },
});
