import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import BiometricSetup from '../../components/credential/BiometricSetup';
import CredentialGate from '../../components/credential/CredentialGate';

export default function EnableBiometricScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CredentialGate title={t('credential.biometric.label')}>
      <BiometricSetup onDone={() => navigation.goBack()} />
    </CredentialGate>
  );
}
