import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import {
  selectFlaggedAppCount,
  selectMonitorStatus,
  type MonitorStatus,
} from '../../store/hardware/hardwareSelectors';
import type { Tone } from '../../theme/palette';
import Badge from '../Badge';
import ListRow from '../ListRow';
import PermissionNeededCaption from '../permissions/PermissionNeededCaption';

const STATUS_TONES: Record<MonitorStatus, Tone> = {
  off: 'neutral',
  starting: 'neutral',
  stopped: 'unknown',
  limited: 'unknown',
  on: 'safe',
};

export default function HardwareMonitorRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useAppSelector(selectMonitorStatus);
  const flaggedCount = useAppSelector(selectFlaggedAppCount);
  return (
    <ListRow
      icon="videocam-outline"
      title={t('hardware.title')}
      subtitle={status === 'limited' ? <PermissionNeededCaption /> : t('hardware.sensors.both')}
      trailing={
        flaggedCount > 0 ? (
          <Badge tone="unknown" label={t('hardware.flaggedCount', { count: flaggedCount })} />
        ) : (
          <Badge tone={STATUS_TONES[status]} label={t(`hardware.status.${status}.badge`)} />
        )
      }
      onPress={() => navigation.navigate('HardwareMonitor')}
    />
  );
}
