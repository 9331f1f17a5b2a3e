import { selectAlarmConfig } from './alarmConfigsSlice';
import {
  selectArmedAtMs,
  selectIsAlarmSounding,
  selectIsModeOn,
  selectSoundingModes,
  selectTestedMode,
} from './alarmSelectors';
import {
  armingRefused,
  modeDisarmed,
  monitorStopped,
  pocketDelayStarted,
  sensorStatusChanged,
} from './alarmsSlice';
import { triggerAlarm } from './alarmThunks';
import type { Unsubscribe } from '../../ports/subscription';
import { SENSOR_MODES, type SensorMode } from '../../services/alarms/alarmModes';
import { MONITORS } from '../../services/alarms/monitors';
import type { SensorStatus } from '../../services/alarms/monitors/monitor';
import type { Sensitivity } from '../../services/alarms/sensitivity';
import { selectIsPermissionMissing } from '../permissions/permissionsSlice';
import type { AppThunk, ListenerContext, RootState } from '../types';

/** An alarm's own sound would set off the clap detector, and its vibration the motion detector. */
function selectIsStoppedByOutput(state: RootState, mode: SensorMode): boolean {
  const isTesting = selectTestedMode(state) !== null;
  if (mode === 'motion') {
    // Anyone can start and stop a clap alarm, so it must not lead to a new resting vector.
    return isTesting || selectSoundingModes(state).some((soundingMode) => soundingMode !== 'clap');
  }
  return mode === 'clap' && (isTesting || selectIsAlarmSounding(state));
}

function selectShouldMonitor(state: RootState, mode: SensorMode): boolean {
  const lacksPermission = mode === 'clap' && selectIsPermissionMissing(state, 'microphone');
  return selectIsModeOn(state, mode) && !lacksPermission && !selectIsStoppedByOutput(state, mode);
}

function handleTrigger(mode: SensorMode): AppThunk {
  return (dispatch, getState) => {
    const isArmed = selectArmedAtMs(getState(), mode) !== null;
    if (isArmed) {
      const hasDelay = mode === 'pocket' && selectAlarmConfig(getState(), mode).delaySec > 0;
      dispatch(hasDelay ? pocketDelayStarted() : triggerAlarm(mode));
    } else if (mode === 'charger') {
      dispatch(modeDisarmed(mode));
      dispatch(armingRefused('unpluggedDuringCountdown'));
    }
  };
}

function startMonitor(
  { dispatch, getState, ports }: ListenerContext,
  mode: SensorMode,
  sensitivity: Sensitivity,
): Unsubscribe {
  let lastStatus: SensorStatus | null = null;
  const stopMonitor = MONITORS[mode]({
    ports,
    sensitivity,
    isArmed: () => selectArmedAtMs(getState(), mode) !== null,
    isPaused: () => selectIsAlarmSounding(getState()),
    onStatus: (status) => {
      if (status !== lastStatus) {
        lastStatus = status;
        dispatch(sensorStatusChanged({ mode, status }));
      }
    },
    onTrigger: () => dispatch(handleTrigger(mode)),
  });
  return () => {
    stopMonitor();
    dispatch(monitorStopped(mode));
  };
}

export function startMonitorListeners(context: ListenerContext): void {
  for (const mode of SENSOR_MODES) {
    context.runWhile(
      (state) => selectShouldMonitor(state, mode) && selectAlarmConfig(state, mode).sensitivity,
      (sensitivity) => startMonitor(context, mode, sensitivity),
    );
  }
}
