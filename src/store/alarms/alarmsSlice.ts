import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  ALARM_MODES,
  isTheftMode,
  SENSOR_MODES,
  type AlarmMode,
  type SensorMode,
  type TheftMode,
} from '../../services/alarms/alarmModes';
import type { SensorStatus } from '../../services/alarms/monitors/monitor';

const activeAlarmSchema = z.object({
  mode: z.enum(ALARM_MODES),
  triggeredAtMs: z.number(),
  /** False once the configured duration has ended. */
  isSounding: z.boolean(),
});

/** The part of the state that survives process death. Times are wall-clock times. */
export const storedAlarmsSchema = z.object({
  armedAtMs: z.partialRecord(z.enum(SENSOR_MODES), z.number()),
  /** The causes of the alarm screen, oldest first. */
  activeAlarms: activeAlarmSchema.array(),
  /** The phone has left the pocket, and the configured delay is running. */
  isPocketAlarmPending: z.boolean(),
});

export type ActiveAlarm = z.infer<typeof activeAlarmSchema>;

export type StoredAlarms = z.infer<typeof storedAlarmsSchema>;

/** Why a mode did not arm. */
export type ArmingRefusal =
  'notCharging' | 'plugStateUnreadable' | 'unpluggedDuringCountdown' | 'microphoneDenied';

export interface Countdown {
  mode: TheftMode;
  /** On the time base of `MonotonicTime.elapsedMs`. */
  endsAtElapsedMs: number;
}

interface AlarmsState extends StoredAlarms {
  countdown: Countdown | null;
  armingRefusal: ArmingRefusal | null;
  /** A mode has no entry until its running monitor has reported. */
  sensorStatuses: Partial<Record<SensorMode, SensorStatus>>;
  testedMode: AlarmMode | null;
  isInCall: boolean;
  isAlarmStreamMuted: boolean;
  /** True once this process has disarmed or stopped a mode, which an older copy would undo. */
  areStoredCopiesStale: boolean;
}

const initialState: AlarmsState = {
  armedAtMs: {},
  activeAlarms: [],
  isPocketAlarmPending: false,
  countdown: null,
  armingRefusal: null,
  sensorStatuses: {},
  testedMode: null,
  isInCall: false,
  isAlarmStreamMuted: false,
  areStoredCopiesStale: false,
};

function disarmMode(state: AlarmsState, mode: SensorMode): void {
  delete state.armedAtMs[mode];
  state.areStoredCopiesStale = true;
  if (state.countdown?.mode === mode) {
    state.countdown = null;
  }
  if (mode === 'pocket') {
    state.isPocketAlarmPending = false;
  }
}

export const alarmsSlice = createSlice({
  name: 'alarms',
  initialState,
  reducers: {
    /** Merges one stored copy. A mode that any copy holds as armed or active stays so. */
    alarmsRestored(state, { payload: stored }: PayloadAction<StoredAlarms>) {
      if (state.areStoredCopiesStale) {
        return;
      }
      const activeModes = state.activeAlarms.map(({ mode }) => mode);
      state.armedAtMs = { ...stored.armedAtMs, ...state.armedAtMs };
      state.activeAlarms.push(
        ...stored.activeAlarms.filter(({ mode }) => !activeModes.includes(mode)),
      );
      state.isPocketAlarmPending ||= stored.isPocketAlarmPending;
    },
    clapArmed(state, action: PayloadAction<{ armedAtMs: number }>) {
      state.armedAtMs.clap = action.payload.armedAtMs;
    },
    countdownStarted(state, action: PayloadAction<Countdown>) {
      state.countdown = action.payload;
      // A phone in a pocket moves all the time, so these two modes exclude each other.
      if (action.payload.mode !== 'charger') {
        disarmMode(state, action.payload.mode === 'motion' ? 'pocket' : 'motion');
      }
    },
    countdownEnded(state, action: PayloadAction<{ mode: TheftMode; armedAtMs: number }>) {
      state.countdown = null;
      state.armedAtMs[action.payload.mode] = action.payload.armedAtMs;
    },
    armingRefused(state, action: PayloadAction<ArmingRefusal>) {
      state.armingRefusal = action.payload;
    },
    armingRefusalDismissed(state) {
      state.armingRefusal = null;
    },
    modeDisarmed(state, action: PayloadAction<SensorMode>) {
      disarmMode(state, action.payload);
    },
    sensorStatusChanged(state, action: PayloadAction<{ mode: SensorMode; status: SensorStatus }>) {
      state.sensorStatuses[action.payload.mode] = action.payload.status;
    },
    monitorStopped(state, action: PayloadAction<SensorMode>) {
      delete state.sensorStatuses[action.payload];
    },
    pocketDelayStarted(state) {
      state.isPocketAlarmPending = true;
    },
    alarmTriggered(state, { payload }: PayloadAction<{ mode: AlarmMode; triggeredAtMs: number }>) {
      const otherAlarms = state.activeAlarms.filter(({ mode }) => mode !== payload.mode);
      state.activeAlarms = [...otherAlarms, { ...payload, isSounding: true }];
      state.isPocketAlarmPending &&= payload.mode !== 'pocket';
      state.testedMode = null;
    },
    alarmDurationEnded(state, { payload: endedMode }: PayloadAction<AlarmMode>) {
      // Every alarm screen but the clap's stays until the owner authenticates.
      state.activeAlarms = state.activeAlarms
        .map((alarm) => (alarm.mode === endedMode ? { ...alarm, isSounding: false } : alarm))
        .filter(({ mode, isSounding }) => isSounding || mode !== 'clap');
    },
    alarmsStopped(state, { payload: modes }: PayloadAction<AlarmMode[]>) {
      state.activeAlarms = state.activeAlarms.filter(({ mode }) => !modes.includes(mode));
      state.areStoredCopiesStale ||= modes.length > 0;
      modes.filter(isTheftMode).forEach((mode) => disarmMode(state, mode));
    },
    alarmTestStarted(state, action: PayloadAction<AlarmMode>) {
      state.testedMode = action.payload;
    },
    alarmTestStopped(state) {
      state.testedMode = null;
    },
    callStateChanged(state, action: PayloadAction<boolean>) {
      state.isInCall = action.payload;
    },
    alarmStreamChecked(state, action: PayloadAction<{ isMuted: boolean }>) {
      state.isAlarmStreamMuted = action.payload.isMuted;
    },
  },
});

export const {
  alarmDurationEnded,
  alarmsRestored,
  alarmsStopped,
  alarmStreamChecked,
  alarmTestStarted,
  alarmTestStopped,
  alarmTriggered,
  armingRefusalDismissed,
  armingRefused,
  callStateChanged,
  clapArmed,
  countdownEnded,
  countdownStarted,
  modeDisarmed,
  monitorStopped,
  pocketDelayStarted,
  sensorStatusChanged,
} = alarmsSlice.actions;
