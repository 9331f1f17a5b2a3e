import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import PermissionNeeded from '../permissions/PermissionNeeded';

export default function SmsPermissionNeeded(): ReactElement {
  const { t } = useTranslation();
  return (
    <PermissionNeeded
      kinds={['sms', 'deviceAdmin']}
      reasons={{ deviceAdmin: t('sms.commands.lockPermission') }}
    />
  );
}
