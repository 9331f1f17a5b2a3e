import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectUninstallGuardStatus, type LockStatus } from '../../store/appLock/appLockSelectors';
import { selectUninstallGuard } from '../../store/appLock/uninstallGuardSlice';
import Badge from '../Badge';
import ListRow from '../ListRow';
import PermissionNeededCaption from '../permissions/PermissionNeededCaption';

export default function UninstallGuardRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useAppSelector(selectUninstallGuardStatus);
  const count = useAppSelector(selectUninstallGuard).protectedApps.length;
  const subtitles: Record<LockStatus, ReactNode> = {
    off: t('appLock.guard.summary'),
    on: count > 0 ? t('appLock.guard.protectedCount', { count }) : t('appLock.guard.onlyLapwing'),
    permissionNeeded: <PermissionNeededCaption />,
  };
  return (
    <ListRow
      icon="trash-bin-outline"
      title={t('appLock.guard.title')}
      subtitle={subtitles[status]}
      trailing={status === 'on' && <Badge tone="safe" label={t('common.on')} />}
      onPress={() => navigation.navigate('UninstallGuard')}
    />
  );
}
