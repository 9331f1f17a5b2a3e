import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { AccessByPackage } from '../../services/hardware/appReport';
import { addUse, isInWindow, removeExpiredUses } from '../../services/hardware/sensorHistory';
import { sensorUseSchema, type SensorUse } from '../../services/hardware/sensorUse';
import { timeRangeSchema } from '../../services/time/timeRange';

export const MAX_PERIOD_COUNT = 100;
export const MAX_ALERT_COUNT = 50;

/** One storage key, so that periods never load without the uses that fell in them. Newest first. */
export const hardwareDataSchema = z.object({
  isEnabled: z.boolean(),
  uses: sensorUseSchema.array(),
  monitoredPeriods: timeRangeSchema.array(),
  alerts: z.object({ packageName: z.string(), raisedAtMs: z.number() }).array(),
});

type HardwareData = z.infer<typeof hardwareDataSchema>;

type AppListStatus = 'loading' | 'complete' | 'incomplete';

interface HardwareState {
  data: HardwareData;
  /** True while a foreground service that the switch requested can still be starting. */
  isStarting: boolean;
  /** The wall time up to which uses are counted. */
  windowEndMs: number;
  /** The start of the running period; null while nothing is monitored. */
  periodStartMs: number | null;
  accessByPackage: AccessByPackage;
  appListStatus: AppListStatus;
}

const initialState: HardwareState = {
  data: { isEnabled: false, uses: [], monitoredPeriods: [], alerts: [] },
  isStarting: false,
  windowEndMs: 0,
  periodStartMs: null,
  accessByPackage: {},
  appListStatus: 'loading',
};

/** Reading the draft would create a proxy for every use. */
function getOriginalUses({ uses }: HardwareData): SensorUse[] {
  return original(uses);
}

/** Extends the running period to `nowMs`, and drops what has left the window. */
function advanceWindow(state: HardwareState, nowMs: number): void {
  const { data, periodStartMs } = state;
  const periods = data.monitoredPeriods.filter(
    ({ startMs, endMs }) => startMs !== periodStartMs && isInWindow(endMs, nowMs),
  );
  if (periodStartMs !== null) {
    // The clock can have been set back to before the period.
    state.periodStartMs = Math.min(periodStartMs, nowMs);
    periods.unshift({ startMs: state.periodStartMs, endMs: nowMs });
  }
  state.windowEndMs = nowMs;
  data.monitoredPeriods = periods.slice(0, MAX_PERIOD_COUNT);
  data.uses = removeExpiredUses(getOriginalUses(data), nowMs);
  data.alerts = data.alerts.filter(({ raisedAtMs }) => isInWindow(raisedAtMs, nowMs));
}

export const hardwareSlice = createSlice({
  name: 'hardware',
  initialState,
  reducers: {
    hardwareDataLoaded(state, action: PayloadAction<HardwareData>) {
      state.data = action.payload;
    },
    monitorToggled(state, action: PayloadAction<boolean>) {
      state.data.isEnabled = action.payload;
      state.isStarting = action.payload;
    },
    startTimedOut(state) {
      state.isStarting = false;
    },
    periodStarted(state, { payload: nowMs }: PayloadAction<number>) {
      state.isStarting = false;
      state.periodStartMs = nowMs;
      advanceWindow(state, nowMs);
    },
    periodEnded(state, { payload: nowMs }: PayloadAction<number>) {
      advanceWindow(state, nowMs);
      state.periodStartMs = null;
    },
    windowAdvanced(state, { payload: nowMs }: PayloadAction<number>) {
      advanceWindow(state, nowMs);
    },
    sensorUseRecorded(state, action: PayloadAction<SensorUse>) {
      state.data.uses = addUse(getOriginalUses(state.data), action.payload);
    },
    alertRaised({ data }, action: PayloadAction<HardwareData['alerts'][number]>) {
      data.alerts = [action.payload, ...data.alerts].slice(0, MAX_ALERT_COUNT);
    },
    appAccessRead(state, action: PayloadAction<AccessByPackage>) {
      Object.assign(state.accessByPackage, action.payload);
    },
    appListStatusChanged(state, action: PayloadAction<AppListStatus>) {
      state.appListStatus = action.payload;
    },
  },
  selectors: {
    selectAccessByPackage: (state) => state.accessByPackage,
    selectAppListStatus: (state) => state.appListStatus,
    selectHardwareData: (state) => state.data,
    selectHasRecentAlert: (state, packageName: string) =>
      state.data.alerts.some((alert) => alert.packageName === packageName),
    selectIsMonitorEnabled: (state) => state.data.isEnabled,
    selectIsMonitorStarting: (state) => state.isStarting,
    selectMonitoredPeriods: (state) => state.data.monitoredPeriods,
    selectSensorUses: (state) => state.data.uses,
    selectWindowEndMs: (state) => state.windowEndMs,
  },
});

export const {
  alertRaised,
  appAccessRead,
  appListStatusChanged,
  hardwareDataLoaded,
  monitorToggled,
  periodEnded,
  periodStarted,
  sensorUseRecorded,
  startTimedOut,
  windowAdvanced,
} = hardwareSlice.actions;

export const {
  selectAccessByPackage,
  selectAppListStatus,
  selectHardwareData,
  selectHasRecentAlert,
  selectIsMonitorEnabled,
  selectIsMonitorStarting,
  selectMonitoredPeriods,
  selectSensorUses,
  selectWindowEndMs,
} = hardwareSlice.selectors;
