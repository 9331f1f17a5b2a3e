import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ProtectedAppList from '../../components/appLock/ProtectedAppList';
import RecoveryCodeRequiredDialog from '../../components/credential/RecoveryCodeRequiredDialog';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import PermissionNeeded from '../../components/permissions/PermissionNeeded';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionLabel from '../../components/SectionLabel';
import SwitchRow from '../../components/SwitchRow';
import Toast from '../../components/Toast';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { usePorts } from '../../hooks/usePorts';
import {
  selectUninstallGuardStatus,
  UNINSTALL_GUARD_PERMISSIONS,
  type LockStatus,
} from '../../store/appLock/appLockSelectors';
import {
  selectUninstallGuard,
  uninstallGuardToggled,
} from '../../store/appLock/uninstallGuardSlice';
import { enableUninstallGuard } from '../../store/appLock/uninstallGuardThunks';
import { selectCredentialMethod } from '../../store/session/sessionSlice';
import type { Tone } from '../../theme/palette';

const STATUS_TONES: Record<LockStatus, Tone> = {
  off: 'neutral',
  on: 'safe',
  permissionNeeded: 'unknown',
};

export default function UninstallGuardScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { packageInventory } = usePorts();
  const { isEnabled } = useAppSelector(selectUninstallGuard);
  const status = useAppSelector(selectUninstallGuardStatus);
  const credentialMethod = useAppSelector(selectCredentialMethod);
  const [isRecoveryDialogVisible, setIsRecoveryDialogVisible] = useState(false);
  const [message, setMessage] = useState<string | null>(null);

  function toggleGuard(shouldEnable: boolean): void {
    if (shouldEnable) {
      setIsRecoveryDialogVisible(dispatch(enableUninstallGuard()) === 'recoveryCodeRequired');
    } else {
      dispatch(uninstallGuardToggled(false));
    }
  }

  function openAdminSettings(): void {
    packageInventory
      ?.openDeviceAdminSettings()
      .catch(() => setMessage(t('appLock.guard.adminSettingsFailed')));
  }

  const header = (
    <ScreenHeader
      title={t('appLock.guard.title')}
      subtitle={t('appLock.guard.summary')}
      onBack={() => navigation.goBack()}
    />
  );
  const controls = (
    <>
      <ListGroup>
        <SwitchRow
          icon="trash-bin-outline"
          tone={STATUS_TONES[status]}
          title={t('appLock.guard.toggle')}
          subtitle={t(`appLock.guard.toggleDetail.${credentialMethod}`)}
          value={isEnabled}
          onValueChange={toggleGuard}
        />
      </ListGroup>
      {isEnabled && (
        <PermissionNeeded
          kinds={UNINSTALL_GUARD_PERMISSIONS}
          reasons={{
            deviceAdmin: t('appLock.guard.permissions.deviceAdmin'),
            accessibility: t('appLock.guard.permissions.accessibility'),
            overlay: t('appLock.permissions.overlay'),
          }}
        />
      )}
    </>
  );
  const limits = (
    <>
      <SectionLabel label={t('appLock.guard.limits')} />
      <ListGroup>
        <ListRow
          icon="information-circle-outline"
          title={t('appLock.guard.bypassTitle')}
          subtitle={t('appLock.guard.bypassDetail')}
        />
        <ListRow
          icon="lock-closed-outline"
          title={t('appLock.guard.lockSettingsTitle')}
          subtitle={t('appLock.guard.lockSettingsDetail')}
          onPress={() => navigation.navigate('AppLock')}
        />
        <ListRow
          icon="exit-outline"
          title={t('appLock.guard.removeLapwingTitle')}
          subtitle={t('appLock.guard.removeLapwingDetail')}
          onPress={openAdminSettings}
        />
      </ListGroup>
    </>
  );
  return (
    <Screen header={header} isScrollable={false}>
      <ProtectedAppList header={controls} footer={limits} />
      <RecoveryCodeRequiredDialog
        isVisible={isRecoveryDialogVisible}
        onDismiss={() => setIsRecoveryDialogVisible(false)}
      />
      <Toast message={message} onDismiss={() => setMessage(null)} />
    </Screen>
  );
}
