import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '../../hooks/useAppStore';
import { useIsBiometricEnrolled } from '../../hooks/useIsBiometricEnrolled';
import { enableBiometrics } from '../../store/session/biometricThunks';
import Button from '../Button';
import Hero from '../Hero';
import Screen from '../Screen';

type Props = { onDone: () => void };

/** A whole screen that offers fingerprint unlock. */
export default function BiometricSetup({ onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const lacksEnrollment = useIsBiometricEnrolled() === false;

  async function enableFingerprint(): Promise<void> {
    if (await dispatch(enableBiometrics())) {
      onDone();
    }
  }

  const footer = lacksEnrollment ? (
    <Button label={t('common.continue')} onPress={onDone} />
  ) : (
    <>
      <Button label={t('onboarding.biometric.enable')} onPress={enableFingerprint} />
      <Button variant="text" label={t('onboarding.skip')} onPress={onDone} />
    </>
  );
  return (
    <Screen footer={footer}>
      <View style={styles.content}>
        <Hero
          icon="finger-print"
          title={t('onboarding.biometric.title')}
          message={t(
            lacksEnrollment ? 'onboarding.biometric.notEnrolled' : 'onboarding.biometric.message',
          )}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
