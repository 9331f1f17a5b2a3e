import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '../../hooks/useAppStore';
import { useBiometricSensor } from '../../hooks/useBiometricSensor';
import { useIsBiometricEnrolled } from '../../hooks/useIsBiometricEnrolled';
import { enableBiometrics } from '../../store/session/biometricThunks';
import Button from '../Button';
import Hero from '../Hero';
import Screen from '../Screen';

type Props = { onDone: () => void };

/** The height in dp of the texts and two buttons. */
const RESERVED_HEIGHT = 380;

/** A whole screen that offers fingerprint or face unlock. */
export default function BiometricSetup({ onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { icon, textKey } = useBiometricSensor();
  const lacksEnrollment = useIsBiometricEnrolled() === false;

  async function enableSensor(): Promise<void> {
    if (await dispatch(enableBiometrics())) {
      onDone();
    }
  }

  const footer = lacksEnrollment ? (
    <Button label={t('common.continue')} onPress={onDone} />
  ) : (
    <>
      <Button label={t(`onboarding.${textKey}.enable`)} onPress={enableSensor} />
      <Button variant="text" label={t('onboarding.skip')} onPress={onDone} />
    </>
  );
  return (
    <Screen footer={footer}>
      <View style={styles.content}>
        <Hero
          icon={icon}
          reservedHeight={RESERVED_HEIGHT}
          title={t(`onboarding.${textKey}.title`)}
          message={t(
            lacksEnrollment ? `onboarding.${textKey}.notEnrolled` : `onboarding.${textKey}.message`,
          )}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
