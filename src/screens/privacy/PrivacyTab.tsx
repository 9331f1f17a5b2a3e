import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppLockRow from '../../components/appLock/AppLockRow';
import UninstallGuardRow from '../../components/appLock/UninstallGuardRow';
import HardwareMonitorRow from '../../components/hardware/HardwareMonitorRow';
import ListGroup from '../../components/ListGroup';
import PrivacyMetrics from '../../components/privacy/PrivacyMetrics';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionLabel from '../../components/SectionLabel';
import VaultBackupBanner from '../../components/vault/VaultBackupBanner';
import VaultRow from '../../components/vault/VaultRow';
import { usePorts } from '../../hooks/usePorts';

export default function PrivacyTab(): ReactElement {
  const { t } = useTranslation();
  const { hardwareUseSource, windowMonitor } = usePorts();
  const isVaultOnly = hardwareUseSource === null || windowMonitor === null;
  const subtitle = t(`shell.privacy.${isVaultOnly ? 'vaultOnlySubtitle' : 'subtitle'}`);
  return (
    <Screen hasTabBar header={<ScreenHeader title={t('shell.tabs.privacy')} subtitle={subtitle} />}>
      <PrivacyMetrics isVaultOnly={isVaultOnly} />
      <SectionLabel label={t('shell.privacy.keepPrivate')} />
      <ListGroup>
        {!isVaultOnly && <AppLockRow />}
        <VaultRow />
      </ListGroup>
      {!isVaultOnly && (
        <>
          <SectionLabel label={t('shell.privacy.keepWatch')} />
          <ListGroup>
            <HardwareMonitorRow />
            <UninstallGuardRow />
          </ListGroup>
        </>
      )}
      <VaultBackupBanner />
    </Screen>
  );
}
