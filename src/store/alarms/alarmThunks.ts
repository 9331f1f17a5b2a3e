import {
  selectActiveAlarms,
  selectAlarmScreenMode,
  selectIsPocketAlarmPending,
  selectSoundingModes,
} from './alarmSelectors';
import { alarmsStopped, alarmTriggered, modeDisarmed } from './alarmsSlice';
import { ALARM_MODES, type AlarmMode } from '../../services/alarms/alarmModes';
import { logEvent } from '../events/eventThunks';
import type { AppThunk } from '../types';

/** Sounds the alarm of `mode`, unless it is sounding already. */
export function triggerAlarm(mode: AlarmMode): AppThunk {
  return (dispatch, getState, { ports }) => {
    if (!selectSoundingModes(getState()).includes(mode)) {
      dispatch(alarmTriggered({ mode, triggeredAtMs: ports.clock.getWallTimeMs() }));
      dispatch(logEvent('alarm', { kind: 'alarmTriggered', mode }));
    }
  };
}

/** Ends those of `modes` that are active. The caller has checked the authority to do so. */
export function stopAlarms(modes: readonly AlarmMode[]): AppThunk {
  return (dispatch, getState, { ports }) => {
    const alarms = selectActiveAlarms(getState()).filter(({ mode }) => modes.includes(mode));
    dispatch(alarmsStopped(alarms.map(({ mode }) => mode)));
    for (const { mode, triggeredAtMs } of alarms.filter((alarm) => alarm.mode !== 'clap')) {
      const durationMs = Math.max(0, ports.clock.getWallTimeMs() - triggeredAtMs);
      dispatch(logEvent('alarm', { kind: 'alarmStopped', mode, durationMs }));
    }
  };
}

/** Ends every alarm, including a pocket alarm that is about to ring. */
export function stopAllAlarms(): AppThunk {
  return (dispatch, getState) => {
    dispatch(stopAlarms(ALARM_MODES));
    if (selectIsPocketAlarmPending(getState())) {
      dispatch(modeDisarmed('pocket'));
    }
  };
}

/** Stops the alarm without a credential, when clap is its only cause. */
export function dismissClapAlarm(): AppThunk {
  return (dispatch, getState) => {
    if (selectAlarmScreenMode(getState()) === 'clap') {
      dispatch(stopAlarms(['clap']));
    }
  };
}
