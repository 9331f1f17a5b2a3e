import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlarmMode } from '../../hooks/useAlarmMode';
import type { SensorMode } from '../../services/alarms/alarmModes';
import { isFaultStatus } from '../../store/alarms/alarmSelectors';
import Banner from '../Banner';

type Props = { mode: SensorMode };

export default function AlarmFaultBanner({ mode }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { status } = useAlarmMode(mode);
  // `PermissionNeeded` covers a missing permission.
  if (!isFaultStatus(status) || status === 'permissionNeeded') {
    return null;
  }
  return (
    <Banner
      tone="unknown"
      icon="warning-outline"
      title={t('alarms.faultTitle', { name: t(`alarms.modes.${mode}.name`) })}
      message={t(`alarms.faults.${status}`)}
    />
  );
}
