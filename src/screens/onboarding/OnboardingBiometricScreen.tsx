import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import BiometricSetup from '../../components/credential/BiometricSetup';

export default function OnboardingBiometricScreen(): ReactElement {
  const navigation = useNavigation();
  return <BiometricSetup onDone={() => navigation.navigate('OnboardingRecoveryCode')} />;
}
