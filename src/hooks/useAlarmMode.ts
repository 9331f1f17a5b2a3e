import { useAppDispatch, useAppSelector } from './useAppStore';
import type { SensorMode } from '../services/alarms/alarmModes';
import { selectModeStatus, type ModeStatus } from '../store/alarms/alarmSelectors';
import { modeDisarmed } from '../store/alarms/alarmsSlice';
import { armMode } from '../store/alarms/armingThunks';
import type { Tone } from '../theme/palette';

interface AlarmModeControl {
  status: ModeStatus;
  tone: Tone;
  isOn: boolean;
  toggleMode: () => void;
}

const STATUS_TONES: Partial<Record<ModeStatus, Tone>> = {
  off: 'neutral',
  starting: 'information',
  armed: 'safe',
};

export function useAlarmMode(mode: SensorMode): AlarmModeControl {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => selectModeStatus(state, mode));
  const isOn = status !== 'off';

  function toggleMode(): void {
    if (isOn) {
      dispatch(modeDisarmed(mode));
    } else {
      void dispatch(armMode(mode));
    }
  }

  return { status, tone: STATUS_TONES[status] ?? 'unknown', isOn, toggleMode };
}
