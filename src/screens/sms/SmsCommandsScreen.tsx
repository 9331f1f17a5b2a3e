import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import CredentialGate from '../../components/credential/CredentialGate';
import SmsCommandDetails from '../../components/sms/SmsCommandDetails';

export default function SmsCommandsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <CredentialGate title={t('sms.commands.title')}>
      <SmsCommandDetails />
    </CredentialGate>
  );
}
