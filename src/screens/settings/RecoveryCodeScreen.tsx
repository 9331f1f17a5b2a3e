import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import CredentialGate from '../../components/credential/CredentialGate';
import RecoveryCodeDetails from '../../components/settings/RecoveryCodeDetails';

export default function RecoveryCodeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <CredentialGate title={t('credential.recovery.title')}>
      <RecoveryCodeDetails />
    </CredentialGate>
  );
}
