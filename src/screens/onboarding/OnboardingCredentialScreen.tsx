import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import NewCredentialForm from '../../components/credential/NewCredentialForm';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useAppDispatch } from '../../hooks/useAppStore';
import { createCredential } from '../../store/session/credentialThunks';

export default function OnboardingCredentialScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return (
    <Screen
      header={
        <ScreenHeader title={t('onboarding.credentialTitle')} onBack={() => navigation.goBack()} />
      }
    >
      <NewCredentialForm onSubmit={(credential) => dispatch(createCredential(credential))} />
    </Screen>
  );
}
