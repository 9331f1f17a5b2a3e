import type { ActiveAlarm, ArmingRefusal, Countdown, StoredAlarms } from './alarmsSlice';
import {
  isTheftMode,
  SENSOR_MODES,
  type AlarmMode,
  type SensorMode,
} from '../../services/alarms/alarmModes';
import type { SensorStatus } from '../../services/alarms/monitors/monitor';
import { selectIsForeground, selectIsStarted } from '../app/appSlice';
import { selectGuardStatus } from '../guard/guardSlice';
import { selectIsPermissionMissing } from '../permissions/permissionsSlice';
import type { RootState } from '../types';

export type ModeStatus =
  | Exclude<SensorStatus, 'ready'>
  | 'off'
  | 'starting'
  | 'armed'
  | 'permissionNeeded'
  | 'serviceStopped'
  /** Android returns the microphone to the service only when the owner opens the app. */
  | 'tapToResume'
  /** Without a foreground service, sensors deliver only while the app is on screen. */
  | 'foregroundNeeded';

const FAULT_STATUSES = [
  'stalled',
  'microphoneBusy',
  'pocketNotDetected',
  'permissionNeeded',
  'serviceStopped',
  'tapToResume',
  'foregroundNeeded',
] as const satisfies ModeStatus[];

/** The mode is on, but would not fire. */
export type FaultStatus = (typeof FAULT_STATUSES)[number];

export function isFaultStatus(status: ModeStatus): status is FaultStatus {
  return FAULT_STATUSES.some((faultStatus) => faultStatus === status);
}

export function selectStoredAlarms({ alarms }: RootState): StoredAlarms {
  const { armedAtMs, activeAlarms, isPocketAlarmPending } = alarms;
  return { armedAtMs, activeAlarms, isPocketAlarmPending };
}

export function selectCountdown(state: RootState): Countdown | null {
  return state.alarms.countdown;
}

export function selectArmingRefusal(state: RootState): ArmingRefusal | null {
  return state.alarms.armingRefusal;
}

export function selectTestedMode(state: RootState): AlarmMode | null {
  return state.alarms.testedMode;
}

export function selectIsAlarmStreamMuted(state: RootState): boolean {
  return state.alarms.isAlarmStreamMuted;
}

export function selectIsInCall(state: RootState): boolean {
  return state.alarms.isInCall;
}

export function selectIsPocketAlarmPending(state: RootState): boolean {
  return state.alarms.isPocketAlarmPending;
}

export function selectArmedAtMs(state: RootState, mode: SensorMode): number | null {
  return state.alarms.armedAtMs[mode] ?? null;
}

/** True from the start of the countdown until the mode is disarmed, whether or not it works. */
export function selectIsModeOn(state: RootState, mode: SensorMode): boolean {
  return selectArmedAtMs(state, mode) !== null || selectCountdown(state)?.mode === mode;
}

export function selectIsAnyModeOn(state: RootState): boolean {
  return SENSOR_MODES.some((mode) => selectIsModeOn(state, mode));
}

export function selectIsAnyTheftModeOn(state: RootState): boolean {
  return SENSOR_MODES.filter(isTheftMode).some((mode) => selectIsModeOn(state, mode));
}

/** Returns `armed` only while the sensor delivers and would keep delivering with the screen off. */
export function selectModeStatus(state: RootState, mode: SensorMode): ModeStatus {
  if (!selectIsModeOn(state, mode)) {
    return 'off';
  }
  if (mode === 'clap' && selectIsPermissionMissing(state, 'microphone')) {
    return 'permissionNeeded';
  }
  const guardStatus = selectGuardStatus(state);
  if (guardStatus === null && selectIsStarted(state) && !selectIsForeground(state)) {
    return 'foregroundNeeded';
  }
  const sensorStatus = state.alarms.sensorStatuses[mode];
  if (sensorStatus === undefined || selectArmedAtMs(state, mode) === null) {
    return 'starting';
  }
  if (guardStatus?.isRunning === false) {
    return 'serviceStopped';
  }
  if (mode === 'clap' && guardStatus?.hasMicrophoneAccess === false) {
    return 'tapToResume';
  }
  return sensorStatus === 'ready' ? 'armed' : sensorStatus;
}

export function selectArmedCount(state: RootState): number {
  return SENSOR_MODES.filter((mode) => selectModeStatus(state, mode) === 'armed').length;
}

export function selectActiveAlarms(state: RootState): ActiveAlarm[] {
  return state.alarms.activeAlarms;
}

export function selectHasActiveAlarm(state: RootState): boolean {
  return selectActiveAlarms(state).length > 0;
}

export function selectSoundingModes(state: RootState): AlarmMode[] {
  return selectActiveAlarms(state)
    .filter(({ isSounding }) => isSounding)
    .map(({ mode }) => mode);
}

export function selectIsAlarmSounding(state: RootState): boolean {
  return selectActiveAlarms(state).some(({ isSounding }) => isSounding);
}

/** Returns the latest of `modes` that needs the credential; `clap` only when it is alone. */
export function findLeadingMode(modes: AlarmMode[]): AlarmMode | null {
  return modes.filter((mode) => mode !== 'clap').at(-1) ?? modes[0] ?? null;
}

/** Returns the cause that the alarm screen names. */
export function selectAlarmScreenMode(state: RootState): AlarmMode | null {
  return findLeadingMode(selectActiveAlarms(state).map(({ mode }) => mode));
}
