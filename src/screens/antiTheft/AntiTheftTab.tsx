import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AlarmFaultBanner from '../../components/alarms/AlarmFaultBanner';
import AlarmModeRow from '../../components/alarms/AlarmModeRow';
import ForegroundOnlyBanner from '../../components/alarms/ForegroundOnlyBanner';
import MutedAlarmBanner from '../../components/alarms/MutedAlarmBanner';
import ListGroup from '../../components/ListGroup';
import PermissionNeeded from '../../components/permissions/PermissionNeeded';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import TrustedContactsSection from '../../components/sms/TrustedContactsSection';
import { useAppSelector } from '../../hooks/useAppStore';
import { usePorts } from '../../hooks/usePorts';
import { SENSOR_MODES } from '../../services/alarms/alarmModes';
import { selectArmedCount } from '../../store/alarms/alarmSelectors';

export default function AntiTheftTab(): ReactElement {
  const { t } = useTranslation();
  const { smsGateway } = usePorts();
  const armedCount = useAppSelector(selectArmedCount);
  return (
    <Screen
      hasTabBar
      header={
        <ScreenHeader
          title={t('shell.tabs.antiTheft')}
          subtitle={t('alarms.armedCount', { count: armedCount })}
        />
      }
    >
      <ListGroup>
        {SENSOR_MODES.map((mode) => (
          <AlarmModeRow key={mode} mode={mode} />
        ))}
      </ListGroup>
      <MutedAlarmBanner />
      {SENSOR_MODES.map((mode) => (
        <AlarmFaultBanner key={mode} mode={mode} />
      ))}
      <PermissionNeeded kinds={['batteryExemption', 'notifications', 'overlay']} />
      <PermissionNeeded kinds={['microphone']} />
      <ForegroundOnlyBanner />
      {smsGateway && <TrustedContactsSection />}
    </Screen>
  );
}
