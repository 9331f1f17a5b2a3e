import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { usePorts } from '../../hooks/usePorts';
import { selectMonitorStatus } from '../../store/hardware/hardwareSelectors';
import { monitorToggled } from '../../store/hardware/hardwareSlice';
import { logError } from '../../utils/logError';
import Banner from '../Banner';
import ListGroup from '../ListGroup';
import PermissionNeeded from '../permissions/PermissionNeeded';
import SwitchRow from '../SwitchRow';

/** The switch, and whatever keeps monitoring from working while it is on. */
export default function MonitorControls(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { permissions } = usePorts();
  const status = useAppSelector(selectMonitorStatus);
  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="eye-outline"
          tone={status === 'on' ? 'safe' : 'neutral'}
          title={t('hardware.switchTitle')}
          subtitle={t(`hardware.status.${status}.detail`)}
          value={status !== 'off'}
          onValueChange={(isEnabled) => dispatch(monitorToggled(isEnabled))}
        />
      </ListGroup>
      {status === 'stopped' && (
        <Banner
          tone="dangerous"
          icon="warning-outline"
          title={t('hardware.stopped.title')}
          message={t('hardware.stopped.message')}
          actionLabel={t('hardware.stopped.action')}
          onAction={() => void permissions.openAppSettings().catch(logError)}
        />
      )}
      {status !== 'off' && (
        <PermissionNeeded
          kinds={['usageAccess', 'notifications', 'batteryExemption']}
          reasons={{
            usageAccess: t('hardware.usageAccessReason'),
            notifications: t('hardware.notificationsReason'),
          }}
        />
      )}
    </>
  );
}
