import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import CredentialGate from '../../components/credential/CredentialGate';
import NewCredentialForm from '../../components/credential/NewCredentialForm';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { Credential, CredentialMethod } from '../../services/credential/credentialRules';
import { changeCredential } from '../../store/session/credentialThunks';

export default function ChangeCredentialScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [savedMethod, setSavedMethod] = useState<CredentialMethod | null>(null);
  const title = t('settings.credentialTitle');

  async function saveCredential(credential: Credential): Promise<void> {
    await dispatch(changeCredential(credential));
    setSavedMethod(credential.method);
  }

  return (
    <CredentialGate title={title}>
      <Screen header={<ScreenHeader title={title} onBack={() => navigation.goBack()} />}>
        {savedMethod === null ? (
          <NewCredentialForm onSubmit={saveCredential} />
        ) : (
          <EmptyState
            icon="checkmark"
            title={t(`settings.credentialChanged.${savedMethod}`)}
            message={t('settings.credentialChangedMessage')}
            actionLabel={t('common.done')}
            onAction={() => navigation.goBack()}
          />
        )}
      </Screen>
    </CredentialGate>
  );
}
