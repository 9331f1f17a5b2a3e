import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import Hero from '../../components/Hero';
import Icon from '../../components/Icon';
import Logo from '../../components/Logo';
import Rings from '../../components/Rings';
import Screen from '../../components/Screen';
import { useAppDispatch } from '../../hooks/useAppStore';
import { usePalette } from '../../hooks/usePalette';
import { vaultSummaryChanged } from '../../store/vault/vaultSlice';
import type { IconName } from '../../theme/icons';
import { spacing } from '../../theme/spacing';

const FEATURE_ICONS: IconName[] = [
  'hand-left-outline',
  'lock-closed-outline',
  'wifi',
  'link-outline',
  'scan-outline',
];

export default function OnboardingIntroScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const palette = usePalette();
  const ringsSize = Math.min(290, useWindowDimensions().height * 0.32);
  const [isExplainingRestore, setIsExplainingRestore] = useState(false);

  function startOnboarding({ isRestoreRequested }: { isRestoreRequested: boolean }): void {
    setIsExplainingRestore(false);
    dispatch(vaultSummaryChanged({ isRestoreRequested }));
    navigation.navigate('OnboardingPermission', { stepIndex: 0 });
  }

  const footer = (
    <>
      <View style={styles.note}>
        <Icon name="cloud-offline-outline" size={17} color={palette.mutedText} />
        <AppText variant="caption" isMuted>
          {t('onboarding.privacyNote')}
        </AppText>
      </View>
      <Button
        label={t('onboarding.start')}
        onPress={() => startOnboarding({ isRestoreRequested: false })}
      />
      <Button
        variant="text"
        label={t('vault.restore.action')}
        onPress={() => setIsExplainingRestore(true)}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <View style={styles.content}>
        <Rings size={ringsSize} isPulsing satelliteIcons={FEATURE_ICONS}>
          <Logo size={ringsSize * 0.36} />
        </Rings>
        <Hero title={t('onboarding.title')} message={t('onboarding.message')} />
      </View>
      <ConfirmDialog
        isVisible={isExplainingRestore}
        icon="refresh-outline"
        tone="information"
        title={t('vault.restore.onboardingTitle')}
        message={t('vault.restore.onboardingMessage')}
        confirmLabel={t('common.continue')}
        onConfirm={() => startOnboarding({ isRestoreRequested: true })}
        onCancel={() => setIsExplainingRestore(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.large },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
  },
});
