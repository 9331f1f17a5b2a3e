import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePorts } from '../../hooks/usePorts';
import type { PermissionKind } from '../../ports/permissions';
import { logError } from '../../utils/logError';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';

type Props = { kind: PermissionKind };

/** Android withholds these from a sideloaded app until "Allow restricted settings" is chosen. */
const RESTRICTED_KINDS: PermissionKind[] = [
  'accessibility',
  'deviceAdmin',
  'notificationAccess',
  'overlay',
  'sms',
  'usageAccess',
];

export default function RestrictedSettingsHelp({ kind }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { permissions } = usePorts();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  if (!RESTRICTED_KINDS.includes(kind)) {
    return null;
  }

  function openAppSettings(): void {
    setIsDialogVisible(false);
    permissions.openAppSettings().catch(logError);
  }

  return (
    <>
      <Button
        variant="text"
        isCompact
        icon="help-circle-outline"
        label={t('permissions.restricted.link')}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        icon="settings-outline"
        tone="information"
        title={t('permissions.restricted.title')}
        message={t('permissions.restricted.message')}
        confirmLabel={t('permissions.restricted.open')}
        onConfirm={openAppSettings}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
