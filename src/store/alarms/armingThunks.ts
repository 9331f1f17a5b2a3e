import {
  alarmStreamChecked,
  armingRefused,
  clapArmed,
  countdownStarted,
  type ArmingRefusal,
} from './alarmsSlice';
import { SECOND_MS } from '../../constants/time';
import type { SensorSource } from '../../ports/sensorSource';
import type { SensorMode } from '../../services/alarms/alarmModes';
import { requestPermission } from '../permissions/permissionThunks';
import type { AppThunk } from '../types';

export const COUNTDOWN_MS = 10 * SECOND_MS;

export function checkAlarmStream(): AppThunk {
  return (dispatch, _getState, { ports }) => {
    dispatch(alarmStreamChecked({ isMuted: ports.alarmPlayer.isAlarmStreamMuted() }));
  };
}

async function findChargerRefusal(sensorSource: SensorSource): Promise<ArmingRefusal | null> {
  try {
    return (await sensorSource.isPluggedIn()) ? null : 'notCharging';
  } catch {
    return 'plugStateUnreadable';
  }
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
      return;
    }
    const refusal = mode === 'charger' ? await findChargerRefusal(sensorSource) : null;
    const endsAtElapsedMs = clock.getMonotonicTime().elapsedMs + COUNTDOWN_MS;
    dispatch(
      refusal === null ? countdownStarted({ mode, endsAtElapsedMs }) : armingRefused(refusal),
    );
  };
}
