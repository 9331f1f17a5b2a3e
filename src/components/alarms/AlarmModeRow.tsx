import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import AlarmSettingsButton from './AlarmSettingsButton';
import { MODE_ICONS } from './modeIcons';
import { useAlarmMode } from '../../hooks/useAlarmMode';
import { useAppSelector } from '../../hooks/useAppStore';
import { useWallTime } from '../../hooks/useWallTime';
import type { SensorMode } from '../../services/alarms/alarmModes';
import { selectAlarmConfig } from '../../store/alarms/alarmConfigsSlice';
import { selectArmedAtMs } from '../../store/alarms/alarmSelectors';
import { formatRelativeTime } from '../../utils/formatTime';
import AppText from '../AppText';
import SwitchRow from '../SwitchRow';

type Props = { mode: SensorMode };

export default function AlarmModeRow({ mode }: Props): ReactElement {
  const { t } = useTranslation();
  const nowMs = useWallTime();
  const { status, tone, isOn, toggleMode } = useAlarmMode(mode);
  const armedAtMs = useAppSelector((state) => selectArmedAtMs(state, mode));
  const { sensitivity } = useAppSelector((state) => selectAlarmConfig(state, mode));

  function renderStatus(label: string, detail = ''): ReactNode {
    return (
      <>
        <AppText variant="caption" tone={tone} isBold>
          {label}
        </AppText>
        {detail}
      </>
    );
  }

  function renderSubtitle(): ReactNode {
    if (!isOn) {
      return t(`alarms.modes.${mode}.summary`);
    }
    if (status !== 'armed' || armedAtMs === null) {
      return renderStatus(t(`alarms.statuses.${status}`));
    }
    if (mode === 'clap') {
      return renderStatus(
        t('alarms.listening'),
        ` · ${t(`alarms.settings.sensitivities.${sensitivity}`)}`,
      );
    }
    const time = formatRelativeTime(armedAtMs, nowMs);
    return renderStatus(t('alarms.statuses.armed'), ` ${t('alarms.since', { time })}`);
  }

  return (
    <SwitchRow
      icon={`${MODE_ICONS[mode]}-outline`}
      tone={tone}
      title={t(`alarms.modes.${mode}.name`)}
      subtitle={renderSubtitle()}
      accessory={<AlarmSettingsButton mode={mode} />}
      value={isOn}
      onValueChange={toggleMode}
    />
  );
}
