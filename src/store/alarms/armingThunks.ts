import { alarmStreamChecked, armingRefused, clapArmed, countdownStarted } from './alarmsSlice';
import { SECOND_MS } from '../../constants/time';
import type { SensorMode } from '../../services/alarms/alarmModes';
import { requestPermission } from '../permissions/permissionThunks';
import type { AppThunk } from '../types';

export const COUNTDOWN_MS = 10 * SECOND_MS;

export function checkAlarmStream(): AppThunk {
  return (dispatch, _getState, { ports }) => {
    dispatch(alarmStreamChecked({ isMuted: ports.alarmPlayer.isAlarmStreamMuted() }));
  };
}

/** Arms clap at once, and starts the countdown of any other mode. */
export function armMode(mode: SensorMode): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports: { clock, sensorSource } }) => {
    dispatch(checkAlarmStream());
    if (mode === 'clap') {
      const isGranted = await dispatch(requestPermission('microphone'));
      dispatch(
        isGranted
          ? clapArmed({ armedAtMs: clock.getWallTimeMs() })
          : armingRefused('microphoneDenied'),
      );
    } else if (mode === 'charger' && !(await sensorSource.isPluggedIn())) {
      dispatch(armingRefused('notCharging'));
    } else {
      dispatch(
        countdownStarted({
          mode,
          endsAtElapsedMs: clock.getMonotonicTime().elapsedMs + COUNTDOWN_MS,
        }),
      );
    }
  };
}
