import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import BiometricSetup from '../../components/credential/BiometricSetup';
import CredentialGate from '../../components/credential/CredentialGate';
import { useBiometricSensor } from '../../hooks/useBiometricSensor';

export default function EnableBiometricScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sensor = useBiometricSensor();
  return (
    <CredentialGate title={t(`credential.${sensor.textKey}.label`)}>
      <BiometricSetup onDone={() => navigation.goBack()} />
    </CredentialGate>
  );
}
